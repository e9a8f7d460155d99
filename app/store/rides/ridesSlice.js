import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { isRideActive } from "../../utils/rides";
import { pickNewerSnapshot } from "../snapshots";

export const MAX_STORED_RIDES = 10;

/** The mutations that respond with the changed ride. */
export const RIDE_MUTATION_NAMES = [
  "createRide",
  "acceptRideOffer",
  "declineRideOffer",
  "arriveAtPickup",
  "submitRidePin",
  "dropOffRider",
  "completeRide",
  "cancelBookedRide",
  "rateRide",
];

/** Matches the actions whose payload is a ride. */
const rideReceived = isAnyOf(
  createSocketEventAction("ride:update"),
  api.endpoints.getRide.matchFulfilled,
  ...RIDE_MUTATION_NAMES.map((name) => api.endpoints[name].matchFulfilled),
);

/** Matches the actions whose `payload.ride` is the user's active ride in one role, or null. */
export const activeRideReceived = isAnyOf(
  api.endpoints.getActiveRide.matchFulfilled,
  api.endpoints.getDriverState.matchFulfilled,
);

function findRide(state, rideId) {
  return state.snapshots.find(({ id }) => id === rideId);
}

function filterActiveRides(state, viewerRole) {
  return state.snapshots
    .filter((ride) => ride.viewerRole === viewerRole && isRideActive(ride))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function storeRide(state, incomingRide) {
  const ride = pickNewerSnapshot(findRide(state, incomingRide.id), incomingRide);
  state.snapshots = [ride, ...state.snapshots.filter(({ id }) => id !== ride.id)].filter(
    (snapshot, index) =>
      index < MAX_STORED_RIDES || isRideActive(snapshot) || snapshot.id === state.currentRideId,
  );
  state.currentRideId = filterActiveRides(state, "rider")[0]?.id ?? state.currentRideId;
}

/**
 * `snapshots` holds the user's rides as a rider and as a driver, last received first.
 * `currentRideId` is the rider's active ride, and stays until the rider has seen how it ended.
 */
export const ridesSlice = createSlice({
  name: "rides",
  initialState: { snapshots: [], currentRideId: null },
  reducers: {
    rideOutcomeSeen(state, { payload: rideId }) {
      if (state.currentRideId === rideId) state.currentRideId = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(rideReceived, (state, { payload: ride }) => storeRide(state, ride))
      .addMatcher(activeRideReceived, (state, { payload: { ride } }) => {
        if (ride) storeRide(state, ride);
      })
      .addMatcher(api.endpoints.getRide.matchRejected, (state, { payload: error, meta }) => {
        if (error?.code !== "not_found") return;
        state.snapshots = state.snapshots.filter(({ id }) => id !== meta.arg.originalArgs.rideId);
      }),
  selectors: {
    selectRide: findRide,
    selectCurrentRide: (rides) => findRide(rides, rides.currentRideId),
    /** `viewerRole` is `rider` or `driver`. */
    selectActiveRide: (rides, viewerRole) => filterActiveRides(rides, viewerRole)[0] ?? null,
    /** Has several entries only when the phone missed the end of an earlier ride. */
    selectActiveRides: filterActiveRides,
  },
});

export const { rideOutcomeSeen } = ridesSlice.actions;
export const { selectRide, selectCurrentRide, selectActiveRide, selectActiveRides } =
  ridesSlice.selectors;
