import { i18n } from "../../../locales/i18n";

export function getTicketStatus({ state, repliedAt }) {
  if (state === "closed") return "closed";
  return repliedAt ? "answered" : "waiting";
}

/** A `left_ride` ticket has no body, so it shows the words of the button that opened it. */
export function getTicketText({ kind, body }) {
  return kind === "left_ride" ? i18n.t("help:leaveRide.action") : body;
}
