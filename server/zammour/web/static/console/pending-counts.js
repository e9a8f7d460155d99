// Keeps the navigation's counts current, so that an urgent ticket is seen without a reload.
import { fetchJson } from "./requests.js";

const REFRESH_INTERVAL_MS = 15_000;

const navigation = document.querySelector(".sidebar nav");

async function refreshCounts() {
  const counts = await fetchJson("/console/pending-counts");
  if (!counts) return;

  navigation.toggleAttribute("data-urgent", counts.urgentTickets > 0);
  for (const badge of navigation.querySelectorAll("[data-count]")) {
    badge.textContent = counts[badge.dataset.count] || "";
  }
}

if (navigation) setInterval(refreshCounts, REFRESH_INTERVAL_MS);
