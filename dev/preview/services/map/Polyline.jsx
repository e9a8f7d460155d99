import { useContext, useEffect, useId } from "react";
import { MapContext } from "./MapContext";

export default function Polyline({ coordinates, color, width, isDashed, zIndex }) {
  const { map } = useContext(MapContext);
  const id = useId();

  useEffect(() => {
    const line = { type: "LineString", coordinates: coordinates.map(({ lat, lng }) => [lng, lat]) };
    const layerAbove = map.getStyle().layers.find((layer) => layer.metadata?.zIndex > zIndex);
    const layer = {
      id,
      type: "line",
      metadata: { zIndex },
      source: { type: "geojson", data: line },
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": color,
        "line-width": width,
        ...(isDashed && { "line-dasharray": [2, 3] }),
      },
    };
    map.addLayer(layer, layerAbove?.id);
    return () => {
      if (map.getStyle()) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, coordinates, color, width, isDashed, zIndex]);

  return null;
}
