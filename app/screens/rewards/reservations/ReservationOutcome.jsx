import { useTranslation } from "react-i18next";
import { ReservationState } from "../../../api/generated/enums";
import OpenGiftIllustration from "../../../components/art/OpenGiftIllustration";
import RefundIllustration from "../../../components/art/RefundIllustration";
import EmptyState from "../../../components/status/EmptyState";
import { formatDate, formatTime } from "../../../utils/dates";
import { formatPoints } from "../../../utils/format";

/** Replaces the QR code of a reservation that has ended in `state`. */
export default function ReservationOutcome({ reservation: { collectedAt, costPoints }, state }) {
  const { t } = useTranslation("rewards");
  const isCollected = state === ReservationState.COLLECTED;
  return (
    <EmptyState
      illustration={isCollected ? <OpenGiftIllustration /> : <RefundIllustration />}
      title={t(`outcomes.${state}`)}
      message={
        isCollected
          ? t("outcomes.collectedAt", {
              date: formatDate(collectedAt),
              time: formatTime(collectedAt),
            })
          : t("outcomes.refund", { points: formatPoints(costPoints) })
      }
    />
  );
}
