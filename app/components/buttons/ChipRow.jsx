import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";

/** Chips that scroll sideways across their screen's gutters, and leave the keyboard open when tapped. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
