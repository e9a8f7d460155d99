import { i18n } from "../../locales/i18n";
import { showToast } from "../../utils/toast";
import { dispatchResponse } from "../requests";
import { ticketCreated, ticketReceived } from "./ticketsSlice";

function reportConfirmedTicket(ticket) {
  return (dispatch) => {
    dispatch(ticketCreated(ticket));
    showToast("success", i18n.t("commandConfirmed.ticket"));
  };
}

export const TICKET_ENDPOINTS = {
  getTicket: { onQueryStarted: dispatchResponse(ticketReceived) },
  createTicket: {
    onQueryStarted: dispatchResponse(ticketCreated),
    extraOptions: { onConfirmed: reportConfirmedTicket },
  },
  createTicketReply: {
    onQueryStarted: dispatchResponse(ticketReceived),
    extraOptions: { onConfirmed: ticketReceived },
  },
  markTicketRead: { onQueryStarted: dispatchResponse(ticketReceived), invalidatesTags: [] },
  createAlert: {
    // sendQueuedAlert repeats the command, each time with the newest position.
    extraOptions: { getSubject: () => "", skipLookup: true },
  },
  updateAlertPosition: { onQueryStarted: dispatchResponse(ticketReceived), invalidatesTags: [] },
  markAlertSafe: { onQueryStarted: dispatchResponse(ticketReceived) },
  // leaveRide responds with its ticket. The changed ride comes by socket, which may be down.
  leaveRide: {
    onQueryStarted: dispatchResponse(ticketReceived),
    invalidatesTags: ["support", "rides"],
  },
};
