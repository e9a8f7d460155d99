import Column from "../../../components/Column";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import { getStageSubtitle, getStageTitle } from "./stageText";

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
