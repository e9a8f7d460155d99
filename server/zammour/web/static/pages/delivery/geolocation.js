import { hideAlerts, showAlert } from "./alerts.js";
import { sendCommand } from "./commands.js";
import { proposeLocation } from "./pin-picker.js";
import { getView } from "./views.js";

const MAX_ACCURACY_METERS = 100;
const GEOLOCATION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000 };
// An in-app browser may never resolve the permission prompt, and getCurrentPosition's `timeout`
// starts only after permission is granted.
const PROMPT_TIMEOUT_MS = 30_000;
const PERMISSION_DENIED = 1;

const button = document.getElementById("share-location");

function readPosition() {
  return new Promise((resolve, reject) => {
    setTimeout(reject, PROMPT_TIMEOUT_MS, new Error("Geolocation timed out"));
    navigator.geolocation.getCurrentPosition(resolve, reject, GEOLOCATION_OPTIONS);
  }).catch((error) => ({ error }));
}

async function shareLocation() {
  if (button.hasAttribute("aria-busy")) return;
  button.setAttribute("aria-busy", "true");
  hideAlerts();
  const { coords, error } = await readPosition();
  button.removeAttribute("aria-busy");
  // The customer has chosen another method while waiting.
  if (getView() !== "methods") return;

  if (error) {
    showAlert(error.code === PERMISSION_DENIED ? "location_denied" : "location_unavailable");
    return;
  }
  const coordinate = { lat: coords.latitude, lng: coords.longitude };
  if (coords.accuracy <= MAX_ACCURACY_METERS) {
    await sendCommand("location", coordinate, button);
    return;
  }
  await proposeLocation(coordinate, button);
  if (getView() !== "methods") showAlert("location_imprecise");
}

export function setUpGeolocation() {
  button.addEventListener("click", shareLocation);
}
