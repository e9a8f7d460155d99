import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildPlace, serveBooking, WORK } from "../../../dev/testing/bookingScripts";
import { tapText } from "../../../dev/testing/controls";
import { buildPage } from "../../../dev/testing/factories";
import { POSITION } from "../../../dev/testing/fakeServices";
import { buildRiderRide } from "../../../dev/testing/rideFactories";
import { serveRide } from "../../../dev/testing/rideScripts";
import { restartOffline } from "../../../dev/testing/riderActions";

const HOME = {
  ...WORK,
  ...buildPlace("Hamra", POSITION),
  id: "place-2",
  kind: "home",
  note: "Blue gate",
};

const harness = setUpAppHarness();

beforeEach(() => {
  const { server } = harness;
  serveBooking(server);
  server.setResponse("GET /me/saved-places", buildPage([HOME, WORK]));
  server.setResponse("POST /rides", () => serveRide(server, buildRiderRide("requested")));
});

async function openEstimate() {
  await harness.startSignedIn();
  await screen.findByText("1 tuk-tuk near you");
  await tapText("Work");
  await screen.findByText(/Never more than/);
}

test("a booking from a saved place carries its note", async () => {
  await openEstimate();

  await tapText("Choose a driver");
  await tapText("Request the nearest");

  await screen.findByText("Cancel request");
  expect(harness.server.getRequests("POST /rides")).toMatchObject([
    { body: { driverId: null, pickupNote: "Blue gate" } },
  ]);
});

test("a saved place's note does not move to another pickup", async () => {
  await openEstimate();
  fireEvent.press(screen.getByHintText("Change pickup"));

  fireEvent.press(await screen.findByLabelText("Swap pickup and destination"));
  await tapText("See the fare");

  expect(await screen.findByText("Note for the driver")).toBeOnTheScreen();
});

test("a new note is stored with the pickup's saved place", async () => {
  const route = `PUT /me/saved-places/${HOME.id}`;
  harness.server.setResponse(route, HOME);
  await openEstimate();
  await tapText(/Blue gate/);

  fireEvent.changeText(await screen.findByDisplayValue("Blue gate"), "Green gate");
  await tapText("Save");

  await waitFor(() =>
    expect(harness.server.getRequests(route)).toMatchObject([{ body: { note: "Green gate" } }]),
  );
});

test("a passenger's incomplete number is rejected", async () => {
  await openEstimate();
  await tapText("For me");
  await tapText("Someone else");

  fireEvent.changeText(screen.getByLabelText("Passenger's phone"), "71 12");
  await tapText("Save");

  expect(await screen.findByText(/Check this number/)).toBeOnTheScreen();
});

test("a trip of over 25 km asks first, with its duration", async () => {
  const estimate = buildRiderRide("requested", { distanceKm: 38, durationSeconds: 4500 });
  harness.server.setResponse("POST /estimates", estimate);
  await openEstimate();

  await tapText("Choose a driver");

  expect(await screen.findByText(/about 1\sh\s15\smin to cover 38\.0\skm/)).toBeOnTheScreen();
});

test("a restart on the picker returns to it", async () => {
  await openEstimate();
  await tapText("Choose a driver");

  await restartOffline(harness, "persist:rides", "plannedAtMs");
  await harness.setOnline(true);

  expect(await screen.findByText("Choose your driver")).toBeOnTheScreen();
});
