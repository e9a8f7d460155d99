import { findText, tapButton } from "../support/controls.js";
import { restartOffline, setOffline } from "../support/device.js";
import {
  acceptOffer,
  arriveAtDestination,
  arriveAtPickup,
  completeJob,
  enterPin,
  openOnlineDriverApp,
} from "../support/driver.js";
import { expect, test } from "../support/fixtures.js";
import { PICKUP, requestRide } from "../support/rides.js";
import {
  expectStage,
  findAmount,
  findMessage,
  findRiderHeading,
  openRideOnBothPhones,
  sendMessage,
} from "../support/trip.js";

const CLOCK_ERROR_MS = 10 * 60_000;

// The driver's action that leaves each stage.
const DRIVER_ACTIONS = {
  requested: acceptOffer,
  accepted: arriveAtPickup,
  arriving: enterPin,
  in_progress: arriveAtDestination,
  dropped_off: completeJob,
};

async function listMessageBodies({ rider, ride }) {
  const { items } = await rider.get(`/rides/${ride.id}/messages`);
  return items.map(({ body }) => body).sort();
}

/** Goes offline, queues `messageBody` if there is one, and cold-starts the app. */
async function queueMessageAndRestart(page, t, messageBody) {
  await setOffline(page, true);
  if (messageBody) {
    await tapButton(page, t("chat:title"));
    await sendMessage(page, t, messageBody);
    await expect(findMessage(page, messageBody)).toContainText(t("chat:statuses.waiting"));
  }
  await restartOffline(page, messageBody ? [messageBody] : []);
  await expect(findText(page, /^Offline$/)).toBeVisible();
}

test("both phones restore the ride after an offline restart in every ride state", async ({
  api,
  openApp,
  t,
}) => {
  test.slow();
  const rider = await api.createUser();
  const riderPage = await openApp(rider);
  const { driver, page: driverPage } = await openOnlineDriverApp({ api, openApp, t });
  const trip = { rider, riderPage, driverPage, ride: await requestRide(rider, driver) };
  const expectedBodies = [];

  for (const stage of [...Object.keys(DRIVER_ACTIONS), "completed"]) {
    await test.step(stage, async () => {
      await setOffline(riderPage, false);
      await expectStage(trip, t, stage);
      const isChatOpen = stage !== "requested" && stage !== "completed";
      const bodies = isChatOpen ? [`Rider: ${stage}`, `Driver: ${stage}`] : [];
      expectedBodies.push(...bodies);

      await Promise.all([
        queueMessageAndRestart(riderPage, t, bodies[0]),
        queueMessageAndRestart(driverPage, t, bodies[1]),
      ]);
      await expect(findRiderHeading(riderPage, t, stage)).toBeVisible();
      await Promise.all([setOffline(riderPage, false), setOffline(driverPage, false)]);

      await expectStage(trip, t, stage);
      await expect.poll(() => listMessageBodies(trip)).toEqual(expectedBodies.toSorted());

      // The rider's phone misses the event of the next step.
      await setOffline(riderPage, true);
      await DRIVER_ACTIONS[stage]?.(driverPage, t, trip.ride.pin);
    });
  }
});

test("a ride completed offline is charged the estimate, once", async ({ api, openApp, t }) => {
  const trip = await openRideOnBothPhones({ api, openApp, t }, "in_progress");
  const { rider, ride, riderPage, driverPage } = trip;
  await setOffline(driverPage, true);

  await arriveAtDestination(driverPage, t);
  await expect(findAmount(driverPage, ride.estFareLbp)).toBeVisible();
  await completeJob(driverPage, t);
  await expect(findText(driverPage, t("driver:completion.savedTitle"))).toBeVisible();
  await restartOffline(driverPage, ["cashDueLbp"]);
  await setOffline(driverPage, false);

  await expectStage(trip, t, "completed");
  await expect(findText(riderPage, t("ride:fare.rules.estimate"))).toBeVisible();
  expect((await rider.get(`/rides/${ride.id}`)).finalFareLbp).toBe(ride.estFareLbp);
  expect((await rider.get("/points/entries")).items).toHaveLength(1);
});

test("phone clocks 10 minutes wrong change no countdown or fare", async ({ api, openApp, t }) => {
  function createClockSetter(errorMs) {
    return async (page) =>
      page.clock.install({ time: Date.parse(await api.getServerTime()) + errorMs });
  }
  const rider = await api.createUser();
  const riderPage = await openApp(rider, { beforeStart: createClockSetter(CLOCK_ERROR_MS) });
  const { driver, page: driverPage } = await openOnlineDriverApp(
    { api, openApp, t },
    { position: PICKUP, beforeStart: createClockSetter(-CLOCK_ERROR_MS) },
  );

  const ride = await requestRide(rider, driver);
  await expect(riderPage.getByRole("timer")).toHaveText(/^0:[12]\d$/);
  await expect(driverPage.getByRole("timer")).toHaveText(/^[12]\d$/);

  await acceptOffer(driverPage, t);
  await arriveAtPickup(driverPage, t);
  await enterPin(driverPage, t, ride.pin);
  async function getTraceDurationMs() {
    const { driverPosition, startedAt } = await rider.get(`/rides/${ride.id}`);
    return Date.parse(driverPosition.recordedAt) - Date.parse(startedAt);
  }
  await expect.poll(getTraceDurationMs, { timeout: 40_000 }).toBeGreaterThan(15_000);
  await arriveAtDestination(driverPage, t);

  // Fixes stamped with the phone's time would fall outside the trip, which then costs the estimate.
  expect(await rider.get(`/rides/${ride.id}`)).toMatchObject({
    distanceSource: "gps",
    finalFareLbp: 100_000,
  });
});
