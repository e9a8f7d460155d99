import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AnimatedRegion, MarkerAnimated } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { MARKER_ANIMATION_MS } from "../../constants/map";
import { convertToLatLng } from "./coordinates";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Centres `children` on `coordinate`, and animates to each new one. Android draws a marker as a
 * bitmap, which is refreshed only for a moment after `appearanceKey` changes.
 */
export default function Marker({
  coordinate: { lat, lng },
  appearanceKey,
  zIndex,
  onPress,
  children,
}) {
  const markerRef = useRef(null);
  const isMountedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [position] = useState(() => new AnimatedRegion(convertToLatLng({ lat, lng })));
  const [renderedKey, setRenderedKey] = useState(null);

  useEffect(() => {
    // Each animation frame is a native update, and a new marker is already at `coordinate`.
    if (!isMountedRef.current) {
      isMountedRef.current = true;
      return undefined;
    }
    const duration = isMotionReduced ? 0 : MARKER_ANIMATION_MS;
    const animation = position.timing({
      ...convertToLatLng({ lat, lng }),
      duration,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [position, lat, lng, isMotionReduced]);

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android stops tracking a marker that stands still, even if its children change.
      markerRef.current?.redraw();
      setRenderedKey(appearanceKey);
    }, MARKER_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <MarkerAnimated
      ref={markerRef}
      coordinate={position}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      onPress={onPress}
      tracksViewChanges={renderedKey !== appearanceKey}
    >
      <View collapsable={false} style={styles.content}>
        {children}
      </View>
    </MarkerAnimated>
  );
}

const styles = StyleSheet.create({
  // Arabic does not mirror the map, so a marker's left stays its west.
  content: { direction: "ltr" },
});
