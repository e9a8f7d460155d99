export function subscribeToStatus(onChange) {
  const controller = new AbortController();
  const reportStatus = () => onChange(navigator.onLine);
  window.addEventListener("online", reportStatus, { signal: controller.signal });
  window.addEventListener("offline", reportStatus, { signal: controller.signal });
  reportStatus();
  return () => controller.abort();
}

/** The browser reports every change by itself. */
export function refreshStatus() {}
