import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState";
import GiftIllustration from "../../../components/art/GiftIllustration";
import PointsIllustration from "../../../components/art/PointsIllustration";
import { formatDate, formatTime } from "../../../utils/dates";
import { formatPoints } from "../../../utils/format";

/** Replaces the QR code of a reservation that has ended in `state`. */
export default function ReservationOutcome({ reservation: { collectedAt, costPoints }, state }) {
  const { t } = useTranslation("rewards");
  const isCollected = state === "collected";
  return (
    <EmptyState
      illustration={isCollected ? <GiftIllustration /> : <PointsIllustration />}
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
