/** Central Beirut, shown until the phone's position or a route is known. */
export const DEFAULT_MAP_CENTER = { lat: 33.8938, lng: 35.5018 };

/** The smallest area that the camera frames: about 650 m from north to south. */
export const MIN_MAP_SPAN_DEGREES = 0.006;

export const MARKER_ANIMATION_MS = 1500;
export const ROUTE_ANIMATION_MS = 640;
