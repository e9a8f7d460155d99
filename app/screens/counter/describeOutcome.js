import { i18n } from "../../locales/i18n";
import { formatDate, formatTime } from "../../utils/dates";
import { getErrorMessage } from "../../utils/errors";

const OUTCOME_TILES = {
  collected: { icon: "checkmark", tone: "success" },
  unanswered: { icon: "cloud-offline", tone: "warning" },
  reservation_collected: { icon: "ban", tone: "danger" },
  reservation_cancelled: { icon: "close", tone: "danger" },
  reservation_expired: { icon: "time-outline", tone: "danger" },
  wrong_store: { icon: "storefront", tone: "warning" },
  unknown_qr_token: { icon: "help", tone: "danger" },
  refused: { icon: "alert-circle", tone: "danger" },
};

function buildDescription(key, values) {
  return {
    ...OUTCOME_TILES[key],
    title: i18n.t(`counter:outcomes.${key}.title`),
    message: i18n.t(`counter:outcomes.${key}.message`, values),
  };
}

/** Returns the `{ icon, tone, title, message }` of an outcome of useTokenCheck. */
export function describeOutcome({ collection, refusal }) {
  if (collection) return buildDescription("collected");
  if (!refusal) return buildDescription("unanswered");
  if (!(refusal.code in OUTCOME_TILES))
    return buildDescription("refused", { reason: getErrorMessage(refusal) });

  const { collectedAt, expiresAt, storeName } = refusal.details ?? {};
  const endedAt = collectedAt ?? expiresAt;
  return buildDescription(
    refusal.code,
    endedAt ? { date: formatDate(endedAt), time: formatTime(endedAt) } : { storeName },
  );
}
