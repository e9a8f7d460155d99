import { createSlice } from "@reduxjs/toolkit";
import { TicketState } from "../../api/generated/enums";
import { pickNewerSnapshot } from "../snapshots";

function saveSnapshot({ snapshots, unreadIds }, ticket) {
  const storedTicket = snapshots[ticket.id];
  const hasNewReply = ticket.replies.length > (storedTicket?.replies.length ?? 0);
  if (hasNewReply && !unreadIds.includes(ticket.id)) unreadIds.push(ticket.id);
  snapshots[ticket.id] = pickNewerSnapshot(storedTicket, ticket);
}

/** The user's help tickets by ID, those with an unread reply, and the text of an unsent one. */
export const ticketsSlice = createSlice({
  name: "tickets",
  initialState: { snapshots: {}, hasLoadedList: false, unreadIds: [], draftBody: "" },
  reducers: {
    draftChanged(state, { payload: body }) {
      state.draftBody = body;
    },
    ticketRead(state, { payload: ticketId }) {
      state.unreadIds = state.unreadIds.filter((id) => id !== ticketId);
    },
    ticketReceived: (state, { payload: ticket }) => saveSnapshot(state, ticket),
    ticketCreated(state, { payload: ticket }) {
      saveSnapshot(state, ticket);
      state.draftBody = "";
    },
    ticketsListed(state, { payload: tickets }) {
      state.hasLoadedList = true;
      for (const ticket of tickets) {
        // After a new sign-in, the replies to earlier tickets count as read.
        state.snapshots[ticket.id] ??= ticket;
        saveSnapshot(state, ticket);
      }
    },
  },
  selectors: {
    selectTicket: ({ snapshots }, ticketId) => snapshots[ticketId],
    selectMayHaveOpenTicket: ({ snapshots, hasLoadedList }) =>
      !hasLoadedList || Object.values(snapshots).some(({ state }) => state === TicketState.OPEN),
    selectUnreadTicketIds: ({ unreadIds }) => unreadIds,
    selectDraftBody: ({ draftBody }) => draftBody,
  },
});

export const { draftChanged, ticketRead, ticketReceived, ticketCreated, ticketsListed } =
  ticketsSlice.actions;
export const { selectTicket, selectMayHaveOpenTicket, selectUnreadTicketIds, selectDraftBody } =
  ticketsSlice.selectors;
