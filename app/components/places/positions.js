import { calculateDistanceMeters } from "../../utils/distance";

const MIN_MOVEMENT_METERS = 40;
const MAX_PICKUP_ACCURACY_METERS = 100;

function isAccurate(position) {
  return position.accuracyMeters <= MAX_PICKUP_ACCURACY_METERS;
}

/**
 * Tells whether `next` is within its own `accuracyMeters`, or MIN_MOVEMENT_METERS, of `previous`.
 * An accurate fix after an inaccurate one is never jitter.
 */
export function isGpsJitter(previous, next) {
  if (!previous || !next) return previous === next;
  if (isAccurate(next) && !isAccurate(previous)) return false;
  const toleranceMeters = Math.max(MIN_MOVEMENT_METERS, next.accuracyMeters);
  return calculateDistanceMeters(previous, next) < toleranceMeters;
}

/** Returns why the phone's position cannot serve as the pickup, or null. */
export function findPickupProblem({ permission, position, address, isFixOverdue }) {
  if (!permission.isServiceEnabled) return "disabled";
  if (permission.status !== "granted") return "denied";
  if (address && !address.isCovered) return "uncovered";
  if (!permission.isPrecise) return "approximate";
  if (position ? !isAccurate(position) : isFixOverdue) return "inaccurate";
  return null;
}
