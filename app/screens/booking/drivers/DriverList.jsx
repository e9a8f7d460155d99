import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import DriverRow from "./DriverRow";
import { mergeDriverRows, moveDriverLast } from "./nearbyDrivers";

const SCREEN_HEIGHT_FRACTION = 0.36;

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
  content: { flexGrow: 1, gap: SPACING.small },
  placeholder: {
    flexGrow: 1,
    padding: SPACING.gap,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: "dashed",
  },
});
