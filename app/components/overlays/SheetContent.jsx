import { BottomSheetView } from "@gorhom/bottom-sheet";
import { ScrollView, StyleSheet, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

export const SHEET_HANDLE_HEIGHT = 24;

const SHEET_TIMING = { duration: 320, easing: Easing.bezier(0.2, 0, 0, 1) };

// The library's own handle and background carry English accessibility labels.
function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.border }]} />
    </View>
  );
}

function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

/** The look and behaviour that every bottom sheet shares. */
export const SHEET_PROPS = {
  handleComponent: SheetHandle,
  backgroundComponent: SheetBackground,
  animationConfigs: SHEET_TIMING,
  enableContentPanningGesture: false,
  // An accessible container would hide the sheet's controls from VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

/** The inside of a bottom sheet. Beyond its style's `maxHeight`, `children` scroll. */
export default function SheetContent({ scrollProps, footer, onLayout, children, ...viewProps }) {
  return (
    <BottomSheetView onLayout={onLayout}>
      <View {...viewProps}>
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  indicator: { width: 40, height: 4, borderRadius: RADII.pill },
  background: {
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
    pointerEvents: "none",
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: 2 },
});
