import { api } from "../../api/generated/endpoints";
import { SocketEvent } from "../../api/generated/enums";
import { isRetryableError } from "../../utils/errors";
import { getServerTimeMs, selectLastResponseMinuteMs } from "../core/clockSlice";
import { selectIsForeground, selectIsSocketConnected } from "../core/connectionSlice";
import { sendMutation } from "../requests";
import { fixesAcknowledged, selectBufferedFixes } from "./fixBufferSlice";

const MAX_FIXES_PER_UPLOAD = 100;
const MAX_CLOCK_OFFSET_AGE_MS = 120_000;

function canUseSocket(state) {
  // A change of the phone's clock makes the clock offset wrong, and only an HTTP response renews
  // it. So one upload goes over HTTP whenever the offset is MAX_CLOCK_OFFSET_AGE_MS old.
  const offsetAgeMs = Math.abs(getServerTimeMs(state) - selectLastResponseMinuteMs(state));
  return (
    selectIsForeground(state) &&
    selectIsSocketConnected(state) &&
    offsetAgeMs < MAX_CLOCK_OFFSET_AGE_MS
  );
}

/** Resolves to `{ error }`. An empty `locations` only marks the driver as seen. */
export function uploadFixes(locations) {
  return async (dispatch, getState, { connection }) => {
    const body = { locations };
    if (canUseSocket(getState())) {
      const acknowledgement = await connection
        .emitEvent(SocketEvent.DRIVER_LOCATION, body)
        .catch(() => null);
      if (acknowledgement && !acknowledgement.error) return {};
    }
    return dispatch(sendMutation(api.endpoints.uploadDriverLocations, { body }));
  };
}

/** Uploads the buffer in batches, oldest first. Resolves to `{ error }` if fixes remain. */
export function uploadBufferedFixes() {
  return async (dispatch, getState) => {
    let batch;
    do {
      batch = selectBufferedFixes(getState()).slice(0, MAX_FIXES_PER_UPLOAD);
      if (batch.length === 0) break;
      const { error } = await dispatch(uploadFixes(batch));
      if (error && isRetryableError(error)) return { error };
      // A rejected batch is dropped too, or it would block every later fix.
      dispatch(fixesAcknowledged(batch));
    } while (batch.length === MAX_FIXES_PER_UPLOAD);
    return {};
  };
}
