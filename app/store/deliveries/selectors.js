import { createSelector } from "@reduxjs/toolkit";
import { hasActiveCourier, isDeliveryOpen } from "../../utils/deliveries";

/** Sorts delayed orders first, then those whose link is unanswered, each group newest first. */
function compareOpenOrders(first, second) {
  return (
    second.needsAttention - first.needsAttention ||
    (second.state === "awaiting_location") - (first.state === "awaiting_location") ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

function selectStoreOrders(state) {
  return state.deliveries.store;
}

export function selectStoreOrder(state, deliveryId) {
  return selectStoreOrders(state)[deliveryId];
}

export const selectOpenOrders = createSelector(selectStoreOrders, (orders) =>
  Object.values(orders).filter(isDeliveryOpen).sort(compareOpenOrders),
);

export const selectOrdersWithCourier = createSelector(selectOpenOrders, (orders) =>
  orders.filter(hasActiveCourier),
);

export const selectFailedOrders = createSelector(
  [selectStoreOrders, (state) => state.deliveries.unhandledEndingIds],
  (orders, ids) => ids.map((id) => orders[id]),
);

export function selectIsFailedOrderListed(state, deliveryId) {
  return state.deliveries.unhandledEndingIds.includes(deliveryId);
}

export function selectLastBranchId(state) {
  return state.deliveries.lastBranchId;
}

export function selectCourierDelivery(state, deliveryId) {
  return state.deliveries.driver[deliveryId];
}

export const selectActiveCourierDeliveries = createSelector(
  (state) => state.deliveries.driver,
  (snapshots) => Object.values(snapshots).filter(hasActiveCourier),
);

/** Returns the `assigned` or `picked_up` delivery that the courier accepted last, or null. */
export function selectCurrentDelivery(state) {
  return selectActiveCourierDeliveries(state).at(-1) ?? null;
}
