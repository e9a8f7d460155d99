import { useMemo } from "react";
import { useCountUp } from "../../hooks/useCountUp";
import { sliceRouteStart } from "../../utils/routeProgress";

// Each step sends the whole line to the map, so there are fewer steps than frames.
const STEP_COUNT = 24;

/** Returns the part of a line that has drawn in since mounting; all of it unless `isAnimated`. */
export function useDrawnCoordinates(coordinates, isAnimated) {
  const step = useCountUp(STEP_COUNT, isAnimated ? 1 : STEP_COUNT);
  return useMemo(
    () => (step < STEP_COUNT ? sliceRouteStart(coordinates, step / STEP_COUNT) : coordinates),
    [coordinates, step],
  );
}
