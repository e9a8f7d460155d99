import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** `fraction` runs from 0 to 1. Without a `label` the bar is decorative. */
export default function ProgressBar({ fraction, label, isThick, style }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isThick && styles.thick, { backgroundColor: colors.track }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.brand }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADII.pill },
  thick: { height: 8 },
  fill: { height: "100%", borderRadius: RADII.pill },
});
