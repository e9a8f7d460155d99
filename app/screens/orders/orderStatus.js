import { DeliveryCancelReason, DeliveryState } from "../../api/generated/enums";
import { i18n } from "../../locales/i18n";
import { isOrderDelayed } from "../../utils/deliveries";
import { formatMoney, getGoodsAmount, isZeroAmount } from "../../utils/money";
import { getFirstName } from "../../utils/text";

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
  [DeliveryState.AWAITING_LOCATION]: "warning",
  [DeliveryState.AWAITING_ACCEPTANCE]: "warning",
  [DeliveryState.SEARCHING]: "brand",
  [DeliveryState.ASSIGNED]: "brand",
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

function getStatusKey({ state, cancelReason, replacementReason, isFlagged, debt }) {
  if (isFlagged && cancelReason === DeliveryCancelReason.CLOSED) return "closed_flagged";
  if (cancelReason === DeliveryCancelReason.DECLINED) return "customer_cancelled";
  if (cancelReason === DeliveryCancelReason.NOT_DELIVERED && !debt) return "returned";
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

/** @param {Order} order */
export function describeGoods(order) {
  const goods = getGoodsAmount(order);
  return isZeroAmount(goods) ? i18n.t("orders:payment.prepaid") : formatMoney(goods);
}

export function getCourierName(driver) {
  return getFirstName(driver.name) || i18n.t("orders:deletedDriver");
}
