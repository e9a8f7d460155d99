import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../dev/testing/appHarness";
import { serveBooking } from "../../dev/testing/bookingScripts";
import { openMenuEntry, tapText } from "../../dev/testing/controls";
import { buildDriverState, DRIVER_USER } from "../../dev/testing/driverFactories";
import { buildPage, buildUser } from "../../dev/testing/factories";
import { buildGift, PICKUP_STORE } from "../../dev/testing/rewardFactories";
import { buildRiderRide } from "../../dev/testing/rideFactories";
import { serveRide } from "../../dev/testing/rideScripts";

const harness = setUpAppHarness();

test("opening the Gifts tab shows the current stock", async () => {
  harness.server.setResponse("GET /gifts", buildPage([buildGift()]));
  await harness.startSignedIn();
  openMenuEntry("Points and gifts");
  await tapText("Gifts");
  await screen.findByText("Coffee cup");
  await tapText("Points");
  harness.server.setResponse("GET /gifts", buildPage([buildGift({ stock: 0 })]));

  await tapText("Gifts");

  expect(await screen.findByText("Out of stock")).toBeOnTheScreen();
});

test("the scanner shows the store to which its user has been moved", async () => {
  const user = buildUser({ roles: ["rider", "counter"] });
  const cameraPermission = [{ status: "denied" }, jest.fn(), jest.fn()];
  harness.services.scanner = { useCameraPermissions: () => cameraPermission };
  harness.server.setResponse("GET /counter/store", PICKUP_STORE);
  await harness.startSignedIn(user);
  await screen.findByText(PICKUP_STORE.name);
  harness.server.setResponse("GET /counter/store", { ...PICKUP_STORE, name: "Port Bakery" });

  harness.server.emitEvent("user:update", user);

  expect(await screen.findByText("Port Bakery")).toBeOnTheScreen();
});

test("a reopened ride no longer names a driver who has deleted their account", async () => {
  serveBooking(harness.server);
  const ride = serveRide(harness.server, buildRiderRide("completed"));
  await harness.startSignedIn();
  harness.server.emitEvent("ride:update", ride);
  serveRide(harness.server, { ...ride, driver: { ...ride.driver, name: null } });
  openMenuEntry("My rides");

  await tapText("Completed");

  expect(await screen.findByText("Driver")).toBeOnTheScreen();
});

test("the earnings of an earlier day are replaced with today's", async () => {
  const date = new Date().toLocaleDateString("en-CA", { timeZone: "Asia/Beirut" });
  const earnings = { date, cashLbp: 0, rideCount: 0, deliveryCount: 0 };
  harness.server.setResponse("GET /driver/earnings/today", { ...earnings, date: "2024-03-14" });
  harness.server.setResponse("GET /driver/state", buildDriverState());
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  await harness.startSignedIn(DRIVER_USER);
  await screen.findByText(/^14 Mar 2024 · /);
  harness.server.setResponse("GET /driver/earnings/today", earnings);

  // Runs the minute timers now. The scripted server needs real timers, so they cannot be faked.
  for (const [tick, intervalMs] of setIntervalSpy.mock.calls) if (intervalMs === 60_000) tick();

  expect(await screen.findByText(/^Today · /)).toBeOnTheScreen();
});

test("the driver picker shows a failed search as an error, and not as an empty list", async () => {
  serveBooking(harness.server);
  harness.server.setResponse("GET /drivers/nearby", buildPage());
  await harness.startSignedIn();
  await tapText("Work");
  await screen.findByText("220,000 LBP");
  await tapText("Choose a driver");
  await screen.findByText("No tuk-tuks nearby");
  harness.server.setErrorResponse("GET /drivers/nearby", 503, "service_unavailable");

  await tapText("Try again");

  expect(await screen.findByText(/Zammour is briefly unavailable/)).toBeOnTheScreen();
  expect(screen.queryByText("No tuk-tuks nearby")).toBeNull();
});
