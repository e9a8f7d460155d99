import { buildMapStyle, MAP_BOUNDS } from "./map-style.js";
import { Map as MapView } from "./vendor/maplibre/maplibre-gl.mjs";

/** Throws without WebGL. The container's `data-labels` holds MapLibre's strings as JSON. */
export function createBasemap(container, mapOptions) {
  return new MapView({
    container,
    style: buildMapStyle({ serverUrl: location.origin, language: document.documentElement.lang }),
    maxBounds: MAP_BOUNDS,
    attributionControl: { compact: false },
    dragRotate: false,
    locale: JSON.parse(container.dataset.labels),
    // MapLibre's worker would send the page's full URL, which can contain a link's token.
    transformRequest: (url) => ({ url, referrerPolicy: "no-referrer" }),
    ...mapOptions,
  });
}
