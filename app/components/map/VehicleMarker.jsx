import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { RADII } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { unwrapHeading } from "../../utils/geometry";
import TukTukTop from "../art/TukTukTop";

const TURN_ANIMATION_MS = 600;

/** A tuk-tuk whose coordinate and rotation animate to each new `position`, a `{ lat, lng, heading }`. */
export default function VehicleMarker({ position, color, hasHalo }) {
  const { colors } = useTheme();
  const { Marker } = useServices().map;
  const heading = position.heading ?? 0;
  const angle = useSharedValue(heading);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    angle.set(withTiming(unwrapHeading(angle.get(), heading), { duration: TURN_ANIMATION_MS }));
  }, [angle, heading]);

  return (
    <Marker coordinate={position} appearanceKey={`${color}:${heading}:${hasHalo}`} zIndex={2}>
      <View
        testID="vehicle-marker"
        style={[styles.box, hasHalo && { backgroundColor: colors.halo }]}
      >
        <Animated.View style={rotation}>
          <TukTukTop color={color} width={28} />
        </Animated.View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
