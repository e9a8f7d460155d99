import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import LeftToRightRow from "../layout/LeftToRightRow";
import Text from "../text/Text";

/** A number plate, which is dark on white in both themes. */
export default function Plate({ plate, isLarge }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <LeftToRightRow
      accessible
      role="img"
      aria-label={t("plate", { plate })}
      style={[styles.plate, { borderColor: colors.muted, backgroundColor: colors.white }]}
    >
      <View style={[styles.band, { backgroundColor: colors.info }]} />
      <Text
        variant={isLarge ? "subheading" : "tag"}
        color="black"
        isLeftToRight
        numberOfLines={1}
        style={styles.text}
      >
        {plate}
      </Text>
    </LeftToRightRow>
  );
}

const styles = StyleSheet.create({
  plate: { gap: 0, borderWidth: 1, borderRadius: RADII.small, overflow: "hidden" },
  band: { width: 7, alignSelf: "stretch" },
  text: { paddingHorizontal: 7, paddingVertical: 1 },
});
