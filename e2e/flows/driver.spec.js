import {
  findButton,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import {
  COURIER_POSITION,
  createCourier,
  createOrder,
  createStoreOwner,
  STORE_POSITION,
} from "../support/deliveries.js";
import { readHandoff, restartApp } from "../support/device.js";
import { acceptOffer, findOnlineSwitch, openOnlineDriverApp } from "../support/driver.js";
import { expect, test } from "../support/fixtures.js";
import { requestRide } from "../support/rides.js";

async function openCourierApp({ api, openApp }, state) {
  const [owner, courier] = await Promise.all([createStoreOwner(api), createCourier(api)]);
  const order = await createOrder(owner, { state, courier });
  const page = await openApp(courier, { position: COURIER_POSITION });
  return { owner, order, page };
}

test("a request declined above another screen returns to it", async ({ api, openApp, t }) => {
  const { driver, page } = await openOnlineDriverApp({ api, openApp, t });
  await openMenuEntry(page, t, "booking:drawerTitle");
  const rider = await api.createUser();
  const ride = await requestRide(rider, driver);

  await tapButton(page, t("driver:offer.decline"));

  await expect
    .poll(() => rider.get(`/rides/${ride.id}`))
    .toMatchObject({ cancelReason: "declined" });
  await expect(findButton(page, t("actions.openMenu"))).toBeVisible();
  await expect(findOnlineSwitch(page, t)).toBeHidden();
});

test("an expired request closes with a message", async ({ api, openApp, t }) => {
  const { driver, page } = await openOnlineDriverApp({ api, openApp, t });
  await requestRide(await api.createUser(), driver);
  await expect(findButton(page, t("driver:offer.accept"))).toBeVisible();

  await api.advanceClock(31);

  await expect(findText(page, t("driver:offer.expired"))).toBeVisible();
  await expect(findOnlineSwitch(page, t)).toBeChecked();
});

test("a driver cancels an accepted ride after confirming", async ({ api, openApp, t }) => {
  const { driver, page } = await openOnlineDriverApp({ api, openApp, t });
  // The request closes the drawer.
  await tapButton(page, t("actions.openMenu"));
  const ride = await requestRide(await api.createUser(), driver);
  await acceptOffer(page, t);

  await tapButton(page, t("ride:cancel.confirm"));
  await page.getByRole("radio", { name: t("ride:cancel.reasons.vehicle_problem") }).click();
  await tapDialogButton(page, t("ride:cancel.confirm"));

  await expect(findOnlineSwitch(page, t)).toBeChecked();
  expect(await driver.get(`/rides/${ride.id}`)).toMatchObject({ cancelledBy: "driver" });
});

test("an order passed on before pickup searches again", async ({ api, openApp, t }) => {
  const { owner, order, page } = await openCourierApp({ api, openApp }, "assigned");

  await tapButton(page, t("driver:cancel.delivery.action"));
  await tapDialogButton(page, t("driver:cancel.delivery.action"));

  await expect(findOnlineSwitch(page, t)).toBeChecked();
  expect(await owner.get(`/deliveries/${order.id}`)).toMatchObject({ state: "searching" });
});

test("a failed delivery leads back to the store after a restart", async ({ api, openApp, t }) => {
  const { owner, order, page } = await openCourierApp({ api, openApp }, "picked_up");

  await tapButton(page, t("courier:failure.title"));
  await page.getByRole("radio", { name: t("courier:failure.reasons.customer_refused") }).click();
  await page.getByLabel(t("courier:failure.noteLabel")).fill("She ordered cheese, not zaatar");
  await tapButton(page, t("courier:failure.submit"));
  await waitUntilTappable(findButton(page, t("courier:return.done")));
  await restartApp(page);
  await tapButton(page, t("driver:job.navigate"));

  expect(await readHandoff(page, "maps")).toBe(`${STORE_POSITION.lat},${STORE_POSITION.lng}`);
  expect(await owner.get(`/deliveries/${order.id}`)).toMatchObject({
    failureReason: "customer_refused",
    failureNote: "She ordered cheese, not zaatar",
  });
});

test("a request expands a collapsed sheet", async ({ api, openApp, t }) => {
  const { driver, page } = await openOnlineDriverApp({ api, openApp, t });
  const { x, y } = await findOnlineSwitch(page, t).boundingBox();
  await page.mouse.move(x, y - 14);
  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 10 });
  await page.mouse.up();
  await expect(findText(page, t("units.currency"))).not.toBeInViewport();

  await requestRide(await api.createUser(), driver);

  await expect(findButton(page, t("driver:offer.accept"))).toBeInViewport();
});
