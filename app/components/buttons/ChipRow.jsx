import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";

/** Chips that scroll sideways, and leave the keyboard open when tapped. */
export default function ChipRow({ style, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
