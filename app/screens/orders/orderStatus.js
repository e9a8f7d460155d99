import { i18n } from "../../locales/i18n";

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
    badge: i18n.t(`orders:statuses.${status}.badge`),
    title: i18n.t(`orders:statuses.${status}.title`),
    message: i18n.t(`orders:statuses.${status}.message`),
    tone: order.needsAttention ? "warning" : STATE_TONES[order.state],
  };
}
