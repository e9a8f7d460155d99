import { StyleSheet } from "react-native";
import Touchable from "../components/buttons/Touchable";
import Icon from "../components/text/Icon";
import Text from "../components/text/Text";
import { COLORS, RADII, SPACING } from "../constants/theme";

export default function MenuItem({ title, icon, isActive, onPress }) {
  const color = isActive ? "brandTextStrong" : "text";
  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.item, isActive && styles.active]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
      <Text variant="label" color={color}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.input,
  },
  active: { backgroundColor: COLORS.brandFill },
});
