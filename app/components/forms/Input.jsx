import { Platform, StyleSheet, TextInput } from "react-native";
import { MAX_FONT_SCALE } from "../../constants/theme";
import { useIsRtl } from "../../hooks/useIsRtl";
import { useTextStyle } from "../../hooks/useTextStyle";
import { useTheme } from "../../hooks/useTheme";
import { normalizeDigits } from "../../utils/text";

const LATIN_KEYBOARD_TYPE = Platform.select({ ios: "ascii-capable", android: "visible-password" });

// Digits and no letter, as in a phone number or a coordinate.
const NUMERIC_TEXT = /^(?=.*\d)\P{L}+$/u;

/**
 * A borderless text input in the theme's typeface. Its parent shows the focus state.
 *
 * "70 123 456" would read "456 123 70" in a right-to-left input, so a numeric `value` runs left to
 * right. Groups of Arabic-Indic digits are reversed in either direction, so `hasWesternDigits`
 * converts them.
 */
export default function Input({
  label,
  variant = "body",
  weight,
  isLeftToRight,
  hasWesternDigits = isLeftToRight,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  // A line height would misplace the text of a single-line input on iOS.
  const { fontFamily, fontSize, color } = useTextStyle(variant, { weight });
  const isRightAligned = useIsRtl() && !isLeftToRight;
  const isRtl = isRightAligned && !NUMERIC_TEXT.test(value);
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={(text) => onChangeText(hasWesternDigits ? normalizeDigits(text) : text)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brand}
      // iOS takes the caret's colour from this. Android would draw it opaque over the text.
      selectionColor={Platform.select({ ios: colors.brand })}
      keyboardAppearance={isDark ? "dark" : "light"}
      keyboardType={isLeftToRight ? LATIN_KEYBOARD_TYPE : undefined}
      style={[
        styles.input,
        isRtl ? styles.rtl : styles.ltr,
        { fontFamily, fontSize, color, textAlign: isRightAligned ? "right" : "left" },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: "solid" },
  // Android ignores `writingDirection`, and gives text without letters the view's `direction`.
  ltr: { writingDirection: "ltr", ...Platform.select({ android: { direction: "ltr" } }) },
  rtl: { writingDirection: "rtl" },
});
