import { api } from "../../api/generated/endpoints";
import { playHaptic } from "../../services/haptics";
import { refetchQuery } from "../requests";
import {
  activeRideReceived,
  RIDE_MUTATION_NAMES,
  selectActiveRide,
  selectActiveRides,
  selectCurrentRide,
} from "./ridesSlice";

// A successful command's response updates the snapshot, so only a failed one needs a refetch: the
// ride may have changed, or the command may have succeeded without an answer.
const REFETCH_ON_FAILURE = { invalidatesTags: (_result, error) => (error ? ["rides"] : []) };

api.enhanceEndpoints({
  endpoints: {
    ...Object.fromEntries(RIDE_MUTATION_NAMES.map((name) => [name, REFETCH_ON_FAILURE])),
    shareRide: REFETCH_ON_FAILURE,
    // The response is the ticket, and the socket that carries the changed ride may be down.
    leaveRide: { invalidatesTags: ["support", "rides"] },
  },
});

/** A ride that the server no longer reports as active has ended without the phone's knowledge. */
function refetchUnreportedRides(action, { dispatch, getState }) {
  const viewerRole = api.endpoints.getActiveRide.matchFulfilled(action) ? "rider" : "driver";
  for (const { id: rideId } of selectActiveRides(getState(), viewerRole)) {
    if (rideId === action.payload.ride?.id) continue;
    dispatch(refetchQuery(api.endpoints.getRide, { rideId }));
  }
}

/** A ride enters the history when it is accepted, and its entry changes when it ends. */
function hasHistoryChanged(_action, state, previousState) {
  return ["rider", "driver"].some(
    (role) =>
      (selectActiveRide(state, role)?.acceptedAt ?? null) !==
      (selectActiveRide(previousState, role)?.acceptedAt ?? null),
  );
}

function hasCurrentRideStateChanged(_action, state, previousState) {
  const [ride, previousRide] = [selectCurrentRide(state), selectCurrentRide(previousState)];
  return Boolean(ride) && ride.id === previousRide?.id && ride.state !== previousRide.state;
}

export function registerRideListeners(startListening) {
  startListening({ matcher: activeRideReceived, effect: refetchUnreportedRides });

  startListening({
    predicate: hasHistoryChanged,
    effect: (_action, { dispatch }) => dispatch(api.util.invalidateTags(["rides"])),
  });

  startListening({
    predicate: hasCurrentRideStateChanged,
    effect: (_action, { getState }) => {
      const hasFailed = ["cancelled", "expired"].includes(selectCurrentRide(getState()).state);
      playHaptic(hasFailed ? "warning" : "success");
    },
  });
}
