import { createSlice } from "@reduxjs/toolkit";
import { TicketState } from "../../api/generated/enums";
import { pickNewerSnapshot } from "../snapshots";

// The key of the draft in a form that was not opened for a particular job.
export const GENERAL_DRAFT_KEY = "general";

function saveSnapshot({ snapshots, unreadIds }, ticket) {
  const storedTicket = snapshots[ticket.id];
  const hasNewReply = ticket.replies.length > (storedTicket?.replies.length ?? 0);
  if (hasNewReply && !unreadIds.includes(ticket.id)) unreadIds.push(ticket.id);
  snapshots[ticket.id] = pickNewerSnapshot(storedTicket, ticket);
}

/** The user's tickets by ID, those with an unread reply, and unsent `drafts` by their job's ID. */
export const ticketsSlice = createSlice({
  name: "tickets",
  initialState: { snapshots: {}, hasLoadedList: false, unreadIds: [], drafts: {} },
  reducers: {
    ticketRead(state, { payload: ticketId }) {
      state.unreadIds = state.unreadIds.filter((id) => id !== ticketId);
    },
    ticketReceived: (state, { payload: ticket }) => saveSnapshot(state, ticket),
    draftChanged({ drafts }, { payload: { draftKey, draft } }) {
      drafts[draftKey] = draft;
    },
    /** Deletes the ticket's draft, unless the user has edited its text since sending it. */
    ticketCreated(state, { payload: ticket }) {
      saveSnapshot(state, ticket);
      for (const [draftKey, { body }] of Object.entries(state.drafts)) {
        if (body.trim() === ticket.body) delete state.drafts[draftKey];
      }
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
    selectDraft: ({ drafts }, draftKey) => drafts[draftKey],
    selectHasUnsentDraft: ({ drafts }) => Object.values(drafts).some(({ body }) => body.trim()),
  },
});

export const { draftChanged, ticketRead, ticketReceived, ticketCreated, ticketsListed } =
  ticketsSlice.actions;
export const {
  selectTicket,
  selectMayHaveOpenTicket,
  selectUnreadTicketIds,
  selectDraft,
  selectHasUnsentDraft,
} = ticketsSlice.selectors;
