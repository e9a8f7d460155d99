import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { tapText } from "../../../dev/testing/controls";
import { buildDriverState, DRIVER_USER } from "../../../dev/testing/driverFactories";
import { buildDriverRide, buildTime } from "../../../dev/testing/rideFactories";

const DROPOFF_ROUTE = "POST /rides/ride-1/dropoff";
// The fake location service reports the pickup. This destination is 220 m from it.
const NEAR_DESTINATION = { dropLat: 33.8939, dropLng: 35.4822 };

const harness = setUpAppHarness();

beforeEach(() => harness.server.setResponse(DROPOFF_ROUTE, buildDriverRide("dropped_off")));

function startWithRide(stage, overrides) {
  const ride = buildDriverRide(stage, overrides);
  harness.server.setResponse("GET /driver/state", buildDriverState({ ride }));
  return harness.startSignedIn(DRIVER_USER);
}

test("the estimate before the arrival also shows dollars", async () => {
  await startWithRide("in_progress", { estFareLbp: 250_000, lbpPerUsd: 89_500 });

  expect(await screen.findByText(/Estimate 250,000.+≈ \$2\.80/)).toBeOnTheScreen();
});

test("Arrived near the destination fixes the fare without a question", async () => {
  await startWithRide("in_progress", NEAR_DESTINATION);

  await tapText("Arrived");

  expect(await screen.findByText("Collect in cash")).toBeOnTheScreen();
});

test("Arrived far from the destination sends nothing unless confirmed", async () => {
  await startWithRide("in_progress");
  await tapText("Arrived");
  await screen.findByText(/GPS shows you 3\.6/);

  await tapText("Keep driving");

  await waitFor(() => expect(screen.queryByText("Keep driving")).toBeNull());
  expect(harness.server.getRequests(DROPOFF_ROUTE)).toEqual([]);
});

test("a drop-off is undone on the server", async () => {
  const resumedRide = buildDriverRide("in_progress", { version: 9 });
  harness.server.setResponse("POST /rides/ride-1/resume", resumedRide);
  await startWithRide("dropped_off");

  await tapText("Resume trip");

  expect(await screen.findByText("Trip in progress")).toBeOnTheScreen();
});

test("an offline arrival is undone without a connection", async () => {
  await startWithRide("in_progress", NEAR_DESTINATION);
  await screen.findByText("Arrived");
  await harness.setOnline(false);
  await tapText("Arrived");

  await tapText("Resume trip");

  expect(await screen.findByText("Trip in progress")).toBeOnTheScreen();
});

test("a ride that the rider left cannot be continued", async () => {
  await startWithRide("dropped_off", { riderLeftAt: buildTime() });

  expect(await screen.findByText("The rider has left the ride")).toBeOnTheScreen();
  expect(screen.queryByText("Resume trip")).toBeNull();
});

describe("an offline driver whose rider has left", () => {
  beforeEach(async () => {
    const completedRide = buildDriverRide("completed", { finalFareLbp: 100_000 });
    harness.server.setResponse("POST /rides/ride-1/complete", completedRide);
    await startWithRide("in_progress", NEAR_DESTINATION);
    await screen.findByText("Arrived");
    await harness.setOnline(false);
    harness.server.setResponse("GET /driver/state", buildDriverState());
    await tapText("Arrived");
  });

  test("sees the amount labelled as an estimate", async () => {
    expect(await screen.findByText("Collect in cash (estimate)")).toBeOnTheScreen();
  });

  test("is not told that the estimate was collected", async () => {
    await tapText("Complete, cash collected");

    expect(await screen.findByText("Ride completed.")).toBeOnTheScreen();
  });

  test("sees the final fare from reconnection until closing its notice", async () => {
    await tapText("Complete, cash collected");
    await harness.setOnline(true);
    const notice = await screen.findByText(/final fare: 100,000/);

    fireEvent.press(screen.getByLabelText("Close"));

    expect(notice).not.toBeOnTheScreen();
  });
});
