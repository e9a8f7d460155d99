import { useEffect, useState } from "react";
import { AnimatedRegion, MarkerAnimated } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { MARKER_ANIMATION_MS } from "../../constants/map";
import { convertToLatLng } from "./coordinates";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Centres `children` on `coordinate`, and glides when it changes. Android draws a marker as a
 * bitmap, which is refreshed only for a moment after `appearanceKey` changes.
 */
export default function Marker({ coordinate: { lat, lng }, appearanceKey, zIndex, children }) {
  const isMotionReduced = useReducedMotion();
  const [position] = useState(() => new AnimatedRegion(convertToLatLng({ lat, lng })));
  const [renderedKey, setRenderedKey] = useState(null);

  useEffect(() => {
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
    const timer = setTimeout(() => setRenderedKey(appearanceKey), MARKER_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <MarkerAnimated
      coordinate={position}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={renderedKey !== appearanceKey}
    >
      {children}
    </MarkerAnimated>
  );
}
