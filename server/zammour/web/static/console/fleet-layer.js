// Draws drivers and waiting jobs as one WebGL layer, because thousands of DOM markers would be slow.
const LAYER_ID = "fleet";
const CLICK_TOLERANCE_PIXELS = 10;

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

/**
 * Each of `filters` is the label of one marker state: its checkbox has the state's colour, and shows
 * or hides it. `onSelect` receives the `subjectId` of a clicked marker.
 */
export function createFleetLayer(map, { filters, onSelect }) {
  const checkboxes = filters.map((filter) => filter.control);
  const colorStops = checkboxes.flatMap((input) => [input.value, getComputedStyle(input).color]);
  const scaleByZoom = (far, near) => ["interpolate", ["linear"], ["zoom"], 8, far, 14, near];
  map.addLayer({
    id: LAYER_ID,
    type: "circle",
    source: { type: "geojson", data: buildFeatureCollection([]) },
    paint: {
      "circle-color": ["match", ["get", "state"], ...colorStops, "transparent"],
      "circle-radius": scaleByZoom(4, 7),
      "circle-stroke-color": "white",
      "circle-stroke-width": scaleByZoom(1, 2.5),
    },
  });

  function applyFilters() {
    const states = checkboxes.filter(({ checked }) => checked).map(({ value }) => value);
    map.setFilter(LAYER_ID, ["in", ["get", "state"], ["literal", states]]);
  }

  function selectClickedMarker({ point: { x, y } }) {
    const box = [-CLICK_TOLERANCE_PIXELS, CLICK_TOLERANCE_PIXELS].map((offset) => [
      x + offset,
      y + offset,
    ]);
    const [feature] = [[x, y], box].flatMap((area) =>
      map.queryRenderedFeatures(area, { layers: [LAYER_ID] }),
    );
    if (feature) onSelect(feature.properties.subjectId);
  }

  applyFilters();
  checkboxes.forEach((checkbox) => checkbox.addEventListener("change", applyFilters));
  map.on("click", selectClickedMarker);
  map.on("mouseenter", LAYER_ID, () => (map.getCanvas().style.cursor = "pointer"));
  map.on("mouseleave", LAYER_ID, () => (map.getCanvas().style.cursor = ""));

  return {
    setMarkers(markers) {
      map.getSource(LAYER_ID).setData(buildFeatureCollection(markers));
      for (const filter of filters) {
        const markerCount = markers.filter(({ state }) => state === filter.dataset.state).length;
        filter.querySelector("[data-marker-count]").textContent =
          markerCount.toLocaleString("en-US");
      }
    },
  };
}
