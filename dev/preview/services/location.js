/**
 * A simulated GPS, so that the preview is in Beirut wherever the developer is. To change it, set
 * `position` ({ lat, lng }) or `locationPermission` in localStorage.
 */
const DEFAULT_POSITION = { lat: 33.8959, lng: 35.4822, accuracyMeters: 10 };
const POLL_INTERVAL_MS = 500;

export function readPosition() {
  return { ...DEFAULT_POSITION, ...JSON.parse(localStorage.getItem("position")) };
}

/** `locationPermission` is `undetermined`, `granted`, `approximate`, `denied` or `disabled`. */
export async function getPermission() {
  const setting = localStorage.getItem("locationPermission") ?? "undetermined";
  return {
    status: ["approximate", "disabled"].includes(setting) ? "granted" : setting,
    isPrecise: ["granted", "disabled"].includes(setting),
    canAskAgain: setting === "undetermined",
    isServiceEnabled: setting !== "disabled",
  };
}

export async function requestPermission() {
  if ((await getPermission()).canAskAgain) localStorage.setItem("locationPermission", "granted");
  return getPermission();
}

/** Reports no position while `gpsSignal` is `none`. */
export async function watchPosition(onPosition) {
  let reportedJson;

  function reportChange() {
    if (localStorage.getItem("gpsSignal") === "none") return;
    const position = readPosition();
    if (JSON.stringify(position) !== reportedJson) onPosition(position);
    reportedJson = JSON.stringify(position);
  }

  reportChange();
  const timer = setInterval(reportChange, POLL_INTERVAL_MS);
  return { remove: () => clearInterval(timer) };
}
