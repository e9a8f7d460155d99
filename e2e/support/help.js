import { expect } from "@playwright/test";
import { tapButton } from "./controls.js";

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
