import { buildBranch } from "./deliveryFactories";

export const PICKUP_STORE = buildBranch();

const GIFT_SUMMARY = {
  id: "gift-1",
  name: { en: "Coffee cup", ar: "كوب قهوة" },
  icon: "cup",
  pictureUrl: null,
};

export function buildGift(overrides) {
  return {
    ...GIFT_SUMMARY,
    costPoints: 100,
    stock: 5,
    storeIds: [PICKUP_STORE.id],
    pickupStores: [PICKUP_STORE],
    ...overrides,
  };
}

export function buildReservation(overrides) {
  return {
    id: "reservation-1",
    version: 1,
    state: "reserved",
    userId: "user-1",
    giftId: GIFT_SUMMARY.id,
    gift: GIFT_SUMMARY,
    storeId: PICKUP_STORE.id,
    store: PICKUP_STORE,
    costPoints: 100,
    qrToken: "7KQ4M9XD2HTW",
    createdAt: "2099-01-04T10:00:00+00:00",
    expiresAt: "2099-01-18T10:00:00+00:00",
    collectedAt: null,
    ...overrides,
  };
}
