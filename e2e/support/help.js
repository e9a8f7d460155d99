import { expect } from "@playwright/test";
import { tapButton } from "./device.js";

export async function sendTicket(page, t, body) {
  await page.getByRole("textbox", { name: t("help:form.bodyLabel") }).fill(body);
  await tapButton(page, t("help:form.submit"));
}

/** Answers the ticket that `consolePage` shows, in either language. */
export async function replyToTicket(consolePage, reply) {
  await consolePage.locator("textarea").fill(reply);
  await consolePage.locator("form:has(textarea) .button-primary").click();
  await consolePage.getByRole("status").waitFor();
}

export function closeTicket(consolePage) {
  return consolePage.locator("button[name=closes_ticket]").click();
}

/** Opens the SOS sheet, and resolves to its locator. */
export async function openSos(page, t) {
  await tapButton(page, t("sos"));
  const sheet = page.getByRole("dialog", { name: t("help:sos.title") });
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  return sheet;
}
