import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { THEMES } from "../constants/theme";
import { i18n } from "../locales/i18n";

const LOCATION_TASK_NAME = "driver-location";
// The throttle accepts a location up to this long before `intervalMs` has elapsed.
const INTERVAL_TOLERANCE_MS = 500;
// Below this speed, in m/s, the reported heading is noise.
const MIN_HEADING_SPEED = 1;

let subscription = null;
let lastOperation = Promise.resolve();

/** Runs native starts and stops in order. Resolves to whether `operation` succeeded. */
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

/** A timestamp comes from the satellites' clock or the phone's, so only differences are used. */
function convertLocation({ coords, timestamp }, latestTimestamp) {
  const hasHeading = coords.speed >= MIN_HEADING_SPEED && coords.heading >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    heading: hasHeading ? Math.round(coords.heading) : null,
    ageMs: Math.max(0, latestTimestamp - timestamp),
  };
}

TaskManager.defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
  // The system keeps the task registered after the app is closed.
  if (!subscription) {
    await stopTracking();
    return;
  }
  if (error) return;
  const fixes = data.locations
    // iOS marks an invalid coordinate with a negative accuracy.
    .filter(({ coords }) => coords.accuracy >= 0)
    .filter(subscription.isDue)
    .map((location) => convertLocation(location, data.locations.at(-1).timestamp));
  // In the background, Android runs JavaScript timers only until the task resolves.
  if (fixes.length > 0) await subscription.onFixes(fixes);
});

/**
 * Calls `onFixes` with a list of `{ lat, lng, accuracyMeters, heading, ageMs }`, also in the
 * background. Resolves to false if the start fails, as on Android outside the foreground.
 */
export function startTracking(intervalMs, onFixes) {
  subscription = { onFixes, isDue: createThrottle(intervalMs) };
  return enqueueOperation(() =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: intervalMs,
      distanceInterval: 0,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t("driver:notifications.trackingTitle"),
        notificationBody: i18n.t("driver:notifications.trackingBody"),
        notificationColor: THEMES.light.colors.brand,
        killServiceOnDestroy: true,
      },
    }),
  );
}

export function stopTracking() {
  subscription = null;
  return enqueueOperation(() => Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME));
}
