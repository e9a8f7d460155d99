import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildCourierDelivery } from "../../../dev/testing/deliveryFactories";
import { buildDriverState, DRIVER_USER } from "../../../dev/testing/driverFactories";
import { buildDriverRide } from "../../../dev/testing/rideFactories";

const harness = setUpAppHarness();

// `route` starts north of the phone's position and leads north, so trimRoute keeps all of it.
const reroute = {
  route: [33.95, 33.99].map((lat) => ({ lat, lng: 35.6 })),
  distanceKm: 7.3,
  durationSeconds: 1020,
};

test.each([
  ["ride", { ride: buildDriverRide("in_progress", { reroute }) }],
  ["delivery", { delivery: buildCourierDelivery({ state: "picked_up", reroute }) }],
])("the time and distance left on a %s are those of the recalculated route", async (_, job) => {
  harness.server.setResponse("GET /driver/state", buildDriverState(job));

  await harness.startSignedIn(DRIVER_USER);

  expect(await screen.findByText("17 min")).toBeOnTheScreen();
  expect(screen.getByText("7.3 km")).toBeOnTheScreen();
});
