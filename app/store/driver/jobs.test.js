import { waitFor } from "@testing-library/react-native";
import { buildCourierDelivery } from "../../../dev/testing/deliveryFactories";
import { buildDriverState, buildTrackerFixes } from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildDriverRide, buildMessage, buildTime } from "../../../dev/testing/rideFactories";
import { ApiError } from "../../../dev/testing/scriptedServer";
import { socketStatusChanged, syncRequested } from "../../api/actions";
import { messageReceived, selectChat } from "../chat/chatSlice";
import { queueMessage } from "../chat/outbox";
import { homeRouteSelected, selectHomeRouteName } from "../core/sessionSlice";
import { snapshotsPruned } from "../deliveries/deliveriesSlice";
import { refetchDriverState, selectCancelledJob, selectPendingCompletion } from "./driverSlice";
import { requestFinalFare } from "./finalFare";
import { selectBufferedFixes } from "./fixBufferSlice";
import { completeJob } from "./jobs";
import { selectCurrentJob } from "./selectors";

jest.mock("../../utils/toast");

const COMPLETE_ROUTE = "POST /rides/ride-1/complete";

const harness = setUpDriverStoreHarness();

function completeCurrentJob() {
  harness.dispatch(completeJob(harness.select(selectCurrentJob)));
}

function waitForCompletionResponse() {
  return waitFor(() => expect(harness.select(selectPendingCompletion)).toBeNull());
}

describe("a ride's completion", () => {
  beforeEach(async () => {
    harness.server.setResponse(COMPLETE_ROUTE, buildDriverRide("completed"));
    await harness.start({ ride: buildDriverRide("in_progress") });
  });

  test("ends the job on an offline phone", () => {
    harness.setOnline(false);

    completeCurrentJob();

    expect(harness.select(selectCurrentJob)).toBeNull();
  });

  test("discards the fixes that can no longer change the fare", async () => {
    harness.setOnline(false);
    await harness.services.locationTracker.reportFixes(buildTrackerFixes(3));

    completeCurrentJob();

    expect(harness.select(selectBufferedFixes)).toEqual([]);
  });

  test("survives a restart and is sent once on reconnection", async () => {
    harness.setOnline(false);
    completeCurrentJob();
    await harness.restart();

    harness.setOnline(true);
    harness.dispatch(syncRequested());

    await waitForCompletionResponse();
    expect(harness.server.getRequests(COMPLETE_ROUTE)).toHaveLength(1);
  });

  test("is sent after the messages that were written offline", async () => {
    const requestLog = [];
    harness.server.setResponse("POST /rides/ride-1/messages", ({ body }) =>
      buildMessage(requestLog.push(body.body), body),
    );
    harness.server.setResponse(COMPLETE_ROUTE, () => {
      requestLog.push("completion");
      return buildDriverRide("completed");
    });
    harness.setOnline(false);
    for (const body of ["First", "Second", "Third"]) harness.dispatch(queueMessage("ride-1", body));
    completeCurrentJob();

    harness.setOnline(true);
    harness.dispatch(syncRequested());

    await waitForCompletionResponse();
    expect(requestLog).toEqual(["First", "Second", "Third", "completion"]);
  });

  test.each([
    ["keeps the ride's chat on the phone until it expires", 3600, 1],
    ["removes the ride's expired chat from the phone", -1, 0],
  ])("%s", async (_name, remainingSeconds, expectedCount) => {
    const ride = buildDriverRide("completed", { chatExpiresAt: buildTime(remainingSeconds) });
    harness.server.setResponse(COMPLETE_ROUTE, ride);
    harness.dispatch(messageReceived(buildMessage(1)));
    completeCurrentJob();
    await waitForCompletionResponse();

    harness.dispatch(snapshotsPruned(Date.now()));

    const { messages } = harness.select((state) => selectChat(state, "ride-1"));
    expect(messages).toHaveLength(expectedCount);
  });

  test("carries the time of the tap after a restart", async () => {
    harness.setOnline(false);
    completeCurrentJob();
    const { completedAt } = harness.select(selectPendingCompletion);
    await harness.restart();

    harness.setOnline(true);
    harness.dispatch(syncRequested());

    await waitForCompletionResponse();
    expect(completedAt).toEqual(expect.any(String));
    expect(harness.server.getRequests(COMPLETE_ROUTE)[0].body).toMatchObject({ completedAt });
  });

  test.each([
    [503, "service_unavailable"],
    [429, "rate_limited"],
  ])("is sent again after %i %s", async (status, code) => {
    const respond = jest.fn(async () => buildDriverRide("completed"));
    respond.mockRejectedValueOnce(new ApiError(status, code));
    harness.server.setResponse(COMPLETE_ROUTE, respond);

    completeCurrentJob();
    await waitFor(() => expect(respond).toHaveBeenCalled());
    await harness.fetchQuery("getProfile");

    harness.dispatch(syncRequested());

    await waitForCompletionResponse();
    expect(respond).toHaveBeenCalledTimes(2);
  });

  test("is not sent again after 409", async () => {
    const respond = jest.fn().mockRejectedValue(new ApiError(409, "invalid_transition"));
    harness.server.setResponse(COMPLETE_ROUTE, respond);

    completeCurrentJob();

    await waitForCompletionResponse();
    expect(respond).toHaveBeenCalledTimes(1);
  });
});

test("the fare of a lost drop-off response is fetched without a socket", async () => {
  harness.server.setErrorResponse("POST /rides/ride-1/dropoff", 504, "service_unavailable");
  await harness.start({ ride: buildDriverRide("in_progress") });
  harness.dispatch(socketStatusChanged(false));
  await harness.dispatch(requestFinalFare("ride-1"));
  const ride = buildDriverRide("dropped_off", { finalFareLbp: 245_000 });
  harness.server.setResponse("GET /driver/state", buildDriverState({ ride }));

  await harness.services.locationTracker.reportFixes(buildTrackerFixes(1));

  await waitFor(() => expect(harness.select(selectCurrentJob).finalFareLbp).toBe(245_000));
});

test("a delivery's completion is sent to the delivery's route", async () => {
  const route = "POST /deliveries/delivery-1/complete";
  harness.server.setResponse(route, buildCourierDelivery({ state: "delivered" }));
  await harness.start({ delivery: buildCourierDelivery({ state: "picked_up" }) });

  completeCurrentJob();

  await waitForCompletionResponse();
  expect(harness.server.getRequests(route)).toHaveLength(1);
});

test("a restart removes a finished delivery's customer from the courier's phone", async () => {
  const delivery = buildCourierDelivery({ state: "delivered" });
  await harness.start();
  harness.receiveEvent("delivery:update", delivery);
  expect(harness.select(JSON.stringify)).toContain(delivery.customerPhone);

  await harness.restart();

  expect(harness.select(JSON.stringify)).not.toContain(delivery.customerPhone);
});

describe("on the way to a pickup", () => {
  beforeEach(() => harness.start({ ride: buildDriverRide("accepted") }));

  test("a restart opens the driver's home", async () => {
    harness.dispatch(homeRouteSelected("Home"));

    await harness.restart();

    expect(harness.select(selectHomeRouteName)).toBe("DriverHome");
  });

  test("a cancellation reaches a background app that has no socket", async () => {
    harness.setForeground(false);
    harness.dispatch(socketStatusChanged(false));
    harness.server.setResponse("GET /driver/state", buildDriverState());
    harness.server.setResponse("GET /rides/ride-1", buildDriverRide("cancelled"));

    await harness.services.locationTracker.reportFixes(buildTrackerFixes(1));

    await waitFor(() =>
      expect(harness.services.notifications.listVisibleNotifications()).toMatchObject([
        { title: "The rider cancelled" },
      ]),
    );
  });

  test("the driver's own cancellation leaves no notice", async () => {
    const ride = buildDriverRide("cancelled", { cancelledBy: "driver" });

    harness.server.emitEvent("ride:update", ride);

    await waitFor(() => expect(harness.select(selectCurrentJob)).toBeNull());
    expect(harness.select(selectCancelledJob)).toBeNull();
  });
});

describe("a courier who was replaced", () => {
  const delivery = buildCourierDelivery();

  beforeEach(() => harness.start({ delivery }));

  function waitForNotice() {
    return waitFor(() => expect(harness.select(selectCancelledJob)?.id).toBe(delivery.id));
  }

  test("is told by the order's event", async () => {
    const changes = { state: "searching", version: 20, replacementReason: "courier_silent" };

    harness.server.emitEvent("delivery:update", buildCourierDelivery(changes));

    await waitForNotice();
    expect(harness.select(selectCurrentJob)).toBeNull();
  });

  test("is told after missing that event", async () => {
    harness.server.setResponse("GET /driver/state", buildDriverState());
    harness.server.setErrorResponse(`GET /deliveries/${delivery.id}`, 404, "not_found");

    harness.dispatch(refetchDriverState());

    await waitForNotice();
    expect(harness.select(selectCurrentJob)).toBeNull();
  });
});

test("a driver in the background is notified that the rider left", async () => {
  await harness.start({ ride: buildDriverRide("in_progress") });
  const ride = buildDriverRide("dropped_off", { riderLeftAt: buildTime() });
  harness.setForeground(false);
  harness.dispatch(socketStatusChanged(false));
  harness.server.setResponse("GET /driver/state", buildDriverState({ ride }));
  harness.server.setResponse("POST /driver/locations", { offer: null, hasRiderLeft: true });

  await harness.services.locationTracker.reportFixes(buildTrackerFixes(1));

  await waitFor(() =>
    expect(harness.services.notifications.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: "The rider has left the ride" }),
    ),
  );
});

test("a completion carries the drop-off whose fare the phone shows", async () => {
  const ride = buildDriverRide("dropped_off");
  harness.server.setResponse(COMPLETE_ROUTE, buildDriverRide("completed"));
  await harness.start({ ride });

  completeCurrentJob();
  await waitForCompletionResponse();

  expect(harness.server.getRequests(COMPLETE_ROUTE)[0].body.droppedOffAt).toBe(ride.droppedOffAt);
});
