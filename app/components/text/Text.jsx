import { Platform, StyleSheet, Text as NativeText } from "react-native";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "../../constants/theme";
import { useIsRtl } from "../../hooks/useIsRtl";
import { useTextStyle } from "../../hooks/useTextStyle";
import { isArabicOnly, isolatePhoneNumbers, markDirection } from "../../utils/text";

/**
 * `variant`, `weight` and `color` are keys of TEXT_VARIANTS, FONTS and the theme's colours.
 * `isLeftToRight` is for phone numbers, plates and codes.
 */
export default function Text({
  variant = "body",
  weight,
  color,
  isCentered,
  isLeftToRight,
  style,
  children,
  ...textProps
}) {
  // Poppins has no Arabic letters, so an Arabic name or message needs its own typeface in English.
  const isArabic = typeof children === "string" && isArabicOnly(children);
  const textStyle = useTextStyle(variant, { weight, color, isArabic });
  const defaultDirection = useIsRtl() && !isLeftToRight ? "rtl" : "ltr";
  const writingDirection = StyleSheet.flatten(style)?.writingDirection ?? defaultDirection;
  const text = isolatePhoneNumbers(children, writingDirection);
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale ?? MAX_FONT_SCALE}
      style={[styles.text, textStyle, { writingDirection }, isCentered && styles.centered, style]}
      {...textProps}
    >
      {Platform.OS === "android" ? markDirection(text, writingDirection) : text}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
