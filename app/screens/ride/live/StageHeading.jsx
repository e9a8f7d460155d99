import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { getStageSubtitle, getStageTitle } from "./stageText";

/** @import { RiderRide } from "../../../api/generated/types" */

/** @param {{ ride: RiderRide }} props */
export default function StageHeading({ ride, trailing }) {
  return (
    <Row>
      <Column isFlexible aria-live="polite">
        <Text role="heading" variant="heading">
          {getStageTitle(ride)}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {getStageSubtitle(ride)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
