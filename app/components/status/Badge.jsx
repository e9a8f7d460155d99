import { StyleSheet, View } from "react-native";
import { RADII, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Text from "../text/Text";

/** A status pill. `tone` is a key of TONES. */
export default function Badge({ title, tone = "brand" }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="tag" color={foreground}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.pill },
});
