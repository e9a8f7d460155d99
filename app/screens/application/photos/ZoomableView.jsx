import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { RADII } from "../../../constants/theme";

const MAX_SCALE = 4;

/** Magnifies its children around the fingers for as long as the user pinches. */
export default function ZoomableView({ children }) {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, borderRadius: RADII.input, overflow: "hidden" },
});
