import { i18n } from "../../locales/i18n";
import { formatDayAndTime } from "../../utils/dates";
import { getDropCoordinate } from "../../utils/deliveries";

/** The states of an open order, in sequence. */
export const OPEN_STATES = [
  "awaiting_location",
  "awaiting_acceptance",
  "searching",
  "assigned",
  "picked_up",
];

const STATE_TONES = {
  awaiting_location: "neutral",
  awaiting_acceptance: "accent",
  searching: "brand",
  assigned: "info",
  picked_up: "success",
  delivered: "success",
  declined: "danger",
  cancelled: "danger",
};

export function isAwaitingCustomer({ state }) {
  return state === "awaiting_location" || state === "awaiting_acceptance";
}

export function canCancelOrder({ state }) {
  return OPEN_STATES.includes(state) && state !== "picked_up";
}

/** Returns the `badge`, `title`, `message` and `tone` that describe the order's state. */
export function describeOrderStatus(order) {
  const status = order.state === "cancelled" ? order.cancelReason : order.state;
  return {
    badge: i18n.t(`store:statuses.${status}.badge`),
    title: i18n.t(`store:statuses.${status}.title`),
    message: i18n.t(`store:statuses.${status}.message`),
    tone: order.needsAttention ? "warning" : STATE_TONES[order.state],
  };
}

export function formatOrderAge({ createdAt, endedAt }, nowMs) {
  const minutes = Math.floor((nowMs - Date.parse(createdAt)) / 60_000);
  if (endedAt || minutes >= 60) return formatDayAndTime(createdAt, nowMs);
  return minutes < 1 ? i18n.t("store:list.justNow") : i18n.t("store:list.age", { count: minutes });
}

/** Returns the coordinates that a map of `orders` frames. */
export function getMapFocus(orders) {
  return orders.flatMap((order) => [
    order.store,
    getDropCoordinate(order),
    order.driverPosition,
    ...order.route,
  ]);
}
