import { StyleSheet } from "react-native";
import { SHADOWS, SIZES, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import GradientFill from "../layout/GradientFill";
import Spinner from "../status/Spinner";
import Icon from "../text/Icon";
import Text from "../text/Text";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "brand", foreground: "white" },
  secondary: { background: "panel", foreground: "text" },
  surface: { background: "surface", foreground: "text" },
  tinted: { background: "brandFill", foreground: "brandText" },
  danger: { background: "danger", foreground: "white" },
  dangerTint: { background: "dangerFill", foreground: "dangerText" },
  link: { background: "transparent", foreground: "brandText" },
  dangerLink: { background: "transparent", foreground: "dangerText" },
};
const DISABLED_PRIMARY = { background: "borderStrong", foreground: "text" };

/**
 * A pill button. `variant` is a key of VARIANTS, and `isFloating` replaces its fill for use above
 * a map. While `isLoading` it shows a spinner and ignores taps.
 */
export default function Button({
  title,
  icon,
  variant = "primary",
  isCompact,
  isFloating,
  isLoading,
  isDisabled,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isPrimary = variant === "primary";
  const { background, foreground } = isPrimary && isDisabled ? DISABLED_PRIMARY : VARIANTS[variant];
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isPrimary && styles.primary,
        isFloating && styles.floating,
        { backgroundColor: isFloating ? colors.floating : colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isPrimary && !isDisabled && <GradientFill borderRadius={SIZES.button / 2} />}
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={isPrimary ? 22 : 18} color={foreground} />}
      <Text variant={isPrimary ? "heading" : "label"} color={foreground} isCentered>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: SIZES.button / 2,
  },
  regular: { minHeight: SIZES.button },
  primary: { paddingHorizontal: SPACING.gutter },
  floating: { boxShadow: SHADOWS.raised },
});
