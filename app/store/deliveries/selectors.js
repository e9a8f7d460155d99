import { createSelector } from "@reduxjs/toolkit";
import { DeliveryCancelReason, DeliveryState } from "../../api/generated/enums";
import {
  hasActiveCourier,
  isCourierReturning,
  isDeliveryOpen,
  isOrderActive,
  isOrderDelayed,
} from "../../utils/deliveries";

function hasLinkExpired({ cancelReason }) {
  return cancelReason === DeliveryCancelReason.LINK_EXPIRED;
}

/**
 * Sorts failed orders first, then delayed ones, then those without a location, newest first.
 * Orders with an expired link are a day old, so they come last.
 */
function compareActiveOrders(first, second) {
  return (
    hasLinkExpired(first) - hasLinkExpired(second) ||
    isDeliveryOpen(first) - isDeliveryOpen(second) ||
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

export const selectActiveOrders = createSelector(selectStoreOrders, (orders) =>
  Object.values(orders).filter(isOrderActive).sort(compareActiveOrders),
);

/** The orders of the store's map: open ones with a drop-off, and those on their way back. */
export const selectLocatedOrders = createSelector(selectActiveOrders, (orders) =>
  orders.filter((order) =>
    isDeliveryOpen(order) ? order.dropLat !== null : isCourierReturning(order),
  ),
);

export function selectLastCurrency(state) {
  return state.deliveries.lastCurrency;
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
