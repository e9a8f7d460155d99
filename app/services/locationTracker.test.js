import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { i18n } from "../locales/i18n";
import { resetWatchdog, restartTracking, startTracking, stopTracking } from "./locationTracker";
import { cancelNotification, showScheduledNotification, showNotification } from "./notifications";

jest.mock("./notifications", () => ({
  cancelNotification: jest.fn(),
  showScheduledNotification: jest.fn(),
  showNotification: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
const onFixes = jest.fn();

beforeEach(async () => {
  await stopTracking();
  jest.clearAllMocks();
});

function buildLocation(seconds, coords) {
  return {
    timestamp: seconds * 1000,
    coords: { latitude: 33.89, longitude: 35.48, accuracy: 8, heading: 90.4, speed: 6, ...coords },
  };
}

/** Delivers each batch of locations to the task, and returns the fixes that it reports. */
async function collectFixes(...batches) {
  await startTracking(5000, onFixes);
  for (const locations of batches) await runTask({ data: { locations }, error: null });
  return onFixes.mock.calls.flat(2);
}

test("updates continue while the phone is parked", async () => {
  await startTracking(5000, onFixes);

  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [taskName, { timeInterval: 5000, distanceInterval: 0, pausesUpdatesAutomatically: false }],
  ]);
});

test("the foreground service's notification is in the app's language", async () => {
  await i18n.changeLanguage("ar");

  await startTracking(5000, onFixes);

  const [[, options]] = Location.startLocationUpdatesAsync.mock.calls;
  expect(options.foregroundService.notificationTitle).toBe("أنت متاح على زمّور");
});

test("a rejected start resolves to false", async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error("App is in the background"));

  expect(await startTracking(5000, onFixes)).toBe(false);
});

test("a stop waits for an unfinished start", async () => {
  const events = [];
  Location.startLocationUpdatesAsync.mockImplementationOnce(async () => {
    await new Promise(setImmediate);
    events.push("started");
  });
  Location.stopLocationUpdatesAsync.mockImplementationOnce(async () => events.push("stopped"));

  startTracking(5000, onFixes);
  await stopTracking();

  expect(events).toEqual(["started", "stopped"]);
});

test("a location is converted to a fix", async () => {
  expect(await collectFixes([buildLocation(0)])).toEqual([
    { lat: 33.89, lng: 35.48, accuracyMeters: 8, heading: 90, timestamp: 0 },
  ]);
});

test("locations that arrive each second are reduced to one per interval", async () => {
  const batches = Array.from({ length: 11 }, (_, seconds) => [buildLocation(seconds)]);

  expect(await collectFixes(...batches)).toHaveLength(3);
});

test("the task does not wait for the upload", async () => {
  onFixes.mockReturnValueOnce(new Promise(() => {}));

  expect(await collectFixes([buildLocation(0)])).toHaveLength(1);
});

test("after a restart, a watcher reports the fixes that the task drops", async () => {
  await startTracking(5000, onFixes);
  await restartTracking();
  const [[, onLocation]] = Location.watchPositionAsync.mock.calls;

  onLocation(buildLocation(0));

  expect(onFixes).toHaveBeenCalledTimes(1);
});

test("a start schedules the watchdog's warning", async () => {
  await startTracking(5000, onFixes);

  expect(showNotification.mock.calls).toMatchObject([
    [{ id: "tracking-stopped", delaySeconds: 300 }],
  ]);
});

test("an upload within a minute of the last does not reschedule the warning", async () => {
  await startTracking(5000, onFixes);

  await resetWatchdog();

  expect(showNotification).toHaveBeenCalledTimes(1);
});

test("a stop cancels the watchdog's warning", async () => {
  await stopTracking();

  expect(cancelNotification).toHaveBeenCalledWith("tracking-stopped");
});

test("fixes continue after the GPS clock is set back", async () => {
  expect(await collectFixes([buildLocation(600)], [buildLocation(0)])).toHaveLength(2);
});

test("a parked phone has no heading", async () => {
  expect(await collectFixes([buildLocation(0, { speed: 0 })])).toMatchObject([{ heading: null }]);
});

test("a location with a negative accuracy is dropped", async () => {
  expect(await collectFixes([buildLocation(0, { accuracy: -1 })])).toEqual([]);
});

test("a location error leaves the updates running", async () => {
  await startTracking(5000, onFixes);

  await runTask({ data: null, error: { message: "kCLErrorLocationUnknown" } });

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("a task that outlives the app stops itself", async () => {
  await runTask({ data: { locations: [buildLocation(0)] }, error: null });

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test("a task that outlives the app warns the driver at once", async () => {
  await runTask({ data: { locations: [buildLocation(0)] }, error: null });

  expect(showScheduledNotification).toHaveBeenCalledWith("tracking-stopped");
});
