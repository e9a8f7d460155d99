import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { serveBooking } from "../../../../dev/testing/bookingScripts";
import { tapText } from "../../../../dev/testing/controls";
import { buildRiderRide, buildTime } from "../../../../dev/testing/rideFactories";
import { publishRide, serveRide } from "../../../../dev/testing/rideScripts";

const SEARCH = { searchId: "search-1" };

const harness = setUpAppHarness();

function buildSecondRide(stage) {
  const ride = buildRiderRide(stage, { ...SEARCH, id: "ride-2", createdAt: buildTime(1) });
  return { ...ride, driver: { ...ride.driver, name: "Rana Saab" } };
}

function buildPassedRide() {
  return buildRiderRide("expired", { ...SEARCH, nextRideId: "ride-2" });
}

beforeEach(async () => {
  serveBooking(harness.server);
  serveRide(harness.server, buildRiderRide("requested", SEARCH));
  await harness.startSignedIn();
  await screen.findByText("Cancel request");
});

test("the cancellation dialog follows the search to its next driver", async () => {
  await tapText("Cancel request");

  publishRide(harness.server, buildSecondRide("requested"));
  harness.server.emitEvent("ride:update", buildPassedRide());

  expect(await screen.findByText(/Rana hasn't answered yet/)).toBeOnTheScreen();
});

test("a search that ran its course offline opens the receipt of its last ride", async () => {
  await harness.setOnline(false);
  serveRide(harness.server, buildPassedRide());
  serveRide(harness.server, buildSecondRide("completed"));

  await harness.setOnline(true);

  expect(await screen.findByText("Paid in cash to Rana")).toBeOnTheScreen();
});

test("a search without further drivers returns to the picker", async () => {
  publishRide(harness.server, buildRiderRide("expired", SEARCH));

  expect(await screen.findByText(/nobody could take your ride/)).toBeOnTheScreen();
});
