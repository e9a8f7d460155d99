// The sheet shows one view: methods, search, pin, fee or status. An element's `data-views` lists
// the views that include it.
import { DeliveryState } from "../enums.js";
import { addUpdateListener, getPanelData } from "../panel.js";
import { hideAlerts } from "./alerts.js";

const VIEWS_BY_STATE = {
  [DeliveryState.AWAITING_LOCATION]: "methods",
  [DeliveryState.AWAITING_ACCEPTANCE]: "fee",
};

const sheet = document.getElementById("sheet");
const page = document.getElementById("page");
const viewListeners = [];
let displayedState;

export function addViewListener(listener) {
  viewListeners.push(listener);
}

export function getView() {
  return page.dataset.view;
}

function showView(view) {
  if (view === getView()) return;
  page.dataset.view = view;
  hideAlerts();
  for (const element of document.querySelectorAll("[data-views]")) {
    element.hidden = !element.dataset.views.split(" ").includes(view);
  }
  if (document.activeElement.closest("[hidden]")) sheet.focus();
  viewListeners.forEach((listener) => listener(view));
}

/** Adds a history entry, so that the phone's back button closes `view` and not the page. */
export function openView(view) {
  if (view === getView()) return;
  history.pushState({ view, depth: (history.state?.depth ?? 0) + 1 }, "");
  showView(view);
}

function showViewOfHistory(entry) {
  const baseView = VIEWS_BY_STATE[displayedState];
  showView(baseView ? (entry?.view ?? baseView) : "status");
}

/** Closes the opened views, and shows the view of the order's state. */
export function resetViews() {
  displayedState = getPanelData().state;
  for (const element of document.querySelectorAll("[data-order-state]")) {
    element.hidden = element.dataset.orderState !== displayedState;
  }
  showViewOfHistory(null);
  if (!history.state) return;
  // history.go is asynchronous, so clear the state first, or a second call would go back again.
  const { depth } = history.state;
  history.replaceState(null, "");
  history.go(-depth);
}

export function setUpViews() {
  resetViews();
  addUpdateListener(() => {
    if (getPanelData().state !== displayedState) resetViews();
  });
  window.addEventListener("popstate", ({ state }) => showViewOfHistory(state));
  sheet.addEventListener("click", ({ target }) => {
    const view = target.closest("[data-open-view]")?.dataset.openView;
    if (view) openView(view);
    else if (target.closest("[data-close-view]")) history.back();
  });
}
