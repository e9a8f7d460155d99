import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ROUTE_ANIMATION_MS } from "../../constants/map";
import { sliceRouteStart } from "../../utils/routeProgress";

// Each update sends the whole line to the map, so it skips every other frame.
const UPDATE_INTERVAL_MS = 32;

/**
 * Returns the part of a line that has drawn in since mounting. With reduced motion, or without
 * `isAnimated`, that is all of it.
 */
export function useDrawnCoordinates(coordinates, isAnimated) {
  const isMotionReduced = useReducedMotion();
  const [fraction, setFraction] = useState(0);
  const isDrawing = isAnimated && !isMotionReduced && fraction < 1;

  useEffect(() => {
    if (!isDrawing) return undefined;
    const startMs = Date.now();
    const timer = setInterval(
      () => setFraction((Date.now() - startMs) / ROUTE_ANIMATION_MS),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isDrawing]);

  return isDrawing ? sliceRouteStart(coordinates, fraction) : coordinates;
}
