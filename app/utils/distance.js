const METERS_PER_DEGREE = 111_195;

function getMetersPerLngDegree(lat) {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The straight-line distance on a flat projection, which is precise enough within Lebanon. */
export function calculateDistanceMeters(start, end) {
  return Math.hypot(
    (end.lat - start.lat) * METERS_PER_DEGREE,
    (end.lng - start.lng) * getMetersPerLngDegree((start.lat + end.lat) / 2),
  );
}

/** Returns two opposite corners of the square that extends `radiusMeters` from the coordinate. */
export function calculateBounds({ lat, lng }, radiusMeters) {
  return [-radiusMeters, radiusMeters].map((offsetMeters) => ({
    lat: lat + offsetMeters / METERS_PER_DEGREE,
    lng: lng + offsetMeters / getMetersPerLngDegree(lat),
  }));
}
