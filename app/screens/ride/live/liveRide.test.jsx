import { screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { buildNearbyDriver } from "../../../../dev/testing/bookingScripts";
import { tapText } from "../../../../dev/testing/controls";
import { buildPage } from "../../../../dev/testing/factories";
import {
  buildDriverLocationEvent,
  buildDriverPosition,
  buildMessage,
  buildRiderRide,
  buildTime,
} from "../../../../dev/testing/rideFactories";
import { publishRide, serveRide } from "../../../../dev/testing/rideScripts";
import { tapLabel, restartOffline, startWithRide } from "../../../../dev/testing/riderActions";
import { waitForRunningQueries } from "../../../../dev/testing/runningQueries";
import MapScreen from "../../../components/screen/MapScreen";
import Text from "../../../components/text/Text";
import { playHaptic } from "../../../services/haptics";

jest.mock("../../../services/haptics");
jest.mock("../../../components/text/Text", () =>
  jest.fn(jest.requireActual("../../../components/text/Text").default),
);

const harness = setUpAppHarness();

function emitPosition(offsetSeconds, overrides) {
  const payload = buildDriverLocationEvent({ recordedAt: buildTime(offsetSeconds), ...overrides });
  harness.server.emitEvent("driver:location", payload);
}

test("a late ride:update does not revert the ride's state", async () => {
  await startWithRide(harness, "in_progress");

  harness.server.emitEvent("ride:update", buildRiderRide("accepted"));
  emitPosition(5, { etaSeconds: 420 });

  await screen.findByLabelText("Arriving in 7 min");
  expect(screen.getByText("You're on your way")).toBeOnTheScreen();
});

test.each([
  ["questioned by a recent distant fix", 0, /^GPS shows the tuk-tuk 7\d0\sm from the pickup$/],
  ["not questioned by a stale fix", -60, "Check the plate before you get in"],
])("an arrival is %s", async (_case, offsetSeconds, expectedText) => {
  await startWithRide(harness, "requested");
  const driverPosition = buildDriverPosition({ recordedAt: buildTime(offsetSeconds) });

  publishRide(harness.server, buildRiderRide("arriving", { driverPosition }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a late driver:location does not move the marker backwards", async () => {
  await startWithRide(harness, "accepted");

  emitPosition(10, { lat: 33.8941 });
  emitPosition(5, { lat: 33.8931 });
  publishRide(harness.server, buildRiderRide("arriving"));

  await screen.findByText("Your driver reports arriving");
  expect(screen.getAllByTestId("marker").map(({ props }) => props.coordinate.lat)).toContain(
    33.8941,
  );
});

test("a location event re-renders only the marker, the current leg and the ETA", async () => {
  const { map } = harness.services;
  Object.keys(map).forEach((componentName) => jest.spyOn(map, componentName));
  await startWithRide(harness, "accepted");
  // The first event shows that the socket has connected, which refetches the active queries.
  emitPosition(5, { etaSeconds: 240 });
  await screen.findByLabelText("Arriving in 4 min");
  await waitForRunningQueries();
  jest.clearAllMocks();

  emitPosition(10, { etaSeconds: 300 });

  await screen.findByLabelText("Arriving in 5 min");
  expect(Text.mock.calls.map(([props]) => props.variant)).toEqual(["amount", "unit"]);
  expect(map.Marker).toHaveBeenCalledTimes(1);
  expect(map.MapView).not.toHaveBeenCalled();
  expect(map.Polyline).toHaveBeenCalledTimes(1);
});

test("the current leg's line starts at the driver's position", async () => {
  const drawLine = jest.spyOn(harness.services.map, "Polyline");
  const route = [33.89, 33.893, 33.896].map((lat) => ({ lat, lng: 35.48 }));
  await startWithRide(harness, "in_progress", { route });

  emitPosition(5, { lat: 33.894, lng: 35.48, etaSeconds: 60 });

  await screen.findByLabelText("Arriving in 1 min");
  const [{ coordinates }] = drawLine.mock.lastCall;
  expect(coordinates.map(({ lat }) => lat)).toEqual([expect.closeTo(33.894, 5), 33.896]);
});

test("going back from Help returns to the ride", async () => {
  await startWithRide(harness, "in_progress");
  await tapText("Help");
  await screen.findByText("How can we help?");

  await tapLabel("Back");

  expect(await screen.findByText("You're on your way")).toBeOnTheScreen();
});

test("the drop-off changes the contentKey that expands a collapsed sheet", async () => {
  await startWithRide(harness, "in_progress");
  const getContentKey = () => screen.UNSAFE_getAllByType(MapScreen).at(-1).props.contentKey;
  const initialKey = getContentKey();

  publishRide(harness.server, buildRiderRide("dropped_off"));

  await screen.findByText("Time to pay");
  expect(getContentKey()).not.toBe(initialKey);
});

test("a stale position shows its age", async () => {
  await startWithRide(harness, "accepted", {
    driverPosition: buildDriverPosition({ recordedAt: buildTime(-130) }),
  });

  expect(screen.getByText("Position updated 2 minutes ago")).toBeOnTheScreen();
});

test("the driver's arrival plays a haptic", async () => {
  await startWithRide(harness, "accepted");
  playHaptic.mockClear();

  publishRide(harness.server, buildRiderRide("arriving"));

  await waitFor(() => expect(playHaptic.mock.calls).toEqual([["success"]]));
});

test("Call opens the dialer with the driver's number", async () => {
  await startWithRide(harness, "accepted");

  await tapText("Call");

  expect(harness.services.links.openDialer).toHaveBeenCalledWith("+96170111222");
});

test("a reconnected socket refetches the ride", async () => {
  await startWithRide(harness, "accepted");
  serveRide(harness.server, buildRiderRide("arriving"));

  harness.server.dropSockets();

  expect(await screen.findByText("Your tuk-tuk is here")).toBeOnTheScreen();
});

test("a completion that was missed offline opens the receipt", async () => {
  await startWithRide(harness, "in_progress");
  await harness.setOnline(false);
  serveRide(harness.server, buildRiderRide("completed"));

  await harness.setOnline(true);

  expect(await screen.findByText("Paid in cash to Karim")).toBeOnTheScreen();
});

test("an overdue request returns to the picker without an event", async () => {
  await startWithRide(harness, "requested", { offerExpiresAt: buildTime() });

  serveRide(harness.server, buildRiderRide("expired"));

  expect(await screen.findByText(/Karim didn't answer in time/)).toBeOnTheScreen();
});

test("a restart while offline shows the PIN", async () => {
  await startWithRide(harness, "accepted");

  await restartOffline(harness, "persist:rides", "accepted");

  expect(await screen.findByLabelText("Your ride PIN is 4 8 0 7")).toBeOnTheScreen();
});

test("a driver who declined is listed after the others", async () => {
  const drivers = [buildNearbyDriver(), buildNearbyDriver({ id: "user-3", name: "Rana Saab" })];
  harness.server.setResponse("GET /drivers/nearby", buildPage(drivers));
  await startWithRide(harness, "requested");

  publishRide(
    harness.server,
    buildRiderRide("cancelled", { cancelledBy: "driver", cancelReason: "declined" }),
  );

  await screen.findByText("Rana");
  expect(screen.getAllByText(/^(Karim|Rana)$/)[0]).toHaveTextContent("Rana");
});

test("one tap leaves a silent driver for the picker", async () => {
  const nextDriver = buildNearbyDriver({ id: "user-3", name: "Rana Saab" });
  harness.server.setResponse("GET /drivers/nearby", buildPage([nextDriver]));
  harness.server.setResponse(
    "POST /rides/ride-1/release-driver",
    buildRiderRide("cancelled", { cancelReason: "driver_silent" }),
  );
  await startWithRide(harness, "requested");
  publishRide(harness.server, buildRiderRide("accepted", { driverSilentSince: buildTime(-300) }));

  await tapText("Choose another driver");

  expect(await screen.findByText(/We lost contact with Karim/)).toBeOnTheScreen();
  expect(await screen.findByText("Rana")).toBeOnTheScreen();
});

describe("a minimised ride", () => {
  beforeEach(async () => {
    await startWithRide(harness, "accepted");
    await tapLabel("Back");
    await screen.findByText("Back to your ride");
  });

  test("reopens from Home", async () => {
    await tapText("Back to your ride");

    expect(await screen.findByText("Your ride PIN")).toBeOnTheScreen();
  });

  test("shows its unread messages on Home", async () => {
    harness.server.emitEvent("chat:message", buildMessage(1));

    expect(await screen.findByLabelText("1 unread message")).toBeOnTheScreen();
  });
});

describe("a toast", () => {
  test("tells a rider in the chat that the driver has arrived", async () => {
    await startWithRide(harness, "accepted");
    await tapText("Chat");

    publishRide(harness.server, buildRiderRide("arriving"));

    expect(await screen.findByText("Your tuk-tuk is here")).toBeOnTheScreen();
  });

  test("does not repeat the live ride's heading", async () => {
    await startWithRide(harness, "accepted");

    await restartOffline(harness, "persist:rides", "accepted");

    await screen.findByText("Your ride PIN");
    expect(screen.getAllByText("Karim is on the way")).toHaveLength(1);
  });

  test("shows the driver's message outside the chat", async () => {
    await startWithRide(harness, "accepted");

    harness.server.emitEvent("chat:message", buildMessage(1));

    expect(await screen.findByText("Karim: Message 1")).toBeOnTheScreen();
  });

  test("shortens a long message", async () => {
    await startWithRide(harness, "accepted");

    harness.server.emitEvent("chat:message", buildMessage(1, { body: "a".repeat(500) }));

    expect(await screen.findByText(/^Karim: a{60}…$/)).toBeOnTheScreen();
  });
});
