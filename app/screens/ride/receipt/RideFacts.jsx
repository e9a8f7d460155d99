import { useTranslation } from "react-i18next";
import { Role } from "../../../api/generated/enums";
import StatRow from "../../../components/lists/StatRow";
import Banner from "../../../components/status/Banner";
import Text from "../../../components/text/Text";
import { useCountUp } from "../../../hooks/useCountUp";
import { formatDuration, formatKilometers, formatNumber } from "../../../utils/format";
import PointsOnHoldBanner from "../../rewards/PointsOnHoldBanner";

/** @import { Ride } from "../../../utils/rides" */

/**
 * The billed distance, duration, estimate and points of a completed ride.
 * @param {{ ride: Ride }} props
 */
export default function RideFacts({ ride }) {
  const { t } = useTranslation("ride");
  const isRider = ride.viewerRole === Role.RIDER;
  const displayedPoints = useCountUp(ride.pointsEarned ?? 0, 0);
  const durationSeconds = (Date.parse(ride.droppedOffAt) - Date.parse(ride.startedAt)) / 1000;
  const stats = [
    { label: t("receipt.distance"), value: formatKilometers(ride.distanceKm) },
    { label: t("receipt.duration"), value: formatDuration(durationSeconds) },
    { label: t("receipt.estimate"), value: formatNumber(ride.estFareLbp) },
  ];
  return (
    <>
      <StatRow stats={stats} />
      {isRider && <PointsOnHoldBanner points={ride.pointsOnHold} />}
      {isRider && ride.pointsEarned > 0 && (
        <Banner
          icon="gift"
          tone="brand"
          title={t("receipt.pointsEarned")}
          action={
            <Text variant="subheading" weight="bold" color="brandText" isLeftToRight>
              +{displayedPoints}
            </Text>
          }
        />
      )}
    </>
  );
}
