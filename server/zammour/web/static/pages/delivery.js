import { loadDeferredAssets } from "./deferred-assets.js";
import { setUpAcceptance } from "./delivery/acceptance.js";
import { API_PATH } from "./delivery/commands.js";
import { setUpGeolocation } from "./delivery/geolocation.js";
import { setUpPinPicker } from "./delivery/pin-picker.js";
import { getView, setUpViews } from "./delivery/views.js";
import { addUpdateListener, startPolling } from "./panel.js";

function buildMapContent({ store, dropLat, dropLng, route, approach, reroute }, labels) {
  const storePin = { kind: "start", coordinate: store, label: store.name };
  const customerPin = {
    kind: "end",
    coordinate: { lat: dropLat, lng: dropLng },
    label: labels.customer,
  };
  return {
    pins: dropLat === null ? [storePin] : [storePin, customerPin],
    currentRoute: approach?.route ?? reroute?.route ?? route,
    upcomingRoute: approach ? route : [],
  };
}

async function loadPlaceSearch() {
  try {
    const { setUpPlaceSearch } = await import("./delivery/place-search.js");
    setUpPlaceSearch();
  } catch {
    // A browser caches a failed import, so only a reload can retry it once a poll succeeds.
    addUpdateListener(() => getView() === "search" && location.reload());
  }
}

setUpViews();
setUpGeolocation();
setUpAcceptance();
startPolling();
window.addEventListener("load", loadPlaceSearch);
loadDeferredAssets({ apiPath: API_PATH, buildMapContent }).then(setUpPinPicker);
