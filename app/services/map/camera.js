// Google's world is this many points wide at zoom 0.
const WORLD_WIDTH = 256;
const METERS_PER_DEGREE = 111_320;
// MapKit's camera sees 30° from the top of the view to its bottom.
const ALTITUDE_PER_VISIBLE_METER = 1 / (2 * Math.tan(Math.PI / 12));

/**
 * Returns the camera that fits `region` into `width` by `frameHeight` points, on a map that is
 * `height` points high. Google Maps reads its `zoom`, and Apple Maps its `altitude`.
 */
export function calculateCamera(region, { width, height, frameHeight = height }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  const degreesPerPoint = Math.max(
    longitudeDelta / width,
    latitudeDelta / longitudeScale / frameHeight,
  );
  const visibleMeters = height * degreesPerPoint * longitudeScale * METERS_PER_DEGREE;
  return {
    center: { latitude, longitude },
    heading: 0,
    pitch: 0,
    zoom: Math.log2(360 / WORLD_WIDTH / degreesPerPoint),
    altitude: visibleMeters * ALTITUDE_PER_VISIBLE_METER,
  };
}
