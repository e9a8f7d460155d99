import { buildAnsweredTicket, buildTicket } from "../../../dev/testing/ticketFactories";
import { createSocketEventAction } from "../../api/actions";
import {
  selectMayHaveOpenTicket,
  selectUnreadTicketIds,
  ticketRead,
  ticketsSlice,
} from "./ticketsSlice";

const ticketUpdated = createSocketEventAction("ticket:update");

function listUnreadIds(...actions) {
  return selectUnreadTicketIds({ tickets: actions.reduce(ticketsSlice.reducer, undefined) });
}

test("a reply makes its ticket unread", () => {
  const unreadIds = listUnreadIds(
    ticketUpdated(buildTicket()),
    ticketUpdated(buildAnsweredTicket()),
  );

  expect(unreadIds).toEqual(["ticket-1"]);
});

test("closing a read ticket leaves it read", () => {
  const unreadIds = listUnreadIds(
    ticketUpdated(buildAnsweredTicket()),
    ticketRead("ticket-1"),
    ticketUpdated(buildAnsweredTicket({ version: 3, state: "closed" })),
  );

  expect(unreadIds).toEqual([]);
});

test("a user whose tickets have never been listed may have an open one", () => {
  expect(selectMayHaveOpenTicket({ tickets: ticketsSlice.getInitialState() })).toBe(true);
});
