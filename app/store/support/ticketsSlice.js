import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { PAGED_LISTS } from "../../api/generated/pagedLists";
import { getLoadedItems } from "../pages";
import { pickNewerSnapshot } from "../snapshots";

const ticketReceived = isAnyOf(
  createSocketEventAction("ticket:update"),
  api.endpoints.createTicket.matchFulfilled,
  api.endpoints.getTicket.matchFulfilled,
  api.endpoints.leaveRide.matchFulfilled,
);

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
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(ticketReceived, (state, { payload }) => saveSnapshot(state, payload))
      .addMatcher(api.endpoints.createTicket.matchFulfilled, (state) => {
        state.draftBody = "";
      })
      .addMatcher(api.endpoints.getPages.matchFulfilled, (state, action) => {
        state.hasLoadedList ||= action.meta.arg.originalArgs.url === PAGED_LISTS.listTickets.url;
        for (const ticket of getLoadedItems(action, PAGED_LISTS.listTickets)) {
          // After a new sign-in, the replies to earlier tickets count as read.
          state.snapshots[ticket.id] ??= ticket;
          saveSnapshot(state, ticket);
        }
      }),
  selectors: {
    selectTicket: ({ snapshots }, ticketId) => snapshots[ticketId],
    selectMayHaveOpenTicket: ({ snapshots, hasLoadedList }) =>
      !hasLoadedList || Object.values(snapshots).some(({ state }) => state === "open"),
    selectUnreadTicketIds: ({ unreadIds }) => unreadIds,
    selectDraftBody: ({ draftBody }) => draftBody,
  },
});

export const { draftChanged, ticketRead } = ticketsSlice.actions;
export const { selectTicket, selectMayHaveOpenTicket, selectUnreadTicketIds, selectDraftBody } =
  ticketsSlice.selectors;
