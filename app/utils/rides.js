const ASSIGNED_STATES = ["accepted", "arriving", "in_progress"];

/**
 * Tells whether the ride is active for its `viewerRole`. A `requested` ride is active only for the
 * rider, and a ride with `riderLeftAt` only for the driver.
 */
export function isRideActive(ride) {
  if (ride.viewerRole === "driver") return ASSIGNED_STATES.includes(ride.state);
  return ["requested", ...ASSIGNED_STATES].includes(ride.state) && !ride.riderLeftAt;
}

export function isChatOpen(ride) {
  return isRideActive(ride) && ride.state !== "requested";
}

/** Returns the ride's `pickup` and `destination`, each as `{ lat, lng, names }`. */
export function getRideEndpoints(ride) {
  return {
    pickup: { lat: ride.pickupLat, lng: ride.pickupLng, names: ride.pickupName },
    destination: { lat: ride.dropLat, lng: ride.dropLng, names: ride.destinationName },
  };
}

/** Returns the ride's state, or `dropped_off` for a ride in progress whose fare is fixed. */
export function getRideStage(ride) {
  return ride.state === "in_progress" && ride.droppedOffAt ? "dropped_off" : ride.state;
}
