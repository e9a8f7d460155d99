import { api } from "../../api/generated/endpoints";
import { isNetworkOrServerError } from "../../utils/errors";
import { selectIsOnline } from "../core/connectionSlice";
import { sendMutation } from "../requests";
import { destinationReached, dropoffSent } from "./driverSlice";
import { uploadBufferedFixes } from "./fixUploads";

function sendDropoff(rideId) {
  return (dispatch, getState) => {
    // Offline, the request is not sent, so the server cannot have fixed a fare unknown to the phone.
    if (selectIsOnline(getState())) dispatch(dropoffSent(rideId));
    return dispatch(sendMutation(api.endpoints.dropOffRider, { rideId }));
  };
}

/**
 * Uploads the trace, and has the server fix the fare from it. Without a response, the driver
 * still proceeds to the payment. Resolves to `{ error }`.
 */
export function requestFinalFare(rideId) {
  return async (dispatch) => {
    const upload = await dispatch(uploadBufferedFixes());
    const { error } = upload.error ? upload : await dispatch(sendDropoff(rideId));
    if (error && isNetworkOrServerError(error)) dispatch(destinationReached(rideId));
    return { error };
  };
}
