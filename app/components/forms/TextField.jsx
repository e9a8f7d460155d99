import { useState } from "react";
import { StyleSheet } from "react-native";
import { RADII, SHADOWS, SIZES, SPACING } from "../../constants/theme";
import { useTextStyle } from "../../hooks/useTextStyle";
import { useTheme } from "../../hooks/useTheme";
import Column from "../layout/Column";
import LeftToRightRow from "../layout/LeftToRightRow";
import Row from "../layout/Row";
import Text from "../text/Text";
import FieldError from "./FieldError";
import FieldLabel from "./FieldLabel";
import Input from "./Input";

/** A labelled input with its hint or error. `prefix` and `suffix` are drawn inside the border. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  prefix,
  suffix,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { lineHeight } = useTextStyle("body");
  const Frame = inputProps.isLeftToRight ? LeftToRightRow : Row;

  function getFrameStyle() {
    if (isInvalid) return { borderColor: colors.dangerText, backgroundColor: colors.surface };
    if (isFocused) {
      return {
        borderColor: colors.brand,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.focus,
      };
    }
    return { borderColor: colors.border, backgroundColor: colors.panel };
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="small">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <Frame style={[styles.frame, getFrameStyle()]}>
        {prefix}
        <Input
          label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && [styles.multiline, { lineHeight }]]}
          {...inputProps}
        />
        {suffix}
      </Frame>
      <FieldError message={error} />
      {Boolean(hint) && !error && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.medium, borderWidth: 1, borderRadius: RADII.card },
  input: { flex: 1, minHeight: SIZES.button - 2 },
  multiline: { minHeight: 104, paddingVertical: SPACING.gap, textAlignVertical: "top" },
});
