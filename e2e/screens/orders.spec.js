import { findText, selectTab, tapButton, tapDialogButton } from "../support/controls.js";
import {
  advanceOrder,
  createCourier,
  createOrder,
  createStoreOwner,
  CUSTOMER_NAMES,
  findOrderRow,
  PACKAGE_NOTES,
} from "../support/deliveries.js";
import { blockRequests, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { overrideResponse } from "../support/responses.js";

const DAY_SECONDS = 24 * 3600;
const FAILURE_STATUSES = ["declined", "store_cancelled", "no_driver", "link_expired"];
const ERASED_CUSTOMER = {
  customerName: "",
  customerPhone: "",
  note: "",
  dropLat: null,
  destinationName: null,
  route: [],
  canSendAgain: false,
};

/** Opens the detail screen of a new order in `state`. Resolves to `{ owner, order, page }`. */
async function openOrderDetail({ api, openApp, language }, state, courier) {
  const owner = await createStoreOwner(api, { locale: language });
  const customerName = CUSTOMER_NAMES[language][1];
  const note = PACKAGE_NOTES[language];
  const order = await createOrder(owner, { state, courier, customerName, note });
  const page = await openApp(owner);
  await findOrderRow(page, customerName).getByText(customerName).click();
  return { owner, order, page };
}

describeEachLanguage(() => {
  test("a store without orders has two empty lists", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const page = await openApp(owner, {
      beforeStart: (newPage) => blockRequests(newPage, "**/deliveries/active"),
    });

    await captureLoadStates(page, "store-orders", "**/deliveries/active");
    await captureWithText(page, "store-orders-empty", "orders:list.active.emptyTitle");
    await selectTab(page, t("orders:list.finished.tab"));
    await captureWithText(page, "store-finished-empty", "orders:list.finished.emptyTitle");
  });

  test("an order warns until the customer sets a location", async ({
    api,
    openApp,
    captureWithText,
    language,
  }) => {
    const { owner, order, page } = await openOrderDetail(
      { api, openApp, language },
      "awaiting_location",
    );

    await api.advanceClock(301);
    await captureWithText(page, "store-detail-no-answer", "orders:warning.noAnswerAdvice");
    await advanceOrder(owner, order, "awaiting_acceptance");
    await captureWithText(page, "store-detail-fee", "orders:statuses.awaiting_acceptance.title");
  });

  test("an order warns of a long courier search", async ({
    api,
    openApp,
    captureWithText,
    language,
  }) => {
    const { page } = await openOrderDetail({ api, openApp, language }, "searching");

    await api.advanceClock(301);
    await captureWithText(page, "store-detail-searching", "orders:warning.noDriver");
  });

  test("cancelling an assigned order needs a confirmation", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    language,
    t,
  }) => {
    const courier = await createCourier(api);
    const { page } = await openOrderDetail({ api, openApp, language }, "assigned", courier);
    await captureWithText(page, "store-detail-assigned", "orders:statuses.assigned.title");

    await tapButton(page, t("orders:cancel.confirm"));
    await captureWithText(page, "store-cancel-confirmation", "orders:cancel.keep");
    await tapDialogButton(page, t("orders:cancel.keep"));
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await captureScreen(page, "store-detail-end");
  });

  test("an order's detail follows the courier", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const courier = await createCourier(api);
    const { owner, order, page } = await openOrderDetail(
      { api, openApp, language },
      "assigned",
      courier,
    );

    for (const state of ["picked_up", "delivered"]) {
      await advanceOrder(owner, order, state, courier);
      await findText(page, t(`orders:statuses.${state}.title`)).scrollIntoViewIfNeeded();
      await captureScreen(page, `store-detail-${state.replace("_", "-")}`);
    }
  });

  test("an order with erased customer data says why", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const order = await createOrder(owner, { state: "cancelled" });
    await api.advanceClock(DAY_SECONDS);
    const page = await openApp(owner);
    const orderPattern = `**/deliveries/${order.id}`;
    await overrideResponse(page.context(), orderPattern, ERASED_CUSTOMER);
    await blockRequests(page, orderPattern);

    await selectTab(page, t("orders:list.finished.tab"));
    await findText(page, order.customerName).click();

    await captureLoadStates(page, "store-detail", orderPattern);
    await captureWithText(page, "store-detail-erased", "orders:erasedCustomer.reason");
  });

  test("each undelivered order shows its reason", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const names = CUSTOMER_NAMES[language];
    const states = ["declined", "cancelled", "searching", "awaiting_location"];
    for (const [index, state] of states.entries()) {
      const fields = { customerName: names[index], note: PACKAGE_NOTES[language] };
      await createOrder(owner, { state, ...fields });
    }
    await api.advanceClock(DAY_SECONDS);
    await api.runPeriodicTasks();
    const page = await openApp(owner);
    await selectTab(page, t("orders:list.finished.tab"));

    for (const [index, status] of FAILURE_STATUSES.entries()) {
      await findText(page, names[index]).click();
      const name = `store-detail-${status.replace("_", "-")}`;
      await captureWithText(page, name, `orders:statuses.${status}.title`);
      await tapButton(page, t("actions.back"));
    }
  });

  test("fifteen open orders fit the list and the map", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const names = CUSTOMER_NAMES[language];
    function createNamedOrder(index, state, courier) {
      return createOrder(owner, {
        state,
        courier,
        customerName: names[index],
        note: PACKAGE_NOTES[language],
      });
    }
    await createNamedOrder(0);
    await api.advanceClock(420);
    const page = await openApp(owner);
    await createNamedOrder(1);
    for (let count = 0; count < 10; count += 1) await createNamedOrder(4, "awaiting_acceptance");
    const courier = await createCourier(api);
    await createNamedOrder(2, "picked_up", courier);
    await createNamedOrder(
      3,
      "assigned",
      await createCourier(api, { name: "Abdel Rahman Sayegh" }),
    );
    await createNamedOrder(4, "searching");
    await expect(findOrderRow(page, names[0])).toContainText(t("orders:warning.noAnswer"));
    await captureScreen(page, "store-orders");
    await findOrderRow(page, names[2]).scrollIntoViewIfNeeded();
    await captureScreen(page, "store-orders-scrolled");

    await tapButton(page, t("orders:map.open"));
    await expect(findText(page, t("orders:map.driverCount", { count: 2 }))).toBeVisible();
    await captureScreen(page, "store-courier-map");
  });

  test("a failed delivery waits for its package, and shows its reason", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const [customerName] = CUSTOMER_NAMES[language];
    const courier = await createCourier(api);
    const order = await createOrder(owner, { state: "picked_up", courier, customerName });
    const page = await openApp(owner);
    const row = findOrderRow(page, customerName);
    await row.waitFor();

    await courier.post(`/deliveries/${order.id}/fail`, { reason: "customer_unreachable" });

    await expect(row).toContainText(t("orders:receipt.package.action"));
    await captureScreen(page, "store-orders-failed");
    await row.getByText(customerName).click();
    await expect(findText(page, t("courier:failure.reasons.customer_unreachable"))).toBeVisible();
    await captureScreen(page, "store-detail-not-delivered");
  });

  test("the cash tab lists what each driver holds", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const names = CUSTOMER_NAMES[language];
    function deliverOrder(courier, index, amount) {
      return createOrder(owner, {
        state: "delivered",
        courier,
        customerName: names[index],
        ...amount,
      });
    }
    const courier = await createCourier(api);
    const orders = [
      await deliverOrder(courier, 0, { collectAmountLbp: 1_075_000 }),
      await deliverOrder(courier, 1, { collectAmountLbp: 600_000 }),
    ];
    await courier.post("/cash-handovers", { deliveryIds: orders.map(({ id }) => id) });
    await courier.put("/driver/status", { status: "offline" });
    const secondCourier = await createCourier(api, { name: "Ali Sayegh" });
    await deliverOrder(secondCourier, 2, { collectAmountLbp: 640_000 });
    await deliverOrder(secondCourier, 3, { collectAmountUsdCents: 1200 });
    const page = await openApp(owner);

    await selectTab(page, t("orders:cash.tab"));

    await captureWithText(page, "store-cash", "orders:cash.held");
  });

  test("the finished list loads when the connection returns", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const [deliveredName, declinedName, activeName] = CUSTOMER_NAMES[language];
    const courier = await createCourier(api);
    await createOrder(owner, { state: "delivered", courier, customerName: deliveredName });
    await createOrder(owner, { state: "declined", customerName: declinedName });
    await createOrder(owner, { customerName: activeName });
    const page = await openApp(owner);
    await findOrderRow(page, activeName).waitFor();

    await setOffline(page, true);
    await selectTab(page, t("orders:list.finished.tab"));
    await expect(findText(page, t("actions.retry")).last()).toBeVisible();
    await captureScreen(page, "store-finished-offline");
    await setOffline(page, false);
    await expect(findOrderRow(page, deliveredName)).toBeVisible();
    await captureScreen(page, "store-finished");
  });
});
