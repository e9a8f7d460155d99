export function buildUser(overrides) {
  return {
    id: "user-1",
    version: 1,
    phone: "+96171654321",
    name: "Maya Khoury",
    locale: "en",
    roles: ["rider"],
    inviteCode: "K7M2QX",
    invitedBy: null,
    pointsBalance: 0,
    createdAt: "2027-01-02T08:00:00+00:00",
    ...overrides,
  };
}

export function buildPage(items = []) {
  return { items, nextCursor: null };
}

export const CONFIG = {
  searchRadiusMeters: 3000,
  arrivalRadiusMeters: 300,
  longTripMeters: 25_000,
  locationIntervalSeconds: 5,
  stalePositionSeconds: 15,
  offerTimeoutSeconds: 30,
  pinMaxAttempts: 3,
  pinLockSeconds: 120,
  deliveryLinkLifetimeHours: 24,
  deliveryWarningMinutes: 5,
  deliverySearchMinutes: 20,
  pointsPerRide: 10,
  lbpPerPoint: 50_000,
  referralPoints: 50,
  reservationLifetimeDays: 14,
  maxPhotoBytes: 1_048_576,
  licenceWarningDays: 30,
  documentRetentionDays: 90,
  traceRetentionDays: 90,
  customerRetentionDays: 90,
  minimumAppVersion: null,
  appStoreUrl: null,
  playStoreUrl: null,
  supportPhone: null,
  lbpPerUsd: null,
  pauseMessage: null,
};

export const PAUSED_CONFIG = {
  ...CONFIG,
  pauseMessage: { en: "Back after the storm.", ar: "نعود بعد العاصفة." },
};
