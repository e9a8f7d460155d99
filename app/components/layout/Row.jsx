import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";

/** Lays children out in reading order. `gap` is a key of SPACING. */
export default function Row({
  gap = "gap",
  align = "center",
  justify,
  canWrap,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        canWrap && styles.wrapping,
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
