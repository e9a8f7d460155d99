import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { tapText } from "../../../../dev/testing/controls";
import { buildRiderRide, buildTime } from "../../../../dev/testing/rideFactories";
import { publishRide, serveRide } from "../../../../dev/testing/rideScripts";
import { startWithRide } from "../../../../dev/testing/riderActions";

const harness = setUpAppHarness();

test("a confirmed cancellation closes the ride", async () => {
  await startWithRide(harness, "accepted");
  harness.server.setResponse("POST /rides/ride-1/cancel", () =>
    serveRide(harness.server, buildRiderRide("cancelled", { acceptedAt: buildTime() })),
  );

  await tapText("Cancel");
  await tapText("Cancel ride");

  await screen.findByText("Your ride is cancelled.");
  expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
});

test("the cancellation dialog closes when the request expires", async () => {
  await startWithRide(harness, "requested");
  await tapText("Cancel request");
  await screen.findByText("Cancel this ride?");

  publishRide(harness.server, buildRiderRide("expired"));

  // An open sheet would hide the picker's notice from this query.
  expect(await screen.findByText(/Karim didn't answer in time/)).toBeOnTheScreen();
});

test("the cancellation dialog stays open when the driver accepts", async () => {
  await startWithRide(harness, "requested");
  await tapText("Cancel request");

  publishRide(harness.server, buildRiderRide("accepted"));

  expect(await screen.findByText(/Karim has accepted.*Cancelling is free/)).toBeOnTheScreen();
});

test("the cancellation dialog withdraws its offer when the trip starts", async () => {
  await startWithRide(harness, "arriving");
  await tapText("Cancel");

  publishRide(harness.server, buildRiderRide("in_progress"));

  await screen.findByText("The trip has started");
  expect(screen.queryByText(/Cancelling is free/)).toBeNull();
});
