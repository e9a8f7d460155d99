// A worker, because browsers slow a background tab's own timers to one a minute.
import { fetchJson } from "./requests.js";

const POLL_INTERVAL_MS = 2000;

async function pollAlerts() {
  postMessage(await fetchJson("/console/alerts/banner"));
  setTimeout(pollAlerts, POLL_INTERVAL_MS);
}

pollAlerts();
