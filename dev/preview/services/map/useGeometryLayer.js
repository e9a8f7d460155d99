import { useContext, useEffect, useId } from "react";
import { MapContext } from "./MapContext";

const EMPTY_SOURCE = { type: "geojson", data: { type: "FeatureCollection", features: [] } };

/** Draws the GeoJSON `geometry` in `layer`, a memoised MapLibre layer without `id` or `source`. */
export function useGeometryLayer(layer, geometry, zIndex) {
  const { map } = useContext(MapContext);
  const id = useId();

  useEffect(() => {
    const layerAbove = map.getStyle().layers.find(({ metadata }) => metadata?.zIndex > zIndex);
    map.addLayer({ ...layer, id, metadata: { zIndex }, source: EMPTY_SOURCE }, layerAbove?.id);
    return () => {
      if (map.getStyle()) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, layer, zIndex]);

  useEffect(() => {
    map.getSource(id).setData(geometry);
  });
}
