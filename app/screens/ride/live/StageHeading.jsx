import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { useLiveRegion } from "../../../hooks/useLiveRegion";
import { useStageText } from "./useStageText";

/** @import { RiderRide } from "../../../api/generated/types" */

/** @param {{ ride: RiderRide }} props */
export default function StageHeading({ ride, trailing }) {
  const { title, subtitle } = useStageText(ride);
  const liveRegionProps = useLiveRegion(title);
  return (
    <Row>
      <Column isFlexible {...liveRegionProps}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
