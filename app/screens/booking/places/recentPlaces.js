import { calculateDistanceMeters } from "../../../utils/distance";
import { getRideEndpoints } from "../../../utils/rides";
import { isSamePlace } from "./places";

// Allows for GPS drift, and for a drop-off just short of the destination.
const MIN_TRIP_METERS = 150;
// The history grows as the rider scrolls it, and finding repeated places takes quadratic time.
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
