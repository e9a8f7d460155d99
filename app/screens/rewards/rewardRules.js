import { calculateDistanceMeters } from "../../utils/distance";

export function calculateMissingPoints(gift, pointsBalance) {
  return Math.max(0, gift.costPoints - pointsBalance);
}

/** Returns the first gift in stock that the balance does not cover. `gifts` is cheapest first. */
export function findNextGift(gifts, pointsBalance) {
  return gifts.find((gift) => gift.stock > 0 && gift.costPoints > pointsBalance);
}

/** Adds `distanceMeters` and puts the nearest store first, when `position` is known. */
export function sortStoresByDistance(stores, position) {
  if (!position) return stores;
  return stores
    .map((store) => ({ ...store, distanceMeters: calculateDistanceMeters(position, store) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Applies the deadline, because a phone that is offline receives no event for the expiry. */
export function getReservationState({ state, expiresAt }, nowMs) {
  return state === "reserved" && Date.parse(expiresAt) <= nowMs ? "expired" : state;
}
