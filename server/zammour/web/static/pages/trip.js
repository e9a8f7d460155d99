import { loadDeferredAssets } from "./deferred-assets.js";
import { startPolling } from "./panel.js";
import { LINK_TOKEN } from "./requests.js";

function buildMapContent({ pickup, destination, route, approach, reroute, state, startedAt }) {
  const approachRoute = state === "accepted" ? (approach?.route ?? []) : [];
  return {
    pins: [
      { coordinate: pickup, icon: "person" },
      { coordinate: destination, icon: "flag" },
    ],
    currentRoute: startedAt ? (reroute?.route ?? route) : approachRoute,
    upcomingRoute: startedAt ? [] : route,
  };
}

startPolling();
loadDeferredAssets({ apiPath: `/shared-trips/${LINK_TOKEN}`, buildMapContent });
