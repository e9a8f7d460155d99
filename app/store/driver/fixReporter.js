import { api } from "../../api/generated/endpoints";
import { JobType } from "../../api/generated/enums";
import { isJobCancellable } from "../../utils/jobs";
import { getServerTimeMs } from "../core/clockSlice";
import { selectIsSocketConnected } from "../core/connectionSlice";
import { refetchQuery } from "../requests";
import { refetchDriverState } from "./driverSlice";
import { fixesBuffered, selectBufferedFixes } from "./fixBufferSlice";
import { uploadBufferedFixes, uploadFixes } from "./fixUploads";
import { selectAssignedJob, selectIsDropoffUnconfirmed, selectTracedJobId } from "./selectors";
import { fixesReceived } from "./trackingSlice";

// The server's limits: for a job's marker and fare, and for listing an idle driver.
const MAX_ACCURACY_METERS = 50;
const MAX_COARSE_ACCURACY_METERS = 2000;
const MAX_POSITION_AGE_MS = 300_000;

const SIGNAL_TIMEOUT_MS = 20_000;
const JOB_POLLING_INTERVAL_MS = 15_000;
const CLOCK_TOLERANCE_MS = 5000;
const MAX_FIX_DELAY_MS = 86_400_000;

/** Without a socket, only polling reports a cancellation, a message, or a lost drop-off's fare. */
function selectShouldPollJob(state) {
  const job = selectAssignedJob(state);
  if (!job || selectIsSocketConnected(state)) return false;
  return isJobCancellable(job) || selectIsDropoffUnconfirmed(state);
}

/**
 * `timestamp` comes from the phone's clock, or from the satellites', which agrees with the
 * server's. The smaller plausible age is used. A timestamp that fits neither clock counts as now.
 */
function estimateAgeMs(timestamp, serverTimeMs) {
  const agesMs = [Date.now() - timestamp, serverTimeMs - timestamp].filter(
    (ageMs) => ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= MAX_FIX_DELAY_MS,
  );
  return agesMs.length > 0 ? Math.max(0, Math.min(...agesMs)) : 0;
}

function convertToServerFix({ lat, lng, accuracyMeters, timestamp }, serverTimeMs) {
  const recordedAt = new Date(serverTimeMs - estimateAgeMs(timestamp, serverTimeMs)).toISOString();
  return { lat, lng, accuracyMeters, recordedAt };
}

function hasFixWithin(fixes, maxAccuracyMeters) {
  return fixes.some(({ accuracyMeters }) => accuracyMeters <= maxAccuracyMeters);
}

/** Buffers and uploads the tracker's fixes, one upload at a time. */
export function createFixReporter({ dispatch, getState, extra }) {
  let isUploading = false;
  let lastAccurateFixAtMs = Date.now();
  let lastUsableFixAtMs = Date.now();
  let lastPollAtMs = 0;

  // Uploads drive the polling, because Android stops timers in the background.
  function pollJob() {
    const isDue = Math.abs(Date.now() - lastPollAtMs) >= JOB_POLLING_INTERVAL_MS;
    if (!isDue || !selectShouldPollJob(getState())) return;
    lastPollAtMs = Date.now();
    const { type, id } = selectAssignedJob(getState());
    dispatch(refetchDriverState());
    if (type === JobType.RIDE) dispatch(refetchQuery(api.endpoints.listMessages, { rideId: id }));
  }

  async function uploadLatestFixes(fixes) {
    if (isUploading) return;
    isUploading = true;
    const hasBufferedFixes = selectBufferedFixes(getState()).length > 0;
    const { error } = await dispatch(
      hasBufferedFixes ? uploadBufferedFixes() : uploadFixes(fixes.slice(-1)),
    );
    isUploading = false;
    if (error?.code === "other_session_driving") dispatch(refetchDriverState());
    if (error) return;
    pollJob();
    if (hasFixWithin(fixes, MAX_COARSE_ACCURACY_METERS)) {
      extra.services.locationTracker.resetWatchdog();
    }
  }

  return {
    checkSignal: () => ({
      isSignalLost: Date.now() - lastAccurateFixAtMs >= SIGNAL_TIMEOUT_MS,
      isPositionStale: Date.now() - lastUsableFixAtMs >= MAX_POSITION_AGE_MS,
    }),
    sendHeartbeat: () => uploadLatestFixes([]),
    reportFixes(trackerFixes) {
      const serverTimeMs = getServerTimeMs(getState());
      const fixes = trackerFixes.map((fix) => convertToServerFix(fix, serverTimeMs));
      if (hasFixWithin(fixes, MAX_ACCURACY_METERS)) lastAccurateFixAtMs = Date.now();
      if (hasFixWithin(fixes, MAX_COARSE_ACCURACY_METERS)) lastUsableFixAtMs = Date.now();
      if (selectTracedJobId(getState())) dispatch(fixesBuffered(fixes));
      dispatch(fixesReceived(trackerFixes));
      return uploadLatestFixes(fixes);
    },
  };
}
