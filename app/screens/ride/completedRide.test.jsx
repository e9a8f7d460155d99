import { screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { serveBooking } from "../../../dev/testing/bookingScripts";
import { openMenuEntry, tapText } from "../../../dev/testing/controls";
import { buildRiderRide } from "../../../dev/testing/rideFactories";
import { publishRide, serveRide } from "../../../dev/testing/rideScripts";
import { tapLabel, restartOffline, startWithRide } from "../../../dev/testing/riderActions";

const RATING_ROUTE = "POST /rides/ride-1/rating";

const harness = setUpAppHarness();

beforeEach(() => {
  serveBooking(harness.server);
  harness.server.setResponse(RATING_ROUTE, ({ body: { rating } }) =>
    buildRiderRide("completed", { rating, version: 7 }),
  );
});

function expectSentRatings(expectedBodies) {
  const listBodies = () => harness.server.getRequests(RATING_ROUTE).map(({ body }) => body);
  return waitFor(() => expect(listBodies()).toEqual(expectedBodies));
}

describe("the receipt", () => {
  async function openReceipt(overrides) {
    await startWithRide(harness, "in_progress");
    publishRide(harness.server, buildRiderRide("completed", overrides));
    await screen.findByText("Paid in cash to Karim");
  }

  test("reopens after a restart until it is closed", async () => {
    await openReceipt();

    await restartOffline(harness, "persist:rides", "completed");

    expect(await screen.findByText("Paid in cash to Karim")).toBeOnTheScreen();
  });

  test("says when the estimate was charged", async () => {
    await openReceipt({ distanceSource: "estimate" });

    expect(screen.getByText(/so the estimate was charged/)).toBeOnTheScreen();
  });

  test("shows points on hold instead of points earned", async () => {
    await openReceipt({ pointsEarned: 0, pointsOnHold: 85 });

    expect(screen.getByText("85 points on hold")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/You earned/)).toBeNull();
  });

  test("is shared as text with its total", async () => {
    await openReceipt({ lbpPerUsd: 88_000 });

    await tapText("Share");

    expect(harness.services.links.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Total: 220,000\sLBP \(.≈\s\$2\.50.\), paid in cash to Karim$/),
    );
  });

  test("is shared with both lines of an address", async () => {
    await openReceipt({ pickupArea: { en: "Ras Beirut", ar: "رأس بيروت" } });

    await tapText("Share");

    expect(harness.services.links.shareText).toHaveBeenCalledWith(
      expect.stringContaining("Hamra Street · Ras Beirut"),
    );
  });

  test("sends the reasons for a low rating", async () => {
    await openReceipt();

    await tapLabel("3 stars");
    await tapText("Unsafe driving");
    await tapText("Send rating");

    await expectSentRatings([{ rating: 3, reasons: ["unsafe_driving"] }]);
  });

  test("calls the driver about a lost item", async () => {
    await openReceipt({ driverPhone: "+9613123456", endedAt: new Date().toISOString() });

    await tapText(/^Left something/);

    expect(harness.services.links.openDialer).toHaveBeenCalledWith("+9613123456");
  });

  test("sends only the last chosen rating", async () => {
    await openReceipt();

    await tapLabel("1 star");
    await tapLabel("5 stars");
    await tapText("Send rating");

    await expectSentRatings([{ rating: 5 }]);
  });

  test("sends a rating that was given offline after a restart", async () => {
    await openReceipt();
    await harness.setOnline(false);
    await tapLabel("5 stars");
    await tapText("Send rating");
    await restartOffline(harness, "persist:rides", "body");

    await harness.setOnline(true);

    await expectSentRatings([{ rating: 5 }]);
  });

  test("reports a rating that the server rejects", async () => {
    harness.server.setErrorResponse(RATING_ROUTE, 409, "already_rated");
    await openReceipt();

    await tapLabel("5 stars");
    await tapText("Send rating");

    expect(await screen.findByText(/already rated/)).toBeOnTheScreen();
  });
});

describe("a past ride", () => {
  const RIDE = buildRiderRide("completed");

  async function openDetails() {
    openMenuEntry("My rides");
    await tapText("Completed");
  }

  beforeEach(async () => {
    serveRide(harness.server, RIDE);
    await harness.startSignedIn();
  });

  test("is listed after a restart while offline", async () => {
    await restartOffline(harness, "persist:api", "completed");

    openMenuEntry("My rides");

    expect(await screen.findByText("Completed")).toBeOnTheScreen();
  });

  test("can be rated", async () => {
    await openDetails();

    await tapLabel("4 stars");
    await tapText("Send rating");

    expect(await screen.findByRole("img", { name: "4 stars" })).toBeOnTheScreen();
  });

  test("shows a rating that is waiting for a connection", async () => {
    await openDetails();
    await tapLabel("4 stars");
    await harness.setOnline(false);

    await tapText("Send rating");

    expect(await screen.findByRole("img", { name: "4 stars" })).toBeOnTheScreen();
  });

  test("can be booked again between the same places", async () => {
    await openDetails();

    await tapText("Book this trip again");

    await screen.findByText(/Never more than/);
    expect(harness.server.getRequests("POST /estimates")[0].body).toEqual({
      pickup: { lat: RIDE.pickupLat, lng: RIDE.pickupLng },
      destination: { lat: RIDE.dropLat, lng: RIDE.dropLng },
    });
  });
});
