import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Icon from "../text/Icon";

const PIN_KINDS = {
  pickup: { icon: "person", color: "brand", iconColor: "white" },
  destination: { icon: "flag", color: "surfaceInverse", iconColor: "textInverse" },
  customer: { icon: "home", color: "surfaceInverse", iconColor: "textInverse" },
  saved: { icon: "bookmark", color: "brand", iconColor: "white" },
};

/** The pin that a map moves under. Its point is at the centre of its box. */
export default function Pin({ kind }) {
  const { colors } = useTheme();
  const { icon, color, iconColor } = PIN_KINDS[kind];
  const fill = { backgroundColor: colors[color] };
  return (
    <View style={styles.box}>
      <View style={[styles.shadow, { backgroundColor: colors.backdrop }]} />
      <View style={[styles.head, fill]}>
        <Icon name={icon} size={17} color={iconColor} />
      </View>
      <View style={[styles.stem, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: 104, alignItems: "center" },
  head: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
  stem: { width: 3, height: 17, marginTop: -1, borderRadius: RADII.pill },
  shadow: { position: "absolute", top: 50, width: 10, height: 4, borderRadius: RADII.pill },
});
