import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import {
  BADARO,
  buildNearbyDriver,
  buildPlace,
  serveBooking,
  WORK,
} from "../../../dev/testing/bookingScripts";
import { tapText, waitUntilTappable } from "../../../dev/testing/controls";
import { buildPage } from "../../../dev/testing/factories";
import { POSITION } from "../../../dev/testing/fakeServices";
import { buildRiderRide } from "../../../dev/testing/rideFactories";
import { publishRide, serveRide } from "../../../dev/testing/rideScripts";
import { tapLabel } from "../../../dev/testing/riderActions";
import { waitForRunningQueries } from "../../../dev/testing/runningQueries";

const DENIED_PERMISSION = { status: "denied", canAskAgain: false, isServiceEnabled: true };

const harness = setUpAppHarness();

function listSearchQueries() {
  return harness.server.getRequests("GET /places").map(({ query }) => query.query);
}

async function openDestinationSearch() {
  await harness.startSignedIn();
  await tapText("Where to?");
  return screen.findByLabelText("Destination");
}

async function openEstimate() {
  await harness.startSignedIn();
  await tapText("Work");
  await screen.findByText("220,000 LBP");
}

async function openDriverPicker() {
  await openEstimate();
  await tapText("Choose a driver");
  await waitUntilTappable("Karim");
}

beforeEach(() => serveBooking(harness.server));

describe("search", () => {
  test("a short link says what to paste instead", async () => {
    harness.server.setResponse("GET /places", { ...buildPage(), problem: "link_without_location" });
    const input = await openDestinationSearch();

    fireEvent.changeText(input, "https://maps.app.goo.gl/AbC123");

    expect(await screen.findByText(/copy its coordinates or plus code/)).toBeOnTheScreen();
  });

  test("a geo: URI that launches the app is searched as the destination", async () => {
    const uri = "geo:33.874,35.516";
    harness.services.links.subscribeToGeoUris.mockImplementationOnce((listener) => listener(uri));

    await harness.startSignedIn();

    await screen.findByText("Badaro");
    expect(listSearchQueries()).toEqual([uri]);
  });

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

    await waitForRunningQueries();
    expect(screen.queryByText("Baalbek")).toBeNull();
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

    await tapText("Continue");

    expect(await screen.findByText("1 tuk-tuk near you")).toBeOnTheScreen();
  });

  test("no warning appears before the rider has responded to the permission rationale", async () => {
    harness.services.location.getPermission.mockResolvedValue(UNDETERMINED_PERMISSION);
    await harness.startSignedIn();

    await screen.findByText("Let your driver find you");

    expect(screen.queryByText("No location access", { includeHiddenElements: true })).toBeNull();
  });

  test("a dismissed reason does not return after a ride", async () => {
    const { getPermission, requestPermission } = harness.services.location;
    getPermission.mockResolvedValue(UNDETERMINED_PERMISSION);
    requestPermission.mockResolvedValue(UNDETERMINED_PERMISSION);
    await harness.startSignedIn();
    await tapText("Continue");
    await screen.findByText("No location access");

    publishRide(harness.server, buildRiderRide("in_progress"));
    await screen.findByText("You're on your way");
    publishRide(harness.server, buildRiderRide("completed"));
    await tapText("Done");

    expect(await screen.findByText("No location access")).toBeOnTheScreen();
  });

  test("a permanent denial links to the Settings app", async () => {
    harness.services.location.getPermission.mockResolvedValue(DENIED_PERMISSION);
    await harness.startSignedIn();

    await tapText("Allow");
    await tapText("Open settings");

    expect(harness.services.links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("with location denied, the estimate starts from a searched pickup", async () => {
    harness.services.location.getPermission.mockResolvedValue(DENIED_PERMISSION);
    await harness.startSignedIn();

    await tapText("Work");
    fireEvent.changeText(await screen.findByLabelText("Pickup"), "badaro");
    await tapText("Badaro");

    await screen.findByText("220,000 LBP");
    const [{ body }] = harness.server.getRequests("POST /estimates");
    expect(body.pickup).toEqual({ lat: BADARO.lat, lng: BADARO.lng });
  });

  test.each([
    ["the destination", "Work"],
    ["a saved place", "Set your pickup"],
  ])("with location denied, the pickup's pin starts at %s", async (_name, buttonText) => {
    harness.services.location.getPermission.mockResolvedValue(DENIED_PERMISSION);
    await harness.startSignedIn();
    await screen.findByText("Work");
    await tapText(buttonText);

    await tapText("Choose on map");

    await screen.findByText("Hamra Street");
    const [{ query }] = harness.server.getRequests("GET /places/reverse");
    expect(query).toEqual({ lat: String(WORK.lat), lng: String(WORK.lng) });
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
  await tapText("Choose on map");
  await screen.findByText("Hamra Street");

  fireEvent(screen.getByTestId("map"), "moveStart");

  expect(screen.getByRole("button", { name: "Confirm destination" })).toBeDisabled();
});

test("swapping exchanges the pickup and the destination", async () => {
  await openEstimate();
  await tapLabel("Pickup");

  await tapLabel("Swap pickup and destination");
  await tapText("See the fare");

  await waitFor(() =>
    expect(harness.server.getRequests("POST /estimates").at(-1).body).toEqual({
      pickup: { lat: WORK.lat, lng: WORK.lng },
      destination: { lat: POSITION.lat, lng: POSITION.lng },
    }),
  );
});

describe("saved places", () => {
  test("a place that is added from Home returns to Home", async () => {
    harness.server.setResponse("POST /me/saved-places", { ...WORK, kind: "home" });
    await harness.startSignedIn();
    await tapText("Add home");
    await tapText("Current location");

    await tapText("Save");

    expect(await screen.findByText("Where to?")).toBeOnTheScreen();
  });

  test("a confirmed deletion removes the place from the list", async () => {
    harness.server.setResponse(`DELETE /me/saved-places/${WORK.id}`, () => {
      harness.server.setResponse("GET /me/saved-places", buildPage());
    });
    await harness.startSignedIn();
    await tapLabel("Saved places");
    await tapText("Sassine Square · Beirut");

    await tapText("Delete this place");
    await tapText("Delete");

    expect(await screen.findByText("Your places, one tap away")).toBeOnTheScreen();
  });
});

describe("ride request", () => {
  test("taps on two drivers send one request", async () => {
    const drivers = [buildNearbyDriver(), buildNearbyDriver({ id: "user-3", name: "Rana Saab" })];
    harness.server.setResponse("GET /drivers/nearby", buildPage(drivers));
    harness.server.setResponse("POST /rides", () =>
      serveRide(harness.server, buildRiderRide("requested")),
    );
    await openDriverPicker();

    for (const row of screen.getAllByText(/Karim|Rana/)) fireEvent.press(row);

    await screen.findByText("Request sent");
    expect(harness.server.getRequests("POST /rides")).toHaveLength(1);
  });

  test("a retry keeps its Idempotency-Key", async () => {
    harness.server.setErrorResponse("POST /rides", 503, "service_unavailable");
    await openDriverPicker();

    await tapText("Karim");
    await tapText("Try again");

    await waitFor(() => expect(harness.server.getRequests("POST /rides")).toHaveLength(2));
    const [first, second] = harness.server.getRequests("POST /rides");
    expect(first.headers["idempotency-key"]).toMatch(/^[\da-f-]{36}$/);
    expect(second.headers["idempotency-key"]).toBe(first.headers["idempotency-key"]);
  });

  test("driver_unavailable asks for another driver", async () => {
    harness.server.setErrorResponse("POST /rides", 409, "driver_unavailable");
    await openDriverPicker();

    await tapText("Karim");

    expect(await screen.findByText(/Choose another one/)).toBeOnTheScreen();
  });

  test("driver_unavailable refetches the drivers without waiting for a poll", async () => {
    harness.server.setErrorResponse("POST /rides", 409, "driver_unavailable");
    await openDriverPicker();
    await waitUntilTappable("Karim");
    const requestCount = harness.server.getRequests("GET /drivers/nearby").length;

    await tapText("Karim");

    await screen.findByText(/Choose another one/);
    await waitForRunningQueries();
    expect(harness.server.getRequests("GET /drivers/nearby").length).toBeGreaterThan(requestCount);
  });

  test("ride_already_active opens the existing ride", async () => {
    harness.server.setErrorResponse("POST /rides", 409, "ride_already_active");
    await openDriverPicker();
    serveRide(harness.server, buildRiderRide("accepted"));

    await tapText("Karim");

    expect(await screen.findByText("Your ride PIN")).toBeOnTheScreen();
  });
});
