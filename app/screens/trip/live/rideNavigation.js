import { i18n } from "../../../locales/i18n";
import { getDriverName } from "../../../utils/rideText";
import { getRideEndpoints, isRideActive } from "../../../utils/rides";

// After this long, the rider is unlikely to be waiting at the same pickup.
const MAX_REBOOKING_AGE_MS = 15 * 60_000;

const REBOOKABLE_OUTCOMES = ["expired", "declined", "cancelledByDriver"];
const OUTCOMES_BY_ACTOR = {
  rider: "cancelledByRider",
  driver: "cancelledByDriver",
  reviewer: "cancelledByReviewer",
};

/** Returns `active`, or the way in which the ride ended for its rider. */
export function getRideOutcome(ride) {
  if (isRideActive(ride)) return "active";
  if (ride.riderLeftAt) return "left";
  if (ride.state !== "cancelled") return ride.state;
  return ride.cancelReason === "declined" ? "declined" : OUTCOMES_BY_ACTOR[ride.cancelledBy];
}

/** Returns the `route` that presents the ride's outcome, or else a `message` that explains it. */
export function getOutcomePresentation(ride, nowMs) {
  const outcome = getRideOutcome(ride);
  if (outcome === "active") return { route: { name: "LiveRide", params: { rideId: ride.id } } };
  if (outcome === "completed") return { route: { name: "Receipt", params: { rideId: ride.id } } };
  if (outcome === "left") return {};

  const message = i18n.t(`trip:outcomes.${outcome}`, { name: getDriverName(ride) });
  const isRecent = nowMs - Date.parse(ride.endedAt) < MAX_REBOOKING_AGE_MS;
  if (!isRecent || !REBOOKABLE_OUTCOMES.includes(outcome)) return { message };
  const notice = i18n.t("trip:chooseAgain", { reason: message });
  return { route: { name: "DriverPicker", params: { ...getRideEndpoints(ride), notice } } };
}

/**
 * Returns the stack with `route`, if any, directly above the menu. A new ride closes the booking
 * screens. An ending closes only the ride's own, so that a help form keeps its text.
 */
export function buildRouteStack([menuRoute, ...upperRoutes], route) {
  if (route?.name === "LiveRide") return [menuRoute, route];
  const unrelatedRoutes = upperRoutes.filter(({ name }) => !["LiveRide", "Chat"].includes(name));
  return [menuRoute, route, ...unrelatedRoutes].filter(Boolean);
}
