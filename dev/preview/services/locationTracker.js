import { readPosition } from "./location";

let timer;

export async function startTracking(intervalMs, onFixes) {
  function reportPosition() {
    timer = setTimeout(reportPosition, intervalMs);
    onFixes([{ heading: null, ageMs: 0, ...readPosition() }]);
  }

  timer = setTimeout(reportPosition, 0);
  return true;
}

export async function stopTracking() {
  clearTimeout(timer);
}
