import { expect } from "@playwright/test";
import { findText, tapButton } from "./controls.js";
import { createRide, driveRoute } from "./rides.js";

export async function sendTicket(page, t, body) {
  await page.getByRole("textbox", { name: t("help:form.bodyLabel") }).fill(body);
  await tapButton(page, t("help:form.submit"));
}

/** Opens the SOS sheet, and resolves to its locator. */
export async function openSos(page, t) {
  await tapButton(page, t("sos"));
  const sheet = page.getByRole("dialog", { name: t("help:sos.title") });
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  return sheet;
}

/** Opens the SOS sheet of a rider who is halfway through a ride. */
export async function openSosDuringRide({ api, openApp, t }) {
  const { rider, driver, ride } = await createRide(api, "in_progress");
  const drivenRoute = ride.route.slice(0, ride.route.length / 2);
  await driveRoute(driver, drivenRoute);
  const page = await openApp(rider, { position: drivenRoute.at(-1) });
  await findText(page, ride.driver.plate).waitFor();
  return { rider, ride, page, sheet: await openSos(page, t) };
}
