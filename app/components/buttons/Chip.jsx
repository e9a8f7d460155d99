import { StyleSheet } from "react-native";
import { RADII, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Icon from "../text/Icon";
import Text from "../text/Text";
import Touchable from "./Touchable";

/** A one-line shortcut. `tone` is a key of TONES. */
export default function Chip({ title, icon, trailingIcon, tone = "neutral", ...touchableProps }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Touchable style={[styles.chip, { backgroundColor: colors[background] }]} {...touchableProps}>
      {icon && <Icon name={icon} size={17} color={foreground} />}
      <Text variant="chip" color={foreground} numberOfLines={1}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
