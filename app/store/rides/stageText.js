import { RideState } from "../../api/generated/enums";
import { i18n } from "../../locales/i18n";
import { calculateDistanceMeters } from "../../utils/distance";
import { formatAddress, formatDistance } from "../../utils/format";
import { getDriverName } from "../../utils/rideText";
import { getRideEndpoints, getRideStage } from "../../utils/rides";
import { selectConfig } from "../core/configSlice";
import { selectDriverPosition } from "../core/positionsSlice";

/** @import { RiderRide } from "../../api/generated/types" */

// A first name above this length would wrap the title to three lines on a small phone, so
// getStageText uses the role instead.
const MAX_NAME_LENGTH = 14;

function getTextKey(ride, unconfirmedArrivalMeters) {
  if (unconfirmedArrivalMeters) return "arrival_reported";
  const stage = getRideStage(ride);
  if (stage === RideState.REQUESTED && ride.searchId) return "searching";
  return ride.passengerName && ride.arrivedAt ? `passenger_${stage}` : stage;
}

/**
 * Returns the rider's `title` and `subtitle` for an active ride, such as "Karim is on the way".
 * @param {RiderRide} ride
 * @param {number | null} unconfirmedArrivalMeters The result of selectUnconfirmedArrivalMeters.
 */
export function getStageText(ride, unconfirmedArrivalMeters) {
  const stage = getTextKey(ride, unconfirmedArrivalMeters);
  const driverName = getDriverName(ride);
  const name = driverName.length > MAX_NAME_LENGTH ? i18n.t("ride:roles.driver") : driverName;
  return {
    title: i18n.t(`ride:stages.${stage}.title`, { name }),
    subtitle: i18n.t(`ride:stages.${stage}.subtitle`, {
      name: ride.passengerName,
      pickup: formatAddress(ride.pickupName, ride.pickupArea),
      destination: formatAddress(ride.destinationName, ride.destinationArea),
      distance: unconfirmedArrivalMeters && formatDistance(unconfirmedArrivalMeters),
    }),
  };
}

/**
 * Returns an `arriving` driver's distance from the pickup if it exceeds `arrivalRadiusMeters`, and
 * otherwise null. A position that was already stale at `arrivedAt` does not count.
 */
export function selectUnconfirmedArrivalMeters(state, ride) {
  if (ride?.state !== RideState.ARRIVING) return null;
  const position = selectDriverPosition(state, ride.id, ride.driverPosition);
  const config = selectConfig(state);
  if (!position || !config) return null;
  const { arrivalRadiusMeters, stalePositionSeconds } = config;
  const ageSeconds = (Date.parse(ride.arrivedAt) - Date.parse(position.recordedAt)) / 1000;
  const meters = calculateDistanceMeters(position, getRideEndpoints(ride).pickup);
  return ageSeconds <= stalePositionSeconds && meters > arrivalRadiusMeters ? meters : null;
}
