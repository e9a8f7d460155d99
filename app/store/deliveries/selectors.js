import { createSelector } from "@reduxjs/toolkit";
import { DeliveryState } from "../../api/generated/enums";
import { hasActiveCourier, isDeliveryOpen, isOrderDelayed } from "../../utils/deliveries";

/** Sorts delayed orders first, then those without a location, each group newest first. */
function compareOpenOrders(first, second) {
  return (
    isOrderDelayed(second) - isOrderDelayed(first) ||
    (second.state === DeliveryState.AWAITING_LOCATION) -
      (first.state === DeliveryState.AWAITING_LOCATION) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

function selectStoreOrders(state) {
  return state.deliveries.store;
}

/** @returns {import("../../api/generated/types").StoreDelivery | undefined} */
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
  [selectStoreOrders, (state) => state.deliveries.failedOrderIds],
  (orders, ids) => ids.map((id) => orders[id]),
);

export function selectIsFailedOrderListed(state, deliveryId) {
  return state.deliveries.failedOrderIds.includes(deliveryId);
}

export function selectLastBranchId(state) {
  return state.deliveries.lastBranchId;
}

/** @returns {import("../../api/generated/types").CourierDelivery | undefined} */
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
