const SOURCE_IDS = ["upcomingRoute", "currentRoute"];

function getThemeColor(name) {
  return getComputedStyle(document.documentElement).getPropertyValue(`--color-${name}`).trim();
}

function buildLineString(route) {
  return { type: "LineString", coordinates: route.map(({ lat, lng }) => [lng, lat]) };
}

function buildLineLayer(id, source, { color, width, ...paint }) {
  return {
    id,
    type: "line",
    source,
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": getThemeColor(color), "line-width": width, ...paint },
  };
}

/** Adds the next leg dashed, under the current leg on a white casing. */
export function addRouteLayers(map) {
  for (const id of SOURCE_IDS) {
    map.addSource(id, {
      type: "geojson",
      data: buildLineString([]),
      lineMetrics: id === "currentRoute",
    });
  }
  const dashedStyle = { color: "input-border", width: 3, "line-dasharray": [1, 2] };
  map.addLayer(buildLineLayer("upcoming-leg", "upcomingRoute", dashedStyle));
  map.addLayer(buildLineLayer("casing", "currentRoute", { color: "surface", width: 9 }));
  map.addLayer(buildLineLayer("current-leg", "currentRoute", { color: "brand", width: 5 }));
}

export function drawRoutes(map, routesBySourceId) {
  for (const id of SOURCE_IDS) map.getSource(id).setData(buildLineString(routesBySourceId[id]));
}

/** Fades the first `drivenFraction` of the current leg, which is behind the driver. */
export function fadeDrivenRoute(map, drivenFraction = 0) {
  const [drivenColor, remainingColor] = ["route-faded", "brand"].map(getThemeColor);
  const gradient = ["step", ["line-progress"], drivenColor, drivenFraction, remainingColor];
  map.setPaintProperty("current-leg", "line-gradient", gradient);
}
