import { findText, tapButton } from "./device.js";

/** Finds the heading of the rider's screen at `stage`. */
export function findRiderHeading(page, t, stage, name = "Karim") {
  const key = stage === "completed" ? "trip:receipt.heading" : `trip:stages.${stage}.title`;
  return page.getByRole("heading", { name: t(key, { name }) });
}

export function findPin(page, t, pin) {
  return page.getByRole("img", { name: t("trip:pin.label", { digits: [...pin].join(" ") }) });
}

export function findAmount(page, amountLbp) {
  return findText(page, amountLbp.toLocaleString("en-US")).first();
}

/** Finds a chat bubble together with its time and send state. */
export function findMessage(page, body) {
  return page.getByTestId("message").filter({ hasText: body });
}

export function findComposer(page, t) {
  return page.getByRole("textbox", { name: t("chat:composer.label") });
}

export async function sendMessage(page, t, body) {
  await findComposer(page, t).fill(body);
  await tapButton(page, t("chat:composer.send"));
}
