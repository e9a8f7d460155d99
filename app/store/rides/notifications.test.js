import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildDriverRide, buildMessage, buildRiderRide } from "../../../dev/testing/rideFactories";

const MESSAGE = buildMessage(1, { senderId: "user-2", body: "I'm at the pharmacy" });

const harness = setUpDriverStoreHarness();

function listShownNotifications() {
  return harness.services.notifications.showNotification.mock.calls.flat();
}

describe("the rider's message", () => {
  beforeEach(() => harness.start({ ride: buildDriverRide("accepted") }));

  test("notifies a driver in the background, and leads to the chat", () => {
    harness.setForeground(false);

    harness.receiveEvent("chat:message", MESSAGE);

    expect(listShownNotifications()).toMatchObject([
      { title: "Maya", body: MESSAGE.body, data: { type: "chat", rideId: "ride-1" } },
    ]);
  });

  test("does not notify in the foreground", () => {
    harness.receiveEvent("chat:message", MESSAGE);

    expect(listShownNotifications()).toEqual([]);
  });

  test("notifies once when it is received twice", () => {
    harness.setForeground(false);
    harness.receiveEvent("chat:message", MESSAGE);

    harness.receiveEvent("chat:message", MESSAGE);

    expect(listShownNotifications()).toHaveLength(1);
  });
});

describe("a rider in the background", () => {
  beforeEach(async () => {
    await harness.start();
    harness.setForeground(false);
  });

  test.each([
    ["accepted", "Karim is on the way"],
    ["arriving", "Your tuk-tuk is here"],
  ])("is notified of the %s state", (state, title) => {
    harness.receiveEvent("ride:update", buildRiderRide(state));

    expect(listShownNotifications()).toMatchObject([{ title }]);
  });

  test("is notified of the driver's message", () => {
    harness.receiveEvent("ride:update", buildRiderRide("in_progress"));

    harness.receiveEvent("chat:message", MESSAGE);

    expect(listShownNotifications()).toMatchObject([{ title: "Karim", body: MESSAGE.body }]);
  });
});
