import { BottomSheetView } from "@gorhom/bottom-sheet";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { Easing, LinearTransition } from "react-native-reanimated";
import { RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useScrollOverflow } from "../../hooks/useScrollOverflow";
import { useTheme } from "../../hooks/useTheme";
import Footer from "../layout/Footer";

export const SHEET_HANDLE_HEIGHT = 24;

const SHEET_TIMING = { duration: 320, easing: Easing.bezier(0.2, 0, 0, 1) };
// New content is laid out at once, while the sheet's top edge animates to the new height. The
// footer's offset in the sheet animates with the same timing, to cancel that movement.
const FOOTER_TRANSITION = LinearTransition.duration(SHEET_TIMING.duration).easing(
  SHEET_TIMING.easing,
);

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

/** The inside of a bottom sheet. Beyond `maxHeight`, `children` scroll and `footer` stays. */
export default function SheetContent({
  minHeight,
  maxHeight,
  footer,
  onLayout,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const [hasOverflow, scrollProps] = useScrollOverflow();
  return (
    <BottomSheetView onLayout={onLayout}>
      <View style={[{ minHeight, maxHeight }, !footer && { paddingBottom }]} {...viewProps}>
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <Animated.View
            layout={FOOTER_TRANSITION}
            style={{ paddingBottom, backgroundColor: colors.surface }}
          >
            <Footer hasDivider={hasOverflow}>{footer}</Footer>
          </Animated.View>
        )}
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
