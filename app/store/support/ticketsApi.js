import { dispatchResponse } from "../requests";
import { ticketCreated, ticketReceived } from "./ticketsSlice";

export const TICKET_ENDPOINTS = {
  getTicket: { onQueryStarted: dispatchResponse(ticketReceived) },
  createTicket: { onQueryStarted: dispatchResponse(ticketCreated) },
  // leaveRide responds with its ticket. The changed ride comes by socket, which may be down.
  leaveRide: {
    onQueryStarted: dispatchResponse(ticketReceived),
    invalidatesTags: ["support", "rides"],
  },
};
