import { registerLandmarkIcons } from "./map-icons.js";
import { applyStyleColors, buildMapStyle, MAP_BOUNDS } from "./map-style.js";
import { Map as MapView } from "./vendor/maplibre/maplibre-gl.mjs";

function buildPageMapStyle() {
  const page = document.documentElement;
  const isDark = getComputedStyle(page).colorScheme === "dark";
  return buildMapStyle({ serverUrl: location.origin, language: page.lang, isDark });
}

export function addThemeListener(listener) {
  matchMedia("(prefers-color-scheme: dark)").addEventListener("change", listener);
}

/** Throws without WebGL. The container's `data-labels` holds MapLibre's strings as JSON. */
export function createBasemap(container, mapOptions) {
  const map = new MapView({
    container,
    style: buildPageMapStyle(),
    maxBounds: MAP_BOUNDS,
    attributionControl: { compact: false },
    dragRotate: false,
    locale: JSON.parse(container.dataset.labels),
    // MapLibre's worker would send the page's full URL, which can contain a link's token.
    transformRequest: (url) => ({ url, referrerPolicy: "no-referrer" }),
    ...mapOptions,
  });
  registerLandmarkIcons(map);
  map.once("style.load", () => addThemeListener(() => applyStyleColors(map, buildPageMapStyle())));
  return map;
}
