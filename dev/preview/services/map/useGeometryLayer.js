import { useContext, useEffect, useEffectEvent, useId } from "react";
import { applyStyleColors } from "../../../../server/zammour/web/static/map-style";
import { MapContext } from "./MapContext";

/** Draws the GeoJSON `geometry` in `layer`, a MapLibre layer without `id` or `source`. */
export function useGeometryLayer(layer, geometry, zIndex) {
  const { map } = useContext(MapContext);
  const id = useId();

  const addLayer = useEffectEvent(() => {
    const layerAbove = map.getStyle().layers.find(({ metadata }) => metadata?.zIndex > zIndex);
    const source = { type: "geojson", data: geometry };
    map.addLayer({ ...layer, id, metadata: { zIndex }, source }, layerAbove?.id);
  });

  useEffect(() => {
    addLayer();
    return () => {
      if (map.getStyle()) map.removeLayer(id).removeSource(id);
    };
  }, [map, id]);

  // The layer is updated in place, because a new one is blank until its source has loaded.
  useEffect(() => {
    applyStyleColors(map, { layers: [{ ...layer, id }] });
    map.getSource(id).setData(geometry);
  });
}
