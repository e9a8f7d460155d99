import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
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
