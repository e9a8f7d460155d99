import { i18n } from "../../../locales/i18n";
import { getLocalizedText } from "../../../utils/format";
import { getDriverName } from "../../../utils/rideText";
import { getRideStage } from "../../../utils/rides";

/** @import { RiderRide } from "../../../api/generated/types" */

// A first name above this length would wrap the title to three lines on a small phone, so
// getStageTitle uses the role instead.
const MAX_NAME_LENGTH = 14;

/**
 * Returns the rider's headline for an active ride, such as "Karim is on the way".
 * @param {RiderRide} ride
 */
export function getStageTitle(ride) {
  const driverName = getDriverName(ride);
  const name = driverName.length > MAX_NAME_LENGTH ? i18n.t("ride:roles.driver") : driverName;
  return i18n.t(`ride:stages.${getRideStage(ride)}.title`, { name });
}

/** @param {RiderRide} ride */
export function getStageSubtitle(ride) {
  return i18n.t(`ride:stages.${getRideStage(ride)}.subtitle`, {
    pickup: getLocalizedText(ride.pickupName),
    destination: getLocalizedText(ride.destinationName),
  });
}
