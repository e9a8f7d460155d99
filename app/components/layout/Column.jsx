import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";

/** Stacks children. `gap` is a key of SPACING, and `isFlexible` takes the remaining space. */
export default function Column({ gap, align, isFlexible, style, ...viewProps }) {
  return (
    <View
      style={[isFlexible && styles.flexible, { gap: SPACING[gap], alignItems: align }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
