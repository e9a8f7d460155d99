import { StyleSheet } from "react-native";
import { COLORS, SHADOWS, SIZES, SPACING } from "../../constants/theme";
import GradientFill from "../layout/GradientFill";
import Spinner from "../status/Spinner";
import Icon from "../text/Icon";
import Text from "../text/Text";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "brand", foreground: "text" },
  secondary: { background: "control", foreground: "text" },
  surface: { background: "surface", foreground: "text" },
  dark: { background: "surfaceInverse", foreground: "textInverse" },
  danger: { background: "danger", foreground: "textInverse" },
  dangerTint: { background: "dangerFill", foreground: "dangerText" },
  link: { background: "transparent", foreground: "brandText" },
  dangerLink: { background: "transparent", foreground: "dangerText" },
};

/** A pill button. While `isLoading` it shows a spinner and ignores taps. */
export default function Button({
  title,
  icon,
  variant = "primary",
  isCompact,
  isLoading,
  onPress,
  style,
  ...touchableProps
}) {
  const { background, foreground } = VARIANTS[variant];
  const isPrimary = variant === "primary";
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isPrimary && styles.primary,
        { backgroundColor: COLORS[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isPrimary && <GradientFill borderRadius={SIZES.button / 2} />}
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} color={foreground} />}
      <Text variant={isPrimary && !isCompact ? "button" : "label"} color={foreground} isCentered>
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
  primary: { boxShadow: SHADOWS.brand },
});
