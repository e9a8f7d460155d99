import { DeliveryCancelReason, DeliveryState } from "../../api/generated/enums";
import { i18n } from "../../locales/i18n";
import { isOrderDelayed } from "../../utils/deliveries";

/** @import { Order } from "../../utils/deliveries" */

/** The states of an open order, in sequence. */
export const OPEN_STATES = [
  DeliveryState.AWAITING_LOCATION,
  DeliveryState.AWAITING_ACCEPTANCE,
  DeliveryState.SEARCHING,
  DeliveryState.ASSIGNED,
  DeliveryState.PICKED_UP,
];

const STATE_TONES = {
  [DeliveryState.AWAITING_LOCATION]: "neutral",
  [DeliveryState.AWAITING_ACCEPTANCE]: "accent",
  [DeliveryState.SEARCHING]: "brand",
  [DeliveryState.ASSIGNED]: "info",
  [DeliveryState.PICKED_UP]: "success",
  [DeliveryState.DELIVERED]: "success",
  [DeliveryState.DECLINED]: "danger",
  [DeliveryState.CANCELLED]: "danger",
};

export function isAwaitingCustomer({ state }) {
  return state === DeliveryState.AWAITING_LOCATION || state === DeliveryState.AWAITING_ACCEPTANCE;
}

export function canCancelOrder({ state }) {
  return OPEN_STATES.includes(state) && state !== DeliveryState.PICKED_UP;
}

function getStatusKey({ state, cancelReason, replacementReason, isFlagged }) {
  if (isFlagged && cancelReason === DeliveryCancelReason.CLOSED) return "closed_flagged";
  return cancelReason ?? replacementReason ?? state;
}

/**
 * Returns the `badge`, `title`, `message` and `tone` that describe the order's state.
 * @param {Order} order
 */
export function describeOrderStatus(order) {
  const status = getStatusKey(order);
  return {
    badge: i18n.t(`orders:statuses.${status}.badge`),
    title: i18n.t(`orders:statuses.${status}.title`),
    message: i18n.t(`orders:statuses.${status}.message`),
    tone: isOrderDelayed(order) ? "warning" : STATE_TONES[order.state],
  };
}
