import { DebtKind, DeliveryState } from "../api/generated/enums";

/** @import { CourierDelivery, DeliverySummary, StoreDelivery } from "../api/generated/types" */
/** @typedef {StoreDelivery | DeliverySummary} Order A delivery as its store receives it. */
/** @typedef {Order | CourierDelivery} Delivery */

/** @param {Delivery} delivery */
export function isDeliveryOpen(delivery) {
  return delivery.endedAt === null;
}

/** @param {Delivery} delivery */
export function hasActiveCourier(delivery) {
  return delivery.state === DeliveryState.ASSIGNED || delivery.state === DeliveryState.PICKED_UP;
}

/**
 * Tells whether the order is open, or has failed and still needs its store's action.
 * @param {Order} order
 */
export function isOrderActive(order) {
  return isDeliveryOpen(order) || order.isFailurePending || order.debt === DebtKind.PACKAGE;
}

/**
 * Tells whether the store can follow the courier who is bringing the package back.
 * @param {StoreDelivery} order
 */
export function isCourierReturning(order) {
  return order.debt === DebtKind.PACKAGE && Boolean(order.driverPosition);
}

export function getDropCoordinate({ dropLat, dropLng }) {
  return dropLat === null ? null : { lat: dropLat, lng: dropLng };
}

export function calculateDeliveryTotalLbp({ feeLbp, collectAmountLbp }) {
  return feeLbp + (collectAmountLbp ?? 0);
}

/**
 * Whether the order has waited too long for its customer, for a driver, or for a silent courier.
 * @param {Order} order
 */
export function isOrderDelayed(order) {
  return order.needsAttention || hasSilentCourier(order);
}

/**
 * Whether the courier has been silent for long enough that the store can act.
 * @param {Order} order
 */
export function hasSilentCourier({ state, driverSilentSince, isFlagged }) {
  if (state === DeliveryState.ASSIGNED) return Boolean(driverSilentSince);
  return state === DeliveryState.PICKED_UP && Boolean(isFlagged);
}

/** Tells whether the courier has not yet reported handing over the order's cash or package. */
export function isHeldByCourier({ handedOverAt }) {
  return !handedOverAt;
}
