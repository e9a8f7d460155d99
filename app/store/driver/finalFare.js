import { api } from "../../api/generated/endpoints";
import { isNetworkOrServerError } from "../../utils/errors";
import { selectIsOnline } from "../core/connectionSlice";
import { sendMutation } from "../requests";
import { destinationReached, dropoffSent } from "./driverSlice";
import { uploadBufferedFixes } from "./fixUploads";

function sendDropoff(rideId) {
  return (dispatch, getState) => {
    // An offline phone sends nothing, so the rider cannot be shown another amount.
    if (selectIsOnline(getState())) dispatch(dropoffSent(rideId));
    return dispatch(sendMutation(api.endpoints.dropOffRider, { rideId }));
  };
}

/**
 * Has the server fix the fare from the whole trace. Without an answer, the driver still goes on to
 * the payment. Resolves to `{ error }`.
 */
export function requestFinalFare(rideId) {
  return async (dispatch) => {
    const upload = await dispatch(uploadBufferedFixes());
    const { error } = upload.error ? upload : await dispatch(sendDropoff(rideId));
    if (error && isNetworkOrServerError(error)) dispatch(destinationReached(rideId));
    return { error };
  };
}
