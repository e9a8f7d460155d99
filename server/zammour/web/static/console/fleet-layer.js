// Draws drivers and waiting jobs as WebGL circles. MapLibre's worker merges crowded ones into
// clusters, so the cost of a frame does not grow with the fleet.
import { addThemeListener } from "../basemap.js";

const SOURCE_ID = "fleet";
const CLICKABLE_LAYER_IDS = ["fleet-markers", "fleet-clusters"];
const CLICK_TOLERANCE_PIXELS = 10;
const CLUSTER_OPTIONS = { cluster: true, clusterMinPoints: 10, clusterMaxZoom: 14 };
const CLUSTER_ZOOM_STEP = 2;
const IS_CLUSTER = ["has", "point_count"];

function buildFeatureCollection(markers) {
  return {
    type: "FeatureCollection",
    features: markers.map(({ subjectId, state, lat, lng }) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [lng, lat] },
      properties: { subjectId, state },
    })),
  };
}

function addLayers(map) {
  const data = buildFeatureCollection([]);
  const scaleByZoom = (far, near) => ["interpolate", ["linear"], ["zoom"], 8, far, 14, near];
  map.addSource(SOURCE_ID, { type: "geojson", data, ...CLUSTER_OPTIONS });
  map.addLayer({
    id: "fleet-markers",
    type: "circle",
    source: SOURCE_ID,
    filter: ["!", IS_CLUSTER],
    paint: {
      "circle-radius": scaleByZoom(4, 7),
      "circle-stroke-color": "white",
      "circle-stroke-width": scaleByZoom(1, 2.5),
    },
  });
  map.addLayer({
    id: "fleet-clusters",
    type: "circle",
    source: SOURCE_ID,
    filter: IS_CLUSTER,
    paint: {
      "circle-color": "#3B4658",
      "circle-radius": ["step", ["get", "point_count"], 13, 100, 17, 1000, 21],
      "circle-stroke-color": "white",
      "circle-stroke-width": 2,
    },
  });
  map.addLayer({
    id: "fleet-cluster-counts",
    type: "symbol",
    source: SOURCE_ID,
    filter: IS_CLUSTER,
    layout: {
      "text-field": ["number-format", ["get", "point_count"], { locale: "en-US" }],
      "text-font": ["Poppins"],
      "text-size": 12,
      "text-allow-overlap": true,
      "text-ignore-placement": true,
    },
    paint: { "text-color": "white" },
  });
}

/** Returns the marker or cluster at `point`, or else one within CLICK_TOLERANCE_PIXELS of it. */
function findFeature(map, { x, y }) {
  const box = [-CLICK_TOLERANCE_PIXELS, CLICK_TOLERANCE_PIXELS].map((offset) => [
    x + offset,
    y + offset,
  ]);
  return [[x, y], box]
    .flatMap((area) => map.queryRenderedFeatures(area, { layers: CLICKABLE_LAYER_IDS }))
    .at(0);
}

/**
 * Each of `filters` is the label of one marker state: its checkbox has the state's colour, and shows
 * or hides it. `onSelect` receives the `subjectId` of a clicked marker.
 */
export function createFleetLayer(map, { filters, onSelect }) {
  addLayers(map);
  const source = map.getSource(SOURCE_ID);
  const checkboxes = filters.map((filter) => filter.control);
  let markers = [];

  function paintMarkers() {
    const colorStops = checkboxes.flatMap((input) => [input.value, getComputedStyle(input).color]);
    const color = ["match", ["get", "state"], ...colorStops, "transparent"];
    map.setPaintProperty("fleet-markers", "circle-color", color);
  }

  /** Filters the source, because a cluster would still count the markers that a layer hides. */
  function drawMarkers() {
    const states = checkboxes.filter(({ checked }) => checked).map(({ value }) => value);
    source.setData(buildFeatureCollection(markers.filter(({ state }) => states.includes(state))));
  }

  function handleClick({ point, originalEvent }) {
    const { properties, geometry } = findFeature(map, point) ?? {};
    if (properties?.cluster) {
      const zoom = map.getZoom() + CLUSTER_ZOOM_STEP;
      // With `originalEvent` this counts as the reviewer's own move, so the camera stops following.
      map.jumpTo({ center: geometry.coordinates, zoom }, { originalEvent });
    } else if (properties) {
      onSelect(properties.subjectId);
    }
  }

  paintMarkers();
  addThemeListener(paintMarkers);
  checkboxes.forEach((checkbox) => checkbox.addEventListener("change", drawMarkers));
  map.on("click", handleClick);
  map.on("mouseenter", CLICKABLE_LAYER_IDS, () => (map.getCanvas().style.cursor = "pointer"));
  map.on("mouseleave", CLICKABLE_LAYER_IDS, () => (map.getCanvas().style.cursor = ""));

  return {
    /** Hides only the marker of `subjectId`, which the job layer draws as a tuk-tuk or a pin. */
    setSelection(subjectId) {
      map.setFilter("fleet-markers", [
        "all",
        ["!", IS_CLUSTER],
        ["!=", ["get", "subjectId"], subjectId],
      ]);
    },
    setMarkers(newMarkers) {
      markers = newMarkers;
      drawMarkers();
      for (const filter of filters) {
        const markerCount = markers.filter(({ state }) => state === filter.dataset.state).length;
        filter.querySelector("[data-marker-count]").textContent =
          markerCount.toLocaleString("en-US");
      }
    },
  };
}
