const PICKUP = { lat: 33.8959, lng: 35.4822 };
const DESTINATION = { lat: 33.8869, lng: 35.5197 };
const DRIVER_START = { lat: 33.8915, lng: 35.488 };

const STAGES = ["requested", "accepted", "arriving", "in_progress", "dropped_off", "completed"];

/** Returns the time `offsetSeconds` from now in ISO 8601. */
export function buildTime(offsetSeconds = 0) {
  return new Date(Date.now() + offsetSeconds * 1000).toISOString();
}

export function buildDriverPosition(overrides) {
  return {
    ...DRIVER_START,
    heading: 90,
    recordedAt: buildTime(),
    etaSeconds: 180,
    ...overrides,
  };
}

/** The payload of a `driver:location` event. */
export function buildDriverLocationEvent(overrides) {
  return { rideId: "ride-1", deliveryId: null, ...buildDriverPosition(overrides) };
}

function buildParticipantRide(stage) {
  const hasReached = (otherStage) => STAGES.indexOf(stage) >= STAGES.indexOf(otherStage);
  const getStageTime = (otherStage) => (hasReached(otherStage) ? buildTime() : null);
  const hasEnded = ["completed", "cancelled", "expired"].includes(stage);
  const driverCoordinate = stage === "arriving" ? PICKUP : DRIVER_START;
  return {
    id: "ride-1",
    version: hasEnded ? STAGES.length : STAGES.indexOf(stage) + 1,
    state: stage === "dropped_off" ? "in_progress" : stage,
    pickupLat: PICKUP.lat,
    pickupLng: PICKUP.lng,
    dropLat: DESTINATION.lat,
    dropLng: DESTINATION.lng,
    pickupName: { en: "Hamra Street", ar: "شارع الحمرا" },
    destinationName: { en: "Sassine Square", ar: "ساحة ساسين" },
    pickupArea: null,
    destinationArea: null,
    route: [PICKUP, DESTINATION],
    approach: { route: [DRIVER_START, PICKUP], distanceKm: 1, durationSeconds: 180 },
    reroute: null,
    distanceKm: 4.2,
    durationSeconds: 660,
    isApproximate: false,
    estFareLbp: 220_000,
    lbpPerUsd: null,
    maxFareLbp: 286_000,
    finalFareLbp: hasReached("dropped_off") ? 220_000 : null,
    distanceSource: hasReached("dropped_off") ? "gps" : null,
    fareBreakdown: {
      baseLbp: 50_000,
      perKmLbp: 40_000,
      distanceLbp: 168_000,
      roundingLbp: 2000,
      totalLbp: 220_000,
      isMinimumApplied: false,
      isCapApplied: false,
    },
    pointsEarned: hasReached("completed") ? 14 : null,
    pointsOnHold: 0,
    driverPosition:
      hasReached("accepted") && !hasEnded ? buildDriverPosition(driverCoordinate) : null,
    passengerName: null,
    passengerPhone: null,
    pickupNote: null,
    destinationChangeCount: 0,
    acknowledgedChangeCount: 0,
    pinLockedUntil: null,
    remainingPinAttempts: 3,
    cancelledBy: stage === "cancelled" ? "rider" : null,
    cancelReason: stage === "cancelled" ? "cancelled" : null,
    cancelNote: null,
    createdAt: buildTime(),
    offerExpiresAt: buildTime(30),
    acceptedAt: getStageTime("accepted"),
    arrivedAt: getStageTime("arriving"),
    noShowAllowedAt: hasReached("arriving") ? buildTime(300) : null,
    startedAt: getStageTime("in_progress"),
    droppedOffAt: getStageTime("dropped_off"),
    riderLeftAt: null,
    driverSilentSince: null,
    endedAt: hasEnded ? buildTime() : null,
  };
}

function buildParticipants(riderId, driverId) {
  const driver = {
    id: driverId,
    name: "Karim Haddad",
    plate: "M 482913",
    vehicleColour: "red",
    rating: 4.9,
    rideCount: 1240,
    photoUrl: null,
  };
  return { riderId, riderName: "Maya Khoury", driverId, driver };
}

/**
 * A ride of buildUser's user as its rider. `stage` is a ride state or `dropped_off`, and a later
 * stage has a higher version.
 */
export function buildRiderRide(stage, overrides) {
  const ride = buildParticipantRide(stage);
  return {
    ...ride,
    ...buildParticipants("user-1", "user-2"),
    viewerRole: "rider",
    searchId: null,
    nextRideId: null,
    isCallAllowed: false,
    acknowledgedFareLbp: ride.estFareLbp,
    pin: "4807",
    driverPhone: ride.driverPosition && "+96170111222",
    approach: ride.acceptedAt && ride.approach,
    rating: null,
    safetyCheckReason: null,
    safetyCheckAt: null,
    shareToken: null,
    shareExpiresAt: null,
    ...overrides,
  };
}

/** Like buildRiderRide, with buildUser's user as the driver. */
export function buildDriverRide(stage, overrides) {
  return {
    ...buildParticipantRide(stage),
    ...buildParticipants("user-2", "user-1"),
    viewerRole: "driver",
    chatExpiresAt: null,
    riderPhone: null,
    ...overrides,
  };
}

/** A stored message from the other participant. */
export function buildMessage(sequenceNumber, overrides) {
  return {
    id: `message-${sequenceNumber}`,
    clientId: `client-${sequenceNumber}`,
    rideId: "ride-1",
    senderId: "user-2",
    sequenceNumber,
    body: `Message ${sequenceNumber}`,
    sentAt: buildTime(),
    isRead: false,
    ...overrides,
  };
}
