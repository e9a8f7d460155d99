import * as Location from "expo-location";
import { getPermission, watchPosition } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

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

test("a recent position is reported before the first fix", async () => {
  const onPosition = jest.fn();
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 33.9, longitude: 35.5, accuracy: 12 },
  });

  await watchPosition(onPosition);

  expect(onPosition).toHaveBeenCalledWith({ lat: 33.9, lng: 35.5, accuracyMeters: 12 });
});
