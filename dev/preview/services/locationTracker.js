import { readPosition } from "./location";

let timer;

export async function startTracking(intervalMs, onFixes) {
  function reportPosition() {
    timer = setTimeout(reportPosition, intervalMs);
    onFixes([{ heading: null, timestamp: Date.now(), ...readPosition() }]);
  }

  timer = setTimeout(reportPosition, 0);
  return true;
}

export async function restartTracking() {}

export async function resetWatchdog() {}

export async function stopTracking() {
  clearTimeout(timer);
}
