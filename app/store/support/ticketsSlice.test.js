import { buildTicket, buildTicketWithReply } from "../../../dev/testing/ticketFactories";
import {
  selectMayHaveOpenTicket,
  selectUnreadTicketIds,
  ticketRead,
  ticketsSlice,
  ticketReceived,
} from "./ticketsSlice";

function listUnreadIds(...actions) {
  return selectUnreadTicketIds({ tickets: actions.reduce(ticketsSlice.reducer, undefined) });
}

test("a reply makes its ticket unread", () => {
  const unreadIds = listUnreadIds(
    ticketReceived(buildTicket()),
    ticketReceived(buildTicketWithReply()),
  );

  expect(unreadIds).toEqual(["ticket-1"]);
});

test("closing a read ticket leaves it read", () => {
  const unreadIds = listUnreadIds(
    ticketReceived(buildTicketWithReply()),
    ticketRead("ticket-1"),
    ticketReceived(buildTicketWithReply({ version: 3, state: "closed" })),
  );

  expect(unreadIds).toEqual([]);
});

test("a user whose tickets have never been listed may have an open one", () => {
  expect(selectMayHaveOpenTicket({ tickets: ticketsSlice.getInitialState() })).toBe(true);
});
