import { useGeometryLayer } from "./useGeometryLayer";

const EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 = 78_271.5;
const MAX_ZOOM = 22;

export default function Circle({ center: { lat, lng }, radiusMeters, fillColor, strokeColor }) {
  const metersPerPixel = EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180);
  const radius = radiusMeters / metersPerPixel;
  const radiusStops = [0, radius, MAX_ZOOM, radius * 2 ** MAX_ZOOM];
  const layer = {
    type: "circle",
    paint: {
      "circle-radius": ["interpolate", ["exponential", 2], ["zoom"], ...radiusStops],
      "circle-color": fillColor,
      "circle-stroke-color": strokeColor,
      "circle-stroke-width": 1,
    },
  };
  useGeometryLayer(layer, { type: "Point", coordinates: [lng, lat] }, 0);
  return null;
}
