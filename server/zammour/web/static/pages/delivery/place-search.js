import debounce from "../../vendor/debounce/index.js";
import { addUpdateListener } from "../panel.js";
import { callApi } from "../requests.js";
import { hideAlerts, showAlert } from "./alerts.js";
import { API_PATH } from "./commands.js";
import { proposeLocation } from "./pin-picker.js";
import { addViewListener, getView } from "./views.js";

const DEBOUNCE_MS = 300;

const input = document.getElementById("place-query");
const list = document.getElementById("places");
const noPlacesNotice = document.getElementById("no-places");
const debouncedSearch = debounce(searchPlaces, DEBOUNCE_MS);
let hasSearchFailed = false;

function createPlaceItem({ name, names, area, lat, lng }) {
  const item = document.getElementById("place-template").content.cloneNode(true);
  item.querySelector("strong").textContent = name;
  item.querySelector(".secondary").textContent = area;
  const button = item.querySelector("button");
  button.addEventListener("click", () =>
    proposeLocation({ lat, lng, destinationName: names }, button),
  );
  return item;
}

async function searchPlaces() {
  const query = input.value.trim();
  document.getElementById("search-prompt").hidden = Boolean(query);
  noPlacesNotice.hidden = true;
  list.setAttribute("aria-busy", "true");
  const {
    items = [],
    problem,
    error,
  } = query ? await callApi(`${API_PATH}/places`, { query: { query } }) : {};
  if (query !== input.value.trim()) return;

  hasSearchFailed = Boolean(error);
  list.removeAttribute("aria-busy");
  list.replaceChildren(...items.map(createPlaceItem));
  noPlacesNotice.hidden = !query || hasSearchFailed || Boolean(problem) || items.length > 0;
  if (getView() !== "search") return;
  if (error || problem) showAlert(problem ?? error.code);
  else hideAlerts();
}

function scheduleSearch() {
  hideAlerts();
  debouncedSearch();
}

export function setUpPlaceSearch() {
  addViewListener((view) => view === "search" && input.focus());
  // A successful poll shows that the connection is back.
  addUpdateListener(() => {
    if (hasSearchFailed && getView() === "search") searchPlaces();
  });
  input.addEventListener("input", scheduleSearch);
  input.addEventListener("keydown", ({ key }) => {
    if (key === "Enter") scheduleSearch();
  });
  // This module loads after the first view, so the customer may already have typed.
  if (input.value) searchPlaces();
}
