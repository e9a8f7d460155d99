import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Icon from "../../../components/text/Icon";
import { RADII, SIZES, VEHICLE_COLORS } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";

const LIGHT_VEHICLE_COLORS = ["white", "yellow"];

/** `color` is a key of VEHICLE_COLORS. */
export default function ColorSwatch({ color, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLight = LIGHT_VEHICLE_COLORS.includes(color);
  const backgroundColor = VEHICLE_COLORS[color][isLight ? "light" : "base"];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t(`vehicleColors.${color}`)}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.text : colors.transparent }]}>
        <View style={[styles.swatch, { backgroundColor, borderColor: colors.borderStrong }]}>
          {isSelected && <Icon name="checkmark" size={18} color={isLight ? "black" : "white"} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: "25%", alignItems: "center" },
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
