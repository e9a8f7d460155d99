import { api } from "../../api/generated/endpoints";
import { activeRideReceived, selectActiveRides } from "./ridesSlice";

export function registerRideListeners(startListening) {
  // A ride that the server no longer reports as active has ended without the phone's knowledge.
  startListening({
    matcher: activeRideReceived,
    effect: (action, { dispatch, getState }) => {
      const viewerRole = api.endpoints.getActiveRide.matchFulfilled(action) ? "rider" : "driver";
      for (const { id: rideId } of selectActiveRides(getState(), viewerRole)) {
        if (rideId === action.payload.ride?.id) continue;
        dispatch(
          api.endpoints.getRide.initiate({ rideId }, { subscribe: false, forceRefetch: true }),
        );
      }
    },
  });
}
