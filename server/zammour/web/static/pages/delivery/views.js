// The sheet shows one view: methods, search, pin, fee or status. An element's `data-views` lists
// the views that include it.
import { addUpdateListener, getPanelData } from "../panel.js";

const VIEWS_BY_STATE = { awaiting_location: "methods", awaiting_acceptance: "fee" };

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

export function hideAlerts() {
  for (const alert of document.querySelectorAll("[data-alert]")) alert.hidden = true;
}

export function showAlert(code) {
  hideAlerts();
  const alert =
    document.querySelector(`[data-alert="${code}"]`) ??
    document.querySelector('[data-alert="request_failed"]');
  alert.hidden = false;
  sheet.scrollTo(0, 0);
}

export function showView(view) {
  page.dataset.view = view;
  hideAlerts();
  for (const element of document.querySelectorAll("[data-views]")) {
    element.hidden = !element.dataset.views.split(" ").includes(view);
  }
  if (view === "search") document.getElementById("place-query").focus();
  else if (document.activeElement.closest("[hidden]")) sheet.focus();
  viewListeners.forEach((listener) => listener(view));
}

export function showViewOfState() {
  displayedState = getPanelData().state;
  for (const element of document.querySelectorAll("[data-order-state]")) {
    element.hidden = element.dataset.orderState !== displayedState;
  }
  showView(VIEWS_BY_STATE[displayedState] ?? "status");
}

export function setUpViews() {
  showViewOfState();
  addUpdateListener(() => {
    if (getPanelData().state !== displayedState) showViewOfState();
  });
  sheet.addEventListener("click", ({ target }) => {
    const view = target.closest("[data-open-view]")?.dataset.openView;
    if (view) showView(view);
  });
}
