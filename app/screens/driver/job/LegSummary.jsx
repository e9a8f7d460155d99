import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Figure from "../../../components/text/Figure";
import Text from "../../../components/text/Text";
import { selectOwnPosition } from "../../../store/core/locationSlice";
import { formatDistance, roundToMinutes } from "../../../utils/format";
import { calculateRemainingFraction } from "../../../utils/routeProgress";

/** The time and distance left, from the phone's own position so that it works offline. */
function RemainingLeg({ leg: { route, durationSeconds, distanceKm } }) {
  const { t } = useTranslation();
  const position = useSelector(selectOwnPosition);
  const fraction = position ? calculateRemainingFraction(route, position) : 1;
  const minutes = roundToMinutes(durationSeconds * fraction);
  return (
    <Column accessible align="flex-end">
      <Figure value={minutes} unit={t("units.minuteUnit", { count: minutes })} color="brandText" />
      <Text variant="secondary">{formatDistance(distanceKm * 1000 * fraction)}</Text>
    </Column>
  );
}

/** Where the driver goes next. `leg` holds its `route`, `distanceKm` and `durationSeconds`. */
export default function LegSummary({ label, placeName, placeArea, leg }) {
  return (
    <Row align="flex-end">
      <Column isFlexible>
        <Text variant="secondary">{label}</Text>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {placeName}
        </Text>
        {Boolean(placeArea) && (
          <Text color="textSecondary" numberOfLines={2}>
            {placeArea}
          </Text>
        )}
      </Column>
      {leg && <RemainingLeg leg={leg} />}
    </Row>
  );
}
