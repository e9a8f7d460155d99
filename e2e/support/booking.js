import { expect } from "@playwright/test";
import { findRow, tapButton } from "./controls.js";

/** The text to type and the result's name, for a place 4.2 km by road from PICKUP. */
export const DESTINATION_SEARCH = {
  query: "beirut arab univ",
  name: /Beirut Arab University|جامعة بيروت العربية/,
};

/** Types into the text field `label`, and taps the result `name`. */
export async function searchPlace(page, label, { query, name }) {
  await page.getByRole("textbox", { name: label }).fill(query);
  await findRow(page, name).click();
}

/** Goes from Home to the estimate. */
export async function planRide(page, t, search = DESTINATION_SEARCH) {
  await tapButton(page, t("booking:plan.placeholders.destination"));
  await searchPlace(page, t("destination"), search);
}

/** Taps `driver`, an ApiClient, in the driver picker. Resolves to the new ride, with its PIN. */
export async function pickDriver(page, driver) {
  const responsePromise = page.waitForResponse(
    (response) => response.url().endsWith("/rides") && response.request().method() === "POST",
  );
  const [firstName] = driver.user.name.split(" ");
  await findRow(page, firstName).click();
  return (await responsePromise).json();
}

/** Goes from Home to a request for `driver`. Resolves to the new ride. */
export async function bookRide(page, t, driver) {
  await planRide(page, t);
  await tapButton(page, t("booking:estimate.submit"));
  return pickDriver(page, driver);
}

/** Waits until the current screen's map has loaded and stopped moving. */
export function waitForIdleMap(page) {
  return expect(page.locator("[data-map-state]").last()).toHaveAttribute("data-map-state", "idle");
}

/** Drags the current screen's map by `x` and `y` pixels. */
export async function dragMap(page, { x, y }) {
  const start = { x: page.viewportSize().width / 2, y: 200 };
  await waitForIdleMap(page);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 4 });
  await page.mouse.up();
}
