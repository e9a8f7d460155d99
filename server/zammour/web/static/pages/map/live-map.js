import { createBasemap } from "../../basemap.js";
import { LngLatBounds, Marker } from "../../vendor/maplibre/maplibre-gl.mjs";
import { addUpdateListener, getPanelData, isPanelFinal } from "../panel.js";
import { callApi } from "../requests.js";
import { addRouteLayers, drawRoutes, fadeDrivenRoute } from "./routes.js";
import { createVehicleMarker } from "./vehicle-marker.js";

const STREET_ZOOM = 16;
const FRAME_OPTIONS = {
  padding: { top: 56, right: 48, bottom: 60, left: 48 },
  maxZoom: 15,
  linear: true,
};

const layer = document.getElementById("map-layer");
const recenterButton = document.getElementById("recenter");

function createPinMarker({ coordinate, icon }, index) {
  const element = document.createElement("div");
  element.innerHTML = `<span class="pin"><span class="icon icon-${icon}"></span></span>`;
  element.firstChild.classList.toggle("pin-end", index > 0);
  element.setAttribute("aria-hidden", "true");
  return new Marker({ element, anchor: "bottom" }).setLngLat(coordinate);
}

function readDriverPosition() {
  return JSON.parse(document.getElementById("progress")?.dataset.position ?? "null");
}

/**
 * Draws the job at `apiPath` and follows the panel's updates. `buildMapContent(job)` returns
 * `{ pins, currentRoute, upcomingRoute }`, where a pin is `{ coordinate, icon }`.
 */
export async function createLiveMap({ apiPath, buildMapContent }) {
  const map = createBasemap(document.getElementById("map"), { touchPitch: false });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  layer.dataset.mapState = "drawing";
  layer.hidden = false;
  map.resize();

  const vehicle = createVehicleMarker(map);
  let content;
  let drawnVersion = 0;
  let pinMarkers = [];
  let isFollowing = true;

  function frameContent(cameraOptions) {
    if (!isFollowing || !content || layer.hidden) return;
    const { pins, currentRoute, upcomingRoute } = content;
    const bounds = new LngLatBounds();
    [...pins.map((pin) => pin.coordinate), ...currentRoute, ...upcomingRoute, readDriverPosition()]
      .filter(Boolean)
      .forEach((coordinate) => bounds.extend(coordinate));
    map.fitBounds(bounds, { ...FRAME_OPTIONS, ...cameraOptions });
  }

  function setFollowing(shouldFollow) {
    isFollowing = shouldFollow;
    recenterButton.hidden = shouldFollow;
    frameContent();
  }

  function drawJob(job) {
    drawnVersion = job.version;
    content = buildMapContent(job);
    pinMarkers.forEach((marker) => marker.remove());
    pinMarkers = content.pins.map(createPinMarker).map((marker) => marker.addTo(map));
    drawRoutes(map, content);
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
    const position = readDriverPosition();
    vehicle.moveTo(position);
    fadeDrivenRoute(map, position?.drivenFraction);
    frameContent();
  }

  await map.once("style.load");
  addRouteLayers(map);
  map.on("resize", () => frameContent({ animate: false }));
  map.on("movestart", ({ originalEvent }) => originalEvent && setFollowing(false));
  recenterButton.addEventListener("click", () => setFollowing(true));
  addUpdateListener(updateMap);
  updateMap();
  // After a failed request, a later poll draws the job.
  await map.once("jobdrawn");
  frameContent({ animate: false });
  await map.once("idle");
  layer.dataset.mapState = "idle";

  return {
    setFollowing,
    contains: (coordinate) => map.getMaxBounds().contains(coordinate),
    getCenter: () => ({ ...map.getCenter() }),
    getPinCoordinates: () => content.pins.map(({ coordinate }) => coordinate),
    measureDistanceFromCenter: (coordinate) => map.getCenter().distanceTo(coordinate),
    zoomTo: (center) => map.jumpTo({ center, zoom: STREET_ZOOM }),
    addMoveListener: (listener) => map.on("moveend", listener),
  };
}
