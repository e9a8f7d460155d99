import { StyleSheet } from "react-native";
import { RADII, SHADOWS, SIZES, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import GradientFill from "../layout/GradientFill";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  plain: { background: "transparent", foreground: "text" },
  neutral: TONES.neutral,
  surface: TONES.surface,
  floating: { background: "floating", foreground: "text" },
  primary: { background: "brand", foreground: "white" },
};

/** A round button. Of the VARIANTS, `surface` is for use on a panel and `floating` above a map. */
export default function IconButton({
  icon,
  variant = "plain",
  size = SIZES.touchTarget,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        variant === "floating" && styles.floating,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {variant === "primary" && <GradientFill borderRadius={size / 2} />}
      <Icon name={icon} size={variant === "plain" ? 24 : 21} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: RADII.pill },
  floating: { boxShadow: SHADOWS.raised },
});
