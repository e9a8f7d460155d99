import { isPanelFinal } from "./panel.js";

function loadStyleSheet(path) {
  const link = document.createElement("link");
  link.rel = "stylesheet";
  link.href = new URL(path, import.meta.url);
  document.head.append(link);
  return new Promise((resolve, reject) => {
    link.addEventListener("load", resolve);
    link.addEventListener("error", reject);
  });
}

async function loadMap(mapOptions) {
  const [{ createLiveMap }] = await Promise.all([
    import("./map/live-map.js"),
    loadStyleSheet("../vendor/maplibre/maplibre-gl.css"),
    loadStyleSheet("map/map.css"),
  ]);
  return createLiveMap(mapOptions);
}

/**
 * Loads the fonts and the map once the page is usable. Resolves to the live map, or to null if the
 * page needs none, the download fails or the browser has no WebGL.
 */
export async function loadDeferredAssets(mapOptions) {
  await new Promise((resolve) => window.addEventListener("load", resolve));
  document.getElementById("page").classList.remove("system-fonts");
  return isPanelFinal() ? null : loadMap(mapOptions).catch(() => null);
}
