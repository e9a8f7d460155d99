import { buildTicketWithReply } from "../../../dev/testing/ticketFactories";
import {
  draftChanged,
  formClosed,
  selectDraft,
  selectHasUnreadReply,
  selectMayHaveOpenTicket,
  ticketReceived,
  ticketsSlice,
} from "./ticketsSlice";

function reduceActions(...actions) {
  return { tickets: actions.reduce(ticketsSlice.reducer, ticketsSlice.getInitialState()) };
}

test("a late event does not make a read reply unread", () => {
  const state = reduceActions(
    ticketReceived(buildTicketWithReply({ version: 3 })),
    ticketReceived(buildTicketWithReply({ version: 2, unreadReplyCount: 1 })),
  );

  expect(selectHasUnreadReply(state)).toBe(false);
});

test("closing a form deletes its draft if that has no text", () => {
  const state = reduceActions(
    draftChanged({ draftKey: "ride-1", draft: { body: " ", isUrgent: true } }),
    formClosed("ride-1"),
  );

  expect(selectDraft(state, "ride-1")).toBeUndefined();
});

test("a user whose tickets have never been listed may have an open one", () => {
  expect(selectMayHaveOpenTicket(reduceActions())).toBe(true);
});
