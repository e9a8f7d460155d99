import { RideState } from "../../api/generated/enums";
import { DROPPED_OFF_STAGE, getRideEndpoints, getRideStage } from "../../utils/rides";
import { getTripLeg } from "../../utils/routeProgress";

/** @import { Ride } from "../../utils/rides" */

/**
 * Returns the coordinates that the camera frames at the ride's stage.
 * @param {Ride} ride
 */
export function getMapFocus(ride) {
  const { pickup, destination } = getRideEndpoints(ride);
  switch (getRideStage(ride)) {
    case RideState.REQUESTED:
      return [pickup];
    case RideState.ACCEPTED:
      return [pickup, ride.driverPosition, ...ride.approach.route];
    case RideState.ARRIVING:
      return [pickup, ride.driverPosition];
    case DROPPED_OFF_STAGE:
      return [destination, ride.driverPosition];
    default:
      return [destination, ride.driverPosition, ...getTripLeg(ride).route];
  }
}
