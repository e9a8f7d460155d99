import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SHADOWS, SPACING } from "../../constants/theme";
import Touchable from "../buttons/Touchable";

/** `variant` is `outlined`, `selected`, `panel` or `tinted`. With `onPress` it is a button. */
export default function Card({ variant = "outlined", style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[variant], style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
  outlined: {
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  selected: { borderWidth: 1, borderColor: COLORS.brand, backgroundColor: COLORS.brandFillLight },
  panel: { backgroundColor: COLORS.panel },
  tinted: { backgroundColor: COLORS.brandFill },
});
