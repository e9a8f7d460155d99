import { buildCourierDelivery, buildStoreOrder } from "../../../dev/testing/deliveryFactories";
import {
  deliveriesSlice,
  deliveryDeclined,
  MAX_FINISHED_AGE_MS,
  MAX_FINISHED_SNAPSHOTS,
  snapshotsPruned,
  deliveryReceived,
} from "./deliveriesSlice";
import { selectActiveOrders, selectCurrentDelivery, selectStoreOrder } from "./selectors";

function reduceSnapshots(...snapshots) {
  const deliveries = snapshots.reduce(
    (state, snapshot) => deliveriesSlice.reducer(state, deliveryReceived(snapshot)),
    undefined,
  );
  return { deliveries };
}

function getIds(orders) {
  return orders.map(({ id }) => id);
}

function buildFinishedOrders(count) {
  return Array.from({ length: count }, (_, index) =>
    buildStoreOrder({ id: `finished-${index}`, state: "delivered" }),
  );
}

test("an older version does not replace a newer one", () => {
  const state = reduceSnapshots(
    buildStoreOrder({ state: "picked_up" }),
    buildStoreOrder({ state: "assigned" }),
  );

  expect(selectStoreOrder(state, "delivery-1").state).toBe("picked_up");
});

test("active orders are sorted by failure, by delay, then by missing location", () => {
  const state = reduceSnapshots(
    buildStoreOrder({ id: "assigned", state: "assigned" }),
    buildStoreOrder({ id: "unlocated" }),
    buildStoreOrder({ id: "failed", state: "declined" }),
    buildStoreOrder({ id: "delayed", state: "searching", needsAttention: true }),
    buildStoreOrder({ id: "delivered", state: "delivered" }),
  );

  expect(getIds(selectActiveOrders(state))).toEqual(["failed", "delayed", "unlocated", "assigned"]);
});

test("an order whose link expired is listed below open orders", () => {
  const state = reduceSnapshots(
    buildStoreOrder({
      id: "expired",
      state: "cancelled",
      cancelReason: "link_expired",
      isFailurePending: true,
    }),
    buildStoreOrder({ id: "assigned", state: "assigned" }),
  );

  expect(getIds(selectActiveOrders(state))).toEqual(["assigned", "expired"]);
});

test("the number of finished snapshots is bounded", () => {
  const state = reduceSnapshots(...buildFinishedOrders(MAX_FINISHED_SNAPSHOTS + 5));

  expect(Object.keys(state.deliveries.store)).toHaveLength(MAX_FINISHED_SNAPSHOTS);
});

test("an old order that was just fetched is not evicted", () => {
  const oldOrder = buildStoreOrder({ state: "delivered", endedAt: "2020-01-01T00:00:00Z" });

  const state = reduceSnapshots(...buildFinishedOrders(MAX_FINISHED_SNAPSHOTS), oldOrder);

  expect(selectStoreOrder(state, oldOrder.id)).toEqual(oldOrder);
});

test("the courier's view does not replace the store's view of the same order", () => {
  const state = reduceSnapshots(buildStoreOrder({ state: "assigned" }), buildCourierDelivery());

  expect(selectStoreOrder(state, "delivery-1").viewerRole).toBe("store");
});

test("a store's order is not the user's own delivery", () => {
  expect(selectCurrentDelivery(reduceSnapshots(buildStoreOrder({ state: "assigned" })))).toBeNull();
});

test("the store's view ends the delivery of an owner who carries it", () => {
  const state = reduceSnapshots(buildCourierDelivery(), buildStoreOrder({ state: "cancelled" }));

  expect(selectCurrentDelivery(state)).toBeNull();
});

test("an unresolved failed order is not evicted", () => {
  const failedOrder = buildStoreOrder({ state: "declined", endedAt: "2020-01-01T00:00:00Z" });

  const state = reduceSnapshots(failedOrder, ...buildFinishedOrders(MAX_FINISHED_SNAPSHOTS + 1));

  expect(selectActiveOrders(state)).toEqual([failedOrder]);
});

test.each(["searching", "assigned"])(
  "a decline that returns the order as %s ends the job",
  (state) => {
    const { id, version } = buildCourierDelivery();
    const { deliveries: previousState } = reduceSnapshots(buildCourierDelivery());

    const action = deliveryDeclined({ id, state, version: version + 1 });
    const deliveries = deliveriesSlice.reducer(previousState, action);

    expect(selectCurrentDelivery({ deliveries })).toBeNull();
  },
);

describe("snapshotsPruned", () => {
  function pruneSnapshots(ageMs, ...snapshots) {
    const { deliveries } = reduceSnapshots(...snapshots);
    return deliveriesSlice.reducer(deliveries, snapshotsPruned(Date.now() + ageMs));
  }

  test.each([
    ["keeps an old open order", "searching", MAX_FINISHED_AGE_MS, ["delivery-1"]],
    ["keeps an old unresolved failure", "declined", MAX_FINISHED_AGE_MS, ["delivery-1"]],
    ["keeps a recently finished order", "delivered", 0, ["delivery-1"]],
    ["removes an old finished order", "delivered", MAX_FINISHED_AGE_MS, []],
  ])("%s", (_name, state, ageMs, expectedIds) => {
    expect(Object.keys(pruneSnapshots(ageMs, buildStoreOrder({ state })).store)).toEqual(
      expectedIds,
    );
  });
});
