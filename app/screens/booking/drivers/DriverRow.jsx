import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import TukTukSide from "../../../components/art/TukTukSide";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import PersonName from "../../../components/people/PersonName";
import Plate from "../../../components/people/Plate";
import Rating from "../../../components/people/Rating";
import Spinner from "../../../components/status/Spinner";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { roundToMinutes } from "../../../utils/format";
import { getFirstName } from "../../../utils/text";

export default function DriverRow({ driver, isAvailable, isHighlighted, isRequested, onPress }) {
  const { t } = useTranslation();
  const etaMinutes = roundToMinutes(driver.etaSeconds);
  return (
    <Card
      variant={isHighlighted ? "selected" : "outlined"}
      aria-busy={isRequested}
      isDisabled={!isAvailable}
      onPress={onPress}
      style={styles.card}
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

const styles = StyleSheet.create({
  card: { paddingStart: SPACING.gap },
  // The height of Plate, so that a row does not shrink when its driver becomes unavailable.
  vehicle: { minHeight: 28 },
});
