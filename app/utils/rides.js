import { RideState, Role } from "../api/generated/enums";

/** @import { DriverRide, RideSummary, RiderRide } from "../api/generated/types" */
/** @typedef {RiderRide | DriverRide} Ride */

export const DROPPED_OFF_STAGE = "dropped_off";
const ASSIGNED_STATES = [RideState.ACCEPTED, RideState.ARRIVING, RideState.IN_PROGRESS];

/**
 * Tells whether the ride is active for its `viewerRole`. A `requested` ride is active only for the
 * rider, and a ride with `riderLeftAt` only for the driver.
 * @param {Ride} ride
 */
export function isRideActive(ride) {
  if (ride.viewerRole === Role.DRIVER) return ASSIGNED_STATES.includes(ride.state);
  return [RideState.REQUESTED, ...ASSIGNED_STATES].includes(ride.state) && !ride.riderLeftAt;
}

/** @param {Ride} ride */
export function isChatOpen(ride) {
  return ASSIGNED_STATES.includes(ride.state) && !ride.riderLeftAt;
}

/**
 * Returns the ride's `pickup` and `destination`, each as `{ lat, lng, names, areas }`.
 * @param {Ride | RideSummary} ride
 */
export function getRideEndpoints(ride) {
  return {
    pickup: {
      lat: ride.pickupLat,
      lng: ride.pickupLng,
      names: ride.pickupName,
      areas: ride.pickupArea,
    },
    destination: {
      lat: ride.dropLat,
      lng: ride.dropLng,
      names: ride.destinationName,
      areas: ride.destinationArea,
    },
  };
}

/**
 * Returns the ride's state, or DROPPED_OFF_STAGE for a ride in progress whose fare is fixed.
 * @param {Ride} ride
 */
export function getRideStage(ride) {
  return ride.state === RideState.IN_PROGRESS && ride.droppedOffAt ? DROPPED_OFF_STAGE : ride.state;
}

/**
 * After a ride, the server gives its driver no name and no exact address.
 * @param {Ride} ride
 */
export function isRideRedacted({ viewerRole, endedAt }) {
  return viewerRole === Role.DRIVER && Boolean(endedAt);
}

/** `chatExpiresAt` exists only for the driver of an ended ride. */
export function hasChatExpired({ chatExpiresAt }, nowMs) {
  return Boolean(chatExpiresAt) && Date.parse(chatExpiresAt) <= nowMs;
}
