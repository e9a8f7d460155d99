import { StyleSheet, View } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Column from "../../../components/layout/Column";
import Spinner from "../../../components/status/Spinner";
import Text from "../../../components/text/Text";
import { RADII, SHADOWS, SPACING, TONES } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";

/** A switch whose whole card is the touch target. `tone` is a key of TONES. */
export default function StatusSwitch({ label, title, message, tone, isOn, isLoading, onPress }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const trackColor = isOn ? colors.successText : colors.muted;
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={message}
      aria-checked={isOn}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <Column isFlexible>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
      </Column>
      <View style={[styles.track, isOn && styles.activeTrack, { backgroundColor: trackColor }]}>
        <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
          {isLoading && <Spinner color="textSecondary" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
  track: {
    width: 64,
    padding: SPACING.tiny,
    alignItems: "flex-start",
    borderRadius: RADII.pill,
  },
  activeTrack: { alignItems: "flex-end" },
  thumb: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.thumb,
  },
});
