import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import {
  buildDriverPosition,
  buildRiderRide,
  buildTime,
} from "../../../../dev/testing/rideFactories";
import { publishRide, serveRide } from "../../../../dev/testing/rideScripts";
import Text from "../../../components/Text";
import { playHaptic } from "../../../services/haptics";

jest.mock("../../../services/haptics");
jest.mock("../../../components/Text", () =>
  jest.fn(jest.requireActual("../../../components/Text").default),
);

const harness = setUpAppHarness();

async function startWithRide(stage, overrides) {
  serveRide(harness.server, buildRiderRide(stage, overrides));
  await harness.startSignedIn();
  await screen.findByLabelText("Plate M 482913");
}

async function startWithReceipt(overrides) {
  await startWithRide("in_progress");
  publishRide(harness.server, buildRiderRide("completed", overrides));
  await screen.findByText("You've arrived");
}

async function restartOffline(storageKey, storedText) {
  await waitFor(async () => expect(await AsyncStorage.getItem(storageKey)).toContain(storedText));
  await harness.setOnline(false);
  await harness.restartApp();
}

function emitPosition(offsetSeconds, overrides) {
  const position = buildDriverPosition({ recordedAt: buildTime(offsetSeconds), ...overrides });
  harness.server.emitEvent("driver:location", position);
}

test("a late ride:update does not revert the ride's state", async () => {
  await startWithRide("in_progress");

  harness.server.emitEvent("ride:update", buildRiderRide("accepted"));
  emitPosition(5, { etaSeconds: 420 });

  await screen.findByLabelText("Arriving in 7 min");
  expect(screen.getByText("You're on your way")).toBeOnTheScreen();
});

test("a late driver:location does not move the marker backwards", async () => {
  await startWithRide("accepted");

  emitPosition(10, { lat: 33.8941 });
  emitPosition(5, { lat: 33.8931 });
  publishRide(harness.server, buildRiderRide("arriving"));

  await screen.findByText("Your tuk-tuk is here");
  expect(screen.getAllByTestId("marker").map(({ props }) => props.coordinate.lat)).toContain(
    33.8941,
  );
});

test("a location event re-renders only the marker, the current leg and the ETA", async () => {
  const { map } = harness.services;
  Object.keys(map).forEach((componentName) => jest.spyOn(map, componentName));
  await startWithRide("accepted");
  let etaMinutes = 3;

  // A response to a startup request can invalidate a measurement, which is then repeated.
  await waitFor(async () => {
    jest.clearAllMocks();
    etaMinutes += 1;

    emitPosition(etaMinutes, { etaSeconds: etaMinutes * 60 });

    await screen.findByLabelText(`Arriving in ${etaMinutes} min`);
    expect(Text.mock.calls.map(([props]) => props.children)).toEqual([etaMinutes, "min"]);
    expect(map.Marker).toHaveBeenCalledTimes(1);
    expect(map.MapView).not.toHaveBeenCalled();
    // The current leg is a line and its casing.
    expect(map.Polyline).toHaveBeenCalledTimes(2);
  });
});

test("the current leg's line starts at the driver's position", async () => {
  const drawLine = jest.spyOn(harness.services.map, "Polyline");
  const route = [33.89, 33.893, 33.896].map((lat) => ({ lat, lng: 35.48 }));
  await startWithRide("in_progress", { route });

  emitPosition(5, { lat: 33.894, lng: 35.48, etaSeconds: 60 });

  await screen.findByLabelText("Arriving in 1 min");
  const [{ coordinates }] = drawLine.mock.lastCall;
  expect(coordinates.map(({ lat }) => lat)).toEqual([expect.closeTo(33.894, 5), 33.896]);
});

test("going back from Help returns to the ride", async () => {
  await startWithRide("in_progress");
  fireEvent.press(screen.getByText("Help"));
  await screen.findByText("How can we help?");

  fireEvent.press(screen.getByLabelText("Back"));

  expect(await screen.findByText("You're on your way")).toBeOnTheScreen();
});

test("a stale position shows its age", async () => {
  await startWithRide("accepted", {
    driverPosition: buildDriverPosition({ recordedAt: buildTime(-130) }),
  });

  expect(screen.getByText("Position updated 2 minutes ago")).toBeOnTheScreen();
});

test("the driver's arrival plays a haptic", async () => {
  await startWithRide("accepted");
  playHaptic.mockClear();

  publishRide(harness.server, buildRiderRide("arriving"));

  await waitFor(() => expect(playHaptic.mock.calls).toEqual([["success"]]));
});

test("Call opens the dialer with the driver's number", async () => {
  await startWithRide("accepted");

  fireEvent.press(screen.getByText("Call"));

  expect(harness.services.links.openDialer).toHaveBeenCalledWith("+96170111222");
});

test("a reconnected socket refetches the ride", async () => {
  await startWithRide("accepted");
  serveRide(harness.server, buildRiderRide("arriving"));

  harness.server.dropSockets();

  expect(await screen.findByText("Your tuk-tuk is here")).toBeOnTheScreen();
});

test("a completion that was missed offline opens the receipt", async () => {
  await startWithRide("in_progress");
  await harness.setOnline(false);
  serveRide(harness.server, buildRiderRide("completed"));

  await harness.setOnline(true);

  expect(await screen.findByText("You've arrived")).toBeOnTheScreen();
});

test("an overdue request returns to the picker without an event", async () => {
  await startWithRide("requested", { offerExpiresAt: buildTime() });

  serveRide(harness.server, buildRiderRide("expired"));

  expect(await screen.findByText(/Karim didn't answer in time/)).toBeOnTheScreen();
});

test("a confirmed cancellation closes the ride", async () => {
  await startWithRide("accepted");
  harness.server.setResponse("POST /rides/ride-1/cancel", () =>
    serveRide(harness.server, buildRiderRide("cancelled")),
  );

  fireEvent.press(screen.getByText("Cancel"));
  fireEvent.press(await screen.findByText("Cancel ride"));

  await screen.findByText("Your ride is cancelled.");
  expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
});

test("a restart while offline shows the PIN", async () => {
  await startWithRide("accepted");

  await restartOffline("persist:rides", "accepted");

  expect(await screen.findByLabelText("Your ride PIN is 4 8 0 7")).toBeOnTheScreen();
});

test("a restart returns to a receipt that was not closed", async () => {
  await startWithReceipt();

  await restartOffline("persist:rides", "completed");

  expect(await screen.findByText("You've arrived")).toBeOnTheScreen();
});

test("the history is available after a restart while offline", async () => {
  await startWithReceipt();
  fireEvent.press(screen.getByText("Done"));
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("persist:api")).toContain("completed"),
  );
  await restartOffline("persist:rides", '"currentRideId":"null"');

  fireEvent.press(await screen.findByText("My rides", { includeHiddenElements: true }));

  expect(await screen.findByText("Completed")).toBeOnTheScreen();
});

test("the receipt says when the estimate was charged", async () => {
  await startWithReceipt({ distanceSource: "estimate" });

  expect(screen.getByText(/so the estimate was charged/)).toBeOnTheScreen();
});

test("only the last chosen rating is sent", async () => {
  await startWithReceipt();
  harness.server.setResponse(
    "POST /rides/ride-1/rating",
    buildRiderRide("completed", { rating: 5 }),
  );

  fireEvent.press(screen.getByLabelText("1 star"));
  fireEvent.press(screen.getByLabelText("5 stars"));
  fireEvent.press(screen.getByText("Send rating"));

  await screen.findByText("Thanks for rating your ride.");
  expect(harness.server.getRequests("POST /rides/ride-1/rating")).toMatchObject([
    { body: { rating: 5 } },
  ]);
});
