import { callApi } from "../requests.js";
import { API_PATH, sendCommand } from "./commands.js";
import { addViewListener, getView, openView } from "./views.js";

const MIN_DISTANCE_METERS = 5;

const openButton = document.getElementById("open-pin");
const confirmButton = document.getElementById("confirm-pin");
const address = document.getElementById("pin-address");
let liveMap = null;
let latestRequestId = 0;

async function describeCenter() {
  const requestId = ++latestRequestId;
  // The picker opens on the store, which is never where the customer wants the order.
  const isOnStore =
    liveMap.measureDistanceFromCenter(liveMap.getPinCoordinates()[0]) < MIN_DISTANCE_METERS;
  address.textContent = isOnStore ? address.dataset.unmoved : address.dataset.unnamed;
  confirmButton.disabled = isOnStore;
  if (isOnStore) return;

  const place = await callApi(`${API_PATH}/places/reverse`, { query: liveMap.getCenter() });
  if (requestId !== latestRequestId || place.error) return;
  address.textContent = place.isCovered ? place.name : address.dataset.outside;
  confirmButton.disabled = !place.isCovered;
}

function openPicker(coordinate) {
  openView("pin");
  liveMap.zoomTo(coordinate);
}

/** Lets the customer correct an approximate location on the map. Without a map, submits it. */
export async function proposeLocation(location, button) {
  if (liveMap?.contains(location)) openPicker(location);
  else await sendCommand("location", location, button);
}

export function setUpPinPicker(loadedMap) {
  liveMap = loadedMap;
  openButton.hidden = !liveMap;
  document.getElementById("map-failure").hidden = Boolean(liveMap);
  if (!liveMap) return;

  openButton.disabled = false;
  openButton.removeAttribute("aria-busy");
  openButton.addEventListener("click", () => openPicker(liveMap.getPinCoordinates().at(-1)));
  confirmButton.addEventListener("click", () =>
    sendCommand("location", liveMap.getCenter(), confirmButton),
  );
  liveMap.addMoveListener(() => {
    if (getView() === "pin") describeCenter();
  });
  addViewListener((view) => liveMap.setFollowing(view !== "pin"));
}
