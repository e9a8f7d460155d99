import { addEndpointMarker, createVehicleMarker } from "../pages/map/markers.js";
import { createRouteLines } from "../pages/map/routes.js";
import { Marker } from "../vendor/maplibre/maplibre-gl.mjs";

/** Adds one job's planned and driven routes, its driver, and the position of its alert. */
export function createJobLayer(map) {
  const routeLines = createRouteLines(map);
  const vehicleMarker = createVehicleMarker(map);
  const alertMarker = new Marker({
    element: document.createElement("div"),
    className: "alert-marker",
  });
  alertMarker.getElement().ariaHidden = "true";
  let endpointMarkers = [];

  /** Draws the result of build_job_map, and returns its coordinates. `{}` clears the layer. */
  function drawJob(content) {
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
    if (alertPosition) alertMarker.setLngLat(alertPosition).addTo(map);
    vehicleMarker.setColor(content.vehicleColour);
    vehicleMarker.moveTo(vehicle);
    return [start, end, ...plannedRoute, ...drivenRoute, vehicle, alertPosition];
  }

  return { drawJob };
}
