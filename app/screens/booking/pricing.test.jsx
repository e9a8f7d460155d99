import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { serveBooking } from "../../../dev/testing/bookingScripts";
import { tapText } from "../../../dev/testing/controls";
import { CONFIG, PAUSED_CONFIG } from "../../../dev/testing/factories";
import { buildRiderRide } from "../../../dev/testing/rideFactories";
import { serveRide } from "../../../dev/testing/rideScripts";
import { ApiError } from "../../../dev/testing/scriptedServer";

const HIGHER_FARE = { estFareLbp: 250_000, maxFareLbp: 325_000 };

const harness = setUpAppHarness();

beforeEach(() => serveBooking(harness.server));

async function openEstimate() {
  await harness.startSignedIn();
  await screen.findByText("1 tuk-tuk near you");
  await tapText("Work");
  await screen.findByText(/Never more than/);
}

function raiseTariff() {
  const { server } = harness;
  const ride = buildRiderRide("requested", { ...HIGHER_FARE, lbpPerUsd: 89_500 });
  server.setResponse("POST /estimates", ride);
  server.setResponse("POST /rides", ({ body }) => {
    if (body.shownFare.estFareLbp < ride.estFareLbp) {
      throw new ApiError(409, "fare_changed", HIGHER_FARE);
    }
    return serveRide(server, ride);
  });
  server.emitEvent("config:update", CONFIG);
}

async function requestAfterRaise() {
  await openEstimate();
  await tapText("Choose a driver");
  await screen.findByText("Request the nearest");
  raiseTariff();
  await screen.findByText("250,000 LBP");
  await tapText("Request the nearest");
}

test("an open estimate follows a change of the tariff and the dollar rate", async () => {
  await openEstimate();

  raiseTariff();

  expect(await screen.findByText("250,000 LBP")).toBeOnTheScreen();
  expect(screen.getByText(/≈ \$2\.80/)).toBeOnTheScreen();
});

test("a fare that rose while choosing a driver is shown, and not booked", async () => {
  await requestAfterRaise();

  expect(await screen.findByText(/The fare is now 250,000 LBP \(.≈ \$2\.80/)).toBeOnTheScreen();
});

test("a second request accepts the changed fare", async () => {
  await requestAfterRaise();
  await screen.findByText(/The fare is now 250,000 LBP/);

  await tapText("Request the nearest");

  expect(await screen.findByText("Cancel request")).toBeOnTheScreen();
});

test("a pause shows its message and disables booking", async () => {
  await openEstimate();

  harness.server.emitEvent("config:update", PAUSED_CONFIG);

  expect(await screen.findByText("Back after the storm.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose a driver" })).toBeDisabled();
});

test("a pause reaches a rider who is choosing a driver", async () => {
  await openEstimate();
  await tapText("Choose a driver");
  await screen.findByText("Request the nearest");

  harness.server.emitEvent("config:update", PAUSED_CONFIG);

  expect(await screen.findByText("Back after the storm.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Request the nearest" })).toBeDisabled();
});
