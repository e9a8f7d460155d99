import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildPlace } from "../../../dev/testing/bookingScripts";
import { openMenuEntry, tapText } from "../../../dev/testing/controls";
import { buildPage, CONFIG } from "../../../dev/testing/factories";
import { POSITION } from "../../../dev/testing/fakeServices";
import { buildRiderRide, buildTime } from "../../../dev/testing/rideFactories";
import { publishRide } from "../../../dev/testing/rideScripts";
import { restartOffline, startWithRide } from "../../../dev/testing/riderActions";
import { buildAlert } from "../../../dev/testing/ticketFactories";

const ALERT_ROUTE = "POST /alerts";

const harness = setUpAppHarness();

test("an emergency service's name opens the dialer", async () => {
  await harness.startApp();
  await tapText("SOS");

  await tapText("Red Cross");

  expect(harness.services.links.openDialer).toHaveBeenCalledWith("140");
});

test("SOS names the street at the phone's exact position", async () => {
  harness.server.setResponse("GET /places/reverse", ({ query }) => {
    const name = Number(query.lat) === POSITION.lat ? "Hamra Street" : "Makdisi Street";
    return { ...buildPlace(name, POSITION), isCovered: true };
  });
  await harness.startSignedIn();

  await tapText("SOS");

  expect(await screen.findByText(/Hamra Street.*33\.8959/)).toBeOnTheScreen();
});

test("SOS opens above another sheet", async () => {
  await harness.startSignedIn();
  openMenuEntry("Help and safety");
  await tapText(/^Add a ride/);
  await screen.findByText(/is it about/);

  await tapText("SOS");

  expect(await screen.findByText("Emergency")).toBeOnTheScreen();
});

test("SOS replaces an open dialog", async () => {
  await harness.startSignedIn();
  openMenuEntry("Settings");
  await tapText("Sign out");
  await screen.findByText("Cancel");

  fireEvent.press(screen.getAllByText("SOS").at(-1));

  await screen.findByText("Emergency");
  expect(screen.queryByText("Cancel")).toBeNull();
});

describe("an alert during a ride", () => {
  beforeEach(async () => {
    harness.server.setResponse("GET /config", { ...CONFIG, supportPhone: "+9611654321" });
    harness.server.setResponse(ALERT_ROUTE, buildAlert());
    await startWithRide(harness, "in_progress");
    await tapText("SOS");
  });

  test("is seen once a reviewer takes it", async () => {
    await tapText("Alert Zammour");
    await screen.findByText("Your alert is sent");

    const seenAlert = buildAlert({ seenAt: buildTime(), reviewerName: "Rima" }, { version: 2 });
    harness.server.emitEvent("ticket:update", seenAlert);

    expect(await screen.findByText("Zammour has seen your alert")).toBeOnTheScreen();
  });

  test("offers the support number while it is not sent", async () => {
    harness.server.setErrorResponse(ALERT_ROUTE, 503, "service_unavailable");
    await tapText("Alert Zammour");

    await tapText("Call Zammour");

    expect(harness.services.links.openDialer).toHaveBeenCalledWith("+9611654321");
  });

  test("that was made offline is sent once after a restart", async () => {
    await harness.setOnline(false);
    await tapText("Alert Zammour");
    await restartOffline(harness, "persist:safety", "ride-1");

    await harness.setOnline(true);

    await tapText("SOS");
    await screen.findByText("Your alert is sent");
    expect(harness.server.getRequests(ALERT_ROUTE)).toMatchObject([{ body: { rideId: "ride-1" } }]);
  });

  test("can be raised again after I'm safe now", async () => {
    const safeAlert = buildAlert({ markedSafeAt: buildTime() }, { version: 2 });
    harness.server.setResponse("POST /alerts/ticket-1/safe", safeAlert);
    await tapText("Alert Zammour");
    await screen.findByText("Your alert is sent");

    await tapText("I'm safe now");

    expect(await screen.findByText("Alert Zammour")).toBeOnTheScreen();
  });
});

describe("with a trusted contact", () => {
  const TRIP_URL = "https://zammour.test/t/token";

  beforeEach(async () => {
    const contact = { id: "contact-1", name: "Mama", phone: "+9613123456" };
    harness.server.setResponse("GET /trusted-contacts", buildPage([contact]));
    harness.server.setResponse("POST /rides/ride-1/share", { url: TRIP_URL });
    await startWithRide(harness, "in_progress");
  });

  function waitForTripText() {
    const expectedArguments = [["+9613123456"], expect.stringContaining(TRIP_URL)];
    return waitFor(() =>
      expect(harness.services.links.composeSms).toHaveBeenCalledWith(...expectedArguments),
    );
  }

  test("the live ride opens a text with the trip link", async () => {
    await tapText(/^Send my live trip to/);

    await waitForTripText();
  });

  test("the SOS text has the trip link after an offline restart", async () => {
    await restartOffline(harness, "persist:safety", TRIP_URL);
    await tapText("SOS");
    await screen.findByText("Emergency");

    await tapText(/^Send my live trip to/);

    await waitForTripText();
  });
});

describe("a safety check", () => {
  beforeEach(async () => {
    await startWithRide(harness, "in_progress");
    const check = { version: 20, safetyCheckReason: "long_stop", safetyCheckAt: buildTime() };
    publishRide(harness.server, buildRiderRide("in_progress", check));
    await screen.findByText("Is everything OK?");
  });

  test("sends an alert with one tap", async () => {
    harness.server.setResponse(ALERT_ROUTE, buildAlert());

    await tapText("Alert Zammour");

    expect(await screen.findByText("Your alert is sent")).toBeOnTheScreen();
  });

  test("returns to the ride when the rider is OK", async () => {
    await tapText("Yes, I'm OK");

    expect(await screen.findByText("Share trip")).toBeOnTheScreen();
  });
});
