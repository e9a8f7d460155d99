import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SHADOWS } from "../../constants/theme";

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
});
