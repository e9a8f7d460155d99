import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { tapText } from "../../../dev/testing/controls";
import { buildStoreOrder } from "../../../dev/testing/deliveryFactories";
import { buildTime } from "../../../dev/testing/rideFactories";
import { startStoreApp } from "../../../dev/testing/storeScripts";

const harness = setUpAppHarness();

function startWithOrder(order) {
  harness.server.setResponse(`GET /deliveries/${order.id}`, order);
  return startStoreApp(harness, order);
}

function buildReplacementSearch(reason) {
  const unassignments = [{ reason, unassignedAt: buildTime(0) }];
  return buildStoreOrder({
    state: "searching",
    version: 20,
    replacementReason: reason,
    unassignments,
  });
}

test("one tap replaces a courier who is silent before pickup", async () => {
  const order = buildStoreOrder({ state: "assigned", driverSilentSince: buildTime(-300) });
  const route = `POST /deliveries/${order.id}/release-driver`;
  harness.server.setResponse(route, buildReplacementSearch("courier_silent"));
  await startWithOrder(order);

  await tapText("Find another driver");

  expect(await screen.findByText("Changing driver")).toBeOnTheScreen();
});

test("a picked-up order has no notice until it is flagged", async () => {
  await startWithOrder(buildStoreOrder({ state: "picked_up", driverSilentSince: buildTime(-300) }));

  expect(screen.queryByText("We can't reach the driver")).toBeNull();
});

test("the store closes a flagged order as not delivered", async () => {
  const silence = { driverSilentSince: buildTime(-900), isFlagged: true };
  const order = buildStoreOrder({ state: "picked_up", ...silence });
  const route = `POST /deliveries/${order.id}/close`;
  harness.server.setResponse(
    route,
    buildStoreOrder({
      state: "cancelled",
      ...silence,
      version: 20,
      cancelReason: "closed",
      debt: "package",
    }),
  );
  await startWithOrder(order);

  await tapText("It wasn't delivered");
  await tapText("Close order");

  await screen.findByText("Not delivered");
  expect(harness.server.getRequests(route)[0].body).toEqual({ isDelivered: false });
});

test("the store is told that the courier cancelled", async () => {
  await startWithOrder(buildReplacementSearch("courier_cancelled"));

  expect(screen.getByText("Driver cancelled")).toBeOnTheScreen();
});

test("the timeline keeps a cancellation after the next courier accepts", async () => {
  const { unassignments } = buildReplacementSearch("courier_cancelled");
  const order = buildStoreOrder({ state: "assigned", unassignments });
  await startWithOrder(order);

  await tapText(order.customerName);

  expect(await screen.findByText("Driver cancelled")).toBeOnTheScreen();
});
