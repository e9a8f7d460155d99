import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";

/** Lays children out in reading order, centred vertically. `gap` is a key of SPACING. */
export default function Row({ gap = "gap", justify, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap: SPACING[gap], justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
