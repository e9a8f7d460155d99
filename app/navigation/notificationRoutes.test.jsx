import { waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../dev/testing/appHarness";
import { getNotificationRoute } from "./notificationRoutes";

const harness = setUpAppHarness();

test.each([
  ["chat", "Chat"],
  ["ticket", "Ticket"],
  ["reservation", "Reservation"],
  ["application", "Application"],
  ["licence", "Documents"],
  ["delivery", "OrderDetail"],
])("a store owner's %s notification opens %s", (type, routeName) => {
  expect(getNotificationRoute({ type, role: "store" }).name).toBe(routeName);
});

test.each(["ride", "request", "delivery"])("a driver's %s notification has no route", (type) => {
  expect(getNotificationRoute({ type, role: "driver" })).toBeNull();
});

test("a launch from a ticket's notification opens that ticket", async () => {
  harness.services.notifications.subscribeToTaps.mockImplementationOnce((onTap) =>
    onTap({ type: "ticket", ticketId: "ticket-1" }),
  );

  await harness.startSignedIn();

  await waitFor(() => expect(harness.server.getRequests("GET /tickets/ticket-1")).not.toEqual([]));
});
