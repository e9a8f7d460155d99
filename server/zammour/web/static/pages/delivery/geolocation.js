import { sendCommand } from "./commands.js";
import { proposeLocation } from "./pin-picker.js";
import { getView, showAlert } from "./views.js";

const MAX_ACCURACY_METERS = 100;
const GEOLOCATION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000 };

const button = document.getElementById("share-location");

function readPosition() {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      (error) => resolve({ error }),
      GEOLOCATION_OPTIONS,
    ),
  );
}

async function shareLocation() {
  if (button.hasAttribute("aria-busy")) return;
  button.setAttribute("aria-busy", "true");
  const { coords, error } = await readPosition();
  button.removeAttribute("aria-busy");
  // The customer has chosen another method while waiting.
  if (getView() !== "methods") return;

  if (error) {
    showAlert(error.code === error.PERMISSION_DENIED ? "location_denied" : "location_unavailable");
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
