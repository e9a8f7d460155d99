/** The driver's actions in the app. Each takes the driver's page and the translator. */
import { expect } from "@playwright/test";
import { findButton, findText, tapButton, tapDialogButton } from "./controls.js";
import { createDriver, DRIVER_START } from "./rides.js";

export function findOnlineSwitch(page, t) {
  return page.getByRole("switch", { name: t("driver:status.switchLabel") });
}

/** The first line of the cash card of a driver who has no job today. */
export function findEmptyEarnings(page, t) {
  return page.getByText(t("driver:earnings.rideCount", { count: 0 }));
}

export function findPinInput(page, t) {
  return page.getByRole("textbox", { name: t("driver:pin.label") });
}

/** Waits until `rider` finds `driver` near `position`, which takes the driver's first fix. */
export function waitUntilAvailable(rider, driver, position) {
  async function listNearbyDriverIds() {
    const { items } = await rider.get(`/drivers/nearby?lat=${position.lat}&lng=${position.lng}`);
    return items.map(({ id }) => id);
  }
  return expect.poll(listNearbyDriverIds).toContain(driver.user.id);
}

/** Opens a new driver's app and goes online. Resolves to `{ driver, page }` once riders see it. */
export async function openOnlineDriverApp({ api, openApp, t }, options = {}) {
  const { position = DRIVER_START } = options;
  const driver = await createDriver(api);
  const page = await openApp(driver, { ...options, position });
  await findOnlineSwitch(page, t).click();
  await waitUntilAvailable(await api.createUser(), driver, position);
  return { driver, page };
}

/** Accepts a ride or a delivery. */
export async function acceptOffer(page, t) {
  await tapButton(page, t("driver:offer.accept"));
  await expect(findButton(page, t("driver:job.navigate"))).toBeVisible();
}

export async function arriveAtPickup(page, t) {
  await tapButton(page, t("driver:job.arrived"));
  await expect(findPinInput(page, t)).toBeVisible();
}

/** Resolves when the form has been cleared or closed by the server's response. */
export async function enterPin(page, t, pin) {
  const input = findPinInput(page, t);
  await input.fill(pin);
  await tapButton(page, t("driver:pin.submit"));
  await expect(input.and(page.locator(`[value="${pin}"]`))).toHaveCount(0);
}

export async function confirmPickup(page, t) {
  await tapButton(page, t("courier:confirmPickup"));
  await expect(findButton(page, t("driver:job.arrived"))).toBeVisible();
}

/** Ends the last leg of a ride or a delivery, confirming if the phone is far from its end. */
export async function arriveAtDestination(page, t) {
  await tapButton(page, t("driver:job.arrived"));
  const question = findText(page, t("driver:earlyArrival.title"));
  const payment = findText(page, t("driver:job.collectCash"));
  await expect(question.or(payment)).toBeVisible();
  if (await question.isVisible()) await tapDialogButton(page, t("driver:earlyArrival.confirm"));
  await expect(payment).toBeVisible();
}

export function completeJob(page, t) {
  return tapButton(page, t("driver:job.complete"));
}
