import { selectDisplay } from "../support/captureScreen.js";
import { findButton, findText, tapButton } from "../support/controls.js";
import { setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  advanceRide,
  createOnlineDriver,
  createRide,
  DRIVER_START,
  driveRoute,
  getIncorrectPin,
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

/** Completes `trip` while its rider's app is open, and resolves to that page on a small phone. */
async function openReceipt({ openApp, t }, trip) {
  const page = await openApp(trip.rider);
  await expect(findRiderHeading(page, t, "in_progress")).toBeVisible();
  await advanceRide(trip, "completed");
  await selectDisplay(page, "360x640");
  return page;
}

describeEachLanguage(() => {
  test("the live ride follows the driver to the pickup", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const name = DRIVER_NAMES[language];
    const trip = await openLiveRide({ api, openApp, t }, "accepted", name);
    await captureScreen(trip.page, "trip-accepted");

    await driveRoute(trip.driver, trip.ride.approach.route.slice(0, -1));
    await advanceRide(trip, "arriving");

    await expect(findRiderHeading(trip.page, t, "arriving", name)).toBeVisible();
    await captureScreen(trip.page, "trip-arriving");
  });

  test("the live ride follows the trip to the drop-off", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const name = DRIVER_NAMES[language];
    const trip = await openLiveRide({ api, openApp, t }, "in_progress", name);
    await driveRoute(trip.driver, trip.ride.route.slice(0, 13));
    await captureScreen(trip.page, "trip-in_progress");

    await driveRoute(trip.driver, trip.ride.route.slice(12));
    await advanceRide(trip, "dropped_off");

    await expect(findRiderHeading(trip.page, t, "dropped_off", name)).toBeVisible();
    await captureScreen(trip.page, "trip-dropped_off");
  });

  test("the receipt asks for a rating", async ({ api, openApp, captureScreen, language, t }) => {
    const name = DRIVER_NAMES[language];
    const trip = await openLiveRide({ api, openApp, t }, "in_progress", name);
    await driveRoute(trip.driver, trip.ride.route);

    await advanceRide(trip, "completed");

    await expect(findRiderHeading(trip.page, t, "completed", name)).toBeVisible();
    await captureScreen(trip.page, "trip-completed");
    await trip.page.getByRole("radio", { name: t("ride:rating.stars", { count: 4 }) }).click();
    await captureScreen(trip.page, "trip-receipt-rating");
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

  test("the receipt of a ride without a trace names the estimate", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const trip = await createRide(api, "in_progress");

    const page = await openReceipt({ openApp, t }, trip);

    await expect(findText(page, t("ride:fare.rules.estimate"))).toBeVisible();
    await expect(findButton(page, t("ride:detail.getHelp"))).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "trip-receipt-estimate");
  });

  test("the receipt of a short ride names the minimum", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const rider = await api.createUser();
    const driver = await createOnlineDriver(api, PICKUP);
    const ride = await requestRide(rider, driver, { destination: NEARBY_DESTINATION });
    await advanceRide({ rider, driver, ride }, "in_progress");
    await driveRoute(driver, ride.route);

    const page = await openReceipt({ openApp, t }, { rider, driver, ride });

    await expect(findText(page, t("ride:fare.rules.minimum"))).toBeVisible();
    await expect(findButton(page, t("ride:detail.getHelp"))).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "trip-receipt-minimum");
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

    const pin = getIncorrectPin(ride);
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
});
