import { buildCourierDelivery, buildStoreOrder } from "../../../dev/testing/deliveryFactories";
import {
  deliveriesSlice,
  deliveryDeclined,
  MAX_FINISHED_AGE_MS,
  MAX_FINISHED_SNAPSHOTS,
  snapshotsPruned,
  deliveryReceived,
} from "./deliveriesSlice";
import {
  selectCurrentDelivery,
  selectOpenOrders,
  selectStoreOrder,
  selectFailedOrders,
} from "./selectors";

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

test("open orders are sorted by delay, then by missing location", () => {
  const state = reduceSnapshots(
    buildStoreOrder({ id: "assigned", state: "assigned" }),
    buildStoreOrder({ id: "unlocated" }),
    buildStoreOrder({ id: "delayed", state: "searching", needsAttention: true }),
    buildStoreOrder({ id: "delivered", state: "delivered" }),
  );

  expect(getIds(selectOpenOrders(state))).toEqual(["delayed", "unlocated", "assigned"]);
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

test.each([
  [{ state: "declined" }, 1],
  [{ state: "cancelled", cancelReason: "no_driver" }, 1],
  [{ state: "cancelled", cancelReason: "store_cancelled" }, 0],
  [{ state: "delivered" }, 0],
])("an order that ends as %j leaves %i failed orders", (finalFields, expectedCount) => {
  const state = reduceSnapshots(
    buildStoreOrder(),
    buildStoreOrder(finalFields),
    buildStoreOrder(finalFields),
  );

  expect(selectFailedOrders(state)).toHaveLength(expectedCount);
});

test("an order that is searching again is not a failed order", () => {
  const state = reduceSnapshots(
    buildStoreOrder({ state: "searching" }),
    buildStoreOrder({ state: "cancelled", cancelReason: "no_driver" }),
    buildStoreOrder({ state: "searching", version: 7 }),
  );

  expect(selectFailedOrders(state)).toEqual([]);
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
    ["keeps a recently finished order", "delivered", 0, ["delivery-1"]],
    ["removes an old finished order", "delivered", MAX_FINISHED_AGE_MS, []],
  ])("%s", (_name, state, ageMs, expectedIds) => {
    expect(Object.keys(pruneSnapshots(ageMs, buildStoreOrder({ state })).store)).toEqual(
      expectedIds,
    );
  });

  test("dismisses a removed failed order", () => {
    const snapshots = [buildStoreOrder(), buildStoreOrder({ state: "declined" })];

    expect(pruneSnapshots(MAX_FINISHED_AGE_MS, ...snapshots).failedOrderIds).toEqual([]);
  });
});
