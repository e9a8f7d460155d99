import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { OPACITY, RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { extractDigits } from "../../utils/text";
import LeftToRightRow from "../layout/LeftToRightRow";
import Text from "../text/Text";
import Input from "./Input";

/** One box for each digit, under a single invisible input so that paste and autofill work. */
export default function DigitInput({
  length,
  value,
  onChange,
  isInvalid,
  isDisabled,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBoxStyle(index) {
    if (isInvalid) return { borderColor: colors.dangerText, backgroundColor: colors.dangerFill };
    if (isFocused && index === value.length) {
      return { borderColor: colors.brand, boxShadow: SHADOWS.focus };
    }
    return { borderColor: colors.borderStrong, backgroundColor: colors.panel };
  }

  return (
    <View style={isDisabled && styles.disabled}>
      <LeftToRightRow aria-hidden gap="small" justify="center">
        {Array.from({ length }, (_, index) => (
          <View key={index} style={[styles.box, getBoxStyle(index)]}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </LeftToRightRow>
      <Input
        value={value}
        onChangeText={(text) => onChange(extractDigits(text).slice(0, length))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isDisabled}
        inputMode="numeric"
        selection={{ start: value.length, end: value.length }}
        isLeftToRight
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: OPACITY.disabled },
  box: {
    flex: 1,
    maxWidth: 60,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  // The opacity hides the caret, because `caretHidden` disables Android's paste menu. iOS ignores
  // touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
