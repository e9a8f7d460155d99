import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { tapText } from "../../../dev/testing/controls";
import { buildCourierDelivery } from "../../../dev/testing/deliveryFactories";
import {
  buildDriverProfile,
  buildDriverState,
  buildOffer,
  DRIVER_USER,
} from "../../../dev/testing/driverFactories";
import { PAUSED_CONFIG } from "../../../dev/testing/factories";
import { buildDriverRide, buildTime } from "../../../dev/testing/rideFactories";

const harness = setUpAppHarness();

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((select) => select({ isVisible }));
}

beforeEach(() => setKeyboardVisible(false));

function startDriverApp(driverState) {
  harness.server.setResponse("GET /driver/state", buildDriverState(driverState));
  return harness.startSignedIn(DRIVER_USER);
}

async function startOffDuty(permissionOverrides) {
  const { getPermission } = harness.services.location;
  getPermission.mockResolvedValue({ ...(await getPermission()), ...permissionOverrides });
  await startDriverApp({ profile: buildDriverProfile({ status: "offline" }) });
}

async function arriveAtDestination() {
  await tapText("Arrived");
  await tapText("Yes, I've arrived");
  await screen.findByText(/^Collect in cash/);
}

async function completeJobOffline() {
  await harness.setOnline(false);
  await tapText("Complete, cash collected");
  await screen.findByText("Saved on this phone");
}

test("an idle driver is told that bookings are paused", async () => {
  harness.server.setResponse("GET /config", PAUSED_CONFIG);

  await startDriverApp();

  expect(await screen.findByText("Back after the storm.")).toBeOnTheScreen();
});

test("earnings that failed to load are not shown as zero", async () => {
  await startDriverApp();

  await screen.findByText("Waiting for requests");
  expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText("0 LBP")).toBeNull();
});

test("the app restarts with an earlier day's earnings, labelled with their date", async () => {
  const earnings = { date: "2024-03-14", cashLbp: 900_000, rideCount: 4, deliveryCount: 0 };
  harness.server.setResponse("GET /driver/earnings/today", earnings);
  await startDriverApp();
  await screen.findByText(/4 rides/);

  await harness.restartApp();

  expect(await screen.findByText("14 Mar 2024 · 4 rides, 0 deliveries")).toBeOnTheScreen();
});

test.each([
  ["denied", { status: "denied", canAskAgain: false }, /allow it while you use the app/],
  ["approximate", { isPrecise: false }, /Turn on precise location/],
  ["disabled", { isServiceEnabled: false }, /Turn on location in your phone's settings/],
])("%s location gives advice instead of going online", async (_problem, overrides, advice) => {
  await startOffDuty(overrides);

  fireEvent.press(await screen.findByLabelText("Online"));

  expect(await screen.findByText(advice)).toBeOnTheScreen();
  expect(harness.server.getRequests("PUT /driver/status")).toEqual([]);
});

test.each([
  ["approximate", { isPrecise: false }, "openAppSettings"],
  ["disabled", { isServiceEnabled: false }, "openLocationSettings"],
])("the notice of %s location opens its Settings page", async (_problem, overrides, linkName) => {
  await startOffDuty(overrides);

  fireEvent.press(await screen.findByText("Turn on"));

  expect(harness.services.links[linkName]).toHaveBeenCalledTimes(1);
});

test("a request gives the time, distance and address of the trip", async () => {
  await startDriverApp({ offer: buildOffer() });

  expect(await screen.findByText("11 min · 4.2 km trip")).toBeOnTheScreen();
  expect(screen.getByText("Sassine Square · Achrafieh")).toBeOnTheScreen();
});

test("a driver who is online on another phone can take over", async () => {
  harness.server.setResponse("PUT /driver/status", buildDriverProfile({ version: 2 }));
  await startDriverApp({ profile: buildDriverProfile({ drivingSessionId: "session-2" }) });

  await tapText("Use this phone");

  expect(await screen.findByText("Waiting for requests")).toBeOnTheScreen();
});

test("accepting without a connection says so", async () => {
  await startDriverApp({ offer: buildOffer() });
  await screen.findByText("Accept");
  await harness.setOnline(false);

  await tapText("Accept");

  expect(await screen.findByText(/Connect to the/)).toBeOnTheScreen();
});

test("a PIN lock is shown from the error response alone", async () => {
  const details = { lockedUntil: buildTime(120) };
  harness.server.setErrorResponse("POST /rides/ride-1/pin", 409, "pin_locked", details);
  await startDriverApp({ ride: buildDriverRide("arriving") });

  fireEvent.changeText(await screen.findByLabelText("Ride PIN"), "1234");
  fireEvent.press(screen.getByText("Start trip"));

  expect(await screen.findByText(/^Try again in \d:\d\d$/)).toBeOnTheScreen();
});

test("the open keyboard leaves only the PIN form in the sheet", async () => {
  setKeyboardVisible(true);

  await startDriverApp({ ride: buildDriverRide("arriving") });

  expect(await screen.findByText("Start trip")).toBeOnTheScreen();
  expect(screen.queryByText("Maya Khoury")).toBeNull();
  expect(screen.queryByText("Cancel ride")).toBeNull();
});

test("the fixed fare replaces the estimate as the amount to collect", async () => {
  await startDriverApp({ ride: buildDriverRide("dropped_off", { finalFareLbp: 245_000 }) });

  expect(await screen.findByText("245,000 LBP")).toBeOnTheScreen();
});

test("another screen of the drawer leads back to the current ride", async () => {
  await startDriverApp({ ride: buildDriverRide("accepted") });
  await screen.findByText("Go to the pickup");
  fireEvent.press(screen.getByText("Settings", { includeHiddenElements: true }));

  fireEvent.press(await screen.findByText("Back to your ride"));

  expect(await screen.findByText("Go to the pickup")).toBeOnTheScreen();
});

test("a courier is told when the store cancels", async () => {
  await startDriverApp({ delivery: buildCourierDelivery() });
  await screen.findByText("Picked up");

  harness.server.emitEvent("delivery:update", buildCourierDelivery({ state: "cancelled" }));

  expect(await screen.findByText("The store cancelled order 12")).toBeOnTheScreen();
});

test("a driver who tapped Arrived far from the pickup can still navigate to it", async () => {
  await startDriverApp({ ride: buildDriverRide("arriving", { pickupLat: 33.9, pickupLng: 35.5 }) });

  fireEvent.press(await screen.findByText("Navigate"));

  expect(harness.services.links.openDirections).toHaveBeenCalledWith(
    expect.objectContaining({ lat: 33.9, lng: 35.5 }),
  );
});

test("a driver at the pickup is not offered Navigate", async () => {
  await startDriverApp({ ride: buildDriverRide("arriving") });
  await screen.findByText("Cancel ride");

  await waitFor(() => expect(screen.queryByText("Navigate")).toBeNull());
});

test("a driver who arrives without a connection collects the estimate", async () => {
  await startDriverApp({ ride: buildDriverRide("in_progress") });
  await screen.findByText("Arrived");
  await harness.setOnline(false);

  await arriveAtDestination();

  expect(screen.getByText("220,000 LBP")).toBeOnTheScreen();
});

describe("after a drop-off request times out", () => {
  beforeEach(async () => {
    harness.server.setErrorResponse("POST /rides/ride-1/dropoff", 504, "service_unavailable");
    await startDriverApp({ ride: buildDriverRide("in_progress") });
    await tapText("Arrived");
    await tapText("Yes, I've arrived");
    await screen.findByText("Check the rider's screen");
  });

  test("the estimate is not stated as the amount to collect", () => {
    expect(screen.queryByText(/^Collect in cash/)).toBeNull();
  });

  test("the completion states no collected amount", async () => {
    await completeJobOffline();

    expect(await screen.findByText("Ride completed.")).toBeOnTheScreen();
  });
});

describe("a courier on the way to the customer", () => {
  beforeEach(() => {
    const delivery = buildCourierDelivery({ state: "picked_up", collectAmountLbp: 600_000 });
    return startDriverApp({ delivery });
  });

  test("can call the customer", async () => {
    fireEvent.press(await screen.findByLabelText("Call the customer"));

    expect(harness.services.links.openDialer).toHaveBeenCalledWith("+96170123456");
  });

  test("collects the sum of the fee and the goods", async () => {
    await arriveAtDestination();

    expect(screen.getByText("750,000 LBP")).toBeOnTheScreen();
  });

  test("is reminded of the store's cash after completing", async () => {
    await arriveAtDestination();

    await completeJobOffline();

    expect(screen.getByText("You hold 600,000 LBP")).toBeOnTheScreen();
  });

  test("leaves the failure form when an event ends the delivery", async () => {
    await tapText("Could not deliver");
    await screen.findByText("Cancel the delivery");
    fireEvent.changeText(screen.getByLabelText(/^Note for the store/), "Nobody is home");
    const delivery = buildCourierDelivery({ state: "cancelled", pickedUpAt: buildTime() });

    harness.server.emitEvent("delivery:update", delivery);

    expect(await screen.findByText("Return order 12 to")).toBeOnTheScreen();
  });
});
