import {
  findButton,
  findRow,
  findText,
  selectTab,
  tapButton,
  tapDialogButton,
} from "../support/controls.js";
import {
  advanceOrder,
  COURIER_POSITION,
  createCourier,
  createOrder,
  createStoreOwner,
  CUSTOMER_POSITION,
  fillOrderForm,
  findOrderRow,
} from "../support/deliveries.js";
import { readHandoff } from "../support/device.js";
import {
  acceptOffer,
  arriveAtDestination,
  completeJob,
  confirmPickup,
  findOnlineSwitch,
  openOnlineDriverApp,
} from "../support/driver.js";
import { expect, test } from "../support/fixtures.js";
import { openDeliveryPage } from "../support/linkPages.js";

test("acceptance check 9: store, customer and driver follow an order to its delivery", async ({
  api,
  openApp,
  openPage,
  t,
}) => {
  const storePage = await openApp(await createStoreOwner(api));
  const { page: driverPage } = await openOnlineDriverApp(
    { api, openApp, t },
    { position: COURIER_POSITION },
  );

  await tapButton(storePage, t("orders:form.title"));
  await fillOrderForm(storePage, t, {
    name: "Nour Hamdan",
    phone: "01 345 678",
    amount: "250,000",
  });
  await tapButton(storePage, t("orders:form.submit"));
  await tapButton(storePage, t("orders:link.send"));
  const [, linkToken] = (await readHandoff(storePage, "share")).split("/d/");
  const customerPage = await openDeliveryPage(
    { api, openPage },
    { linkToken },
    { position: CUSTOMER_POSITION },
  );

  async function expectState(state, customerText) {
    await expect(findText(storePage, t(`orders:statuses.${state}.title`))).toBeVisible();
    await expect(customerPage.locator("#panel")).toContainText(customerText);
  }

  await tapButton(customerPage, "Share my location");
  await expectState("awaiting_acceptance", "250,000 LBP");
  const total = await customerPage.locator(".payment-total dd strong").innerText();
  await tapButton(customerPage, "Accept");
  await expectState("searching", "Finding a driver");

  await acceptOffer(driverPage, t);
  await expectState("assigned", "Karim Haddad");
  await confirmPickup(driverPage, t);
  await expectState("picked_up", "Your order is on the way");
  await expect(storePage.getByTestId("vehicle-marker").last()).toBeVisible();
  await expect(customerPage.locator(".vehicle-marker")).toBeVisible();

  await arriveAtDestination(driverPage, t);
  await expect(findText(driverPage, total)).toBeVisible();
  await completeJob(driverPage, t);
  await expectState("delivered", "Your order arrived");
  await expect(findOnlineSwitch(driverPage, t)).toBeChecked();
});

test("a repeat customer's order goes from the form to a settled till", async ({
  api,
  openApp,
  openPage,
  t,
}) => {
  const owner = await createStoreOwner(api);
  const pastOrder = await createOrder(owner, { state: "awaiting_acceptance" });
  await advanceOrder(owner, pastOrder, "cancelled");
  const storePage = await openApp(owner);
  const { page: driverPage } = await openOnlineDriverApp(
    { api, openApp, t },
    { position: COURIER_POSITION },
  );

  await tapButton(storePage, t("orders:form.title"));
  await fillOrderForm(storePage, t, { phone: "701" });
  await findRow(storePage, pastOrder.customerName).click();
  await selectTab(storePage, t("orders:form.dollars"));
  await fillOrderForm(storePage, t, { amount: "12.50" });
  await tapButton(storePage, t("orders:form.submit"));
  await tapButton(storePage, t("orders:link.send"));
  const [, linkToken] = (await readHandoff(storePage, "whatsapp")).split("/d/");
  const customerPage = await openDeliveryPage({ api, openPage }, { linkToken });
  await expect(customerPage.locator(".payment-total")).toContainText("$12.50");
  await tapButton(customerPage, "Accept");

  await acceptOffer(driverPage, t);
  await confirmPickup(driverPage, t);
  await arriveAtDestination(driverPage, t);
  await completeJob(driverPage, t);
  await findRow(driverPage, /You hold .\$12\.50/).click();
  await tapButton(driverPage, t("courier:debt.cash.action"));
  await tapDialogButton(driverPage, t("courier:debt.confirm"));

  await tapButton(storePage, t("actions.back"));
  await selectTab(storePage, t("orders:cash.tab"));
  await expect(findText(storePage, t("orders:cash.handedOver"))).toBeVisible();
  await findRow(storePage, /Received .\$12\.50/).click();
  await tapDialogButton(storePage, t("orders:receipt.confirm"));

  await expect(findText(storePage, t("orders:cash.settled.title"))).toBeVisible();
  // The day's row shows $12.50 twice: as its collected and as its received total.
  await expect(findText(storePage, "$12.50")).toHaveCount(2);
  await expect(findText(driverPage, t("courier:debt.emptyTitle"))).toBeVisible();
});

for (const [markerName, { lat, lng }] of Object.entries({
  customer: CUSTOMER_POSITION,
  courier: COURIER_POSITION,
})) {
  test(`the number on a ${markerName}'s marker opens that order`, async ({ api, openApp, t }) => {
    const owner = await createStoreOwner(api);
    await createOrder(owner, { state: "awaiting_acceptance", location: { lat: 33.9, lng: 35.5 } });
    const { number } = await createOrder(owner, {
      state: "picked_up",
      courier: await createCourier(api),
    });
    const page = await openApp(owner);
    await tapButton(page, t("orders:map.open"));

    await page.locator(`[data-coordinate="${lat},${lng}"]`).getByText(String(number)).click();

    await expect(findText(page, t("orders:detail.title", { number }))).toBeVisible();
  });
}

test("the customer's cancellation reaches the store", async ({ api, openApp, openPage, t }) => {
  const owner = await createStoreOwner(api);
  const order = await createOrder(owner, { state: "searching" });
  const page = await openApp(owner);
  const customerPage = await openDeliveryPage({ api, openPage }, order);

  await tapButton(customerPage, "Cancel this delivery");
  await tapDialogButton(customerPage, "Cancel delivery");

  await expect(findOrderRow(page, order.customerName)).toContainText(
    t("orders:statuses.customer_cancelled.badge"),
  );
});

test("the store's cancellation reaches the customer's open page", async ({
  api,
  openApp,
  openPage,
  t,
}) => {
  const owner = await createStoreOwner(api);
  const order = await createOrder(owner, { state: "assigned", courier: await createCourier(api) });
  const page = await openApp(owner);
  await findText(page, order.customerName).click();
  const customerPage = await openDeliveryPage({ api, openPage }, order);

  await tapButton(page, t("orders:cancel.confirm"));
  await tapDialogButton(page, t("orders:cancel.confirm"));

  await expect(customerPage.getByRole("heading", { name: "Delivery cancelled" })).toBeVisible();
});

test("sending a declined order again opens a copy with a new link", async ({ api, openApp, t }) => {
  const owner = await createStoreOwner(api);
  const order = await createOrder(owner, { state: "declined" });
  const page = await openApp(owner);
  await selectTab(page, t("orders:list.finished.tab"));
  await findText(page, order.customerName).click();

  await tapButton(page, t("orders:sendAgain"));
  await tapButton(page, t("orders:link.send"));

  const [copy] = (await owner.get("/deliveries/active")).items;
  expect(await readHandoff(page, "whatsapp")).toContain(copy.linkUrl);
});

test("an order that found no driver is sent again with one tap", async ({ api, openApp, t }) => {
  const owner = await createStoreOwner(api);
  const order = await createOrder(owner, { state: "searching" });
  const page = await openApp(owner);
  const row = findOrderRow(page, order.customerName);
  await expect(row).toBeVisible();
  await api.advanceClock(20 * 60);

  await findButton(row, t("orders:sendAgain")).click();

  await expect(findText(page, t("orders:statuses.searching.title"))).toBeVisible();
});
