import { Marker } from "../../vendor/maplibre/maplibre-gl.mjs";

const MARKER_ANIMATION_MS = 1500;
const ARTWORK_URL = new URL("tuk-tuk-top.svg#vehicle", import.meta.url);

/** Creates a tuk-tuk that glides and turns to each new position. */
export function createVehicleMarker(map) {
  const element = document.createElement("div");
  element.className = "vehicle-marker";
  element.innerHTML = `<svg viewBox="0 0 48 72"><use href="${ARTWORK_URL}"/></svg>`;
  element.setAttribute("aria-hidden", "true");
  const marker = new Marker({ element, subpixelPositioning: true });
  let animationFrame;

  function animateMarker({ lat, lng, heading }) {
    const start = marker.getLngLat();
    const startRotation = marker.getRotation();
    const headingChange = (heading ?? startRotation) - startRotation;
    const shortestTurn = headingChange - 360 * Math.round(headingChange / 360);
    const startTimeMs = performance.now();

    function drawFrame() {
      const fraction = Math.min(1, (performance.now() - startTimeMs) / MARKER_ANIMATION_MS);
      marker.setRotation(startRotation + shortestTurn * fraction).setLngLat({
        lat: start.lat + (lat - start.lat) * fraction,
        lng: start.lng + (lng - start.lng) * fraction,
      });
      if (fraction < 1) animationFrame = requestAnimationFrame(drawFrame);
    }
    drawFrame();
  }

  return {
    setColor(vehicleColor = "orange") {
      element.style.color = `var(--color-vehicle-${vehicleColor})`;
    },

    /** A `position` of null removes the marker. */
    moveTo(position) {
      cancelAnimationFrame(animationFrame);
      const canAnimate = element.isConnected && !matchMedia("(prefers-reduced-motion)").matches;
      if (!position) marker.remove();
      else if (canAnimate) animateMarker(position);
      else marker.setLngLat(position).setRotation(position.heading).addTo(map);
    },
  };
}
