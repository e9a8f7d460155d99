import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Touchable from "../../../components/buttons/Touchable";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import RowList from "../../../components/lists/RowList";
import Avatar from "../../../components/people/Avatar";
import PersonName from "../../../components/people/PersonName";
import Plate from "../../../components/people/Plate";
import Rating from "../../../components/people/Rating";
import RideCount from "../../../components/people/RideCount";
import Spinner from "../../../components/status/Spinner";
import Figure from "../../../components/text/Figure";
import IconDisc from "../../../components/text/IconDisc";
import Text from "../../../components/text/Text";
import { roundToMinutes } from "../../../utils/format";
import { getFirstName } from "../../../utils/text";
import { mergeDriverRows, moveDriverLast } from "./nearbyDrivers";

const SCREEN_HEIGHT_FRACTION = 0.28;

function DriverRow({ driver, isAvailable, isRequested, onPress }) {
  const { t } = useTranslation();
  const etaMinutes = roundToMinutes(driver.etaSeconds);
  return (
    <Touchable aria-busy={isRequested} isDisabled={!isAvailable} onPress={onPress}>
      <Row>
        <Avatar name={driver.name} photoUrl={driver.photoUrl} size={52} />
        <Column isFlexible>
          <Row gap="small">
            <PersonName name={getFirstName(driver.name)} />
            <Column>
              <Rating rating={driver.rating} />
            </Column>
            <RideCount count={driver.rideCount} />
          </Row>
          <Row gap="small" style={styles.vehicle}>
            <Text variant="secondary" numberOfLines={1}>
              {t(
                isAvailable
                  ? `vehicleColors.${driver.vehicleColour}`
                  : "booking:drivers.unavailable",
              )}
            </Text>
            {isAvailable && <Plate plate={driver.plate} />}
          </Row>
        </Column>
        {isRequested && <Spinner />}
        {isAvailable && !isRequested && (
          <Figure
            value={etaMinutes}
            unit={t("units.minuteUnit", { count: etaMinutes })}
            variant="figure"
          />
        )}
      </Row>
    </Touchable>
  );
}

/**
 * `drivers` is ordered by ETA. `previousDriverId`, whose request has just failed, is ranked last.
 */
export default function DriverList({ drivers, previousDriverId, requestedDriverId, onSelect }) {
  const { t } = useTranslation("booking");
  // The height is fixed because the sheet grows upwards: a row added by a poll would shift the
  // other rows during a tap.
  const height = Math.round(useWindowDimensions().height * SCREEN_HEIGHT_FRACTION);
  const rankedDrivers = moveDriverLast(drivers, previousDriverId);
  const [merged, setMerged] = useState({ drivers: null, rows: [] });
  if (merged.drivers !== drivers) {
    setMerged({ drivers, rows: mergeDriverRows(merged.rows, rankedDrivers) });
  }

  // The rows appear at the position of EstimateScreen's button, so a double tap on that button
  // would request a driver.
  return (
    <DoubleTapGuard>
      <ScrollView nestedScrollEnabled style={{ height }}>
        <RowList>
          {merged.rows.map(({ driver, isAvailable }) => (
            <DriverRow
              key={driver.id}
              driver={driver}
              isAvailable={isAvailable || driver.id === requestedDriverId}
              isRequested={driver.id === requestedDriverId}
              onPress={() => onSelect(driver)}
            />
          ))}
          <Row>
            <IconDisc name="radio-outline" size={52} />
            <Text variant="secondary">{t("drivers.searching")}</Text>
          </Row>
        </RowList>
      </ScrollView>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  // The height of Plate, so that a row does not shrink when its driver becomes unavailable.
  vehicle: { minHeight: 28 },
});
