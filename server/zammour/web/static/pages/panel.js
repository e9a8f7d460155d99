// Keeps the server-rendered panel current. Each update replaces the element that has its ID.
import { sendRequest } from "./requests.js";

const updateListeners = [];
let pollTimer;
let latestRequestId = 0;

export function getPanelData() {
  return document.getElementById("panel").dataset;
}

export function isPanelFinal() {
  return "final" in getPanelData();
}

export function addUpdateListener(listener) {
  updateListeners.push(listener);
}

/** Reloads after the link has expired, so that the server's error page replaces this one. */
function loadExpiryPage() {
  getPanelData().final = "";
  location.reload();
}

/** Resolves to the update's HTML, which is empty if nothing has changed. */
async function fetchUpdate() {
  const query = { version: getPanelData().version };
  const response = await sendRequest(`${location.pathname}/update`, { query });
  if (response.status === 404) loadExpiryPage();
  else if (!response.ok) throw new Error(`The update request returned ${response.status}`);
  return response.ok ? response.text() : "";
}

function getHeadingText() {
  return document.querySelector("#panel h2")?.textContent;
}

function applyUpdate(html) {
  const previousHeading = getHeadingText();
  const element = new DOMParser().parseFromString(html, "text/html").body.firstElementChild;
  document.getElementById(element.id).replaceWith(element);
  // The panel is not a live region, because a screen reader would read it on every poll.
  if (getHeadingText() !== previousHeading) {
    document.getElementById("live-region").textContent = getHeadingText();
  }
}

function schedulePoll() {
  clearTimeout(pollTimer);
  if (document.hidden || isPanelFinal()) return;
  pollTimer = setTimeout(refreshPanel, getPanelData().pollSeconds * 1000);
}

export async function refreshPanel() {
  if (isPanelFinal()) return;
  clearTimeout(pollTimer);
  const requestId = ++latestRequestId;
  const html = await fetchUpdate().catch(() => null);
  if (requestId !== latestRequestId) return;

  const isConnected = html !== null;
  document.getElementById("connection-notice").hidden = isConnected;
  if (html) applyUpdate(html);
  schedulePoll();
  if (isConnected) updateListeners.forEach((listener) => listener());
}

export function startPolling() {
  document.addEventListener("visibilitychange", () =>
    document.hidden ? clearTimeout(pollTimer) : refreshPanel(),
  );
  window.addEventListener("online", refreshPanel);
  window.addEventListener("offline", refreshPanel);
  schedulePoll();
}
