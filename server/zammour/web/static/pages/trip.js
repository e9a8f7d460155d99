import { loadDeferredAssets } from "./deferred-assets.js";
import { RideState } from "./enums.js";
import { startPolling } from "./panel.js";
import { LINK_TOKEN } from "./requests.js";

function buildMapContent(ride, labels) {
  const { pickup, destination, route, approach, reroute, state, startedAt } = ride;
  const approachRoute = state === RideState.ACCEPTED ? (approach?.route ?? []) : [];
  return {
    pins: [
      { kind: "start", coordinate: pickup, label: labels.pickup },
      { kind: "end", coordinate: destination, label: labels.destination },
    ],
    currentRoute: startedAt ? (reroute?.route ?? route) : approachRoute,
    upcomingRoute: startedAt ? [] : route,
  };
}

startPolling();
loadDeferredAssets({ apiPath: `/shared-trips/${LINK_TOKEN}`, buildMapContent });
