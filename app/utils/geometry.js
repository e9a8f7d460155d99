import { MIN_MAP_SPAN_DEGREES } from "../constants/map";

// Leaves room for the markers at the edges of the framed area.
const MARGIN_FACTOR = 1.35;

function calculateRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * MARGIN_FACTOR, MIN_MAP_SPAN_DEGREES),
  };
}

/** Returns the map region that contains every coordinate, with a margin. */
export function calculateRegion(coordinates) {
  const latRange = calculateRange(coordinates.map(({ lat }) => lat));
  const lngRange = calculateRange(coordinates.map(({ lng }) => lng));
  return {
    latitude: latRange.center,
    longitude: lngRange.center,
    latitudeDelta: latRange.span,
    longitudeDelta: lngRange.span,
  };
}
