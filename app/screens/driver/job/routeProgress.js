import { calculateDistanceMeters } from "../../../utils/distance";

/** Returns the share of `route`, from 0 to 1, that is left from `position`. */
export function calculateRemainingFraction(route, position) {
  let followingMeters = 0;
  let nearest = { detourMeters: Infinity, remainingMeters: 0 };
  for (let index = route.length - 1; index > 0; index -= 1) {
    const [start, end] = [route[index - 1], route[index]];
    const segmentMeters = calculateDistanceMeters(start, end);
    const toEndMeters = calculateDistanceMeters(position, end);
    // The nearest segment is the one that passing through `position` lengthens least.
    const detourMeters = calculateDistanceMeters(start, position) + toEndMeters - segmentMeters;
    if (detourMeters < nearest.detourMeters) {
      nearest = { detourMeters, remainingMeters: toEndMeters + followingMeters };
    }
    followingMeters += segmentMeters;
  }
  return followingMeters > 0 ? Math.min(1, nearest.remainingMeters / followingMeters) : 0;
}
