import { randomUUID } from "node:crypto";

/** Coordinates on the demo map. DRIVER_START is about 1 km by road from PICKUP. */
export const PICKUP = { lat: 33.8959, lng: 35.4822 };
export const DESTINATION = { lat: 33.8869, lng: 35.5197 };
export const DRIVER_START = { lat: 33.8915, lng: 35.488 };

const FIX_INTERVAL_SECONDS = 5;
const FIX_SPACING_DEGREES = 0.00035;
const MAX_FIXES_PER_UPLOAD = 100;

// The driver's call that leads to each stage, in order.
const STAGE_ACTIONS = {
  accepted: "accept",
  arriving: "arrive",
  in_progress: "pin",
  dropped_off: "dropoff",
  completed: "complete",
};

/** Returns the ride's state, or `dropped_off` for a ride in progress whose fare is fixed. */
export function getStage(ride) {
  return ride.state === "in_progress" && ride.droppedOffAt ? "dropped_off" : ride.state;
}

/** Reports `driver` at a coordinate, at the server's current time. */
export async function sendFix(driver, { lat, lng }) {
  const recordedAt = await driver.getServerTime();
  return driver.post("/driver/locations", {
    locations: [{ lat, lng, accuracyMeters: 10, recordedAt }],
  });
}

/** Advances the server's clock first, because the server ignores a move at over 90 km/h. */
export async function moveDriver(driver, coordinate, travelSeconds = 60) {
  await driver.advanceClock(travelSeconds);
  await sendFix(driver, coordinate);
}

export function moveToMidpoint(driver, route) {
  return moveDriver(driver, route[Math.floor(route.length / 2)], 200);
}

function interpolateRoute(route) {
  return route.flatMap((end, index) => {
    const start = route[index - 1] ?? end;
    const [latDelta, lngDelta] = [end.lat - start.lat, end.lng - start.lng];
    const stepCount = Math.ceil(Math.hypot(latDelta, lngDelta) / FIX_SPACING_DEGREES);
    return Array.from({ length: stepCount }, (_, stepIndex) => ({
      lat: start.lat + (latDelta * (stepIndex + 1)) / stepCount,
      lng: start.lng + (lngDelta * (stepIndex + 1)) / stepCount,
    }));
  });
}

/** Drives along `route` at about 25 km/h, advancing the server's clock by the time taken. */
export async function driveRoute(driver, route) {
  const coordinates = interpolateRoute(route);
  const startTimeMs = Date.parse(await driver.getServerTime());
  await driver.advanceClock(coordinates.length * FIX_INTERVAL_SECONDS);
  const fixes = coordinates.map((coordinate, index) => ({
    ...coordinate,
    accuracyMeters: 10,
    recordedAt: new Date(startTimeMs + (index + 1) * FIX_INTERVAL_SECONDS * 1000),
  }));
  while (fixes.length > 0) {
    await driver.post("/driver/locations", { locations: fixes.splice(0, MAX_FIXES_PER_UPLOAD) });
  }
}

export function createDriver(api, options) {
  return api.createUser({ name: "Karim Haddad", roles: ["driver"], ...options });
}

/** Resolves to the ApiClient of a new driver, who stays available for 60 s. */
export async function createOnlineDriver(api, position = DRIVER_START, userOptions = {}) {
  const driver = await createDriver(api, userOptions);
  await driver.put("/driver/status", { status: "online" });
  await sendFix(driver, position);
  return driver;
}

export function requestRide(rider, driver, overrides) {
  return rider.post("/rides", {
    driverId: driver.user.id,
    pickup: PICKUP,
    destination: DESTINATION,
    pickupName: { en: "Hamra Street", ar: "شارع الحمرا" },
    destinationName: { en: "Sassine Square", ar: "ساحة ساسين" },
    ...overrides,
  });
}

/** Sends the driver's remaining commands up to `stage`, and resolves to the rider's view. */
export async function advanceRide({ rider, driver, ride }, stage) {
  const path = `/rides/${ride.id}`;
  const stages = Object.keys(STAGE_ACTIONS);
  const startIndex = stages.indexOf(getStage(await rider.get(path))) + 1;
  for (const nextStage of stages.slice(startIndex, stages.indexOf(stage) + 1)) {
    const action = STAGE_ACTIONS[nextStage];
    await driver.post(`${path}/${action}`, action === "pin" ? { pin: ride.pin } : {});
  }
  return rider.get(path);
}

/** Resolves to `{ rider, driver, ride }` at `stage`, with new users unless they are given. */
export async function createRide(api, stage, users = {}) {
  const rider = users.rider ?? (await api.createUser({ name: "Maya Khoury" }));
  const driver = users.driver ?? (await createOnlineDriver(api));
  const ride = await requestRide(rider, driver);
  return { rider, driver, ride: await advanceRide({ rider, driver, ride }, stage) };
}

export function postMessage(sender, ride, body) {
  return sender.post(`/rides/${ride.id}/messages`, { clientId: randomUUID(), body });
}

export function getIncorrectPin(ride) {
  return ride.pin === "0000" ? "1111" : "0000";
}
