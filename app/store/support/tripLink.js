import { api } from "../../api/generated/endpoints";
import { sendMutation } from "../requests";
import { selectTripUrl, tripLinkReceived } from "./safetySlice";

// An emergency message must not wait for a slow connection.
const REQUEST_TIMEOUT_MS = 3000;

/** Resolves to the ride's live trip link, or to null if it is neither stored nor available now. */
export function fetchTripUrl(rideId) {
  return async (dispatch, getState) => {
    if (!selectTripUrl(getState(), rideId)) {
      const request = dispatch(sendMutation(api.endpoints.shareRide, { rideId }));
      const timer = setTimeout(request.abort, REQUEST_TIMEOUT_MS);
      const { data } = await request;
      clearTimeout(timer);
      if (data) dispatch(tripLinkReceived({ rideId, url: data.url }));
    }
    return selectTripUrl(getState(), rideId);
  };
}
