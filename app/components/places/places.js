import { i18n } from "../../locales/i18n";
import { calculateDistanceMeters } from "../../utils/distance";
import { formatDistance, getLocalizedText } from "../../utils/format";

const SAME_PLACE_METERS = 50;
// Five decimals are about 1 m.
const COORDINATE_DECIMALS = 5;

/**
 * @typedef {object} Place
 * @property {number} lat
 * @property {number} lng
 * @property {{ en: string, ar: string }} [names] Absent for a GPS position without an address yet.
 * @property {{ en: string, ar: string }} [areas]
 */

/** Returns only `{ lat, lng }`, rounded so that equal points share a cached response. */
export function getCoordinate({ lat, lng }) {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

export function getPlaceName(place) {
  return getLocalizedText(place.names) || i18n.t("places:currentLocation");
}

export function isSamePlace(first, second) {
  return calculateDistanceMeters(first, second) < SAME_PLACE_METERS;
}

export function formatDistanceFrom(origin, place) {
  return origin ? formatDistance(calculateDistanceMeters(origin, place)) : "";
}
