import { buildBranch } from "./deliveryFactories";

export const PICKUP_STORE = buildBranch();

export function buildGift(overrides) {
  return {
    id: "gift-1",
    name: { en: "Coffee cup", ar: "كوب قهوة" },
    icon: "cup",
    pictureUrl: null,
    costPoints: 100,
    stock: 5,
    pickupStores: [PICKUP_STORE],
    ...overrides,
  };
}

export function buildReservation(overrides) {
  return {
    id: "reservation-1",
    version: 1,
    state: "reserved",
    gift: buildGift(),
    store: PICKUP_STORE,
    costPoints: 100,
    qrToken: "7KQ4M9XD2HTW",
    createdAt: "2099-01-04T10:00:00+00:00",
    expiresAt: "2099-01-18T10:00:00+00:00",
    collectedAt: null,
    ...overrides,
  };
}
