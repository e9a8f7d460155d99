/** The area that the server has tiles for, as [west, south, east, north]. Use it as `maxBounds`. */
export const MAP_BOUNDS = [34.0, 32.5, 37.5, 35.2];

const SOURCE_ID = "basemap";
const MAX_TILE_ZOOM = 14;
const ATTRIBUTION =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener noreferrer" dir="ltr">© OpenStreetMap contributors</a>';

const LIGHT_COLORS = {
  foreignLand: "#F7F6F3",
  land: "#F1EFEA",
  water: "#A9D3EE",
  park: "#CBE8B9",
  forest: "#D9E8CC",
  street: "#FFFFFF",
  streetCasing: "#CFCBC2",
  mainRoad: "#FFF3CF",
  mainRoadCasing: "#DEC58A",
  label: "#4B5563",
  labelHalo: "#FFFFFF",
};

const DARK_COLORS = {
  foreignLand: "#171C26",
  land: "#1B212C",
  water: "#0D1622",
  park: "#1B3229",
  forest: "#1B2A28",
  street: "#343E4F",
  streetCasing: "transparent",
  mainRoad: "#55617A",
  mainRoadCasing: "transparent",
  label: "#B4BCC9",
  labelHalo: "#151A23",
};

// Without a glyph server, MapLibre draws labels with the first of these CSS font families that the
// page has loaded.
const FONT_FAMILIES = { en: ["Poppins", "Readex Pro"], ar: ["Readex Pro", "Poppins"] };

// Line widths in pixels at each of ROAD_WIDTH_ZOOMS, in drawing order.
const ROAD_WIDTH_ZOOMS = [7, 12, 14, 18];
const ROAD_WIDTHS = {
  service: [0, 0, 1, 8],
  street: [0, 0.8, 3, 17],
  tertiary: [0, 1.4, 4.4, 21],
  secondary: [0.4, 2.4, 6, 26],
  primary: [0.8, 3, 7, 30],
  highway: [1.3, 3.6, 8.5, 34],
};
// What a casing adds to the width at each of ROAD_WIDTH_ZOOMS.
const CASING_WIDTHS = { street: [0, 0.5, 1.4, 2.4], mainRoad: [0.8, 1.4, 1.8, 2.8] };
const MAIN_ROAD_CLASSES = ["primary", "highway"];

const MAJOR_LANDMARK_ICON = [
  "match",
  ["get", "kind"],
  "health",
  "hospital",
  "education",
  "school",
  "landmark",
];
const ICON_LABEL_LAYOUT = {
  "text-size": 10.5,
  "text-anchor": "top",
  "text-offset": [0, 1.1],
  "text-optional": true,
  "icon-padding": 10,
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

function buildRoadLayer({ id, roadClass, color, widths }) {
  const widthStops = ROAD_WIDTH_ZOOMS.flatMap((zoom, index) => [zoom, widths[index]]);
  return {
    id,
    type: "line",
    source: SOURCE_ID,
    "source-layer": "roads",
    filter: ["==", ["get", "class"], roadClass],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": color,
      "line-width": ["interpolate", ["exponential", 1.4], ["zoom"], ...widthStops],
    },
  };
}

// Every casing is under every road, so that no casing crosses a junction.
function buildRoadLayers(colors) {
  const roads = Object.entries(ROAD_WIDTHS).map(([roadClass, widths]) => ({
    roadClass,
    widths,
    kind: MAIN_ROAD_CLASSES.includes(roadClass) ? "mainRoad" : "street",
  }));
  const casingLayers = roads.map(({ roadClass, widths, kind }) =>
    buildRoadLayer({
      id: `casing-${roadClass}`,
      roadClass,
      color: colors[`${kind}Casing`],
      widths: widths.map((width, index) => width + CASING_WIDTHS[kind][index]),
    }),
  );
  const fillLayers = roads.map(({ roadClass, widths, kind }) =>
    buildRoadLayer({ id: `road-${roadClass}`, roadClass, color: colors[kind], widths }),
  );
  return [...casingLayers, ...fillLayers];
}

function buildLabelLayer({ language, colors, layout, ...layer }) {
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
    paint: {
      "text-color": colors.label,
      "text-halo-color": colors.labelHalo,
      "text-halo-width": 1.3,
    },
    ...layer,
  };
}

// Where labels collide, the later layer wins, and within a layer the more important place.
function buildLabelLayers(options) {
  const placeLayout = { "symbol-sort-key": ["-", ["get", "importance"]], "text-padding": 12 };
  // An area's name is below its coordinate, where a trip to that area has its marker.
  const areaLayout = { ...placeLayout, "text-anchor": "top", "text-offset": [0, 1] };
  return [
    buildLabelLayer({
      id: "road-labels",
      ...options,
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
      id: "landmarks",
      ...options,
      "source-layer": "landmarks",
      layout: {
        ...ICON_LABEL_LAYOUT,
        "icon-image": ["get", "kind"],
        "icon-size": ["interpolate", ["linear"], ["zoom"], 14, 0.8, 16, 1],
      },
    }),
    buildLabelLayer({
      id: "major-landmarks",
      ...options,
      filter: ["match", ["get", "kind"], ["town", "neighbourhood"], false, true],
      layout: {
        ...placeLayout,
        ...ICON_LABEL_LAYOUT,
        "icon-image": MAJOR_LANDMARK_ICON,
        "icon-size": 0.9,
      },
    }),
    buildLabelLayer({
      id: "neighbourhood-labels",
      ...options,
      filter: ["==", ["get", "kind"], "neighbourhood"],
      layout: {
        ...areaLayout,
        "text-size": ["interpolate", ["linear"], ["zoom"], 12, 11, 16, 14],
      },
    }),
    buildLabelLayer({
      id: "town-labels",
      ...options,
      filter: ["==", ["get", "kind"], "town"],
      layout: {
        ...areaLayout,
        "text-size": ["step", ["get", "importance"], 11, 0.7, 12, 0.9, 15],
      },
    }),
  ];
}

/**
 * Builds the MapLibre style of the basemap.
 *
 * @param {{serverUrl: string, language: 'en' | 'ar', isDark: boolean}} options `serverUrl` is
 *   absolute and has no trailing slash.
 */
export function buildMapStyle({ serverUrl, language, isDark }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const { water, forest, park } = colors;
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
      { id: "background", type: "background", paint: { "background-color": colors.foreignLand } },
      buildFillLayer("land", colors.land),
      buildFillLayer("sea", water),
      buildFillLayer("areas", ["match", ["get", "kind"], "water", water, "forest", forest, park]),
      ...buildRoadLayers(colors),
      ...buildLabelLayers({ language, colors }),
    ],
  };
}

/** Gives the layers of `map` the colours of `style`. Unlike `setStyle`, it keeps added layers. */
export function applyStyleColors(map, style) {
  for (const { id, paint } of style.layers) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  }
}
