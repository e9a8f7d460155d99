import { foregroundChanged } from "../../api/actions";
import { isJobCancellable } from "../../utils/jobs";
import { getServerTimeMs } from "../core/clockSlice";
import { selectConfig } from "../core/configSlice";
import { selectIsForeground, selectIsSocketConnected } from "../core/connectionSlice";
import { refetchDriverState } from "./driverSlice";
import { fixesBuffered, selectBufferedFixes } from "./fixBufferSlice";
import { uploadBufferedFixes, uploadFixes } from "./fixUploads";
import {
  selectAssignedJob,
  selectIsDropoffUnconfirmed,
  selectIsOnDuty,
  selectLocationProblem,
  selectMeteredRideId,
} from "./selectors";
import { fixesReceived, selectHasSessionStarted, signalChecked } from "./trackingSlice";

// The server ignores a fix whose `accuracyMeters` exceeds this.
const MAX_ACCURACY_METERS = 50;
const SIGNAL_TIMEOUT_MS = 20_000;
const JOB_POLLING_INTERVAL_MS = 15_000;

function selectShouldTrack(state) {
  return (
    selectHasSessionStarted(state) &&
    selectIsOnDuty(state) &&
    selectLocationProblem(state) === null &&
    selectConfig(state) !== null
  );
}

/** Without a socket, only polling reports a cancellation, or the fare of a lost drop-off response. */
function selectShouldPollJob(state) {
  const job = selectAssignedJob(state);
  if (!job || selectIsSocketConnected(state)) return false;
  return isJobCancellable(job) || selectIsDropoffUnconfirmed(state);
}

function convertToServerFix({ lat, lng, accuracyMeters, ageMs }, serverTimeMs) {
  return { lat, lng, accuracyMeters, recordedAt: new Date(serverTimeMs - ageMs).toISOString() };
}

/** Buffers and uploads the tracker's fixes, one upload at a time. */
function createFixReporter({ dispatch, getState }) {
  let isUploading = false;
  let lastUsableFixAtMs = Date.now();
  let lastPollAtMs = 0;

  // Uploads drive the polling, because Android stops timers in the background.
  function pollJob() {
    const isDue = Math.abs(Date.now() - lastPollAtMs) >= JOB_POLLING_INTERVAL_MS;
    if (!isDue || !selectShouldPollJob(getState())) return;
    lastPollAtMs = Date.now();
    dispatch(refetchDriverState());
  }

  async function uploadLatestFixes(fixes) {
    if (isUploading) return;
    isUploading = true;
    const hasBufferedFixes = selectBufferedFixes(getState()).length > 0;
    const { error } = await dispatch(
      hasBufferedFixes ? uploadBufferedFixes() : uploadFixes(fixes.slice(-1)),
    );
    isUploading = false;
    if (!error) pollJob();
  }

  return {
    isSignalLost: () => Date.now() - lastUsableFixAtMs >= SIGNAL_TIMEOUT_MS,
    sendHeartbeat: () => uploadLatestFixes([]),
    reportFixes(trackerFixes) {
      const serverTimeMs = getServerTimeMs(getState());
      const fixes = trackerFixes.map((fix) => convertToServerFix(fix, serverTimeMs));
      if (fixes.some(({ accuracyMeters }) => accuracyMeters <= MAX_ACCURACY_METERS)) {
        lastUsableFixAtMs = Date.now();
      }
      if (selectMeteredRideId(getState())) dispatch(fixesBuffered(fixes));
      dispatch(fixesReceived(trackerFixes));
      return uploadLatestFixes(fixes);
    },
  };
}

function isTrackingEvent(action, state) {
  return (
    fixesReceived.match(action) || foregroundChanged.match(action) || !selectShouldTrack(state)
  );
}

async function trackWhileOnDuty(listenerApi) {
  const { dispatch, getState, condition, extra } = listenerApi;
  const { locationTracker } = extra.services;
  const intervalMs = selectConfig(getState()).locationIntervalSeconds * 1000;
  const reporter = createFixReporter(listenerApi);
  let hasStarted = false;

  while (selectShouldTrack(getState())) {
    const nextEvent = condition(isTrackingEvent, 2 * intervalMs);
    if (!hasStarted && selectIsForeground(getState())) {
      hasStarted = await locationTracker.startTracking(intervalMs, reporter.reportFixes);
    }
    // A parked phone may get no new fix. Without an upload, the server would unlist the driver.
    if (!(await nextEvent) && hasStarted) reporter.sendHeartbeat();
    dispatch(signalChecked({ isSignalLost: reporter.isSignalLost() }));
  }
  dispatch(signalChecked({ isSignalLost: false }));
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
        listenerApi.extra.services.locationTracker.stopTracking();
        isTracking = false;
      }
    },
  };
}
