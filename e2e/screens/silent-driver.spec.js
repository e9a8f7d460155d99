import { openConsole } from "../support/console.js";
import { findText, tapButton, tapDialogButton } from "../support/controls.js";
import {
  createCourier,
  createOrder,
  createStoreOwner,
  findOrderRow,
} from "../support/deliveries.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { openDeliveryPage } from "../support/linkPages.js";
import { createOnlineDriver, createRide, DRIVER_START } from "../support/rides.js";

const WARNING_SECONDS = 5 * 60;
const TIMEOUT_SECONDS = 15 * 60;

async function createSilentOrder(api, state, silentSeconds) {
  const owner = await createStoreOwner(api);
  const order = await createOrder(owner, { state, courier: await createCourier(api) });
  await api.advanceClock(silentSeconds);
  return { owner, order };
}

describeEachLanguage(() => {
  test("a rider leaves a silent driver in one tap", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider } = await createRide(api, "accepted");
    await api.advanceClock(WARNING_SECONDS);
    const page = await openApp(rider);
    await captureWithText(page, "ride-driver-silent", "ride:silence.action");
    await createOnlineDriver(api, DRIVER_START, { name: "Rana Saab" });

    await tapButton(page, t("ride:silence.action"));

    await expect(findText(page, t("ride:outcomes.driverSilent", { name: "Karim" }))).toBeVisible();
  });

  test("a store replaces a silent courier, and the customer is told", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const { owner, order } = await createSilentOrder(api, "assigned", WARNING_SECONDS);
    const page = await openApp(owner);
    await captureWithText(page, "store-courier-silent", "orders:silence.replace");

    await tapButton(page, t("orders:silence.replace"));

    await findOrderRow(page, order.customerName).getByText(order.customerName).click();
    await captureWithText(page, "store-courier-replaced", "orders:statuses.courier_silent.title");
    await captureScreen(await openDeliveryPage({ api, openPage }, order), "link-courier-replaced");
    await owner.post(`/deliveries/${order.id}/cancel`);
  });

  test("reviewers see a flagged order, and its store closes it", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const { owner, order } = await createSilentOrder(api, "picked_up", TIMEOUT_SECONDS);
    await api.runPeriodicTasks();
    await captureScreen(await openConsole({ api, openPage }, `flags/${order.id}`), "console-flags");
    const page = await openApp(owner);
    await findOrderRow(page, order.customerName).getByText(order.customerName).click();
    await captureWithText(page, "store-order-flagged", "orders:detail.callDriver");

    await tapButton(page, t("orders:silence.notDelivered.action"));
    await tapDialogButton(page, t("orders:silence.confirm"));

    await expect(findText(page, t("orders:statuses.closed_flagged.title"))).toBeVisible();
  });
});
