import { waitFor } from "@testing-library/react-native";
import {
  buildDriverState,
  buildOffer,
  buildTrackerFixes,
} from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildDriverRide, buildTime } from "../../../dev/testing/rideFactories";
import { showToast } from "../../utils/toast";
import { refetchDriverState } from "./driverSlice";
import { selectOffer } from "./offersSlice";

jest.mock("../../utils/toast");

const harness = setUpDriverStoreHarness();
let notifications;

beforeEach(async () => {
  showToast.mockClear();
  notifications = harness.services.notifications;
  await harness.start();
});

function withdrawOffer() {
  harness.receiveEvent("request:closed", { id: "offer-1", state: "withdrawn" });
}

function fetchDriverState(overrides) {
  harness.server.setResponse("GET /driver/state", buildDriverState(overrides));
  return harness.dispatch(refetchDriverState());
}

function uploadFix(offerInResponse) {
  harness.server.setResponse("POST /driver/locations", { offer: offerInResponse });
  return harness.services.locationTracker.reportFixes(buildTrackerFixes(1));
}

test("the horn plays until the offer ends", async () => {
  harness.receiveEvent("request:new", buildOffer());
  await waitFor(() => expect(notifications.isHornPlaying()).toBe(true));

  withdrawOffer();

  await waitFor(() => expect(notifications.isHornPlaying()).toBe(false));
});

test("a withdrawn offer closes with a message", () => {
  harness.receiveEvent("request:new", buildOffer());

  withdrawOffer();

  expect(showToast.mock.calls).toEqual([["info", "That request was cancelled."]]);
});

test("an offer expires without an event from the server", async () => {
  harness.receiveEvent("request:new", buildOffer({ expiresAt: buildTime(0.5) }));

  await waitFor(() =>
    expect(showToast.mock.calls).toEqual([["info", "The request expired before you answered."]]),
  );
});

test("an offer that arrives after its deadline is ignored", () => {
  harness.receiveEvent("request:new", buildOffer({ expiresAt: buildTime(-5) }));

  expect(harness.select(selectOffer)).toBeNull();
  expect(showToast).not.toHaveBeenCalled();
});

test.each([
  ["event", () => harness.receiveEvent("request:new", buildOffer())],
  ["response", () => fetchDriverState({ offer: buildOffer() })],
])("a late %s does not reopen a closed offer", async (_source, receiveOffer) => {
  withdrawOffer();

  await receiveOffer();

  expect(harness.select(selectOffer)).toBeNull();
});

test("a late older offer does not replace the pending one", () => {
  harness.receiveEvent("request:new", buildOffer());

  harness.receiveEvent("request:new", buildOffer({ id: "offer-0", expiresAt: buildTime(10) }));

  expect(harness.select(selectOffer).id).toBe("offer-1");
});

test("a response that was requested before the offer does not close it", async () => {
  const request = fetchDriverState({ offer: null });
  harness.receiveEvent("request:new", buildOffer());

  await request;

  expect(harness.select(selectOffer).id).toBe("offer-1");
});

test("an acceptance whose response was lost closes the offer without a message", async () => {
  harness.receiveEvent("request:new", buildOffer());

  await fetchDriverState({ ride: buildDriverRide("accepted") });

  expect(harness.select(selectOffer)).toBeNull();
  expect(showToast).not.toHaveBeenCalled();
});

test("an offer in the foreground raises no notification", async () => {
  await fetchDriverState({ offer: buildOffer() });

  expect(notifications.showNotification).not.toHaveBeenCalled();
});

describe("in the background", () => {
  beforeEach(() => {
    harness.setForeground(false);
  });

  test("an offer in an upload's response raises a notification", async () => {
    await uploadFix(buildOffer());

    await waitFor(() => expect(notifications.showNotification).toHaveBeenCalled());
    expect(notifications.listVisibleNotifications()).toEqual([
      {
        id: "offer-1",
        channelId: "requests",
        title: "New ride request",
        body: "220,000\u00a0LBP · Hamra Street",
      },
    ]);
  });

  test("the notification has the fare's dollar value", async () => {
    await uploadFix(buildOffer({ lbpPerUsd: 88_000 }));

    await waitFor(() => expect(notifications.showNotification).toHaveBeenCalled());
    expect(notifications.listVisibleNotifications()[0].body).toContain("≈\u00a0$2.50");
  });

  test("an offer that arrives by socket and by HTTP raises one notification", async () => {
    const offer = buildOffer();

    harness.receiveEvent("request:new", offer);
    await uploadFix(offer);

    expect(notifications.showNotification).toHaveBeenCalledTimes(1);
  });

  test("the notification is dismissed when uploads no longer return the offer", async () => {
    await uploadFix(buildOffer());

    await uploadFix(null);

    await waitFor(() => expect(notifications.listVisibleNotifications()).toEqual([]));
  });

  test("returning to the app dismisses the notification", async () => {
    await uploadFix(buildOffer());
    await waitFor(() => expect(notifications.listVisibleNotifications()).toHaveLength(1));

    harness.setForeground(true);

    await waitFor(() => expect(notifications.listVisibleNotifications()).toEqual([]));
  });

  test("leaving the app again raises the notification again", async () => {
    await uploadFix(buildOffer());
    await waitFor(() => expect(notifications.listVisibleNotifications()).toHaveLength(1));
    harness.setForeground(true);

    harness.setForeground(false);

    await waitFor(() => expect(notifications.showNotification).toHaveBeenCalledTimes(2));
  });
});
