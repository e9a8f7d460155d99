import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildPage } from "../../../dev/testing/factories";
import { POSITION } from "../../../dev/testing/fakeServices";
import { buildRiderRide } from "../../../dev/testing/rideFactories";

const RIDE = buildRiderRide("requested");
const DRIVER = { ...RIDE.driver, lat: 33.892, lng: 35.488, heading: 0, etaSeconds: 180 };
const DENIED_PERMISSION = { status: "denied", canAskAgain: false, isServiceEnabled: true };

const harness = setUpAppHarness();

function buildPlace(name, coordinate = { lat: 33.8868, lng: 35.5197 }) {
  const areas = { en: "Beirut", ar: "بيروت" };
  return { ...coordinate, name, names: { en: name, ar: name }, area: "Beirut", areas };
}

function listSearchQueries() {
  return harness.server.getRequests("GET /places").map(({ query }) => query.query);
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function openDestinationSearch() {
  await harness.startSignedIn();
  await pressText("Where to?");
  return screen.findByLabelText("Destination");
}

async function openDriverPicker() {
  await harness.startSignedIn();
  await pressText("Work");
  await screen.findByText("220,000");
  await pressText("Choose a driver");
  await screen.findByText("Karim");
}

beforeEach(() => {
  const { setResponse } = harness.server;
  const work = { id: "place-1", kind: "work", label: null, ...buildPlace("Sassine Square") };
  setResponse("GET /me/saved-places", buildPage([work]));
  setResponse("GET /rides", buildPage());
  setResponse("GET /rides/active", { ride: null });
  setResponse(`GET /rides/${RIDE.id}`, RIDE);
  setResponse("GET /drivers/nearby", buildPage([DRIVER]));
  setResponse("GET /places/reverse", { ...buildPlace("Hamra Street", POSITION), isCovered: true });
  setResponse("GET /places", buildPage([buildPlace("Badaro", { lat: 33.874, lng: 35.516 })]));
  setResponse("POST /estimates", RIDE);
});

describe("search", () => {
  test("fast typing sends one request, for the final text", async () => {
    const input = await openDestinationSearch();

    for (const text of ["b", "ba", "bad", "bada "]) fireEvent.changeText(input, text);

    await screen.findByText("Badaro");
    expect(listSearchQueries()).toEqual(["bada"]);
  });

  test("a late response does not replace the results of a newer query", async () => {
    let sendLateResponse;
    const lateResponse = new Promise((resolve) => (sendLateResponse = resolve));
    harness.server.setResponse("GET /places", ({ query: { query } }) =>
      query === "ba" ? lateResponse : buildPage([buildPlace("Badaro")]),
    );
    const input = await openDestinationSearch();
    fireEvent.changeText(input, "ba");
    await waitFor(() => expect(listSearchQueries()).toEqual(["ba"]));
    fireEvent.changeText(input, "badaro");
    await screen.findByText("Badaro");

    sendLateResponse(buildPage([buildPlace("Baalbek")]));

    await expect(screen.findByText("Baalbek", {}, { timeout: 500 })).rejects.toThrow();
    expect(screen.getByText("Badaro")).toBeOnTheScreen();
  });
});

describe("location", () => {
  const UNDETERMINED_PERMISSION = {
    ...DENIED_PERMISSION,
    status: "undetermined",
    canAskAgain: true,
  };

  test("the system prompt waits until the rider has read the reason", async () => {
    const { getPermission, requestPermission } = harness.services.location;
    getPermission.mockResolvedValue(UNDETERMINED_PERMISSION);
    await harness.startSignedIn();
    await screen.findByText("Let your driver find you");
    expect(requestPermission).not.toHaveBeenCalled();

    await pressText("Continue");

    expect(await screen.findByText("1 tuk-tuk near you")).toBeOnTheScreen();
  });

  test("no warning appears before the rider has answered the reason", async () => {
    harness.services.location.getPermission.mockResolvedValue(UNDETERMINED_PERMISSION);
    await harness.startSignedIn();

    await screen.findByText("Let your driver find you");

    expect(screen.queryByText("No location access", { includeHiddenElements: true })).toBeNull();
  });

  test("a permanent denial links to the Settings app", async () => {
    harness.services.location.getPermission.mockResolvedValue(DENIED_PERMISSION);
    await harness.startSignedIn();

    await pressText("Allow");
    await pressText("Open settings");

    expect(harness.services.links.openAppSettings).toHaveBeenCalled();
  });

  test("with location denied, the estimate starts from a searched pickup", async () => {
    harness.services.location.getPermission.mockResolvedValue(DENIED_PERMISSION);
    await harness.startSignedIn();

    await pressText("Work");
    fireEvent.changeText(await screen.findByLabelText("Pickup"), "badaro");
    await pressText("Badaro");

    await screen.findByText("220,000");
    const [{ body }] = harness.server.getRequests("POST /estimates");
    expect(body.pickup).toEqual({ lat: 33.874, lng: 35.516 });
  });

  test("a move causes requests, and GPS jitter does not", async () => {
    const watchPosition = jest.spyOn(harness.services.location, "watchPosition");
    await harness.startSignedIn();
    await screen.findByText("1 tuk-tuk near you");
    const [reportPosition] = watchPosition.mock.lastCall;

    for (const lat of [33.896, 33.8957, 33.8961, 33.9]) {
      await act(async () => reportPosition({ ...POSITION, lat }));
    }

    await waitFor(() => {
      for (const route of ["GET /places/reverse", "GET /drivers/nearby"]) {
        const latitudes = harness.server.getRequests(route).map(({ query }) => query.lat);
        expect(new Set(latitudes)).toEqual(new Set(["33.8959", "33.9"]));
      }
    });
  });
});

test("the pin cannot be confirmed while the map moves", async () => {
  await openDestinationSearch();
  await pressText("Choose on map");
  await screen.findByText("Hamra Street");

  fireEvent(screen.getByTestId("map"), "moveStart");

  expect(screen.getByRole("button", { name: "Confirm destination" })).toBeDisabled();
});

describe("ride request", () => {
  test("a retry keeps its Idempotency-Key", async () => {
    harness.server.setRefusal("POST /rides", 503, "service_unavailable");
    await openDriverPicker();

    await pressText("Karim");
    await pressText("Try again");

    await waitFor(() => expect(harness.server.getRequests("POST /rides")).toHaveLength(2));
    const [first, second] = harness.server.getRequests("POST /rides");
    expect(first.headers["idempotency-key"]).toBeTruthy();
    expect(second.headers["idempotency-key"]).toBe(first.headers["idempotency-key"]);
  });

  test("driver_unavailable asks for another driver", async () => {
    harness.server.setRefusal("POST /rides", 409, "driver_unavailable");
    await openDriverPicker();

    await pressText("Karim");

    expect(await screen.findByText(/Choose another one/)).toBeOnTheScreen();
  });

  test("ride_already_active opens the existing ride", async () => {
    harness.server.setRefusal("POST /rides", 409, "ride_already_active");
    await openDriverPicker();
    harness.server.setResponse("GET /rides/active", { ride: buildRiderRide("accepted") });

    await pressText("Karim");

    expect(await screen.findByText("Your ride PIN")).toBeOnTheScreen();
  });
});
