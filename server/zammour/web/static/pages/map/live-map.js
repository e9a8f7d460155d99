import { createBasemap } from "../../basemap.js";
import { addUpdateListener, getPanelData, isPanelFinal } from "../panel.js";
import { callApi } from "../requests.js";
import { createFollowingCamera } from "./camera.js";
import { addEndpointMarker, createVehicleMarker } from "./markers.js";
import { createRouteLines } from "./routes.js";

const STREET_ZOOM = 16;

const layer = document.getElementById("map-layer");
const recenterButton = document.getElementById("recenter");

function readDriverPosition() {
  return JSON.parse(document.getElementById("progress")?.dataset.position ?? "null");
}

/**
 * Draws the job at `apiPath` and follows the panel's updates. `buildMapContent(job, labels)`
 * returns `{ pins, currentRoute, upcomingRoute }`, where a pin is `{ kind, coordinate, label }`.
 */
export async function createLiveMap({ apiPath, buildMapContent }) {
  const map = createBasemap(document.getElementById("map"), { touchPitch: false });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  layer.dataset.mapState = "drawing";
  layer.hidden = false;
  map.resize();

  await map.once("style.load");
  const camera = createFollowingCamera(map, recenterButton);
  const routeLines = createRouteLines(map);
  const vehicle = createVehicleMarker(map);
  let content;
  let drawnVersion = 0;
  let pinMarkers = [];

  function drawJob(job) {
    drawnVersion = job.version;
    content = buildMapContent(job, JSON.parse(layer.dataset.pinLabels));
    pinMarkers.forEach((marker) => marker.remove());
    pinMarkers = content.pins.map((pin) => addEndpointMarker(map, pin));
    routeLines.setRoutes(content);
    vehicle.setColor(job.driver?.vehicleColour);
    map.fire("jobdrawn");
  }

  // Routes are fetched only when the version changes. Each poll brings the driver's position.
  async function updateMap() {
    layer.hidden = isPanelFinal();
    if (layer.hidden) return;
    if (Number(getPanelData().version) > drawnVersion) {
      const job = await callApi(apiPath);
      if (!job.error && job.version > drawnVersion) drawJob(job);
    }
    if (!content) return;
    const { pins, currentRoute, upcomingRoute } = content;
    const position = readDriverPosition();
    vehicle.moveTo(position);
    routeLines.setDrivenFraction(position?.drivenFraction ?? 0);
    const pinCoordinates = pins.map(({ coordinate }) => coordinate);
    camera.setFocus([...pinCoordinates, ...currentRoute, ...upcomingRoute, position]);
  }

  addUpdateListener(updateMap);
  updateMap();
  // After a failed request, a later poll draws the job.
  await map.once("jobdrawn");
  await map.once("idle");
  layer.dataset.mapState = "idle";
  // The map was transparent until now.
  routeLines.animateCurrentLeg();

  return {
    setFollowing: camera.setFollowing,
    contains: (coordinate) => map.getMaxBounds().contains(coordinate),
    getCenter: () => ({ ...map.getCenter() }),
    getPinCoordinates: () => content.pins.map(({ coordinate }) => coordinate),
    measureDistanceFromCenter: (coordinate) => map.getCenter().distanceTo(coordinate),
    zoomTo: (center) => map.jumpTo({ center, zoom: STREET_ZOOM }),
    addMoveListener: (listener) => map.on("moveend", listener),
  };
}
