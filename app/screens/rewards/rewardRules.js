import { ReservationState } from "../../api/generated/enums";
import { calculateDistanceMeters } from "../../utils/distance";

/** @returns {"affordable" | "unaffordable" | "outOfStock"} */
export function getGiftStatus({ stock, costPoints }, pointsBalance) {
  if (stock === 0) return "outOfStock";
  return pointsBalance >= costPoints ? "affordable" : "unaffordable";
}

/** Returns the first gift in stock that the balance does not cover. `gifts` is cheapest first. */
export function findNextGift(gifts, pointsBalance) {
  return gifts.find((gift) => getGiftStatus(gift, pointsBalance) === "unaffordable");
}

/** Adds `distanceMeters` and puts the nearest store first, when `position` is known. */
export function sortStoresByDistance(stores, position) {
  if (!position) return stores;
  return stores
    .map((store) => ({ ...store, distanceMeters: calculateDistanceMeters(position, store) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/**
 * Returns `expired` for a `reserved` gift past `expiresAt`: an offline phone gets no expiry event.
 */
export function getReservationState({ state, expiresAt }, nowMs) {
  return state === ReservationState.RESERVED && Date.parse(expiresAt) <= nowMs
    ? ReservationState.EXPIRED
    : state;
}
