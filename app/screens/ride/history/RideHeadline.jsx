import { useTranslation } from "react-i18next";
import { RideState, Role } from "../../../api/generated/enums";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Badge from "../../../components/status/Badge";
import Text from "../../../components/text/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import { formatCurrency, formatDollarEquivalent } from "../../../utils/format";
import { joinDetails } from "../../../utils/text";

/** @import { RideSummary } from "../../../api/generated/types" */
/** @import { Ride } from "../../../utils/rides" */

const STATUS_TONES = {
  active: "brand",
  viewerLeft: "warning",
  riderLeft: "warning",
  [RideState.COMPLETED]: "success",
  [RideState.CANCELLED]: "danger",
  [RideState.EXPIRED]: "neutral",
};

function getStatus(ride, viewerRole) {
  if (ride.endedAt) return ride.state;
  if (!ride.riderLeftAt) return "active";
  return viewerRole === Role.RIDER ? "viewerLeft" : "riderLeft";
}

function hasFare(ride) {
  return !ride.endedAt || ride.state === RideState.COMPLETED;
}

function describeFare(t, ride) {
  if (!hasFare(ride)) return t("history.noCharge");
  if (ride.finalFareLbp !== null) return formatCurrency(ride.finalFareLbp);
  return t("history.estimatedFare", { amount: formatCurrency(ride.estFareLbp) });
}

/**
 * A ride's fare, date and status.
 * @param {{ ride: Ride | RideSummary, viewerRole: "rider" | "driver" }} props
 */
export default function RideHeadline({ ride, viewerRole }) {
  const { t } = useTranslation("ride");
  const nowMs = useServerNow();
  const status = getStatus(ride, viewerRole);
  const dollarEquivalent =
    hasFare(ride) && formatDollarEquivalent(ride.finalFareLbp ?? ride.estFareLbp, ride.lbpPerUsd);
  return (
    <Row>
      <Column isFlexible>
        <Text variant="subheading" weight="bold">
          {describeFare(t, ride)}
        </Text>
        <Text variant="secondary">
          {joinDetails(dollarEquivalent, formatDayAndTime(ride.createdAt, nowMs))}
        </Text>
      </Column>
      <Badge title={t(`history.statuses.${status}`)} tone={STATUS_TONES[status]} />
    </Row>
  );
}
