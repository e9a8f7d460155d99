import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import RemainingLeg from "./RemainingLeg";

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
