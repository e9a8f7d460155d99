import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Icon from "../text/Icon";

const PIN_KINDS = {
  pickup: { icon: "person", color: "brand" },
  destination: { icon: "flag", color: "black" },
  saved: { icon: "bookmark", color: "brand" },
  store: { icon: "storefront", color: "brand" },
  customer: { icon: "home", color: "black" },
};

/** A map pin whose point is at the centre of its box. `kind` is a key of PIN_KINDS. */
export default function Pin({ kind }) {
  const { colors } = useTheme();
  const { icon, color } = PIN_KINDS[kind];
  return (
    <View style={styles.box}>
      <View style={[styles.point, { backgroundColor: colors.brand }]} />
      <View style={[styles.tip, { backgroundColor: colors.white }]} />
      <View style={[styles.head, { borderColor: colors.white, backgroundColor: colors[color] }]}>
        <Icon name={icon} size={15} color="white" />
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
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
  point: { position: "absolute", top: 51, width: 6, height: 6, borderRadius: RADII.pill },
  tip: {
    position: "absolute",
    top: 35,
    width: 12,
    height: 12,
    transform: [{ rotate: "45deg" }],
    boxShadow: SHADOWS.raised,
  },
});
