import { BottomSheetView } from "@gorhom/bottom-sheet";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { useBottomPadding } from "../hooks/useBottomPadding";

/** The inside of a bottom sheet. Beyond `maxHeight`, `children` scroll and `footer` stays. */
export default function SheetContent({ minHeight, maxHeight, footer, children, ...viewProps }) {
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetView>
      <View style={{ minHeight, maxHeight, paddingBottom }} {...viewProps}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: 2 },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
});
