import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { tapText } from "../../../dev/testing/controls";
import {
  buildDriverProfile,
  buildDriverState,
  DRIVER_USER,
} from "../../../dev/testing/driverFactories";
import { buildUser, CONFIG } from "../../../dev/testing/factories";
import { buildDriverRide, buildRiderRide } from "../../../dev/testing/rideFactories";
import { waitForRunningQueries } from "../../../dev/testing/runningQueries";
import packageJson from "../../../package.json";

const TITLE = "Time to update Zammour";
const STORE_URLS = { ios: "https://ios.example/zammour", android: "https://play.example/zammour" };

const harness = setUpAppHarness();

async function startWithMinimum(minimumAppVersion, user = buildUser()) {
  harness.server.setResponse("GET /config", {
    ...CONFIG,
    minimumAppVersion,
    appStoreUrl: STORE_URLS.ios,
    playStoreUrl: STORE_URLS.android,
  });
  harness.server.setResponse("GET /me", user);
  await harness.services.tokenStorage.saveToken("session-token");
  await harness.startApp();
}

test.each([packageJson.version, "0.99.99"])("a minimum of %s opens the app", async (version) => {
  await startWithMinimum(version);

  expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
});

test("versions are compared as numbers", async () => {
  await startWithMinimum(packageJson.version.replace(/\.\d+/, ".100"));

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test("the update button opens this platform's store", async () => {
  await startWithMinimum("99.0.0");

  await tapText("Update Zammour");

  expect(harness.services.links.openUrl).toHaveBeenCalledWith(STORE_URLS[Platform.OS]);
});

test("the update screen keeps SOS", async () => {
  await startWithMinimum("99.0.0");
  await screen.findByText(TITLE);

  fireEvent.press(screen.getByText("SOS"));

  expect(await screen.findByText("140")).toBeOnTheScreen();
});

test("a rider keeps the app during a ride", async () => {
  const ride = buildRiderRide("accepted");
  harness.server.setResponse("GET /rides/active", { ride });
  harness.server.setResponse(`GET /rides/${ride.id}`, ride);

  await startWithMinimum("99.0.0");
  await screen.findAllByLabelText("Open menu", { includeHiddenElements: true });
  await waitForRunningQueries();

  expect(screen.queryByText(TITLE)).toBeNull();
});

test("a driver keeps the app during a ride", async () => {
  const driverState = buildDriverState({ ride: buildDriverRide("accepted") });
  harness.server.setResponse("GET /driver/state", driverState);

  await startWithMinimum("99.0.0", DRIVER_USER);
  await screen.findAllByLabelText("Open menu", { includeHiddenElements: true });
  await waitForRunningQueries();

  expect(screen.queryByText(TITLE)).toBeNull();
});

test("a driver without a job is taken offline", async () => {
  const profile = buildDriverProfile({ status: "online" });
  harness.server.setResponse("GET /driver/state", buildDriverState({ profile }));

  await startWithMinimum("99.0.0", DRIVER_USER);

  await waitFor(() =>
    expect(harness.server.getRequests("PUT /driver/status")).toMatchObject([
      { body: { status: "offline" } },
    ]),
  );
});
