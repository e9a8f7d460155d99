import { findText, selectTab, tapButton, tapDialogButton } from "../support/controls.js";
import {
  advanceOrder,
  createCourier,
  createOrder,
  createStoreOwner,
  fillOrderForm,
  findOrderCard,
} from "../support/deliveries.js";
import { blockRequests, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { overrideResponse } from "../support/responses.js";

const CUSTOMER_NAMES = {
  en: [
    "Sami Daher",
    "Marie-Thérèse Abou Jaoudé El Khoury",
    "Lina Abboud",
    "Walid Itani",
    "Hiba Mansour",
  ],
  ar: ["سامي ضاهر", "ماري تيريز أبو جودة الخوري", "لينا عبود", "Walid Itani", "هبة منصور"],
};
const PACKAGE_NOTES = { en: "2 manakish and a bag of kaak", ar: "منقوشتان وكيس كعك" };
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

describeEachLanguage(() => {
  test("one order from form to delivery", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    captureLoadStates,
    t,
    language,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const page = await openApp(owner, {
      beforeStart: async (newPage) => {
        await blockRequests(newPage, "**/deliveries/active");
        // The order list prefetches the form's branches.
        await blockRequests(newPage, "**/stores");
      },
    });

    await captureLoadStates(page, "store-orders", "**/deliveries/active");
    await captureWithText(page, "store-orders-empty", "orders:list.active.emptyTitle");
    await selectTab(page, t("orders:list.finished.tab"));
    await captureWithText(page, "store-finished-empty", "orders:list.finished.emptyTitle");

    await overrideResponse(page.context(), "**/stores", { items: [] });
    await tapButton(page, t("orders:form.title"));
    await captureLoadStates(page, "store-form", "**/stores");
    await captureWithText(page, "store-form-no-branch", "orders:noBranch.title");
    await tapButton(page, t("actions.back"));
    await page.context().unroute("**/stores");

    await tapButton(page, t("orders:form.title"));
    await fillOrderForm(page, t, { amount: "250" });
    await tapButton(page, t("orders:form.submit"));
    await captureWithText(page, "store-form-errors", "orders:form.amountAmbiguous");
    await fillOrderForm(page, t, {
      name: CUSTOMER_NAMES[language][1],
      phone: "06 431 200",
      note: PACKAGE_NOTES[language],
      amount: "250 000",
    });
    await captureScreen(page, "store-form");
    await tapButton(page, t("orders:form.submit"));
    await captureWithText(page, "store-detail-link", "orders:link.title");

    const [order] = (await owner.get("/deliveries/active")).items;
    await api.advanceClock(301);
    await captureWithText(page, "store-detail-no-answer", "orders:warning.noAnswerAdvice");
    await advanceOrder(owner, order, "awaiting_acceptance");
    await captureWithText(page, "store-detail-fee", "orders:statuses.awaiting_acceptance.title");
    await advanceOrder(owner, order, "searching");
    await api.advanceClock(301);
    await captureWithText(page, "store-detail-searching", "orders:warning.noDriver");
    const courier = await createCourier(api);
    await advanceOrder(owner, order, "assigned", courier);
    await captureWithText(page, "store-detail-assigned", "orders:statuses.assigned.title");

    await tapButton(page, t("orders:cancel.confirm"));
    await captureWithText(page, "store-cancel-confirmation", "orders:cancel.keep");
    await tapDialogButton(page, t("orders:cancel.keep"));
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await captureScreen(page, "store-detail-end");

    for (const state of ["picked_up", "delivered"]) {
      await advanceOrder(owner, order, state, courier);
      await findText(page, t(`orders:statuses.${state}.title`)).scrollIntoViewIfNeeded();
      await captureScreen(page, `store-detail-${state.replace("_", "-")}`);
    }
  });

  test("finished orders", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
    language,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const names = CUSTOMER_NAMES[language];
    const orders = [];
    for (const state of ["declined", "declined", "cancelled", "searching", "awaiting_location"]) {
      const fields = { customerName: names[orders.length], note: PACKAGE_NOTES[language] };
      orders.push(await createOrder(owner, { state, ...fields }));
    }
    await api.advanceClock(DAY_SECONDS);
    await api.runPeriodicTasks();
    const page = await openApp(owner);
    await selectTab(page, t("orders:list.finished.tab"));

    const erasedOrderPattern = `**/deliveries/${orders[0].id}`;
    await overrideResponse(page.context(), erasedOrderPattern, ERASED_CUSTOMER);
    await blockRequests(page, erasedOrderPattern);
    await findText(page, names[0]).click();
    await captureLoadStates(page, "store-detail", erasedOrderPattern);
    await captureWithText(page, "store-detail-erased", "orders:erasedCustomer.reason");

    for (const [index, status] of FAILURE_STATUSES.entries()) {
      await tapButton(page, t("actions.back"));
      await findText(page, names[index + 1]).click();
      const name = `store-detail-${status.replace("_", "-")}`;
      await captureWithText(page, name, `orders:statuses.${status}.title`);
    }
  });

  test("fifteen open orders", async ({ api, openApp, captureScreen, t, language }) => {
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
    const delayedOrder = await createNamedOrder(0);
    await api.advanceClock(420);
    const page = await openApp(owner);
    await createNamedOrder(1);
    for (let count = 0; count < 10; count += 1) await createNamedOrder(4, "awaiting_acceptance");
    const courier = await createCourier(api);
    const carriedOrder = await createNamedOrder(2, "picked_up", courier);
    await createNamedOrder(
      3,
      "assigned",
      await createCourier(api, { name: "Abdel Rahman Sayegh" }),
    );
    await createNamedOrder(4, "searching");
    await expect(findOrderCard(page, names[0])).toContainText(t("orders:warning.noAnswer"));
    await captureScreen(page, "store-orders");
    await findOrderCard(page, names[2]).scrollIntoViewIfNeeded();
    await captureScreen(page, "store-orders-scrolled");

    await tapButton(page, t("orders:map.expand"));
    await expect(findText(page, t("orders:map.driverCount", { count: 2 }))).toBeVisible();
    await captureScreen(page, "store-courier-map");
    await tapButton(page, t("actions.back"));

    await advanceOrder(owner, delayedOrder, "declined");
    await courier.post(`/deliveries/${carriedOrder.id}/fail`, { reason: "customer_unreachable" });
    await expect(findOrderCard(page, names[2])).toContainText(t("orders:sendAgain"));
    await captureScreen(page, "store-orders-failed");
    await findOrderCard(page, names[2]).getByText(names[2]).click();
    await expect(findText(page, t("courier:failure.reasons.customer_unreachable"))).toBeVisible();
    await captureScreen(page, "store-detail-not-delivered");
    await tapButton(page, t("actions.back"));

    await setOffline(page, true);
    await selectTab(page, t("orders:list.finished.tab"));
    await expect(findText(page, t("actions.retry")).last()).toBeVisible();
    await captureScreen(page, "store-finished-offline");
    await setOffline(page, false);
    await expect(findOrderCard(page, names[2])).toBeVisible();
    await captureScreen(page, "store-finished");
  });
});
