import { i18n } from "../../locales/i18n";
import { formatDate, formatTime } from "../../utils/dates";
import { getErrorMessage } from "../../utils/errors";

const OUTCOME_TILES = {
  collected: { icon: "checkmark", tone: "success" },
  unconfirmed: { icon: "cloud-offline", tone: "warning" },
  reservation_collected: { icon: "ban", tone: "danger" },
  reservation_cancelled: { icon: "close", tone: "danger" },
  reservation_expired: { icon: "time-outline", tone: "danger" },
  wrong_store: { icon: "storefront", tone: "warning" },
  unknown_qr_token: { icon: "help", tone: "danger" },
};

/** Returns the `{ icon, tone, title, message }` of a ScanOutcome. */
export function describeOutcome({ code, details = {} }) {
  if (!(code in OUTCOME_TILES)) {
    return {
      icon: "alert-circle",
      tone: "danger",
      title: i18n.t("counter:rejectedTitle"),
      message: getErrorMessage({ code, details }),
    };
  }
  const endedAt = details.collectedAt ?? details.expiresAt;
  const values = endedAt ? { date: formatDate(endedAt), time: formatTime(endedAt) } : details;
  return {
    ...OUTCOME_TILES[code],
    title: i18n.t(`counter:outcomes.${code}.title`),
    message: i18n.t(`counter:outcomes.${code}.message`, { replace: values }),
  };
}
