import { BottomSheetView } from "@gorhom/bottom-sheet";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useScrollOverflow } from "../../hooks/useScrollOverflow";
import Footer from "../layout/Footer";

/** The inside of a bottom sheet. Beyond `maxHeight`, `children` scroll and `footer` stays. */
export default function SheetContent({
  minHeight,
  maxHeight,
  footer,
  onLayout,
  children,
  ...viewProps
}) {
  const paddingBottom = useBottomPadding();
  const [hasOverflow, scrollProps] = useScrollOverflow();
  return (
    <BottomSheetView onLayout={onLayout}>
      <View style={{ minHeight, maxHeight, paddingBottom }} {...viewProps}>
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <Footer hasDivider={hasOverflow}>{footer}</Footer>}
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: 2 },
});
