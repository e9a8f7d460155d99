import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import TukTukSide from "../../../components/art/TukTukSide";
import { RADII, SHADOWS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";

const PULSE_DURATION_MS = 1800;
const DISC_SIZE = 96;

export default function PulsingVehicle({ color }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const pulse = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.6 + progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View style={[styles.ring, { backgroundColor: colors.halo }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: colors.halo }, pulse]}
      />
      <View style={[styles.ring, { backgroundColor: colors.halo }]}>
        <View style={[styles.disc, { backgroundColor: colors.floating }]}>
          <TukTukSide color={color} width={68} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACING.gutter, borderRadius: RADII.pill },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.brand,
  },
});
