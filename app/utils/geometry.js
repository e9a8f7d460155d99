import { MIN_MAP_SPAN_DEGREES } from "../constants/map";

// In points: half of a marker's label, and half of a tuk-tuk above the map's credit.
const MARGINS = { horizontal: 60, vertical: 40 };
// A compact frame has smaller tuk-tuks, and may extend between the header's buttons.
const COMPACT_MARGINS = { horizontal: 120, vertical: 28 };
const MAX_COMPACT_HEIGHT = 125;
// The margins shrink in a frame that would otherwise have less than this for its coordinates.
const MIN_CONTENT_FRACTION = 0.25;

export function isCompactFrame(height) {
  return height <= MAX_COMPACT_HEIGHT;
}

function calculateRange(values, frameSize, margin) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const contentFraction = Math.max(1 - (2 * margin) / frameSize, MIN_CONTENT_FRACTION);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) / contentFraction, MIN_MAP_SPAN_DEGREES),
  };
}

/** Returns the region that fits a marker at every coordinate into `width` by `height` points. */
export function calculateRegion(coordinates, { width, height }) {
  const latitudes = coordinates.map(({ lat }) => lat);
  const longitudes = coordinates.map(({ lng }) => lng);
  const margins = isCompactFrame(height) ? COMPACT_MARGINS : MARGINS;
  const latRange = calculateRange(latitudes, height, margins.vertical);
  const lngRange = calculateRange(longitudes, width, margins.horizontal);
  return {
    latitude: latRange.center,
    longitude: lngRange.center,
    latitudeDelta: latRange.span,
    longitudeDelta: lngRange.span,
  };
}
