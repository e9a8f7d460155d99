import * as Location from "expo-location";
import { getPermission, requestPermission, watchPosition } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 33.9, longitude: 35.5, accuracy: 12 } };
const POSITION = { lat: 33.9, lng: 35.5, accuracyMeters: 12 };

test.each([
  [{ status: "granted", android: { accuracy: "fine" } }, true],
  [{ status: "granted", android: { accuracy: "coarse" } }, false],
  [{ status: "granted", ios: { accuracy: "full" } }, true],
  [{ status: "granted", ios: { accuracy: "reduced" } }, false],
  [{ status: "denied", ios: { accuracy: "full" } }, false],
])("permission %j has isPrecise = %s", async (response, expectedIsPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect((await getPermission()).isPrecise).toBe(expectedIsPrecise);
});

test("a permission tells when location is switched off for the whole phone", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await getPermission()).toMatchObject({ status: "granted", isServiceEnabled: false });
});

test("a request resolves to the prompt's result", async () => {
  const permission = { status: "denied", canAskAgain: false };
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await requestPermission()).toMatchObject(permission);
});

test("a recent position is reported before the first fix", async () => {
  const onPosition = jest.fn();
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(LOCATION);

  await watchPosition(onPosition);

  expect(onPosition.mock.calls).toEqual([[POSITION]]);
});

test("a fix is reported as a position", async () => {
  const onPosition = jest.fn();
  await watchPosition(onPosition);
  const [, reportLocation] = Location.watchPositionAsync.mock.lastCall;

  reportLocation(LOCATION);

  expect(onPosition.mock.calls).toEqual([[POSITION]]);
});
