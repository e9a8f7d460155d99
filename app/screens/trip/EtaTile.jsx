import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column";
import Text from "../../components/Text";
import { COLORS, RADII, SIZES, SPACING } from "../../constants/theme";
import { formatDuration, roundToMinutes } from "../../utils/format";
import { useDriverPosition } from "./useDriverPosition";

export default function EtaTile({ ride }) {
  const { t } = useTranslation();
  const position = useDriverPosition(ride);
  if (!position) return null;

  const minutes = roundToMinutes(position.etaSeconds);
  return (
    <Column
      accessible
      role="timer"
      aria-label={t("trip:live.eta", { duration: formatDuration(position.etaSeconds) })}
      align="center"
      style={styles.tile}
    >
      <Text variant="figure" color="textInverse">
        {minutes}
      </Text>
      <Text variant="caption" color="textInverse" style={styles.unit}>
        {t("units.minuteUnit", { count: minutes })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: SIZES.button,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceInverse,
  },
  unit: { marginTop: -SPACING.tiny },
});
