import { waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../dev/testing/appHarness";
import { getNotificationRoute } from "./notificationRoutes";
import { STACK_ROUTES } from "./routes";

const harness = setUpAppHarness();

test.each(["chat", "ticket", "reservation", "application", "delivery"])(
  "a store owner's %s notification leads to a stack screen",
  (type) => {
    const route = getNotificationRoute({ type }, true);

    expect(STACK_ROUTES.map(({ name }) => name)).toContain(route.name);
  },
);

test.each(["ride", "request", "delivery"])("a driver's %s notification has no route", (type) => {
  expect(getNotificationRoute({ type }, false)).toBeNull();
});

test("a launch from a ticket's notification opens that ticket", async () => {
  harness.services.notifications.subscribeToTaps.mockImplementationOnce((onTap) =>
    onTap({ type: "ticket", ticketId: "ticket-1" }),
  );

  await harness.startSignedIn();

  await waitFor(() => expect(harness.server.getRequests("GET /tickets/ticket-1")).not.toEqual([]));
});
