import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import { blockRequests, setOffline } from "../support/device.js";
import { DISPLAYS } from "../support/displays.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  advanceRide,
  createDriver,
  createOnlineDriver,
  createRide,
  DRIVER_START,
  driveRoute,
  getWrongPin,
  PICKUP,
  postMessage,
  requestRide,
  sendFix,
} from "../support/rides.js";
import { findRiderHeading } from "../support/trip.js";

const DRIVER_NAMES = { en: "Karim", ar: "كريم" };
const LONG_DRIVER_NAME = "Abdulrahman-Mohammad";
const LONG_DESTINATION_NAME = {
  en: "American University of Beirut Medical Center, Maamari Street",
  ar: "المركز الطبي في الجامعة الأميركية في بيروت، شارع المعماري",
};
const NEARBY_DESTINATION = { ...PICKUP, lng: PICKUP.lng + 0.005 };
const NEW_DESTINATION = { lat: 33.8745, lng: 35.497 };
const HISTORY_PATTERN = "**/rides";

/** Opens a rider's app on a ride at `stage`. Resolves to `{ rider, driver, ride, page }`. */
async function openLiveRide({ api, openApp, t }, stage, name) {
  const rider = await api.createUser();
  const page = await openApp(rider);
  // The app starts first, because a request expires after 30 s.
  await findButton(page, t("actions.openMenu")).waitFor();
  const driver = await createOnlineDriver(api, DRIVER_START, { name });
  const request = await requestRide(rider, driver, { destinationName: LONG_DESTINATION_NAME });
  const ride = await advanceRide({ rider, driver, ride: request }, stage);
  const headingName = name === LONG_DRIVER_NAME ? t("ride:roles.driver") : name;
  await expect(findRiderHeading(page, t, stage, headingName)).toBeVisible();
  return { rider, driver, ride, page };
}

async function openHistory({ openApp, t }, client, options) {
  const page = await openApp(client, options);
  await openMenuEntry(page, t, "ride:history.title");
  await waitUntilTappable(findButton(page, t("actions.openMenu")));
  return page;
}

describeEachLanguage(() => {
  test("the live ride follows each stage to the receipt", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const name = DRIVER_NAMES[language];
    const trip = await openLiveRide({ api, openApp, t }, "accepted", name);
    const { driver, ride, page } = trip;
    await captureScreen(page, "trip-accepted");

    async function captureStage(stage) {
      await advanceRide(trip, stage);
      await expect(findRiderHeading(page, t, stage, name)).toBeVisible();
      await captureScreen(page, `trip-${stage}`);
    }

    await driveRoute(driver, ride.approach.route.slice(0, -1));
    await captureStage("arriving");

    await advanceRide(trip, "in_progress");
    await driveRoute(driver, ride.route.slice(0, 13));
    await captureStage("in_progress");

    await driveRoute(driver, ride.route.slice(12));
    await captureStage("dropped_off");
    await captureStage("completed");

    await page.getByRole("radio", { name: t("ride:rating.stars", { count: 4 }) }).click();
    await captureScreen(page, "trip-receipt-rating");
  });

  test("the live ride follows a new route", async ({ api, openApp, captureWithText, t }) => {
    const { rider, driver, ride, page } = await openLiveRide(
      { api, openApp, t },
      "in_progress",
      "Karim",
    );
    await driveRoute(driver, ride.route.slice(0, ride.route.length / 2));

    const { maxFareLbp } = await rider.post(`/rides/${ride.id}/destination`, {
      destination: NEW_DESTINATION,
    });
    await driver.post(`/rides/${ride.id}/destination/acknowledge`, { destinationChangeCount: 1 });

    await captureWithText(page, "trip-rerouted", "ride:live.fareCap", {
      amount: t("units.amount", { amount: maxFareLbp.toLocaleString("en-US") }),
    });
  });

  test("receipts with the estimate and the minimum", async ({ api, openApp, captureScreen, t }) => {
    const untracedTrip = await createRide(api, "in_progress");
    const { rider } = untracedTrip;
    const page = await openApp(rider);

    async function captureReceipt(trip, rule) {
      await expect(findRiderHeading(page, t, "in_progress")).toBeVisible();
      await advanceRide(trip, "completed");
      await page.setViewportSize(DISPLAYS["360x640"].viewport);
      await findText(page, t(`ride:fare.rules.${rule}`)).waitFor();
      await expect(findButton(page, t("ride:detail.getHelp"))).toBeInViewport({ ratio: 1 });
      await captureScreen(page, `trip-receipt-${rule}`);
    }

    await captureReceipt(untracedTrip, "estimate");

    const driver = await createOnlineDriver(api, PICKUP);
    const ride = await requestRide(rider, driver, { destination: NEARBY_DESTINATION });
    await advanceRide({ rider, driver, ride }, "in_progress");
    await driveRoute(driver, ride.route);
    await captureReceipt({ rider, driver, ride }, "minimum");
  });

  test("cancelling a live ride needs a confirmation", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { page } = await openLiveRide({ api, openApp, t }, "accepted", LONG_DRIVER_NAME);
    await captureWithText(page, "trip-accepted-long-name", "ride:pin.title");

    await tapButton(page, t("actions.cancel"));

    await captureWithText(page, "trip-cancel-dialog", "ride:cancel.rider.keep");
  });

  test("the rider is told of a declined request", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const { driver, ride, page } = await openLiveRide(
      { api, openApp, t },
      "requested",
      LONG_DRIVER_NAME,
    );
    await captureScreen(page, "trip-requested");

    await sendFix(driver, DRIVER_START);
    await driver.post(`/rides/${ride.id}/decline`);

    await captureWithText(page, "trip-declined", "ride:outcomes.declined", {
      name: LONG_DRIVER_NAME,
    });
  });

  test("the rider is told of an expired request", async ({ api, openApp, captureWithText, t }) => {
    const { page } = await openLiveRide({ api, openApp, t }, "requested", LONG_DRIVER_NAME);

    await api.advanceClock(31);

    await captureWithText(page, "trip-expired", "ride:outcomes.expired", {
      name: LONG_DRIVER_NAME,
    });
  });

  test("the offline, stale position and PIN lock notices fit together", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const driver = await createOnlineDriver(api, DRIVER_START, { name: LONG_DRIVER_NAME });
    await api.advanceClock(30);
    const { rider, ride } = await createRide(api, "accepted", { driver });
    const page = await openApp(rider);
    await findText(page, t("ride:pin.title")).waitFor();

    const pin = getWrongPin(ride);
    for (const errorCode of ["wrong_pin", "wrong_pin", "pin_locked"]) {
      await expect(driver.post(`/rides/${ride.id}/pin`, { pin })).rejects.toThrow(errorCode);
    }
    await expect(
      findText(page, new RegExp(t("ride:pin.locked", { countdown: ".+" }))),
    ).toBeVisible();
    await setOffline(page, true);

    await captureWithText(page, "trip-offline-stale-locked", "offline.title");
  });

  test("the live ride counts an unread message", async ({ api, openApp, captureScreen, t }) => {
    const { driver, ride, page } = await openLiveRide(
      { api, openApp, t },
      "accepted",
      LONG_DRIVER_NAME,
    );

    await postMessage(driver, ride, t("chat:quickReplies.whereAreYou"));

    await expect(page.getByLabel(t("chat:unreadCount", { count: 1 })).last()).toBeVisible();
    await captureScreen(page, "trip-unread-message");
  });

  test("a history that fails to load can be retried", async ({
    api,
    openApp,
    captureScreen,
    captureLoadStates,
    t,
  }) => {
    const page = await openHistory({ openApp, t }, await api.createUser(), {
      beforeStart: (newPage) => blockRequests(newPage, HISTORY_PATTERN),
    });

    await captureLoadStates(page, "trip-history", HISTORY_PATTERN);

    await waitUntilTappable(findButton(page, t("ride:history.rider.emptyAction")));
    await captureScreen(page, "trip-history-empty");
  });

  test("a cancelled ride's detail leads to its closed chat", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, driver, ride } = await createRide(api, "accepted");
    await driver.post(`/rides/${ride.id}/cancel`);
    const page = await openHistory({ openApp, t }, rider);

    await findText(page, t("ride:history.statuses.cancelled")).click();
    await captureWithText(page, "trip-detail-cancelled", "ride:detail.cancelledBy.driver");

    await tapButton(page, t("chat:title"));
    await captureWithText(page, "chat-closed-empty", "chat:empty.closed.message");
  });

  test("a completed ride's detail shows its rating and capped fare", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const trip = await createRide(api, "in_progress");
    const { rider, driver, ride } = trip;
    await driveRoute(driver, [...ride.route, ...ride.route.toReversed(), ...ride.route]);
    await advanceRide(trip, "completed");
    const page = await openHistory({ openApp, t }, rider);
    await captureWithText(page, "trip-history", "ride:history.statuses.completed");

    await findText(page, t("ride:history.statuses.completed")).click();
    await captureWithText(page, "trip-detail", "ride:fare.lines.base");

    await rider.post(`/rides/${ride.id}/rating`, { rating: 4 });
    await captureWithText(page, "trip-detail-rated", "ride:rating.sent");
    await findText(page, t("ride:fare.rules.cap")).scrollIntoViewIfNeeded();
    await captureScreen(page, "trip-detail-capped");
  });

  test("a ride that the rider left stays active in the history", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, ride } = await createRide(api, "in_progress");
    await rider.post(`/rides/${ride.id}/leave`);
    const page = await openHistory({ openApp, t }, rider);
    await captureWithText(page, "trip-history-active", "ride:history.statuses.active");

    await findRow(page, t("ride:history.statuses.active")).click();

    await captureWithText(page, "trip-detail-left", "ride:detail.left.rider");
  });

  test("a new driver's history is empty", async ({ api, openApp, captureScreen, t }) => {
    const page = await openHistory({ openApp, t }, await createDriver(api));

    await waitUntilTappable(findButton(page, t("ride:history.driver.emptyAction")));
    await captureScreen(page, "trip-history-driver-empty");
  });

  test("a driven ride that fails to load can be retried", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
  }) => {
    const { driver, ride } = await createRide(api, "completed");
    const page = await openHistory({ openApp, t }, driver);
    await captureWithText(page, "trip-history-driver", "ride:history.statuses.completed");
    const ridePattern = `**/rides/${ride.id}`;
    await blockRequests(page, ridePattern);

    await findText(page, t("ride:history.statuses.completed")).click();

    await captureLoadStates(page, "trip-detail", ridePattern);
    await captureWithText(page, "trip-detail-driver", "ride:fare.lines.base");
  });
});
