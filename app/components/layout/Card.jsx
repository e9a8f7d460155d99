import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Touchable from "../buttons/Touchable";

const VARIANTS = {
  outlined: { background: "surface", border: "border" },
  panel: { background: "panel", border: "panel" },
  tinted: { background: "brandFill", border: "brandFill" },
};

/** `variant` is a key of VARIANTS. With `onPress` the card is a button. */
export default function Card({ variant = "outlined", style, ...containerProps }) {
  const { colors } = useTheme();
  const { background, border } = VARIANTS[variant];
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
