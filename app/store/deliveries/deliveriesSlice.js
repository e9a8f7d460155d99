import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { pickNewerSnapshot } from "../snapshots";
import { hasActiveCourier, isDeliveryOpen } from "./deliveryStates";

export const MAX_FINISHED_SNAPSHOTS = 20;

const deliveryReceived = isAnyOf(
  createSocketEventAction("delivery:update"),
  api.endpoints.createDelivery.matchFulfilled,
  api.endpoints.getDelivery.matchFulfilled,
  api.endpoints.cancelDelivery.matchFulfilled,
  api.endpoints.resendDelivery.matchFulfilled,
  api.endpoints.acceptDelivery.matchFulfilled,
  api.endpoints.pickUpDelivery.matchFulfilled,
  api.endpoints.completeDelivery.matchFulfilled,
  api.endpoints.failDelivery.matchFulfilled,
);

function saveSnapshot(snapshots, delivery) {
  snapshots[delivery.id] = pickNewerSnapshot(snapshots[delivery.id], delivery);
  if (isDeliveryOpen(delivery)) return;
  Object.values(snapshots)
    .filter((snapshot) => !isDeliveryOpen(snapshot) && snapshot.id !== delivery.id)
    .sort((first, second) => Date.parse(second.endedAt) - Date.parse(first.endedAt))
    .slice(MAX_FINISHED_SNAPSHOTS - 1)
    .forEach(({ id }) => delete snapshots[id]);
}

function saveDelivery(state, delivery) {
  if (delivery.viewerRole === "store") saveSnapshot(state.store, delivery);
  // An owner who carries their own order gets the store's view from getDelivery. That view
  // contains every field of the courier's.
  if (delivery.viewerRole === "driver" || delivery.id in state.driver) {
    saveSnapshot(state.driver, delivery);
  }
}

/** Sorts delayed orders first, then those whose link is unanswered, each group newest first. */
function compareOpenOrders(first, second) {
  return (
    second.needsAttention - first.needsAttention ||
    (second.state === "awaiting_location") - (first.state === "awaiting_location") ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Delivery snapshots by viewer role and ID. One user can hold both views of an order. */
export const deliveriesSlice = createSlice({
  name: "deliveries",
  initialState: { store: {}, driver: {} },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(deliveryReceived, (state, { payload }) => saveDelivery(state, payload))
      .addMatcher(api.endpoints.listActiveDeliveries.matchFulfilled, (state, { payload }) => {
        payload.items.forEach((delivery) => saveDelivery(state, delivery));
      })
      .addMatcher(api.endpoints.getDriverState.matchFulfilled, (state, { payload }) => {
        if (payload.delivery) saveDelivery(state, payload.delivery);
      })
      // The response has no body, so the snapshot is advanced as the server advances the order.
      .addMatcher(api.endpoints.declineDelivery.matchFulfilled, (state, { meta }) => {
        const delivery = state.driver[meta.arg.originalArgs.deliveryId];
        if (delivery?.state !== "assigned") return;
        delivery.state = "searching";
        delivery.version += 1;
      })
      .addMatcher(api.endpoints.getDelivery.matchRejected, (state, { payload: error, meta }) => {
        if (error?.status !== 404) return;
        delete state.store[meta.arg.originalArgs.deliveryId];
        delete state.driver[meta.arg.originalArgs.deliveryId];
      }),
  selectors: {
    selectStoreOrder: (deliveries, deliveryId) => deliveries.store[deliveryId],
    selectOpenOrders: createSelector(
      (deliveries) => deliveries.store,
      (orders) => Object.values(orders).filter(isDeliveryOpen).sort(compareOpenOrders),
    ),
    selectCourierDelivery: (deliveries, deliveryId) => deliveries.driver[deliveryId],
    selectActiveCourierDeliveries: createSelector(
      (deliveries) => deliveries.driver,
      (snapshots) => Object.values(snapshots).filter(hasActiveCourier),
    ),
  },
});

export const {
  selectStoreOrder,
  selectOpenOrders,
  selectCourierDelivery,
  selectActiveCourierDeliveries,
} = deliveriesSlice.selectors;

/** Returns the `assigned` or `picked_up` delivery that the courier accepted last, or null. */
export function selectCurrentDelivery(state) {
  return selectActiveCourierDeliveries(state).at(-1) ?? null;
}
