import { StyleSheet } from "react-native";
import { COLORS, RADII, SPACING } from "../../constants/theme";
import Icon from "../text/Icon";
import Text from "../text/Text";
import Touchable from "./Touchable";

/** A small shortcut button. `background` is a key of COLORS. */
export default function Chip({ title, icon, background = "control", ...touchableProps }) {
  return (
    <Touchable style={[styles.chip, { backgroundColor: COLORS[background] }]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color="brandText" />}
      <Text variant="secondary" weight="semiBold" color="text" numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
