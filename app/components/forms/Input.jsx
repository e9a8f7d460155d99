import { Platform, StyleSheet, TextInput } from "react-native";
import { MAX_FONT_SCALE } from "../../constants/theme";
import { useIsRtl } from "../../hooks/useIsRtl";
import { useTextStyle } from "../../hooks/useTextStyle";
import { useTheme } from "../../hooks/useTheme";

const LATIN_KEYBOARD_TYPE = Platform.select({ ios: "ascii-capable", android: "visible-password" });

/** A borderless text input in the theme's typeface. Its parent shows the focus state. */
export default function Input({
  label,
  variant = "body",
  weight,
  isLeftToRight,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  // A line height would misplace the text of a single-line input on iOS.
  const { fontFamily, fontSize, color } = useTextStyle(variant, { weight });
  const isRtl = useIsRtl() && !isLeftToRight;
  return (
    <TextInput
      aria-label={label}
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
        { fontFamily, fontSize, color },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: "solid" },
  ltr: { textAlign: "left", writingDirection: "ltr" },
  rtl: { textAlign: "right", writingDirection: "rtl" },
});
