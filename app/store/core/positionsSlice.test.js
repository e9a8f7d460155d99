import AsyncStorage from "@react-native-async-storage/async-storage";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildTime } from "../../../dev/testing/rideFactories";
import { selectDriverPosition } from "./positionsSlice";

const harness = setUpDriverStoreHarness();

beforeEach(() => harness.start());

function receivePosition(offsetSeconds) {
  const position = { rideId: "ride-1", lat: 33.9, lng: 35.5, recordedAt: buildTime(offsetSeconds) };
  harness.receiveEvent("driver:location", position);
  return position;
}

function getPosition() {
  return harness.select((state) => selectDriverPosition(state, "ride-1", null));
}

async function readStoredPositions() {
  await harness.dispatch((_dispatch, _getState, { flushStorage }) => flushStorage());
  return AsyncStorage.getItem("persist:positions");
}

test("the last position survives an offline restart", async () => {
  receivePosition(-5);
  const lastPosition = receivePosition(0);
  harness.setOnline(false);

  await harness.restart();

  expect(getPosition()).toEqual(lastPosition);
});

test("a position soon after a stored one causes no write", async () => {
  receivePosition(-5);
  const storedPositions = await readStoredPositions();

  receivePosition(0);

  expect(await readStoredPositions()).toBe(storedPositions);
});

test("a position over 30 s after the stored one replaces it", async () => {
  receivePosition(-35);

  const { recordedAt } = receivePosition(0);

  expect(await readStoredPositions()).toContain(recordedAt);
});

test("leaving the app writes the last position without waiting for a timer", async () => {
  receivePosition(-5);
  const { recordedAt } = receivePosition(0);

  harness.setForeground(false);

  expect(await AsyncStorage.getItem("persist:positions")).toContain(recordedAt);
});

test("a position that is over a day old is dropped at launch", async () => {
  receivePosition(-25 * 3600);

  await harness.restart();

  expect(getPosition()).toBeNull();
});
