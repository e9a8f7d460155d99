import { useSelector } from "react-redux";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { selectOwnPosition } from "../../../store/core/locationSlice";
import { formatDistance, formatDuration } from "../../../utils/format";
import { calculateRemainingFraction } from "../../../utils/routeProgress";

/** The time and distance left, from the phone's own position so that it works offline. */
function RemainingLeg({ leg: { route, durationSeconds, distanceKm } }) {
  const position = useSelector(selectOwnPosition);
  const fraction = position ? calculateRemainingFraction(route, position) : 1;
  return (
    <Column accessible align="flex-end">
      <Text variant="label">{formatDuration(durationSeconds * fraction)}</Text>
      <Text variant="secondary">{formatDistance(distanceKm * 1000 * fraction)}</Text>
    </Column>
  );
}

/** Where the driver goes next. `leg` holds its `route`, `distanceKm` and `durationSeconds`. */
export default function LegSummary({ label, placeName, leg }) {
  return (
    <Row>
      <Column isFlexible>
        <Text variant="secondary" weight="semiBold" color="brandText">
          {label}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {placeName}
        </Text>
      </Column>
      {leg && <RemainingLeg leg={leg} />}
    </Row>
  );
}
