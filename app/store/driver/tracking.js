import { foregroundChanged } from "../../api/actions";
import { selectConfig } from "../core/configSlice";
import { selectIsForeground } from "../core/connectionSlice";
import { selectIsOtherSessionDriving } from "./driverSlice";
import { createFixReporter } from "./fixReporter";
import { selectIsOnDuty, selectLocationProblem } from "./selectors";
import { fixesReceived, selectHasSessionStarted, signalChecked } from "./trackingSlice";

const STALL_TIMEOUT_MS = 30_000;

function selectShouldTrack(state) {
  return (
    selectHasSessionStarted(state) &&
    selectIsOnDuty(state) &&
    !selectIsOtherSessionDriving(state) &&
    selectLocationProblem(state) === null &&
    selectConfig(state) !== null
  );
}

function isTrackingEvent(action, state) {
  return (
    fixesReceived.match(action) || foregroundChanged.match(action) || !selectShouldTrack(state)
  );
}

async function trackWhileOnDuty(listenerApi) {
  const { dispatch, getState, take, extra } = listenerApi;
  const { locationTracker } = extra.services;
  const intervalMs = selectConfig(getState()).locationIntervalSeconds * 1000;
  const reporter = createFixReporter(listenerApi);
  let hasStarted = false;
  let lastActivityAtMs = Date.now();

  while (selectShouldTrack(getState())) {
    const nextEvent = take(isTrackingEvent, 2 * intervalMs);
    const isStalled = Date.now() - lastActivityAtMs >= STALL_TIMEOUT_MS;
    // Android starts the tracker's foreground service only while the app is in the foreground.
    if ((!hasStarted || isStalled) && selectIsForeground(getState())) {
      if (hasStarted) await locationTracker.restartTracking();
      else hasStarted = await locationTracker.startTracking(intervalMs, reporter.reportFixes);
      lastActivityAtMs = Date.now();
    }
    const [action] = (await nextEvent) ?? [];
    if (fixesReceived.match(action)) lastActivityAtMs = Date.now();
    // A parked phone may get no new fix until the restart, and must still count as seen.
    if (!action && hasStarted) reporter.sendHeartbeat();
    dispatch(signalChecked(reporter.checkSignal()));
  }
  dispatch(signalChecked({ isSignalLost: false, isPositionStale: false }));
}

export function createTrackingListener() {
  let isTracking = false;

  return {
    predicate: (_action, state) => !isTracking && selectShouldTrack(state),
    effect: async (_action, listenerApi) => {
      isTracking = true;
      try {
        await trackWhileOnDuty(listenerApi);
      } finally {
        // The effect is aborted when the app is closed, which leaves the driver online.
        const isInterrupted = listenerApi.signal.aborted;
        listenerApi.extra.services.locationTracker.stopTracking({ isInterrupted });
        isTracking = false;
      }
    },
  };
}
