import { waitFor } from "@testing-library/react-native";
import {
  buildDriverProfile,
  buildDriverState,
  buildOffer,
  buildTrackerFixes,
} from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { selectOffer } from "./offersSlice";
import { selectIsPositionStale } from "./trackingSlice";

const UPLOAD_ROUTE = "POST /driver/locations";
const HOUR_MS = 3_600_000;
const TAKEN_PROFILE = buildDriverProfile({ version: 2, drivingSessionId: "session-2" });

const harness = setUpDriverStoreHarness();

afterEach(() => jest.restoreAllMocks());

function reportFix(overrides) {
  return harness.services.locationTracker.reportFixes(buildTrackerFixes(1, overrides));
}

test("a rejected upload reveals a takeover whose event was missed", async () => {
  await harness.start();
  harness.setForeground(false);
  harness.server.setErrorResponse(UPLOAD_ROUTE, 409, "other_session_driving");
  harness.server.setResponse("GET /driver/state", buildDriverState({ profile: TAKEN_PROFILE }));

  await reportFix();

  await waitFor(() => expect(harness.services.locationTracker.isTracking()).toBe(false));
});

test("a phone that is not driving ignores a request", async () => {
  await harness.start({ profile: TAKEN_PROFILE, offer: buildOffer() });

  expect(harness.select(selectOffer)).toBeNull();
});

test("a tracker without a fix for 30 s is restarted", async () => {
  await harness.start();
  harness.shiftPhoneClock(30_000);

  harness.setForeground(true);

  await waitFor(() =>
    expect(harness.services.locationTracker.restartTracking).toHaveBeenCalledTimes(1),
  );
});

test.each([
  { accuracyMeters: 400, expected: false },
  { accuracyMeters: 9000, expected: true },
])(
  "after 5 minutes at $accuracyMeters m, isPositionStale is $expected",
  async ({ accuracyMeters, expected }) => {
    await harness.start();
    harness.shiftPhoneClock(300_000);

    await reportFix({ accuracyMeters });

    expect(harness.select(selectIsPositionStale)).toBe(expected);
  },
);

test.each([
  { isOnline: true, expectedCount: 1 },
  { isOnline: false, expectedCount: 0 },
])(
  "a fix resets the watchdog $expectedCount times when isOnline is $isOnline",
  async ({ isOnline, expectedCount }) => {
    await harness.start();
    harness.setOnline(isOnline);

    await reportFix();

    expect(harness.services.locationTracker.resetWatchdog).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ["a correct clock", 0, -120_000, 2],
  ["a fast phone clock", HOUR_MS, HOUR_MS - 120_000, 2],
  ["a slow phone clock", -HOUR_MS, -HOUR_MS - 120_000, 2],
  ["the satellites on a fast phone", HOUR_MS, -120_000, 2],
  ["a spoofer in the future", 0, HOUR_MS, 0],
])("a fix dated by %s gets its age", async (_source, clockErrorMs, offsetMs, expectedMinutes) => {
  harness.shiftPhoneClock(clockErrorMs);
  await harness.start();
  harness.setForeground(false);

  await reportFix({ timestamp: new Date().getTime() + offsetMs });

  const [{ recordedAt }] = harness.server.getRequests(UPLOAD_ROUTE)[0].body.locations;
  expect((new Date() - new Date(recordedAt)) / 60_000).toBeCloseTo(expectedMinutes, 0);
});
