import { waitFor } from "@testing-library/react-native";
import { buildCourierDelivery } from "../../../dev/testing/deliveryFactories";
import {
  buildDriverProfile,
  buildTrackerFixes,
  DRIVER_USER,
} from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { CONFIG } from "../../../dev/testing/factories";
import { buildDriverRide } from "../../../dev/testing/rideFactories";
import { ApiError } from "../../../dev/testing/scriptedServer";
import { permissionReceived } from "../core/locationSlice";
import { endSession } from "../core/sessionThunks";
import { selectArrivedJobId } from "./driverSlice";
import { requestFinalFare } from "./finalFare";
import { MAX_BUFFERED_FIXES, selectBufferedFixes } from "./fixBufferSlice";
import { selectIsSignalLost } from "./trackingSlice";

const UPLOAD_ROUTE = "POST /driver/locations";
const DROPOFF_ROUTE = "POST /rides/ride-1/dropoff";

const harness = setUpDriverStoreHarness();

afterEach(() => jest.restoreAllMocks());

function reportFixes(count, overrides) {
  return harness.services.locationTracker.reportFixes(buildTrackerFixes(count, overrides));
}

function waitForTracking(isTracking) {
  return waitFor(() => expect(harness.services.locationTracker.isTracking()).toBe(isTracking));
}

function listSocketUploads() {
  return harness.server.receivedEvents.map(({ payload }) => payload.locations);
}

function listHttpUploads() {
  return harness.server.getRequests(UPLOAD_ROUTE).map(({ body }) => body.locations);
}

describe("the tracker", () => {
  test("does not start for an offline driver", async () => {
    await harness.start({ profile: buildDriverProfile({ status: "offline" }) });

    expect(harness.services.locationTracker.startTracking).not.toHaveBeenCalled();
  });

  test("resumes after a restart without a connection", async () => {
    await harness.start();
    harness.setOnline(false);

    await harness.restart();

    expect(harness.services.locationTracker.startTracking).toHaveBeenCalledTimes(2);
    expect(harness.services.locationTracker.isTracking()).toBe(true);
  });

  test("is started again in the foreground after a failed start", async () => {
    harness.services.locationTracker.startTracking.mockResolvedValueOnce(false);
    await harness.start();

    harness.setForeground(true);

    await waitForTracking(true);
  });

  const offlineProfile = buildDriverProfile({ version: 2, status: "offline" });
  const takenProfile = buildDriverProfile({ version: 2, drivingSessionId: "session-2" });
  const formerDriver = { ...DRIVER_USER, version: 2, roles: ["rider"] };
  const approximatePermission = { status: "granted", isPrecise: false, isServiceEnabled: true };

  test.each([
    ["going offline", () => harness.server.emitEvent("driver:update", offlineProfile)],
    ["a takeover", () => harness.server.emitEvent("driver:update", takenProfile)],
    ["loss of the role", () => harness.server.emitEvent("user:update", formerDriver)],
    ["loss of precise location", () => harness.dispatch(permissionReceived(approximatePermission))],
    ["sign-out", () => harness.dispatch(endSession())],
  ])("stops on %s", async (_cause, endDuty) => {
    await harness.start();
    await waitForTracking(true);

    endDuty();

    await waitForTracking(false);
  });
});

describe("an online driver's fix", () => {
  beforeEach(() => harness.start());

  test("goes by socket in the foreground", async () => {
    await reportFixes(1);

    expect(listSocketUploads()).toEqual([
      [{ lat: 33.89, lng: 35.48, accuracyMeters: 10, recordedAt: expect.any(String) }],
    ]);
    expect(listHttpUploads()).toEqual([]);
  });

  test("goes by HTTP in the background", async () => {
    harness.setForeground(false);

    await reportFixes(1);

    expect(listHttpUploads()).toHaveLength(1);
    expect(listSocketUploads()).toEqual([]);
  });

  test("goes by HTTP when the socket breaks before acknowledging it", async () => {
    harness.server.dropSockets();

    await reportFixes(1);

    expect(listHttpUploads()).toHaveLength(1);
  });

  test("is in server time from the second upload after the phone's clock jumps", async () => {
    harness.shiftPhoneClock(600_000);
    await reportFixes(1);

    await reportFixes(1);

    const [[{ recordedAt }]] = listSocketUploads();
    expect(Math.abs(new Date(recordedAt) - new Date())).toBeLessThan(60_000);
  });

  test("is not buffered", async () => {
    harness.setOnline(false);

    await reportFixes(1);

    expect(harness.select(selectBufferedFixes)).toEqual([]);
  });

  test("counts as a lost signal when inaccurate for 20 s", async () => {
    harness.shiftPhoneClock(20_000);

    await reportFixes(1, { accuracyMeters: 400 });

    expect(harness.select(selectIsSignalLost)).toBe(true);
  });

  test("restores the signal when accurate", async () => {
    harness.shiftPhoneClock(20_000);
    await reportFixes(1, { accuracyMeters: 400 });

    await reportFixes(1);

    expect(harness.select(selectIsSignalLost)).toBe(false);
  });
});

test("a phone without new fixes sends an empty upload", async () => {
  harness.server.setResponse("GET /config", { ...CONFIG, locationIntervalSeconds: 0.05 });

  await harness.start();

  await waitFor(() => expect(listSocketUploads()).toContainEqual([]));
});

test("a courier's fixes are buffered after the pickup", async () => {
  await harness.start({ delivery: buildCourierDelivery({ state: "picked_up" }) });
  harness.setOnline(false);

  await reportFixes(2);

  expect(harness.select(selectBufferedFixes)).toHaveLength(2);
});

describe("the fixes of a ride in progress", () => {
  beforeEach(async () => {
    await harness.start({ ride: buildDriverRide("in_progress") });
    harness.setForeground(false);
  });

  async function bufferFixes(count) {
    harness.setOnline(false);
    await reportFixes(count);
  }

  test.each([
    ["leave the buffer once acknowledged", () => ({ offer: null }), 0],
    ["stay buffered during an outage", () => Promise.reject(new ApiError(503, "unavailable")), 2],
    ["stay buffered when rate-limited", () => Promise.reject(new ApiError(429, "rate_limited")), 2],
    ["are dropped when invalid", () => Promise.reject(new ApiError(422, "invalid_input")), 0],
  ])("%s", async (_name, respond, expectedCount) => {
    harness.server.setResponse(UPLOAD_ROUTE, respond);

    await reportFixes(2);

    expect(listHttpUploads().flat()).toHaveLength(2);
    expect(harness.select(selectBufferedFixes)).toHaveLength(expectedCount);
  });

  test("survive a restart", async () => {
    await bufferFixes(3);

    await harness.restart();

    expect(harness.select(selectBufferedFixes)).toHaveLength(3);
  });

  test("are thinned over the whole route when the buffer is full", async () => {
    const fixes = buildTrackerFixes(MAX_BUFFERED_FIXES + 1);

    await bufferFixes(fixes.length);

    const longitudes = harness.select(selectBufferedFixes).map(({ lng }) => lng);
    expect(longitudes).toHaveLength(MAX_BUFFERED_FIXES / 2 + 1);
    expect([longitudes[0], longitudes.at(-1)]).toEqual([fixes[0].lng, fixes.at(-1).lng]);
  });

  test("are uploaded in batches of 100 before the drop-off", async () => {
    let batchSizes;
    harness.server.setResponse(DROPOFF_ROUTE, () => {
      batchSizes = listHttpUploads().map((fixes) => fixes.length);
      return buildDriverRide("dropped_off");
    });
    await bufferFixes(230);
    harness.setOnline(true);

    await harness.dispatch(requestFinalFare("ride-1"));

    expect(batchSizes).toEqual([100, 100, 30]);
  });

  test("leave the estimate to collect when their upload fails", async () => {
    harness.server.setErrorResponse(UPLOAD_ROUTE, 503, "unavailable");
    await reportFixes(2);

    await harness.dispatch(requestFinalFare("ride-1"));

    expect(harness.server.getRequests(DROPOFF_ROUTE)).toEqual([]);
    expect(harness.select(selectArrivedJobId)).toBe("ride-1");
  });
});
