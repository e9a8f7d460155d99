import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Text from "../text/Text";
import Touchable from "./Touchable";

/** `options` is a list of `{ value, title, textStyle }`. */
export default function SegmentedControl({ options, value, onChange, label, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.panel }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: colors.thumb }]} />}
            <Text
              variant="chip"
              color={isSelected ? "text" : "textSecondary"}
              isCentered
              numberOfLines={1}
              style={option.textStyle}
            >
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.pill },
  segment: { flex: 1, paddingHorizontal: SPACING.tiny },
  thumb: {
    position: "absolute",
    inset: SPACING.tiny,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.thumb,
  },
});
