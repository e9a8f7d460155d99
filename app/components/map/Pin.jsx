import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SHADOWS } from "../../constants/theme";
import Icon from "../text/Icon";

const PIN_KINDS = {
  pickup: { icon: "person", color: COLORS.brand },
  destination: { icon: "flag", color: COLORS.surfaceInverse },
  saved: { icon: "bookmark", color: COLORS.brand },
  store: { icon: "storefront", color: COLORS.brand },
  customer: { icon: "home", color: COLORS.surfaceInverse },
};

/** A map pin whose point is at the centre of its box. `kind` is a key of PIN_KINDS. */
export default function Pin({ kind }) {
  const { icon, color } = PIN_KINDS[kind];
  return (
    <View style={styles.box}>
      <View style={styles.point} />
      <View style={styles.tip} />
      <View style={[styles.head, { backgroundColor: color }]}>
        <Icon name={icon} size={15} color="textInverse" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 52, height: 108, alignItems: "center", paddingTop: 6 },
  head: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
  point: {
    position: "absolute",
    top: 51,
    width: 6,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
  },
  tip: {
    position: "absolute",
    top: 35,
    width: 12,
    height: 12,
    backgroundColor: COLORS.surface,
    transform: [{ rotate: "45deg" }],
    boxShadow: SHADOWS.raised,
  },
});
