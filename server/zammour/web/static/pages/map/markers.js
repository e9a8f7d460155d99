import { Marker } from "../../vendor/maplibre/maplibre-gl.mjs";
import { runAnimation } from "./animation.js";

const MARKER_ANIMATION_MS = 1500;
const ARTWORK_URL = new URL("../../tuk-tuk-side.svg#vehicle", import.meta.url);
// Keeps streets and their names from showing through the open cabin.
const CABIN_FILL = '<path d="M70 40h170l22 80-12 55H70z" fill="#EAF6FD"/>';
const VEHICLE_COLORS = {
  orange: "#F8600A",
  red: "#DC3131",
  blue: "#2C68E7",
  green: "#19A063",
  yellow: "#F4CA28",
  white: "#F2F0EE",
  black: "#353F4D",
  purple: "#933CE3",
};
// Within about 12° of north or south, GPS noise would mirror the tuk-tuk with every fix.
const MIN_EASTWARD_COMPONENT = 0.2;

/** map.css draws `data-label` above the element. */
function createMarkerElement(className, label = "") {
  const element = document.createElement("div");
  element.className = `map-marker ${className}`;
  element.dataset.label = label;
  element.setAttribute("aria-hidden", "true");
  return element;
}

/** Adds a ring if `kind` is `start`, and a square if it is `end`. Returns MapLibre's marker. */
export function addEndpointMarker(map, { kind, coordinate, label }) {
  const element = createMarkerElement(`endpoint-marker endpoint-marker-${kind}`, label);
  return new Marker({ element }).setLngLat(coordinate).addTo(map);
}

/** Creates a tuk-tuk that animates to each new position, mirrored while it travels west. */
export function createVehicleMarker(map) {
  const element = createMarkerElement("vehicle-marker");
  element.innerHTML = `<svg viewBox="0 0 320 220">${CABIN_FILL}<use href="${ARTWORK_URL}"/></svg>`;
  const marker = new Marker({ element, subpixelPositioning: true });
  let cancelAnimation;

  function animateMarker({ lat, lng }) {
    const start = marker.getLngLat();
    cancelAnimation = runAnimation(MARKER_ANIMATION_MS, (fraction) =>
      marker.setLngLat({
        lat: start.lat + (lat - start.lat) * fraction,
        lng: start.lng + (lng - start.lng) * fraction,
      }),
    );
  }

  function setHeading(heading) {
    const eastwardComponent = Math.sin((heading * Math.PI) / 180);
    if (Math.abs(eastwardComponent) < MIN_EASTWARD_COMPONENT) return;
    element.classList.toggle("facing-west", eastwardComponent < 0);
  }

  return {
    setColor(vehicleColor = "orange") {
      element.style.color = VEHICLE_COLORS[vehicleColor];
    },

    /** A `position` of null removes the marker. */
    moveTo(position) {
      cancelAnimation?.();
      setHeading(position?.heading ?? 0);
      if (!position) marker.remove();
      else if (element.isConnected) animateMarker(position);
      else marker.setLngLat(position).addTo(map);
    },
  };
}
