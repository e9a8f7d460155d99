import { waitFor } from "@testing-library/react-native";
import { buildTrackerFixes } from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildTime } from "../../../dev/testing/rideFactories";
import { buildAlert } from "../../../dev/testing/ticketFactories";
import { syncRequested } from "../../api/actions";
import { createRuntime, dispatchInBackground } from "../runtime";
import { markQueuedAlertSafe, queueAlert, retryQueuedAlert } from "./alertQueue";
import { selectQueuedAlert } from "./safetySlice";

const ALERT_ROUTE = "POST /alerts";
const SAFE_ROUTE = "POST /alerts/ticket-1/safe";
const POSITION_ROUTE = "PUT /alerts/ticket-1/position";

const harness = setUpDriverStoreHarness();

beforeEach(async () => {
  for (const route of [ALERT_ROUTE, POSITION_ROUTE, "GET /tickets/ticket-1"]) {
    harness.server.setResponse(route, buildAlert());
  }
  harness.server.setResponse(SAFE_ROUTE, buildAlert({ markedSafeAt: buildTime() }, { version: 2 }));
  await harness.start();
});

function waitForEmptyQueue() {
  return waitFor(() => expect(harness.select(selectQueuedAlert)).toBeNull());
}

function runBackgroundTask() {
  return dispatchInBackground(harness.services, retryQueuedAlert());
}

function listNotificationTitles() {
  return harness.services.notifications.listVisibleNotifications().map(({ title }) => title);
}

test("I'm safe now discards an alert that never left the phone", async () => {
  harness.setOnline(false);
  harness.dispatch(queueAlert());
  await harness.waitForRequests();

  harness.dispatch(markQueuedAlertSafe());

  expect(harness.select(selectQueuedAlert)).toBeNull();
});

test("a driver's alert follows the tracker in the background", async () => {
  harness.setForeground(false);
  harness.receiveEvent("ticket:update", buildAlert());
  await harness.waitForRequests();

  await harness.services.locationTracker.reportFixes(buildTrackerFixes(1, { lat: 34.43 }));

  await waitFor(() =>
    expect(harness.server.getRequests(POSITION_ROUTE)).toMatchObject([{ body: { lat: 34.43 } }]),
  );
});

describe("an alert whose response was lost", () => {
  beforeEach(async () => {
    harness.server.setErrorResponse(ALERT_ROUTE, 503, "service_unavailable");
    harness.dispatch(queueAlert());
    await harness.waitForRequests();
  });

  async function restoreServer() {
    harness.server.setResponse(ALERT_ROUTE, buildAlert());
    harness.dispatch(syncRequested());
    await waitForEmptyQueue();
  }

  test("still tells reviewers that its user is safe", async () => {
    harness.dispatch(markQueuedAlertSafe());

    await restoreServer();

    expect(harness.server.getRequests(SAFE_ROUTE)).toHaveLength(1);
  });

  test("is not marked safe when its user alerts again", async () => {
    harness.dispatch(markQueuedAlertSafe());
    harness.dispatch(queueAlert());

    await restoreServer();

    expect(harness.server.getRequests(SAFE_ROUTE)).toEqual([]);
  });

  test("warns the user who leaves the app", () => {
    harness.setForeground(false);

    expect(listNotificationTitles()).toEqual(["Your message isn't sent yet"]);
  });

  test("replaces that warning once it is sent", async () => {
    harness.setForeground(false);

    await restoreServer();

    expect(listNotificationTitles()).toEqual(["Your message is sent"]);
  });

  test("keeps the background task while it is unsent", async () => {
    await runBackgroundTask();

    expect(harness.services.backgroundTask.isScheduled()).toBe(true);
  });

  test("is sent by a background task that runs while the app launches", async () => {
    await harness.stop();
    harness.server.setResponse(ALERT_ROUTE, buildAlert());
    // A headless runtime ignores connectivity, so only the background task can send the alert.
    harness.setOnline(false);
    const runtime = createRuntime(harness.services);

    await Promise.all([runtime.start(), runBackgroundTask()]).finally(runtime.stop);

    expect(listNotificationTitles()).toEqual(["Your message is sent"]);
  });

  describe("and whose background task ran while the app was closed", () => {
    beforeEach(async () => {
      await harness.stop();
      harness.server.setResponse(ALERT_ROUTE, buildAlert());
      await runBackgroundTask();
    });

    test("is repeated with its token and key", () => {
      const [{ headers }, ...retries] = harness.server.getRequests(ALERT_ROUTE);

      expect(retries.at(-1).headers).toMatchObject({
        authorization: "Bearer session-token",
        "idempotency-key": headers["idempotency-key"],
      });
    });

    test("cancels that task", () => {
      expect(harness.services.backgroundTask.isScheduled()).toBe(false);
    });

    test("is no longer queued at the next launch", async () => {
      harness.setOnline(false);

      await harness.restart();

      expect(harness.select(selectQueuedAlert)).toBeNull();
    });
  });
});
