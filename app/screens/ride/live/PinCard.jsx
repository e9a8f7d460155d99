import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import LeftToRightRow from "../../../components/layout/LeftToRightRow";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useCountdown } from "../../../hooks/useCountdown";
import { useTheme } from "../../../hooks/useTheme";
import { formatCountdown } from "../../../utils/format";

export default function PinCard({ ride }) {
  const { t } = useTranslation("ride");
  const { colors } = useTheme();
  const lockSeconds = useCountdown(ride.pinLockedUntil);
  const digits = [...ride.pin];
  return (
    <Card variant="tinted">
      <Row gap="small">
        <Column isFlexible>
          <Text variant="label">{t("pin.title")}</Text>
          <Text variant="caption" color="brandText">
            {t("pin.hint")}
          </Text>
        </Column>
        <LeftToRightRow
          accessible
          role="img"
          aria-label={t("pin.label", { digits: digits.join(" ") })}
          gap="tiny"
        >
          {digits.map((digit, index) => (
            <View key={index} style={[styles.digit, { backgroundColor: colors.surface }]}>
              <Text variant="figure" isCentered>
                {digit}
              </Text>
            </View>
          ))}
        </LeftToRightRow>
      </Row>
      {lockSeconds > 0 && (
        <Text variant="secondary" weight="medium" color="dangerText">
          {t("pin.locked", { countdown: formatCountdown(lockSeconds) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  digit: {
    minWidth: 33,
    paddingVertical: 6,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.input,
  },
});
