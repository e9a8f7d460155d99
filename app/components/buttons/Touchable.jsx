import { Pressable, StyleSheet } from "react-native";
import { OPACITY, SIZES } from "../../constants/theme";

/** The base of every control: a button role, a 44-point touch target and pressed feedback. */
export default function Touchable({ label, isDisabled, onPress, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: "center" },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
