import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import TukTukSide from "../../../components/art/TukTukSide";
import { COLORS, RADII, SHADOWS, SPACING } from "../../../constants/theme";

const PULSE_DURATION_MS = 1800;
const DISC_SIZE = 96;

export default function PulsingVehicle({ color }) {
  const progress = useSharedValue(0);
  const pulse = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.6 + progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View style={styles.ring}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, pulse]} />
      <View style={styles.ring}>
        <View style={styles.disc}>
          <TukTukSide color={color} width={68} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACING.gutter, borderRadius: RADII.pill, backgroundColor: COLORS.halo },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.brand,
  },
});
