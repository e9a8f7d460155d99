/** The area that the server has tiles for, as [west, south, east, north]. Use it as `maxBounds`. */
export const MAP_BOUNDS = [34.0, 32.5, 37.5, 35.2];

const SOURCE_ID = "basemap";
const MAX_TILE_ZOOM = 14;
const ATTRIBUTION =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener noreferrer" dir="ltr">© OpenStreetMap contributors</a>';

const COLORS = {
  foreignLand: "#F3F5F6",
  land: "#E6EAEB",
  water: "#A6CBE3",
  park: "#C2E4A6",
  forest: "#D7E7D0",
  road: "#FFFFFF",
  highway: "#C1D1D6",
  townLabel: "#374151",
  label: "#5B6472",
  labelHalo: "rgba(255, 255, 255, 0.9)",
};

// Without a glyph server, MapLibre draws labels with the first of these CSS font families that the
// page has loaded.
const FONT_FAMILIES = { en: ["Poppins", "Readex Pro"], ar: ["Readex Pro", "Poppins"] };

// Line widths in pixels at each of ROAD_WIDTH_ZOOMS, in drawing order.
const ROAD_WIDTH_ZOOMS = [7, 12, 14, 18];
const ROAD_WIDTHS = {
  service: [0, 0, 1, 8],
  street: [0, 0.7, 2.6, 17],
  tertiary: [0, 1.3, 3.6, 21],
  secondary: [0.4, 1.9, 5, 26],
  primary: [0.8, 2.6, 6.5, 30],
  highway: [1.3, 3.4, 8, 34],
};

function buildFillLayer(sourceLayer, color) {
  return {
    id: sourceLayer,
    type: "fill",
    source: SOURCE_ID,
    "source-layer": sourceLayer,
    paint: { "fill-color": color },
  };
}

function buildRoadLayer([roadClass, widths]) {
  const widthStops = ROAD_WIDTH_ZOOMS.flatMap((zoom, index) => [zoom, widths[index]]);
  return {
    id: `road-${roadClass}`,
    type: "line",
    source: SOURCE_ID,
    "source-layer": "roads",
    filter: ["==", ["get", "class"], roadClass],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": roadClass === "highway" ? COLORS.highway : COLORS.road,
      "line-width": ["interpolate", ["exponential", 1.4], ["zoom"], ...widthStops],
    },
  };
}

function buildLabelLayer({ language, color = COLORS.label, layout, ...layer }) {
  return {
    type: "symbol",
    source: SOURCE_ID,
    "source-layer": "places",
    layout: {
      "text-field": ["get", `name_${language}`],
      "text-font": FONT_FAMILIES[language],
      "text-max-width": 8,
      ...layout,
    },
    paint: { "text-color": color, "text-halo-color": COLORS.labelHalo, "text-halo-width": 1.3 },
    ...layer,
  };
}

// Where labels collide, the later layer wins, and within a layer the more important place.
function buildLabelLayers(language) {
  const placeLayout = { "symbol-sort-key": ["-", ["get", "importance"]], "text-padding": 12 };
  return [
    buildLabelLayer({
      id: "road-labels",
      language,
      "source-layer": "road_labels",
      minzoom: 13.5,
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 300,
        "text-padding": 14,
        "text-size": ["interpolate", ["linear"], ["zoom"], 14, 10, 18, 13],
      },
    }),
    buildLabelLayer({
      id: "landmark-labels",
      language,
      filter: ["match", ["get", "kind"], ["town", "neighbourhood"], false, true],
      layout: { ...placeLayout, "text-size": 11 },
    }),
    buildLabelLayer({
      id: "neighbourhood-labels",
      language,
      filter: ["==", ["get", "kind"], "neighbourhood"],
      layout: {
        ...placeLayout,
        "text-transform": "uppercase",
        "text-size": ["interpolate", ["linear"], ["zoom"], 12, 10.5, 16, 14],
      },
    }),
    buildLabelLayer({
      id: "town-labels",
      language,
      color: COLORS.townLabel,
      filter: ["==", ["get", "kind"], "town"],
      layout: {
        ...placeLayout,
        "text-size": ["step", ["get", "importance"], 11, 0.7, 12, 0.9, 15],
      },
    }),
  ];
}

/**
 * Builds the MapLibre style of the basemap.
 *
 * @param {{serverUrl: string, language: 'en' | 'ar'}} options `serverUrl` is absolute and has no
 *   trailing slash.
 */
export function buildMapStyle({ serverUrl, language }) {
  const { water, forest, park } = COLORS;
  return {
    version: 8,
    sources: {
      [SOURCE_ID]: {
        type: "vector",
        tiles: [`${serverUrl}/tiles/{z}/{x}/{y}.mvt`],
        bounds: MAP_BOUNDS,
        maxzoom: MAX_TILE_ZOOM,
        attribution: ATTRIBUTION,
      },
    },
    layers: [
      { id: "background", type: "background", paint: { "background-color": COLORS.foreignLand } },
      buildFillLayer("land", COLORS.land),
      buildFillLayer("sea", water),
      buildFillLayer("areas", ["match", ["get", "kind"], "water", water, "forest", forest, park]),
      ...Object.entries(ROAD_WIDTHS).map(buildRoadLayer),
      ...buildLabelLayers(language),
    ],
  };
}
