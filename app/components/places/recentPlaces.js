import { calculateDistanceMeters } from "../../utils/distance";
import { getRideEndpoints } from "../../utils/rides";
import { isSamePlace } from "./places";

// A recent place nearer than this to `otherEndpoint` is omitted. It exceeds isSamePlace's 50 m,
// because GPS drifts and a drop-off can be short of the destination.
const MIN_TRIP_METERS = 150;
// Removing duplicates takes quadratic time, and `rides` grows with each loaded page of the history.
const MAX_RIDE_COUNT = 20;

/**
 * Returns each endpoint of `rides` once, with the time of its latest ride as `visitedAt`. Places
 * at the trip's `otherEndpoint` are omitted, so after a ride the first one is the way back.
 */
export function listRecentPlaces(rides, otherEndpoint) {
  const places = rides.slice(0, MAX_RIDE_COUNT).flatMap((ride) => {
    const { pickup, destination } = getRideEndpoints(ride);
    return [destination, pickup].map((place) => ({ ...place, visitedAt: ride.createdAt }));
  });
  return places
    .filter((place) => place === places.find((other) => isSamePlace(place, other)))
    .filter(
      (place) => !otherEndpoint || calculateDistanceMeters(place, otherEndpoint) >= MIN_TRIP_METERS,
    );
}
