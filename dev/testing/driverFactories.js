import { addDays } from "../../app/utils/dates";
import { buildUser } from "./factories";
import { buildDriverRide, buildTime } from "./rideFactories";

export const DRIVER_USER = buildUser({ name: "Karim Haddad", roles: ["rider", "driver"] });

export function buildDriverProfile(overrides) {
  const { driver } = buildDriverRide("accepted");
  return {
    ...driver,
    userId: driver.id,
    version: 1,
    status: "online",
    hasPhotoConsent: false,
    drivingSessionId: "session-1",
    licenceExpiresOn: null,
    needsReactivation: false,
    ...overrides,
  };
}

/** The response of GET /driver/state. */
export function buildDriverState(overrides) {
  return {
    sessionId: "session-1",
    profile: buildDriverProfile(),
    offer: null,
    ride: null,
    delivery: null,
    ...overrides,
  };
}

/** The offer of buildDriverRide's ride. */
export function buildOffer(overrides) {
  const { id, route, approach, pickupName, destinationName } = buildDriverRide("requested");
  return {
    id: "offer-1",
    type: "ride",
    rideId: id,
    deliveryId: null,
    expiresAt: buildTime(30),
    lbpPerUsd: null,
    fareLbp: 220_000,
    collectAmountLbp: null,
    collectAmountUsdCents: null,
    pickup: route[0],
    destination: route.at(-1),
    pickupName,
    destinationName,
    pickupArea: { en: "Hamra", ar: "الحمرا" },
    destinationArea: { en: "Achrafieh", ar: "الأشرفية" },
    distanceKm: 4.2,
    durationSeconds: 660,
    route,
    approach,
    ...overrides,
  };
}

/** Returns `count` fixes of the location tracker, 5 s apart and ending now. */
export function buildTrackerFixes(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    lat: 33.89,
    lng: 35.48 + index / 10_000,
    accuracyMeters: 10,
    heading: 90,
    timestamp: Date.now() - (count - 1 - index) * 5000,
    ...overrides,
  }));
}

/** The response of GET /driver/earnings for the week from `monday`, which has one ride. */
export function buildEarnings(monday) {
  const days = Array.from({ length: 7 }, (_, index) => ({
    date: addDays(monday, index),
    cashLbp: index === 0 ? 220_000 : 0,
    lbpPerUsd: index === 0 ? 88_000 : null,
    rideCount: index === 0 ? 1 : 0,
    deliveryCount: 0,
  }));
  const ride = {
    id: "ride-1",
    type: "ride",
    date: monday,
    endedAt: `${monday}T12:00:00Z`,
    amountLbp: 220_000,
    lbpPerUsd: 88_000,
    distanceKm: 4.2,
    destinationArea: buildOffer().destinationArea,
    storeName: null,
    orderNumber: null,
  };
  return { days, jobs: [ride], lbpPerUsd: 88_000 };
}
