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
