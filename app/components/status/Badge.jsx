import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING, TONES } from "../../constants/theme";
import Text from "../text/Text";

/** A status pill. `tone` is a key of TONES. */
export default function Badge({ title, tone = "brand" }) {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: COLORS[background] }]}>
      <Text variant="caption" weight="semiBold" color={foreground}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.gap, paddingVertical: 5, borderRadius: RADII.pill },
});
