import { useTranslation } from "react-i18next";
import Column from "../../../components/Column";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import { getLocalizedText } from "../../../utils/format";
import { getDriverName } from "../../../utils/rideText";
import { getRideStage } from "../../../utils/rides";

export default function StageHeading({ ride, trailing }) {
  const { t } = useTranslation("trip");
  const stage = getRideStage(ride);
  const names = {
    name: getDriverName(ride),
    pickup: getLocalizedText(ride.pickupName),
    destination: getLocalizedText(ride.destinationName),
  };
  return (
    <Row>
      <Column isFlexible aria-live="polite">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {t(`stages.${stage}.title`, names)}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {t(`stages.${stage}.subtitle`, names)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
