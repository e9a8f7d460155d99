import { DeliveryCancelReason, DeliveryState } from "../api/generated/enums";

export function isDeliveryOpen(delivery) {
  return delivery.endedAt === null;
}

export function hasActiveCourier(delivery) {
  return delivery.state === DeliveryState.ASSIGNED || delivery.state === DeliveryState.PICKED_UP;
}

/** Tells whether a store's order ended undelivered, without the store having cancelled it. */
export function hasFailed(order) {
  return order.canSendAgain && order.cancelReason !== DeliveryCancelReason.STORE_CANCELLED;
}

export function getDropCoordinate({ dropLat, dropLng }) {
  return dropLat === null ? null : { lat: dropLat, lng: dropLng };
}

export function calculateDeliveryTotalLbp({ feeLbp, collectAmountLbp }) {
  return feeLbp + (collectAmountLbp ?? 0);
}
