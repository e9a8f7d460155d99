// Draws a job's planned and driven routes, its driver, and the position of its alert.
import { createBasemap } from "../basemap.js";
import { createFollowingCamera } from "../pages/map/camera.js";
import { addEndpointMarker, createVehicleMarker } from "../pages/map/markers.js";
import { createRouteLines } from "../pages/map/routes.js";
import { Marker } from "../vendor/maplibre/maplibre-gl.mjs";
import { fetchJson } from "./requests.js";

const REFRESH_INTERVAL_MS = 3000;

const container = document.querySelector("[data-job-map]");
const map = createBasemap(container.querySelector(".map"));
await map.once("style.load");

const camera = createFollowingCamera(map, container.querySelector(".recenter-button"));
const routeLines = createRouteLines(map);
const vehicleMarker = createVehicleMarker(map);
const alertMarker = new Marker({
  element: document.createElement("div"),
  className: "alert-marker",
});
alertMarker.getElement().ariaHidden = "true";
let endpointMarkers = [];

function drawContent(content) {
  const { start, end, plannedRoute = [], drivenRoute = [], vehicle, alertPosition } = content;
  endpointMarkers.forEach((marker) => marker.remove());
  endpointMarkers = Object.entries({ start, end })
    .filter(([, coordinate]) => coordinate)
    .map(([kind, coordinate]) => addEndpointMarker(map, { kind, coordinate }));
  routeLines.setRoutes({
    currentRoute: drivenRoute,
    upcomingRoute: plannedRoute,
    isAnimated: false,
  });
  container.querySelector(".map-legend").hidden = drivenRoute.length === 0;
  if (alertPosition) alertMarker.setLngLat(alertPosition).addTo(map);
  vehicleMarker.setColor(content.vehicleColour);
  vehicleMarker.moveTo(vehicle);
  camera.setFocus([start, end, ...plannedRoute, ...drivenRoute, vehicle, alertPosition]);
  map.once("idle", () => (container.dataset.mapState = "idle"));
}

async function refreshMap() {
  const content = await fetchJson(container.dataset.jobMap);
  if (content) drawContent(content);
  if (!content || content.isLive) setTimeout(refreshMap, REFRESH_INTERVAL_MS);
}

refreshMap();
