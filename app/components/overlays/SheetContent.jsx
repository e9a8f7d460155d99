import { BottomSheetView } from "@gorhom/bottom-sheet";
import { ScrollView, StyleSheet, View } from "react-native";
import { COLORS, RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useScrollOverflow } from "../../hooks/useScrollOverflow";
import Footer from "../layout/Footer";

export const SHEET_HANDLE_HEIGHT = 24;

// The library's own handle and background carry English accessibility labels.
function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** The look and behaviour that every bottom sheet shares. */
export const SHEET_PROPS = {
  handleComponent: SheetHandle,
  backgroundComponent: SheetBackground,
  enableContentPanningGesture: false,
  // An accessible container would hide the sheet's controls from VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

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
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  indicator: {
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
  background: {
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.sheet,
    pointerEvents: "none",
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: 2 },
});
