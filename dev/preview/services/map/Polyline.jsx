import { useDrawnCoordinates } from "../../../../app/services/map/useDrawnCoordinates";
import { useGeometryLayer } from "./useGeometryLayer";

export default function Polyline({ coordinates, color, width, isDashed, isAnimated, zIndex }) {
  const positions = useDrawnCoordinates(coordinates, isAnimated).map(({ lat, lng }) => [lng, lat]);
  const layer = {
    type: "line",
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": color,
      "line-width": width,
      ...(isDashed && { "line-dasharray": [0.5, 2] }),
    },
  };
  useGeometryLayer(layer, { type: "LineString", coordinates: positions }, zIndex);
  return null;
}
