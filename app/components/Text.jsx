import { StyleSheet, Text as NativeText } from "react-native";
import { MAX_FONT_SCALE } from "../constants/theme";
import { useIsRtl } from "../hooks/useIsRtl";
import { useTextStyle } from "../hooks/useTextStyle";

/**
 * `variant`, `weight` and `color` are keys of TEXT_VARIANTS, FONTS and COLORS.
 * `isLeftToRight` is for phone numbers, plates and codes.
 */
export default function Text({
  variant = "body",
  weight,
  color,
  isCentered,
  isLeftToRight,
  style,
  ...textProps
}) {
  const textStyle = useTextStyle(variant, { weight, color });
  const writingDirection = useIsRtl() && !isLeftToRight ? "rtl" : "ltr";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, textStyle, { writingDirection }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
