import { calculateDistanceMeters } from "./distance";

const MAX_OFFSET_METERS = 200;

function calculateLengthMeters(route) {
  return route
    .slice(1)
    .reduce(
      (totalMeters, end, index) => totalMeters + calculateDistanceMeters(route[index], end),
      0,
    );
}

/** The nearest segment is the one that passing through `position` lengthens least. */
function findNearestSegmentIndex(route, position) {
  const detoursMeters = route.slice(1).map((end, index) => {
    const start = route[index];
    return calculateLengthMeters([start, position, end]) - calculateDistanceMeters(start, end);
  });
  return detoursMeters.indexOf(Math.min(...detoursMeters));
}

function interpolateCoordinate(start, end, fraction) {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** Returns the coordinate between `start` and `end` that is nearest to `position`. */
function projectOntoSegment(position, start, end) {
  const segmentMeters = calculateDistanceMeters(start, end);
  if (segmentMeters === 0) return start;
  const toStartMeters = calculateDistanceMeters(position, start);
  const toEndMeters = calculateDistanceMeters(position, end);
  // By the law of cosines, `projection` is 0 at `start` and 1 at `end`.
  const projection = 0.5 + (toStartMeters ** 2 - toEndMeters ** 2) / (2 * segmentMeters ** 2);
  return interpolateCoordinate(start, end, Math.min(1, Math.max(0, projection)));
}

function sliceRouteAhead(route, position) {
  const index = findNearestSegmentIndex(route, position);
  return [projectOntoSegment(position, route[index], route[index + 1]), ...route.slice(index + 1)];
}

/**
 * Returns the `route`, `distanceKm` and `durationSeconds` to the destination of a ride or a
 * delivery: the quoted ones, or those recalculated after its driver left the quoted route.
 */
export function getTripLeg(job) {
  return job.reroute ?? job;
}

/** Returns the part of `route` ahead of `position`, or all of it beyond MAX_OFFSET_METERS. */
export function trimRoute(route, position) {
  if (!position || route.length < 2) return route;
  const routeAhead = sliceRouteAhead(route, position);
  return calculateDistanceMeters(position, routeAhead[0]) <= MAX_OFFSET_METERS ? routeAhead : route;
}

/** Returns the first `fraction`, from 0 to 1, of the length of `route`. */
export function sliceRouteStart(route, fraction) {
  let remainingMeters = calculateLengthMeters(route) * fraction;
  for (let index = 1; index < route.length; index += 1) {
    const [start, end] = [route[index - 1], route[index]];
    const segmentMeters = calculateDistanceMeters(start, end);
    if (remainingMeters < segmentMeters) {
      const lastCoordinate = interpolateCoordinate(start, end, remainingMeters / segmentMeters);
      return [...route.slice(0, index), lastCoordinate];
    }
    remainingMeters -= segmentMeters;
  }
  return route;
}

/** Returns the share of `route`, from 0 to 1, that is left from `position`. */
export function calculateRemainingFraction(route, position) {
  const totalMeters = calculateLengthMeters(route);
  if (totalMeters === 0) return 0;
  const remainingMeters = calculateLengthMeters([
    position,
    ...sliceRouteAhead(route, position).slice(1),
  ]);
  return Math.min(1, remainingMeters / totalMeters);
}
