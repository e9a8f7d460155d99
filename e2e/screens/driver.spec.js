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
  advanceOrder,
  COURIER_POSITION,
  createOrder,
  createStoreOwner,
  CUSTOMER_POSITION,
  STORE_POSITION,
} from "../support/deliveries.js";
import {
  blockRequests,
  setLocationPermission,
  setOffline,
  setPosition,
} from "../support/device.js";
import {
  acceptOffer,
  arriveAtDestination,
  arriveAtPickup,
  completeJob,
  confirmPickup,
  enterPin,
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
  getWrongPin,
  PICKUP,
  requestRide,
} from "../support/rides.js";

const LONG_NAMES = {
  en: "Marie-Christine Abou Jaoudeh El Khoury",
  ar: "ماري كريستين أبو جودة الخوري",
};

/** About 45 m west, so that a pin at `coordinate` does not cover the tuk-tuk. */
function offsetCoordinate({ lat, lng }) {
  return { lat, lng: lng - 0.0005 };
}

describeEachLanguage(() => {
  test("driver home", async ({ api, openApp, captureScreen, captureWithText, t }) => {
    const page = await openApp(await createDriver(api), {
      position: DRIVER_START,
      locationPermission: "undetermined",
      beforeStart: (newPage) => blockRequests(newPage, "**/earnings/today"),
    });
    await captureWithText(page, "driver-home-earnings-failed", "actions.retry");

    await page.unroute("**/earnings/today");
    await tapButton(page, t("actions.retry"));
    await captureWithText(page, "driver-home-offline", "driver:earnings.cashToday");

    await findOnlineSwitch(page, t).click();
    await waitUntilTappable(findButton(page, t("actions.continue")));
    await captureScreen(page, "driver-location-reason");

    await setPosition(page, { ...DRIVER_START, accuracyMeters: 400 });
    await tapDialogButton(page, t("actions.continue"));
    await expect(findOnlineSwitch(page, t)).toBeChecked();
    await page.clock.setSystemTime(Date.now() + 20_000);
    await captureWithText(page, "driver-home-weak-signal", "driver:signal.title");

    await setOffline(page, true);
    await captureWithText(page, "driver-home-no-connection", "driver:status.noConnection");
  });

  test("driver without precise location", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    captureLoadStates,
    t,
  }) => {
    const page = await openApp(await createOnlineDriver(api), {
      locationPermission: "approximate",
      beforeStart: (newPage) => blockRequests(newPage, "**/driver/state"),
    });
    await captureLoadStates(page, "driver-home", "**/driver/state");
    await captureWithText(page, "driver-location-lost", "driver:status.noLocation");

    await findOnlineSwitch(page, t).click();
    await expect(findOnlineSwitch(page, t)).not.toBeChecked();
    for (const problem of ["approximate", "disabled", "denied"]) {
      await setLocationPermission(page, problem);
      await findOnlineSwitch(page, t).click();
      const dialog = page.getByRole("dialog").last();
      await waitUntilTappable(findButton(dialog, t("actions.openSettings")));
      await captureScreen(page, `driver-location-${problem}`);
      if (problem !== "denied") await tapButton(dialog, t("actions.cancel"));
    }
  });

  test("driver before pickup", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    captureWithText,
    t,
    language,
  }) => {
    const { driver, page } = await openOnlineDriverApp({ api, openApp, t });
    const rider = await api.createUser({ name: LONG_NAMES[language] });
    const ride = await requestRide(rider, driver);
    await captureWithText(page, "driver-ride-offer", "driver:offer.accept");

    await acceptOffer(page, t);
    await captureScreen(page, "driver-ride-to-pickup");

    await tapButton(page, t("driver:cancel.ride.action"));
    await waitUntilTappable(findButton(page, t("driver:cancel.ride.keep")));
    await captureScreen(page, "driver-ride-cancel-confirmation");

    await tapDialogButton(page, t("driver:cancel.ride.keep"));
    await openMenuEntry(page, t, "booking:drawerTitle");
    const jobBar = findText(page, t("driver:job.resume.ride"));
    await waitUntilTappable(jobBar);
    await captureScreen(page, "driver-job-bar");
    await jobBar.click();

    const wrongPin = getWrongPin(ride);
    await setPosition(page, offsetCoordinate(PICKUP));
    await arriveAtPickup(page, t);
    await enterPin(page, t, wrongPin);
    await findPinInput(page, t).fill("48");
    await captureScreen(page, "driver-ride-pin");

    await enterPin(page, t, wrongPin);
    await enterPin(page, t, wrongPin);
    await captureScreen(page, "driver-ride-pin-locked");

    await rider.post(`/rides/${ride.id}/cancel`);
    await captureWithText(page, "driver-ride-cancelled", "driver:cancellation.byRider");

    await tapButton(page, t("driver:cancellation.dismiss"));
    const nextRide = await requestRide(await api.createUser(), driver);
    await acceptOffer(page, t);
    const consolePage = await openConsole({ api, openPage }, `rides/${nextRide.id}`);
    await consolePage.locator("[data-dialog=cancel-ride]").click();
    await confirmDialog(consolePage);
    await captureWithText(
      page,
      "driver-ride-cancelled-by-support",
      "driver:cancellation.bySupport",
    );
  });

  test("driver after pickup", async ({ api, openApp, captureScreen, captureWithText, t }) => {
    const { driver } = await createRide(api, "in_progress");
    const page = await openApp(driver, { position: PICKUP });
    await captureWithText(page, "driver-ride-to-destination", "driver:ride.toDestination");

    await setPosition(page, offsetCoordinate(DESTINATION));
    await setOffline(page, true);
    await arriveAtDestination(page, t);
    await captureScreen(page, "driver-ride-payment-estimate");

    await blockRequests(page, "**/dropoff");
    await setOffline(page, false);
    await tapButton(page, t("driver:ride.getFinalFare"));
    await captureWithText(page, "driver-ride-payment-unknown", "driver:ride.unknownFare.title");

    await page.unroute("**/dropoff");
    await tapButton(page, t("driver:ride.getFinalFare"));
    await expect(findButton(page, t("driver:ride.getFinalFare"))).toBeHidden();
    await captureScreen(page, "driver-ride-payment");

    await setOffline(page, true);
    await completeJob(page, t);
    await captureScreen(page, "driver-home-completion-saved");

    await setOffline(page, false);
    await captureWithText(page, "driver-home-online", "driver:status.waiting");
  });

  test("courier", async ({ api, openApp, captureScreen, captureWithText, t }) => {
    const { driver, page } = await openOnlineDriverApp(
      { api, openApp, t },
      { position: COURIER_POSITION },
    );
    const owner = await createStoreOwner(api);
    const cancelledOrder = await createOrder(owner, { state: "searching" });
    await acceptOffer(page, t);
    await advanceOrder(owner, cancelledOrder, "cancelled");
    await captureWithText(page, "driver-delivery-cancelled", "driver:cancellation.dismiss");

    await tapButton(page, t("driver:cancellation.dismiss"));
    await createOrder(owner, { state: "searching", collectAmountLbp: 1_250_000 });
    await captureWithText(page, "driver-delivery-offer", "driver:offer.accept");

    await acceptOffer(page, t);
    await captureScreen(page, "driver-delivery-to-store");

    await tapButton(page, t("driver:cancel.delivery.action"));
    await waitUntilTappable(findButton(page, t("driver:cancel.delivery.keep")));
    await captureScreen(page, "driver-delivery-cancel-confirmation");

    await tapDialogButton(page, t("driver:cancel.delivery.keep"));
    await setPosition(page, STORE_POSITION);
    await confirmPickup(page, t);
    await captureScreen(page, "driver-delivery-to-customer");

    await setPosition(page, offsetCoordinate(CUSTOMER_POSITION));
    await arriveAtDestination(page, t);
    await captureScreen(page, "driver-delivery-payment");

    await tapButton(page, t("courier:failure.title"));
    await page.getByRole("radio", { name: t("courier:failure.reasons.wrong_address") }).click();
    await captureScreen(page, "driver-delivery-failure");

    await tapButton(page, t("courier:failure.submit"));
    await captureWithText(page, "driver-delivery-return", "courier:return.done");

    await tapButton(page, t("courier:return.done"));
    await createOrder(owner, { state: "picked_up", courier: driver, collectAmountLbp: 1_250_000 });
    await arriveAtDestination(page, t);
    await completeJob(page, t);
    await expect(findOnlineSwitch(page, t)).toBeVisible();
    await captureScreen(page, "driver-home-store-debt");

    await tapButton(page, t("courier:debt.paid"));
    await captureWithText(page, "driver-store-debt-confirmation", "courier:debt.confirmTitle");
  });
});
