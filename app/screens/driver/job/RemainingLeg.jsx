import { useSelector } from "react-redux";
import Column from "../../../components/layout/Column";
import Text from "../../../components/text/Text";
import { selectOwnPosition } from "../../../store/core/locationSlice";
import { formatDistance, formatDuration } from "../../../utils/format";
import { calculateRemainingFraction } from "../../../utils/routeProgress";

/** The time and distance left, from the phone's own position so that it works offline. */
export default function RemainingLeg({ leg: { route, durationSeconds, distanceKm } }) {
  const position = useSelector(selectOwnPosition);
  const fraction = position ? calculateRemainingFraction(route, position) : 1;
  return (
    <Column accessible align="flex-end">
      <Text variant="label">{formatDuration(durationSeconds * fraction)}</Text>
      <Text variant="secondary">{formatDistance(distanceKm * 1000 * fraction)}</Text>
    </Column>
  );
}
