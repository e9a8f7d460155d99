import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { RideState, Role } from "../../api/generated/enums";
import { playHaptic } from "../../services/haptics";
import { isStaleStateError } from "../../utils/errors";
import { isChatOpen, isRideActive } from "../../utils/rides";
import { showErrorToast } from "../../utils/toast";
import { selectIsOnline } from "../core/connectionSlice";
import { requestPushPermission } from "../core/push";
import { drainQueue } from "../queues";
import { dispatchResponse, refetchQuery, sendMutation } from "../requests";
import { refetchOmittedSnapshots } from "../snapshots";
import {
  ratingSettled,
  rideNotFound,
  rideReceived,
  selectActiveRide,
  selectActiveRides,
  selectCurrentRide,
  selectNextQueuedRating,
  selectRide,
} from "./ridesSlice";

/** @import { Ride } from "../../utils/rides" */

const FAILED_STATES = [RideState.CANCELLED, RideState.EXPIRED];

function hasActiveDriver(ride) {
  return Boolean(ride?.acceptedAt) && isRideActive(ride);
}

/** @param {Ride} incomingRide */
export function receiveRide(incomingRide) {
  return (dispatch, getState) => {
    const previousRide = selectRide(getState(), incomingRide.id);
    dispatch(rideReceived(incomingRide));
    const ride = selectRide(getState(), incomingRide.id);

    // A ride enters the history when it is accepted, and its entry changes when it ends.
    if (hasActiveDriver(ride) !== hasActiveDriver(previousRide)) {
      dispatch(api.util.invalidateTags(["rides"]));
    }
    // The search has moved on to a ride that this phone has not received.
    if (ride.nextRideId && !selectActiveRide(getState(), Role.RIDER)) {
      dispatch(refetchRide(ride.nextRideId));
    }
    if (ride === selectCurrentRide(getState()) && ride.state !== previousRide?.state) {
      if (previousRide) playHaptic(FAILED_STATES.includes(ride.state) ? "warning" : "success");
      if (ride.state === RideState.ACCEPTED) dispatch(requestPushPermission());
    }
  };
}

function refetchRide(rideId) {
  return refetchQuery(api.endpoints.getRide, { rideId });
}

/**
 * @param {Ride | null} ride The ride that the server reports as the user's active one.
 * @param {"rider" | "driver"} viewerRole
 */
export function receiveActiveRide(ride, viewerRole) {
  return (dispatch, getState) => {
    if (ride) dispatch(receiveRide(ride));
    const activeRides = selectActiveRides(getState(), viewerRole);
    dispatch(refetchOmittedSnapshots(activeRides, ride ? [ride] : [], refetchRide));
    // The active ride is fetched when events may have been missed, including `chat:message`.
    if (ride && isChatOpen(ride)) {
      dispatch(refetchQuery(api.endpoints.listMessages, { rideId: ride.id }));
    }
  };
}

const RATING_QUEUE = {
  findNextItem: ({ getState }) => selectIsOnline(getState()) && selectNextQueuedRating(getState()),
  sendItem: (rating, { dispatch }) => dispatch(sendMutation(api.endpoints.rateRide, rating)),
  settleItem({ rideId }, { error }, { dispatch }) {
    dispatch(ratingSettled(rideId));
    if (error && error.status !== 401) showErrorToast(error);
  },
  isRetryTrigger: syncRequested.match,
  retryDelayMs: 10_000,
};

/** Sends each queued rating until the server accepts or rejects it. A repeated one counts once. */
export function sendQueuedRatings(listenerApi) {
  return drainQueue(RATING_QUEUE, listenerApi);
}

/**
 * A successful command responds with the ride, so only a failed one needs a refetch: the ride may
 * have changed, or the command may have succeeded and its response been lost.
 */
function listInvalidatedTags(_ride, error) {
  if (!error) return [];
  return isStaleStateError(error) ? ["rides", "tracking"] : ["rides"];
}

const RIDE_COMMAND = {
  onQueryStarted: dispatchResponse(receiveRide),
  invalidatesTags: listInvalidatedTags,
};

export const RIDE_ENDPOINTS = {
  getRide: { onQueryStarted: dispatchResponse(receiveRide, { onNotFound: rideNotFound }) },
  getActiveRide: {
    onQueryStarted: dispatchResponse(({ ride }) => receiveActiveRide(ride, Role.RIDER)),
  },
  createRide: {
    ...RIDE_COMMAND,
    invalidatesTags(ride, error) {
      const tags = listInvalidatedTags(ride, error);
      return error?.code === "driver_unavailable" ? [...tags, "dispatch"] : tags;
    },
  },
  acceptRideOffer: RIDE_COMMAND,
  declineRideOffer: RIDE_COMMAND,
  arriveAtPickup: RIDE_COMMAND,
  submitRidePin: RIDE_COMMAND,
  setCallPermission: RIDE_COMMAND,
  changeRideDestination: RIDE_COMMAND,
  acknowledgeDestination: { ...RIDE_COMMAND, invalidatesTags: [] },
  dropOffRider: RIDE_COMMAND,
  resumeRide: RIDE_COMMAND,
  completeRide: RIDE_COMMAND,
  cancelBookedRide: RIDE_COMMAND,
  releaseRideDriver: RIDE_COMMAND,
  rateRide: RIDE_COMMAND,
  shareRide: { invalidatesTags: listInvalidatedTags },
};
