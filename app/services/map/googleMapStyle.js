function buildColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function buildRoadRules(featureType, fillColor, casingColor) {
  return [
    buildColorRule(featureType, "geometry.fill", fillColor),
    buildColorRule(featureType, "geometry.stroke", casingColor),
  ];
}

/** Returns Google Maps' style rules for a theme's `colors`. A later rule overrides an earlier one. */
export function buildGoogleMapStyle(colors) {
  return [
    buildColorRule("all", "geometry", colors.mapLand),
    buildColorRule("all", "labels.text.fill", colors.mapLabel),
    buildColorRule("all", "labels.text.stroke", colors.surface),
    buildColorRule("water", "geometry", colors.mapWater),
    buildColorRule("poi.park", "geometry", colors.mapPark),
    ...buildRoadRules("road", colors.mapStreet, colors.mapStreetCasing),
    ...buildRoadRules("road.arterial", colors.mapMainRoad, colors.mapMainRoadCasing),
    ...buildRoadRules("road.highway", colors.mapMainRoad, colors.mapMainRoadCasing),
    { featureType: "road", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    // Fuel stations have no feature type of their own, so every business keeps a grey icon.
    { featureType: "poi.business", elementType: "labels.icon", stylers: [{ saturation: -100 }] },
  ];
}
