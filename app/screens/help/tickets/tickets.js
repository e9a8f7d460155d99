import { TicketKind, TicketState } from "../../../api/generated/enums";
import { i18n } from "../../../locales/i18n";

export function getTicketStatus({ state, repliedAt }) {
  if (state === TicketState.CLOSED) return "closed";
  return repliedAt ? "answered" : "waiting";
}

/** A `left_ride` ticket has no body, so it shows the words of the button that opened it. */
export function getTicketText({ kind, body }) {
  return kind === TicketKind.LEFT_RIDE ? i18n.t("help:leaveRide.action") : body;
}
