// Polls the fleet and the side panel. The URL's fragment is the ID of the selected job or driver.
import { createBasemap } from "../basemap.js";
import { createFollowingCamera } from "../pages/map/camera.js";
import { createFleetLayer } from "./fleet-layer.js";
import { createJobLayer } from "./job-layer.js";
import { fetchJson } from "./requests.js";

const REFRESH_INTERVAL_MS = 5000;
const LEBANON_BOUNDS = [35.1, 33.05, 36.62, 34.69];

const container = document.querySelector("#live-map .job-map");
const panel = document.querySelector("#live-map .map-panel");
// Fading labels would redraw the map on every frame for 300 ms after each poll.
const map = createBasemap(container.querySelector(".map"), {
  bounds: LEBANON_BOUNDS,
  fadeDuration: 0,
});
await map.once("style.load");
// Their coloured discs look like markers.
["landmarks", "major-landmarks"].forEach((layerId) =>
  map.setLayoutProperty(layerId, "visibility", "none"),
);

const camera = createFollowingCamera(map, container.querySelector(".recenter-button"));
const jobLayer = createJobLayer(map);
const fleetLayer = createFleetLayer(map, {
  filters: [...container.querySelectorAll(".marker-filter")],
  onSelect: (subjectId) => (location.hash = subjectId),
});
let markers = [];
let panelHtml;
let drawnHash;

async function refreshMarkers() {
  const body = await fetchJson("/console/map/markers");
  document.getElementById("map-offline").hidden = Boolean(body);
  if (!body) return;
  markers = body.markers.map(([subjectId, state, lat, lng]) => ({ subjectId, state, lat, lng }));
  fleetLayer.setMarkers(markers);
}

/** With `isNewSelection`, a job is framed even if the reviewer has moved the map. */
function drawSelection({ jobMap, vehicleColour }, { isNewSelection }) {
  fleetLayer.setSelection(location.hash.slice(1));
  if (isNewSelection) jobLayer.drawJob({});
  if (jobMap) {
    camera.setFocus(jobLayer.drawJob(jobMap));
    if (isNewSelection) camera.setFollowing(true);
    return;
  }
  const vehicle = markers.find(({ subjectId }) => `#${subjectId}` === location.hash);
  if (location.hash) jobLayer.drawJob({ vehicle, vehicleColour });
  // Framing the fleet at every poll would move the markers away from the pointer.
  const viewBounds = map.getBounds();
  if (isNewSelection || !markers.every((marker) => viewBounds.contains(marker))) {
    camera.setFocus(markers);
  }
}

async function refreshSelection() {
  const { hash } = location;
  const body = await fetchJson(`/console/map/panel/${encodeURIComponent(hash.slice(1))}`);
  if (!body || hash !== location.hash) return;
  // Replacing unchanged content would lose the focus and the selected text.
  if (body.html !== panelHtml) panel.innerHTML = panelHtml = body.html;
  drawSelection(body, { isNewSelection: hash !== drawnHash });
  drawnHash = hash;
}

async function pollServer() {
  if (!document.hidden) {
    await refreshMarkers();
    await refreshSelection();
    map.once("idle", () => (container.dataset.mapState = "idle"));
  }
  setTimeout(pollServer, REFRESH_INTERVAL_MS);
}

window.addEventListener("hashchange", refreshSelection);
pollServer();
