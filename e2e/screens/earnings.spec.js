import { findText, tapButton } from "../support/controls.js";
import {
  COURIER_POSITION,
  createCourier,
  createOrder,
  createStoreOwner,
} from "../support/deliveries.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { createDriver, createRide, DRIVER_START, PICKUP, sendFix } from "../support/rides.js";

const DAY_SECONDS = 86_400;

async function completeRides(api, driver, rideCount) {
  await sendFix(driver, COURIER_POSITION);
  for (let index = 0; index < rideCount; index++) await createRide(api, "completed", { driver });
}

async function openEarnings({ openApp, t }, driver) {
  const page = await openApp(driver, { position: COURIER_POSITION });
  await page.getByRole("button", { name: t("dates.today") }).click();
  await findText(page, t("driver:earnings.driven")).waitFor();
  return page;
}

describeEachLanguage(() => {
  test("the cash card opens the week with today's jobs", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const driver = await createCourier(api);
    await completeRides(api, driver, 1);
    await api.advanceClock(DAY_SECONDS);
    await completeRides(api, driver, 2);
    await createOrder(await createStoreOwner(api), { state: "delivered", courier: driver });

    const page = await openEarnings({ openApp, t }, driver);

    await expect(page.getByText(t("courier:order", { number: 1 }))).toBeVisible();
    await captureScreen(page, "driver-earnings");
  });

  test("an earlier week without jobs says so", async ({ api, openApp, captureWithText, t }) => {
    const page = await openEarnings({ openApp, t }, await createDriver(api));

    await tapButton(page, t("driver:earnings.previousWeek"));

    await captureWithText(page, "driver-earnings-empty", "driver:earnings.emptyTitle");
  });

  test("the idle map shades where three riders searched", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    for (let index = 0; index < 3; index++) {
      const rider = await api.createUser();
      await rider.get(`/drivers/nearby?lat=${PICKUP.lat}&lng=${PICKUP.lng}`);
    }
    await api.runPeriodicTasks();

    const page = await openApp(await createDriver(api), { position: DRIVER_START });

    await expect(page.getByText(t("driver:busyArea"))).toBeVisible();
    await captureScreen(page, "driver-home-busy-area");
  });
});
