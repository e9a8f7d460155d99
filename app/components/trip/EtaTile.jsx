import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../constants/theme";
import { useDriverPosition } from "../../hooks/useDriverPosition";
import { formatDuration, roundToMinutes } from "../../utils/format";
import Column from "../layout/Column";
import Text from "../text/Text";

export default function EtaTile({ job }) {
  const { t } = useTranslation();
  const position = useDriverPosition(job);
  if (!position) return null;

  const minutes = roundToMinutes(position.etaSeconds);
  return (
    <Column
      accessible
      role="timer"
      aria-label={t("ride:live.eta", { duration: formatDuration(position.etaSeconds) })}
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
