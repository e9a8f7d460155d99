import {
  findButton,
  findRow,
  openMenuEntry,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import {
  advanceOrder,
  COURIER_POSITION,
  createCourier,
  createOrder,
  createStoreOwner,
  CUSTOMER_POSITION,
  STORE_POSITION,
} from "../support/deliveries.js";
import { setPosition } from "../support/device.js";
import {
  acceptOffer,
  arriveAtDestination,
  completeJob,
  confirmPickup,
  findOnlineSwitch,
  openOnlineDriverApp,
} from "../support/driver.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";

/** Opens the app of a courier whose order is in `state`. Resolves to `{ owner, order, page }`. */
async function openCourierApp({ api, openApp }, state, position = COURIER_POSITION) {
  const owner = await createStoreOwner(api);
  const courier = await createCourier(api);
  const order = await createOrder(owner, { state, courier, collectAmountLbp: 1_250_000 });
  return { owner, order, page: await openApp(courier, { position }) };
}

describeEachLanguage(() => {
  test("the courier is told of the store's cancellation", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { owner, order, page } = await openCourierApp({ api, openApp }, "assigned");
    await findButton(page, t("courier:confirmPickup")).waitFor();

    await advanceOrder(owner, order, "cancelled");

    await captureWithText(page, "driver-delivery-cancelled", "driver:cancellation.dismiss");
  });

  test("an accepted delivery leads to the store and then to the customer", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const { page } = await openOnlineDriverApp({ api, openApp, t }, { position: COURIER_POSITION });
    const owner = await createStoreOwner(api);
    await createOrder(owner, { state: "searching", collectAmountLbp: 1_250_000 });
    await captureWithText(page, "driver-delivery-offer", "driver:offer.accept");

    await acceptOffer(page, t);
    await captureScreen(page, "driver-delivery-to-store");

    await setPosition(page, STORE_POSITION);
    await confirmPickup(page, t);
    await captureScreen(page, "driver-delivery-to-customer");
  });

  test("passing a delivery on needs a confirmation", async ({ api, openApp, captureScreen, t }) => {
    const { page } = await openCourierApp({ api, openApp }, "assigned");

    await tapButton(page, t("driver:cancel.delivery.action"));

    await waitUntilTappable(findButton(page, t("driver:cancel.delivery.keep")));
    await captureScreen(page, "driver-delivery-cancel-confirmation");
  });

  test("a failed delivery leads back to the store", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    // About 45 m west, so that the customer's pin does not cover the tuk-tuk.
    const position = { ...CUSTOMER_POSITION, lng: CUSTOMER_POSITION.lng - 0.0005 };
    const { page } = await openCourierApp({ api, openApp }, "picked_up", position);
    await arriveAtDestination(page, t);
    await captureScreen(page, "driver-delivery-payment");

    await tapButton(page, t("courier:failure.title"));
    await page.getByRole("radio", { name: t("courier:failure.reasons.wrong_address") }).click();
    await captureScreen(page, "driver-delivery-failure");

    await tapButton(page, t("courier:failure.submit"));
    await captureWithText(page, "driver-delivery-return", "courier:return.done");
  });

  test("a completed delivery leaves a debt to the store", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const { page } = await openCourierApp({ api, openApp }, "picked_up");

    await arriveAtDestination(page, t);
    await completeJob(page, t);
    await expect(findOnlineSwitch(page, t)).toBeVisible();
    await captureScreen(page, "driver-home-store-debt");

    await findRow(page, "1,250,000").click();
    await captureWithText(page, "driver-store-debts", "courier:debt.cash.action");
    await tapButton(page, t("courier:debt.cash.action"));
    await captureWithText(page, "driver-store-debt-confirmation", "courier:debt.confirm");
  });

  test("account deletion warns both sides of a debt", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const [owner, courier] = await Promise.all([createStoreOwner(api), createCourier(api)]);
    await createOrder(owner, { state: "delivered", courier, collectAmountLbp: 1_250_000 });

    for (const [role, client] of Object.entries({ store: owner, driver: courier })) {
      const page = await openApp(client, { position: COURIER_POSITION });
      await openMenuEntry(page, t, "settings:title");
      await tapButton(page, t("settings:deletion.title"));
      await captureWithText(page, `${role}-deletion-debts`, "settings:deletion.debts.title");
    }
  });
});
