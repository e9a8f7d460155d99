import { waitForIdleMap } from "../support/booking.js";
import { confirmDialog, openConsole } from "../support/console.js";
import {
  findButton,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import {
  blockRequests,
  setLocationPermission,
  setOffline,
  setPosition,
} from "../support/device.js";
import {
  acceptOffer,
  arriveAtDestination,
  completeJob,
  enterPin,
  findEmptyEarnings,
  findOnlineSwitch,
  findPinInput,
  openOnlineDriverApp,
} from "../support/driver.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  createDriver,
  createOnlineDriver,
  createRide,
  DESTINATION,
  DRIVER_START,
  getIncorrectPin,
  PICKUP,
  requestRide,
} from "../support/rides.js";
import { createSecondSession } from "../support/signIn.js";
import { findDriverStep } from "../support/trip.js";

const LONG_NAMES = {
  en: "Marie-Christine Abou Jaoudeh El Khoury",
  ar: "ماري كريستين أبو جودة الخوري",
};

/** About 45 m west, so that a pin at `coordinate` does not cover the tuk-tuk. */
function offsetCoordinate({ lat, lng }) {
  return { lat, lng: lng - 0.0005 };
}

async function arriveOffline({ api, openApp, t }) {
  const { driver } = await createRide(api, "in_progress");
  const page = await openApp(driver, { position: PICKUP });
  await findText(page, t("driver:ride.toDestination")).waitFor();
  await setPosition(page, offsetCoordinate(DESTINATION));
  await setOffline(page, true);
  await arriveAtDestination(page, t);
  return page;
}

async function failFinalFareRequest(page, t) {
  await blockRequests(page, "**/dropoff");
  await setOffline(page, false);
  await tapButton(page, t("driver:ride.getFinalFare"));
}

describeEachLanguage(() => {
  test("earnings that fail to load can be retried", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await createDriver(api), {
      position: DRIVER_START,
      beforeStart: (newPage) => blockRequests(newPage, "**/earnings/today"),
    });
    await captureWithText(page, "driver-home-earnings-failed", "actions.retry");

    await page.unroute("**/earnings/today");
    await tapButton(page, t("actions.retry"));
    await expect(findEmptyEarnings(page, t)).toBeVisible();
    await captureScreen(page, "driver-home-offline");
  });

  test("going online with an inaccurate position warns of a weak signal", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await createDriver(api), { locationPermission: "undetermined" });

    await findOnlineSwitch(page, t).click();
    await waitUntilTappable(findButton(page, t("actions.continue")));
    await captureScreen(page, "driver-location-reason");

    await setPosition(page, { ...DRIVER_START, accuracyMeters: 400 });
    await tapDialogButton(page, t("actions.continue"));
    await expect(findOnlineSwitch(page, t)).toBeChecked();
    await page.clock.setSystemTime(Date.now() + 20_000);
    await captureWithText(page, "driver-home-weak-signal", "driver:signal.title");
  });

  test("an online driver is told of a lost connection", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { page } = await openOnlineDriverApp({ api, openApp, t });
    await waitForIdleMap(page);

    await setOffline(page, true);
    await captureWithText(page, "driver-home-no-connection", "driver:status.noConnection.title");
  });

  test("a retried driver state reveals that the location is lost", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
  }) => {
    const page = await openApp(await createOnlineDriver(api), {
      locationPermission: "approximate",
      beforeStart: (newPage) => blockRequests(newPage, "**/driver/state"),
    });
    await captureLoadStates(page, "driver-home", "**/driver/state");
    await captureWithText(page, "driver-location-lost", "driver:status.noLocation.message");
  });

  test("each location problem prevents going online", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const page = await openApp(await createDriver(api), { locationPermission: "approximate" });

    for (const problem of ["approximate", "disabled", "denied"]) {
      await setLocationPermission(page, problem);
      await findOnlineSwitch(page, t).click();
      const dialog = page.getByRole("dialog").last();
      await waitUntilTappable(findButton(dialog, t("actions.openSettings")));
      await captureScreen(page, `driver-location-${problem}`);
      if (problem !== "denied") await tapButton(dialog, t("actions.cancel"));
    }
  });

  test("a second phone offers to take over", async ({ api, openApp, captureWithText }) => {
    const driver = await createOnlineDriver(api);
    const page = await openApp(await createSecondSession(driver), { position: DRIVER_START });

    await captureWithText(page, "driver-other-phone", "driver:otherPhone.takeOver");
  });

  test("accepting a ride leads to the pickup", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    language,
    t,
  }) => {
    const { driver, page } = await openOnlineDriverApp({ api, openApp, t });
    const rider = await api.createUser({ name: LONG_NAMES[language] });
    await requestRide(rider, driver);
    await captureWithText(page, "driver-ride-offer", "driver:offer.accept");

    await acceptOffer(page, t);
    await captureScreen(page, "driver-ride-to-pickup");
  });

  test("cancelling a ride needs a confirmation", async ({ api, openApp, captureScreen, t }) => {
    const { driver } = await createRide(api, "accepted");
    const page = await openApp(driver, { position: DRIVER_START });
    await findDriverStep(page, t, "accepted").waitFor();

    await tapButton(page, t("ride:cancel.confirm"));
    await waitUntilTappable(findButton(page, t("ride:cancel.driver.keep")));
    await captureScreen(page, "driver-ride-cancel-confirmation");
  });

  test("another screen shows the job bar", async ({ api, openApp, captureScreen, t }) => {
    const { driver } = await createRide(api, "accepted");
    const page = await openApp(driver, { position: DRIVER_START });
    await findDriverStep(page, t, "accepted").waitFor();

    await openMenuEntry(page, t, "booking:drawerTitle");
    const jobBar = findText(page, t("driver:job.resume.ride"));
    await waitUntilTappable(jobBar);
    await captureScreen(page, "driver-job-bar");
  });

  test("three wrong PINs lock the form", async ({ api, openApp, captureScreen, t }) => {
    const { driver, ride } = await createRide(api, "arriving");
    const page = await openApp(driver, { position: offsetCoordinate(PICKUP) });
    const wrongPin = getIncorrectPin(ride);

    await enterPin(page, t, wrongPin);
    await findPinInput(page, t).fill("48");
    await captureScreen(page, "driver-ride-pin");

    await enterPin(page, t, wrongPin);
    await enterPin(page, t, wrongPin);
    await expect(findPinInput(page, t)).not.toBeEditable();
    await captureScreen(page, "driver-ride-pin-locked");
  });

  test("the driver is told of the rider's cancellation", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, driver, ride } = await createRide(api, "accepted");
    const page = await openApp(driver, { position: DRIVER_START });
    await findDriverStep(page, t, "accepted").waitFor();

    await rider.post(`/rides/${ride.id}/cancel`);
    await captureWithText(page, "driver-ride-cancelled", "driver:cancellation.byRider");
  });

  test("the driver is told of a reviewer's cancellation", async ({
    api,
    openApp,
    openPage,
    captureWithText,
    t,
  }) => {
    const { driver, ride } = await createRide(api, "accepted");
    const page = await openApp(driver, { position: DRIVER_START });
    await findDriverStep(page, t, "accepted").waitFor();

    const consolePage = await openConsole({ api, openPage }, `rides/${ride.id}`);
    await consolePage.locator("[data-dialog=cancel-ride]").click();
    await confirmDialog(consolePage);
    await captureWithText(
      page,
      "driver-ride-cancelled-by-support",
      "driver:cancellation.bySupport",
    );
  });

  test("a started ride leads the driver to the destination", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const { driver } = await createRide(api, "in_progress");

    const page = await openApp(driver, { position: PICKUP });

    await expect(findText(page, t("driver:ride.toDestination"))).toBeVisible();
    await captureScreen(page, "driver-ride-to-destination");
  });

  test("a failed request for the final fare is reported", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const page = await arriveOffline({ api, openApp, t });

    await failFinalFareRequest(page, t);

    await expect(findText(page, t("driver:ride.unknownFare.title"))).toBeVisible();
    await captureScreen(page, "driver-ride-payment-unknown");
  });

  test("the final fare replaces the estimate of an offline arrival", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const page = await arriveOffline({ api, openApp, t });
    await captureScreen(page, "driver-ride-payment-estimate");
    await failFinalFareRequest(page, t);
    await findText(page, t("driver:ride.unknownFare.title")).waitFor();
    await page.unroute("**/dropoff");

    await tapButton(page, t("driver:ride.getFinalFare"));

    await expect(findButton(page, t("driver:ride.getFinalFare"))).toBeHidden();
    await captureScreen(page, "driver-ride-payment");
  });

  test("a completion made offline is sent on reconnection", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { driver } = await createRide(api, "dropped_off");
    const page = await openApp(driver, { position: DRIVER_START });
    await findDriverStep(page, t, "dropped_off").waitFor();
    await waitForIdleMap(page);

    await setOffline(page, true);
    await completeJob(page, t);
    await captureWithText(page, "driver-home-completion-saved", "driver:completion.savedTitle");

    await setOffline(page, false);
    await captureWithText(page, "driver-home-online", "driver:status.waiting.message");
  });
});
