import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { openMenuEntry } from "../../../../dev/testing/controls";
import { DRIVER_USER } from "../../../../dev/testing/driverFactories";
import { buildPage, buildUser } from "../../../../dev/testing/factories";
import { buildRiderRide, buildTime } from "../../../../dev/testing/rideFactories";

const harness = setUpAppHarness();

test.each([
  ["in_progress", "rider", "You left", buildUser()],
  ["in_progress", "driver", "Rider left", DRIVER_USER],
  ["completed", "rider", "Completed", buildUser()],
])("a left ride that is %s is listed for its %s as %p", async (state, _role, status, user) => {
  const ride = buildRiderRide(state, { riderLeftAt: buildTime() });
  harness.server.setResponse("GET /rides", buildPage([ride]));
  await harness.startSignedIn(user);

  openMenuEntry("My rides");

  expect(await screen.findByText(status)).toBeOnTheScreen();
});

test("a ride in progress is listed as under way", async () => {
  harness.server.setResponse("GET /rides", buildPage([buildRiderRide("in_progress")]));
  await harness.startSignedIn(buildUser());

  openMenuEntry("My rides");

  expect(await screen.findByText("Under way")).toBeOnTheScreen();
});
