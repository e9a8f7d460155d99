import { createSelector, createSlice } from "@reduxjs/toolkit";
import { TicketState } from "../../api/generated/enums";
import { pickNewerSnapshot } from "../snapshots";

// The key of the draft in a form that was not opened for a particular job.
export const GENERAL_DRAFT_KEY = "general";

function saveSnapshot({ snapshots }, ticket) {
  snapshots[ticket.id] = pickNewerSnapshot(snapshots[ticket.id], ticket);
}

/** The user's tickets by ID, and unsent `drafts` by the ID of the job that their form was opened for. */
export const ticketsSlice = createSlice({
  name: "tickets",
  initialState: { snapshots: {}, hasLoadedList: false, drafts: {} },
  reducers: {
    draftChanged({ drafts }, { payload: { draftKey, draft } }) {
      drafts[draftKey] = draft;
    },
    /** An empty draft would carry its job and safety flag into the next, unrelated request. */
    formClosed({ drafts }, { payload: draftKey }) {
      if (drafts[draftKey]?.body.trim() === "") delete drafts[draftKey];
    },
    ticketReceived: (state, { payload: ticket }) => saveSnapshot(state, ticket),
    /** Deletes the ticket's draft, unless the user has edited its text since sending it. */
    ticketCreated(state, { payload: ticket }) {
      saveSnapshot(state, ticket);
      for (const [draftKey, { body }] of Object.entries(state.drafts)) {
        if (body.trim() === ticket.body) delete state.drafts[draftKey];
      }
    },
    ticketsListed(state, { payload: tickets }) {
      state.hasLoadedList = true;
      tickets.forEach((ticket) => saveSnapshot(state, ticket));
    },
  },
  selectors: {
    selectTicket: ({ snapshots }, ticketId) => snapshots[ticketId],
    selectTickets: createSelector([({ snapshots }) => snapshots], Object.values),
    selectMayHaveOpenTicket: ({ snapshots, hasLoadedList }) =>
      !hasLoadedList || Object.values(snapshots).some(({ state }) => state === TicketState.OPEN),
    selectDraft: ({ drafts }, draftKey) => drafts[draftKey],
    selectHasUnsentDraft: ({ drafts }) => Object.values(drafts).some(({ body }) => body.trim()),
  },
});

export const { draftChanged, formClosed, ticketReceived, ticketCreated, ticketsListed } =
  ticketsSlice.actions;
export const {
  selectTicket,
  selectTickets,
  selectMayHaveOpenTicket,
  selectDraft,
  selectHasUnsentDraft,
} = ticketsSlice.selectors;

export function selectUnreadTicket(state) {
  return selectTickets(state).findLast(({ unreadReplyCount }) => unreadReplyCount > 0);
}

export function selectHasUnreadReply(state) {
  return selectUnreadTicket(state) !== undefined;
}
