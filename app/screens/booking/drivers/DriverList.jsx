import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import TukTukSide from "../../../components/art/TukTukSide";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import PersonName from "../../../components/people/PersonName";
import Plate from "../../../components/people/Plate";
import Rating from "../../../components/people/Rating";
import Spinner from "../../../components/status/Spinner";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { roundToMinutes } from "../../../utils/format";
import { getFirstName } from "../../../utils/text";
import { mergeDriverRows, moveDriverLast } from "./nearbyDrivers";

const SCREEN_HEIGHT_FRACTION = 0.36;

function DriverRow({ driver, isAvailable, isHighlighted, isRequested, onPress }) {
  const { t } = useTranslation();
  const etaMinutes = roundToMinutes(driver.etaSeconds);
  return (
    <Card
      variant={isHighlighted ? "selected" : "outlined"}
      aria-busy={isRequested}
      isDisabled={!isAvailable}
      onPress={onPress}
      style={styles.driverRow}
    >
      <Row>
        <TukTukSide color={driver.vehicleColour} width={66} />
        <Column isFlexible>
          <Row gap="small">
            <PersonName name={getFirstName(driver.name)} />
            <Column>
              <Rating rating={driver.rating} />
            </Column>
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
          <Column align="center">
            <Text variant="heading">{etaMinutes}</Text>
            <Text variant="caption">{t("units.minuteUnit", { count: etaMinutes })}</Text>
          </Column>
        )}
      </Row>
    </Card>
  );
}

/**
 * `drivers` is ordered by ETA. `previousDriverId`, whose request has just failed, is ranked last.
 */
export default function DriverList({ drivers, previousDriverId, requestedDriverId, onSelect }) {
  const { t } = useTranslation("booking");
  const { colors } = useTheme();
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
      <ScrollView nestedScrollEnabled style={{ height }} contentContainerStyle={styles.content}>
        {merged.rows.map(({ driver, isAvailable }) => (
          <DriverRow
            key={driver.id}
            driver={driver}
            isAvailable={isAvailable || driver.id === requestedDriverId}
            isHighlighted={driver.id === (requestedDriverId ?? rankedDrivers[0].id)}
            isRequested={driver.id === requestedDriverId}
            onPress={() => onSelect(driver)}
          />
        ))}
        <Row
          gap="small"
          justify="center"
          style={[styles.placeholder, { borderColor: colors.borderStrong }]}
        >
          <Icon name="radio-outline" size={20} color="brand" />
          <Text variant="secondary">{t("drivers.searching")}</Text>
        </Row>
      </ScrollView>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  driverRow: { paddingStart: SPACING.gap },
  // The height of Plate, so that a row does not shrink when its driver becomes unavailable.
  vehicle: { minHeight: 28 },
  content: { flexGrow: 1, gap: SPACING.small },
  placeholder: {
    flexGrow: 1,
    padding: SPACING.gap,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: "dashed",
  },
});
