import Column from "../../../components/Column";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import { formatDistance, formatDuration } from "../../../utils/format";

/** Where the driver goes next. `leg` holds the planned `distanceKm` and `durationSeconds`. */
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
      {leg && (
        <Column accessible align="flex-end">
          <Text variant="label">{formatDuration(leg.durationSeconds)}</Text>
          <Text variant="secondary">{formatDistance(leg.distanceKm * 1000)}</Text>
        </Column>
      )}
    </Row>
  );
}
