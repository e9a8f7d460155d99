import { getPanelData, isPanelFinal, refreshPanel } from "../panel.js";
import { callApi, LINK_TOKEN } from "../requests.js";
import { hideAlerts, showAlert } from "./alerts.js";
import { resetViews } from "./views.js";

export const API_PATH = `/delivery-links/${LINK_TOKEN}`;

let isSending = false;

/** Posts the command `name`, with progress on `button`. Ignores a second tap. */
export async function sendCommand(name, body, button) {
  if (isSending) return;
  isSending = true;
  button.setAttribute("aria-busy", "true");
  hideAlerts();

  const previousState = getPanelData().state;
  const { error } = await callApi(`${API_PATH}/${name}`, { body });
  if (error?.code !== "request_failed") await refreshPanel();
  isSending = false;
  button.removeAttribute("aria-busy");
  if (isPanelFinal()) return;

  // If the order's state changed (the store cancelled it, say), the new panel explains the error.
  if (error && getPanelData().state === previousState) showAlert(error.code);
  else resetViews();
}
