import { TicketKind, TicketState } from "../../../api/generated/enums";
import { i18n } from "../../../locales/i18n";

export function getTicketStatus({ state, replies }) {
  if (state === TicketState.CLOSED) return "closed";
  return replies.length === 0 || replies.at(-1).isFromUser ? "waiting" : "answered";
}

/** Only a `help` ticket has a body. The others show what opened them. */
export function getTicketText({ kind, body }) {
  if (kind === TicketKind.ALERT) return i18n.t("help:alert.title");
  return kind === TicketKind.LEFT_RIDE ? i18n.t("help:leaveRide.action") : body;
}
