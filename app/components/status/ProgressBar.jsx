import { StyleSheet, View } from "react-native";
import { COLORS, RADII } from "../../constants/theme";

/** `fraction` runs from 0 to 1. Without a `label` the bar is decorative. */
export default function ProgressBar({ fraction, color = "brand", label, style }) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: COLORS[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.border },
  fill: { height: "100%", borderRadius: RADII.pill },
});
