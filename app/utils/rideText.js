import { Role } from "../api/generated/enums";
import { i18n } from "../locales/i18n";
import { getFirstName, isolateLeftToRight } from "./text";

/** @import { Ride } from "./rides" */

/**
 * Returns the driver's first name, or the role's name if the account was deleted.
 * @param {Ride} ride
 */
export function getDriverName(ride) {
  return getFirstName(ride.driver.name) || i18n.t("ride:roles.driver");
}

/** @param {Ride} ride */
export function getRiderName(ride) {
  return getFirstName(ride.riderName) || i18n.t("ride:roles.rider");
}

/** @param {Ride} ride */
export function getCounterpartName(ride) {
  return ride.viewerRole === Role.RIDER ? getDriverName(ride) : getRiderName(ride);
}

export function describeVehicle({ vehicleColour }) {
  return i18n.t("ride:vehicle", { color: i18n.t(`vehicleColors.${vehicleColour}`) });
}

/** @param {Ride} ride */
export function buildShareMessage(ride, url) {
  const plate = isolateLeftToRight(ride.driver.plate);
  return i18n.t(ride.passengerName ? "ride:passenger.shareMessage" : "ride:live.shareMessage", {
    name: getDriverName(ride),
    passenger: ride.passengerName,
    plate,
    url,
  });
}
