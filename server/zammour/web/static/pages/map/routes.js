// In drawing order: the next leg dashed, and the current leg on a white casing.
const ROUTE_LAYERS = [
  { source: "upcomingRoute", color: "--color-input-border", width: 3, dashes: [1, 2] },
  { source: "currentRoute", color: "--color-surface", width: 9 },
  { source: "currentRoute", color: "--color-orange", width: 5 },
];
const SOURCE_IDS = new Set(ROUTE_LAYERS.map(({ source }) => source));

function buildLineString(route) {
  return { type: "LineString", coordinates: route.map(({ lat, lng }) => [lng, lat]) };
}

export function addRouteLayers(map) {
  const theme = getComputedStyle(document.documentElement);
  for (const id of SOURCE_IDS) map.addSource(id, { type: "geojson", data: buildLineString([]) });
  for (const { source, color, width, dashes } of ROUTE_LAYERS) {
    map.addLayer({
      id: source + color,
      type: "line",
      source,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": theme.getPropertyValue(color).trim(),
        "line-width": width,
        ...(dashes && { "line-dasharray": dashes }),
      },
    });
  }
}

export function drawRoutes(map, routesBySourceId) {
  for (const id of SOURCE_IDS) map.getSource(id).setData(buildLineString(routesBySourceId[id]));
}
