// Draws a job's planned and driven routes, its driver, and the position of its alert.
import { createBasemap } from "../basemap.js";
import { createFollowingCamera } from "../pages/map/camera.js";
import { createJobLayer } from "./job-layer.js";
import { fetchJson } from "./requests.js";

const REFRESH_INTERVAL_MS = 3000;

const container = document.querySelector("[data-job-map]");
const map = createBasemap(container.querySelector(".map"));
await map.once("style.load");

const camera = createFollowingCamera(map, container.querySelector(".recenter-button"));
const jobLayer = createJobLayer(map);

function drawContent(content) {
  camera.setFocus(jobLayer.drawJob(content));
  container.querySelector(".map-legend").hidden = !content.drivenRoute?.length;
  map.once("idle", () => (container.dataset.mapState = "idle"));
}

async function refreshMap() {
  const content = await fetchJson(container.dataset.jobMap);
  if (content) drawContent(content);
  if (!content || content.isLive) setTimeout(refreshMap, REFRESH_INTERVAL_MS);
}

refreshMap();
