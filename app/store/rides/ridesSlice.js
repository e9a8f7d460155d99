import { createSlice } from "@reduxjs/toolkit";
import { Role } from "../../api/generated/enums";
import { isRideActive } from "../../utils/rides";
import { pickNewerSnapshot } from "../snapshots";

/** @import { Ride } from "../../utils/rides" */

export const MAX_STORED_RIDES = 10;

/** @returns {Ride | undefined} */
function findRide(state, rideId) {
  return state.snapshots.find(({ id }) => id === rideId);
}

/** @returns {Ride[]} Newest first. */
function filterActiveRides(state, viewerRole) {
  return state.snapshots
    .filter((ride) => ride.viewerRole === viewerRole && isRideActive(ride))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function storeRide(state, { payload: incomingRide }) {
  const ride = pickNewerSnapshot(findRide(state, incomingRide.id), incomingRide);
  state.snapshots = [ride, ...state.snapshots.filter(({ id }) => id !== ride.id)].filter(
    (snapshot, index) =>
      index < MAX_STORED_RIDES || isRideActive(snapshot) || snapshot.id === state.currentRideId,
  );
  if (ride.id === state.currentRideId && ride.nextRideId) state.currentRideId = ride.nextRideId;
  state.currentRideId = filterActiveRides(state, Role.RIDER)[0]?.id ?? state.currentRideId;
}

/**
 * `snapshots` holds the user's rides as a rider and as a driver, last received first.
 * `currentRideId` is the rider's active ride, and stays until the rider has seen how it ended.
 * `plannedTrip` is the `{ trip, plannedAtMs }` of the open driver picker.
 * `queuedRatings` holds the `{ rideId, body }` of each rating that the server has not answered.
 */
export const ridesSlice = createSlice({
  name: "rides",
  initialState: { snapshots: [], currentRideId: null, plannedTrip: null, queuedRatings: [] },
  reducers: {
    rideOutcomeSeen(state, { payload: rideId }) {
      if (state.currentRideId === rideId) state.currentRideId = null;
    },
    plannedTripChanged(state, { payload: plannedTrip }) {
      state.plannedTrip = plannedTrip;
    },
    ratingQueued(state, { payload: rating }) {
      state.queuedRatings.push(rating);
    },
    ratingSettled(state, { payload: rideId }) {
      state.queuedRatings = state.queuedRatings.filter((rating) => rating.rideId !== rideId);
    },
    rideReceived: storeRide,
    rideNotFound(state, { payload: { rideId } }) {
      state.snapshots = state.snapshots.filter(({ id }) => id !== rideId);
    },
  },
  selectors: {
    selectRide: findRide,
    selectPlannedTrip: (rides) => rides.plannedTrip,
    selectCurrentRide: (rides) => findRide(rides, rides.currentRideId),
    /** `viewerRole` is `rider` or `driver`. */
    selectActiveRide: (rides, viewerRole) => filterActiveRides(rides, viewerRole)[0] ?? null,
    /** Has several entries only when the phone missed the end of an earlier ride. */
    selectActiveRides: filterActiveRides,
    selectNextQueuedRating: (rides) => rides.queuedRatings[0],
    selectQueuedRating: (rides, rideId) =>
      rides.queuedRatings.find((rating) => rating.rideId === rideId),
  },
});

export const {
  rideOutcomeSeen,
  plannedTripChanged,
  ratingQueued,
  ratingSettled,
  rideReceived,
  rideNotFound,
} = ridesSlice.actions;
export const {
  selectRide,
  selectPlannedTrip,
  selectCurrentRide,
  selectActiveRide,
  selectActiveRides,
  selectNextQueuedRating,
  selectQueuedRating,
} = ridesSlice.selectors;
