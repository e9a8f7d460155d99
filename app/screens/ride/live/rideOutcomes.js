import { RideCancelReason, RideState, Role } from "../../../api/generated/enums";
import { i18n } from "../../../locales/i18n";
import { formatFare } from "../../../utils/format";
import { getDriverName } from "../../../utils/rideText";
import { getRideEndpoints, isRideActive } from "../../../utils/rides";

/** @import { RiderRide } from "../../../api/generated/types" */

// A ride that ended longer ago than this shows only a message and does not reopen the driver
// picker, because the rider has probably left the pickup.
const MAX_REBOOKING_AGE_MS = 15 * 60_000;

const REBOOKABLE_OUTCOMES = [
  RideState.EXPIRED,
  "declined",
  "withdrawn",
  "cancelledByDriver",
  "driverSilent",
  "noDriver",
  "noShow",
];
const OUTCOMES_BY_ACTOR = {
  [Role.RIDER]: "cancelledByRider",
  [Role.DRIVER]: "cancelledByDriver",
  [Role.REVIEWER]: "cancelledByReviewer",
};

/**
 * Returns `active`, or the way in which the ride ended for its rider.
 * @param {RiderRide} ride
 */
export function getRideOutcome(ride) {
  if (isRideActive(ride)) return "active";
  if (ride.riderLeftAt) return "left";
  const isExpiredOrDeclined =
    ride.state === RideState.EXPIRED || (ride.cancelledBy === Role.DRIVER && !ride.acceptedAt);
  if (ride.searchId && isExpiredOrDeclined) return "noDriver";
  if (ride.state !== RideState.CANCELLED) return ride.state;
  if (ride.cancelReason === RideCancelReason.DECLINED) return "declined";
  if (ride.cancelReason === RideCancelReason.DRIVER_SILENT) return "driverSilent";
  if (ride.cancelReason === RideCancelReason.NO_SHOW) return "noShow";
  if (ride.cancelledBy === Role.RIDER && !ride.acceptedAt) return "withdrawn";
  return OUTCOMES_BY_ACTOR[ride.cancelledBy];
}

/**
 * Returns the `routes` that present the ride's outcome, or else a `message` that explains it.
 * @param {RiderRide} ride
 */
export function getOutcomePresentation(ride, nowMs) {
  const outcome = getRideOutcome(ride);
  const params = { rideId: ride.id };
  if (outcome === "active") return { routes: [{ name: "LiveRide" }] };
  if (outcome === RideState.COMPLETED) return { routes: [{ name: "Receipt", params }] };
  if (outcome === "left") {
    const amount = formatFare(ride.fareBreakdown.totalLbp, ride.lbpPerUsd);
    return { message: i18n.t("ride:outcomes.left", { amount }) };
  }

  const message = i18n.t(`ride:outcomes.${outcome}`, { name: getDriverName(ride) });
  const isRecent = nowMs - Date.parse(ride.endedAt) < MAX_REBOOKING_AGE_MS;
  if (!isRecent || !REBOOKABLE_OUTCOMES.includes(outcome)) return { message };

  const passenger = ride.passengerName && { name: ride.passengerName, phone: ride.passengerPhone };
  const trip = { ...getRideEndpoints(ride), details: { pickupNote: ride.pickupNote, passenger } };
  const pickerParams = { ...trip, notice: message, previousDriverId: ride.driverId };
  return {
    routes: [
      { name: "Estimate", params: trip },
      { name: "DriverPicker", params: pickerParams },
    ],
  };
}
