import { StyleSheet } from "react-native";
import { COLORS, RADII, SHADOWS } from "../../constants/theme";
import GradientFill from "../layout/GradientFill";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

const ICON_COLORS = { plain: "brand", tinted: "brandText" };

/** `variant` is `plain`, `floating` (above a map), `tinted`, `neutral` or `primary`. */
export default function IconButton({
  icon,
  variant = "plain",
  size = 46,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      {variant === "primary" && <GradientFill borderRadius={size / 2} />}
      <Icon name={icon} size={variant === "plain" ? 26 : 22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: RADII.pill },
  floating: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.raised },
  tinted: { backgroundColor: COLORS.brandFill, borderRadius: RADII.input },
  neutral: { backgroundColor: COLORS.control, borderRadius: RADII.input },
  primary: { boxShadow: SHADOWS.brand },
});
