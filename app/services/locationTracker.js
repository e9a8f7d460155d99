import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { THEMES } from "../constants/theme";
import { i18n } from "../locales/i18n";
import {
  cancelWarning,
  isResetDue,
  scheduleWarning,
  showScheduledWarning,
} from "./trackingWatchdog";

const LOCATION_TASK_NAME = "driver-location";
// The throttle accepts a location up to this long before `intervalMs` has elapsed.
const INTERVAL_TOLERANCE_MS = 500;
// Below this speed, in m/s, the reported heading is noise.
const MIN_HEADING_SPEED = 1;
// On Android each run of the task is a job, whose duration counts against a quota, so the task does
// not wait for its upload. It lasts this long because background timers run only during a task.
const TASK_DURATION_MS = 50;

let subscription = null;
let foregroundWatcher = null;
let lastOperation = Promise.resolve();

/** Runs native calls in order. Resolves to whether `operation` succeeded. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation).then(
    () => true,
    () => false,
  );
  return lastOperation;
}

/** iOS ignores `timeInterval` and reports about once a second. */
function createThrottle(intervalMs) {
  let lastTimestamp = -Infinity;
  return ({ timestamp }) => {
    // The difference is negative after the GPS clock is set back.
    const isDue = Math.abs(timestamp - lastTimestamp) >= intervalMs - INTERVAL_TOLERANCE_MS;
    if (isDue) lastTimestamp = timestamp;
    return isDue;
  };
}

function convertLocation({ coords, timestamp }) {
  const hasHeading = coords.speed >= MIN_HEADING_SPEED && coords.heading >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    heading: hasHeading ? Math.round(coords.heading) : null,
    timestamp,
  };
}

function reportLocations(locations) {
  if (!subscription) return;
  const fixes = locations
    // iOS marks an invalid coordinate with a negative accuracy.
    .filter(({ coords }) => coords.accuracy >= 0)
    .filter(subscription.isDue)
    .map(convertLocation);
  if (fixes.length > 0) subscription.onFixes(fixes);
}

TaskManager.defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
  // After process death, Android restarts the task and its notification without the app.
  if (!subscription) {
    await stopTracking({ isInterrupted: true });
    return;
  }
  if (error) return;
  reportLocations(data.locations);
  await new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS));
});

function buildRequestOptions(intervalMs) {
  return { accuracy: Location.Accuracy.High, timeInterval: intervalMs, distanceInterval: 0 };
}

function startLocationTask(intervalMs) {
  return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...buildRequestOptions(intervalMs),
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t("driver:notifications.trackingTitle"),
      notificationBody: i18n.t("driver:notifications.trackingBody"),
      notificationColor: THEMES.light.colors.brand,
      killServiceOnDestroy: true,
    },
  });
}

function stopForegroundWatcher() {
  foregroundWatcher?.remove();
  foregroundWatcher = null;
}

/**
 * Calls `onFixes` with a list of `{ lat, lng, accuracyMeters, heading, timestamp }`, also in the
 * background. Resolves to false if the start fails, as on Android outside the foreground.
 */
export function startTracking(intervalMs, onFixes) {
  subscription = { intervalMs, onFixes, isDue: createThrottle(intervalMs) };
  enqueueOperation(scheduleWarning);
  return enqueueOperation(() => startLocationTask(intervalMs));
}

/**
 * Requests the task's updates again, and adds a watcher that reports in the foreground. After one
 * future-dated fix, expo-location drops the task's later fixes on Android, but not a watcher's.
 */
export function restartTracking() {
  const { intervalMs } = subscription;
  enqueueOperation(() => startLocationTask(intervalMs));
  return enqueueOperation(async () => {
    stopForegroundWatcher();
    foregroundWatcher = await Location.watchPositionAsync(
      buildRequestOptions(intervalMs),
      (location) => reportLocations([location]),
    );
  });
}

/** Call after each successful upload of a fix. */
export async function resetWatchdog() {
  if (subscription && isResetDue()) await enqueueOperation(scheduleWarning);
}

/** With `isInterrupted`, the driver is still online, and is told that tracking has stopped. */
export function stopTracking({ isInterrupted } = {}) {
  subscription = null;
  enqueueOperation(isInterrupted ? showScheduledWarning : cancelWarning);
  enqueueOperation(stopForegroundWatcher);
  return enqueueOperation(() => Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME));
}
