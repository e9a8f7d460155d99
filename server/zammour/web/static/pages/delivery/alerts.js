export function hideAlerts() {
  for (const alert of document.querySelectorAll("[data-alert]")) alert.hidden = true;
}

/** Shows the alert for an error `code`, or a general one for a code that has none. */
export function showAlert(code) {
  hideAlerts();
  const alert =
    document.querySelector(`[data-alert="${code}"]`) ??
    document.querySelector('[data-alert="request_failed"]');
  alert.hidden = false;
  document.getElementById("sheet").scrollTo(0, 0);
}
