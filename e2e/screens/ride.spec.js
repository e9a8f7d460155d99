import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  selectTab,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { blockRequests, setOffline } from "../support/device.js";
import { DISPLAYS } from "../support/displays.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  advanceRide,
  createOnlineDriver,
  createRide,
  DRIVER_START,
  driveRoute,
  getWrongPin,
  moveDriver,
  PICKUP,
  postMessage,
  requestRide,
  sendFix,
} from "../support/rides.js";
import { findRiderHeading } from "../support/trip.js";

const DRIVER_NAMES = { en: "Karim", ar: "كريم" };
const LONG_DESTINATION_NAME = {
  en: "American University of Beirut Medical Center, Maamari Street",
  ar: "المركز الطبي في الجامعة الأميركية في بيروت، شارع المعماري",
};
const NEARBY_DESTINATION = { ...PICKUP, lng: PICKUP.lng + 0.005 };
const HISTORY_PATTERN = "**/rides";
const DRIVER_HISTORY_PATTERN = "**/rides?role=driver";

describeEachLanguage(() => {
  test("live ride screens", async ({ api, openApp, captureScreen, t, language }) => {
    const name = DRIVER_NAMES[language];
    const rider = await api.createUser();
    const page = await openApp(rider);
    await findButton(page, t("actions.openMenu")).waitFor();
    const driver = await createOnlineDriver(api, DRIVER_START, { name });
    const trip = await createRide(api, "accepted", { rider, driver });
    const { ride } = trip;

    async function captureStage(stage) {
      await advanceRide(trip, stage);
      await expect(findRiderHeading(page, t, stage, name)).toBeVisible();
      await captureScreen(page, `trip-${stage}`);
    }

    await captureStage("accepted");

    await tapButton(page, t("actions.cancel"));
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, "trip-cancel-dialog");
    await tapDialogButton(page, t("ride:cancel.keep"));

    await driveRoute(driver, ride.approach.route.slice(0, -1));
    await captureStage("arriving");

    await advanceRide(trip, "in_progress");
    await driveRoute(driver, ride.route.slice(0, 13));
    await captureStage("in_progress");

    await driveRoute(driver, ride.route.slice(12));
    await captureStage("dropped_off");
    await captureStage("completed");

    await page.getByRole("radio", { name: t("ride:rating.stars", { count: 4 }) }).click();
    await findText(page, t("ride:fare.rules.gps")).scrollIntoViewIfNeeded();
    await captureScreen(page, "trip-receipt-rating");
  });

  test("receipts with the estimate and the minimum", async ({ api, openApp, captureScreen, t }) => {
    const untracedTrip = await createRide(api, "in_progress");
    const { rider } = untracedTrip;
    const page = await openApp(rider);

    async function captureReceipt(trip, rule) {
      await expect(findRiderHeading(page, t, "in_progress")).toBeVisible();
      await advanceRide(trip, "completed");
      await page.setViewportSize(DISPLAYS["360x640"].viewport);
      await findText(page, t(`ride:fare.rules.${rule}`)).scrollIntoViewIfNeeded();
      await captureScreen(page, `trip-receipt-${rule}`);
    }

    await captureReceipt(untracedTrip, "estimate");

    const driver = await createOnlineDriver(api, PICKUP);
    const ride = await requestRide(rider, driver, { destination: NEARBY_DESTINATION });
    await advanceRide({ rider, driver, ride }, "in_progress");
    await driveRoute(driver, ride.route);
    await captureReceipt({ rider, driver, ride }, "minimum");
  });

  test("waiting and degraded ride screens", async ({ api, openApp, captureWithText, t }) => {
    const name = "Abdulrahman-Mohammad";
    const rider = await api.createUser();
    const page = await openApp(rider);
    await findButton(page, t("actions.openMenu")).waitFor();
    const driver = await createOnlineDriver(api, DRIVER_START, { name });
    const request = await requestRide(rider, driver, { destinationName: LONG_DESTINATION_NAME });
    await captureWithText(page, "trip-requested", "ride:stages.requested.title");

    await sendFix(driver, DRIVER_START);
    await driver.post(`/rides/${request.id}/decline`);
    await captureWithText(page, "trip-declined", "ride:outcomes.declined", { name });

    await sendFix(driver, DRIVER_START);
    await requestRide(rider, driver);
    await expect(findRiderHeading(page, t, "requested")).toBeVisible();
    await api.advanceClock(31);
    await captureWithText(page, "trip-expired", "ride:outcomes.expired", { name });

    await sendFix(driver, DRIVER_START);
    await api.advanceClock(30);
    const { ride } = await createRide(api, "accepted", { rider, driver });
    await captureWithText(page, "trip-accepted-long-name", "ride:pin.title");
    const pin = getWrongPin(ride);
    for (let attempt = 0; attempt < ride.remainingPinAttempts; attempt++) {
      await expect(driver.post(`/rides/${ride.id}/pin`, { pin })).rejects.toThrow();
    }
    await expect(
      findText(page, new RegExp(t("ride:pin.locked", { countdown: ".+" }))),
    ).toBeVisible();
    await setOffline(page, true);
    await captureWithText(page, "trip-offline-stale-locked", "offline.title");

    await postMessage(driver, ride, t("chat:quickReplies.whereAreYou"));
    await setOffline(page, false);
    await expect(page.getByLabel(t("chat:unreadCount", { count: 1 })).last()).toBeVisible();
    await captureWithText(page, "trip-unread-message", "ride:pin.title");
  });

  test("ride history screens", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    captureLoadStates,
    t,
    language,
  }) => {
    const rider = await api.createUser();
    const page = await openApp(rider, {
      beforeStart: (newPage) => blockRequests(newPage, HISTORY_PATTERN),
    });
    await openMenuEntry(page, t, "ride:history.title");
    await captureLoadStates(page, "trip-history", HISTORY_PATTERN);
    await waitUntilTappable(findButton(page, t("ride:history.rider.emptyAction")));
    await captureScreen(page, "trip-history-empty");

    const driver = await createOnlineDriver(api, DRIVER_START, { name: DRIVER_NAMES[language] });
    const ride = await requestRide(rider, driver, { destinationName: LONG_DESTINATION_NAME });
    await advanceRide({ rider, driver, ride }, "accepted");
    await driver.post(`/rides/${ride.id}/cancel`);
    await moveDriver(driver, DRIVER_START);
    const trip = await createRide(api, "in_progress", { rider, driver });
    await expect(findRiderHeading(page, t, "in_progress")).toBeVisible();
    await tapButton(page, t("actions.back"));
    await captureWithText(page, "trip-history-active", "ride:history.statuses.active");
    await findText(page, t("ride:history.statuses.active")).click();

    const { route } = trip.ride;
    await driveRoute(driver, [...route, ...route.toReversed(), ...route]);
    await advanceRide(trip, "completed");
    await tapButton(page, t("actions.done"));
    await captureWithText(page, "trip-history", "ride:history.statuses.completed");

    await findText(page, t("ride:history.statuses.cancelled")).click();
    await captureWithText(page, "trip-detail-cancelled", "ride:detail.cancelledBy.driver");
    await tapButton(page, t("chat:title"));
    await captureWithText(page, "chat-closed-empty", "chat:empty.closed.message");
    await tapButton(page, t("actions.back"));
    await tapButton(page, t("actions.back"));

    await findText(page, t("ride:history.statuses.completed")).click();
    await captureWithText(page, "trip-detail", "ride:receipt.pointsEarned");
    await rider.post(`/rides/${trip.ride.id}/rating`, { rating: 4 });
    await captureWithText(page, "trip-detail-rated", "ride:rating.sent");
    await findText(page, t("ride:fare.rules.cap")).scrollIntoViewIfNeeded();
    await captureScreen(page, "trip-detail-capped");

    const driverPage = await openApp(driver, {
      beforeStart: (newPage) =>
        newPage.route(DRIVER_HISTORY_PATTERN, (request) =>
          request.fulfill({ json: { items: [] } }),
        ),
    });
    await openMenuEntry(driverPage, t, "ride:history.title");
    await waitUntilTappable(findButton(driverPage, t("ride:history.driver.emptyAction")));
    await captureScreen(driverPage, "trip-history-driver-empty");
    await driverPage.unroute(DRIVER_HISTORY_PATTERN);
    await selectTab(driverPage, t("ride:history.rider.tab"));
    await selectTab(driverPage, t("ride:history.driver.tab"));
    await captureWithText(driverPage, "trip-history-driver", "ride:history.statuses.completed");
    const ridePattern = `**/rides/${trip.ride.id}`;
    await blockRequests(driverPage, ridePattern);
    await findText(driverPage, t("ride:history.statuses.completed")).click();
    await captureLoadStates(driverPage, "trip-detail", ridePattern);
    await captureWithText(driverPage, "trip-detail-driver", "ride:fare.title");

    const { ride: leftRide } = await createRide(api, "in_progress", { rider });
    await expect(findRiderHeading(page, t, "in_progress")).toBeVisible();
    await rider.post(`/rides/${leftRide.id}/leave`);
    await findRow(page, t("ride:history.statuses.active")).click();
    await captureWithText(page, "trip-detail-left", "ride:detail.left");
  });
});
