import { expect } from "@playwright/test";
import { findButton, findText, openMenuEntry, tapButton } from "./controls.js";
import { findOnlineSwitch, findPinInput } from "./driver.js";
import { createRide, DRIVER_START, getStage, PICKUP } from "./rides.js";

/** Finds the heading of the rider's screen at `stage`, wherever the driver is. */
export function findRiderHeading(page, t, stage, name = "Karim") {
  const key = stage === "completed" ? "ride:receipt.title" : `ride:stages.${stage}.title`;
  const heading = page.getByRole("heading", { name: t(key, { name }) });
  if (stage !== "arriving") return heading;
  return heading.or(findRiderHeading(page, t, "arrival_reported", name));
}

/** Finds the element that identifies the driver's screen at `stage`. */
export function findDriverStep(page, t, stage) {
  return {
    requested: findButton(page, t("driver:offer.accept")),
    accepted: findText(page, t("driver:ride.toPickup")),
    arriving: findPinInput(page, t),
    in_progress: findText(page, t("driver:ride.toDestination")),
    dropped_off: findText(page, t("driver:job.collectCash")),
    completed: findOnlineSwitch(page, t),
  }[stage];
}

/** Waits until both phones show `stage`, and checks that the server agrees. */
export async function expectStage({ rider, ride, riderPage, driverPage }, t, stage) {
  await expect(findRiderHeading(riderPage, t, stage)).toBeVisible();
  await expect(findDriverStep(driverPage, t, stage)).toBeVisible();
  expect(getStage(await rider.get(`/rides/${ride.id}`))).toBe(stage);
}

/** Creates a ride at `stage`, and adds `riderPage` and `driverPage`, which show it. */
export async function openRideOnBothPhones({ api, openApp, t }, stage, users) {
  const { rider, driver, ride } = await createRide(api, stage, users);
  const [riderPage, driverPage] = await Promise.all([
    openApp(rider, { position: PICKUP }),
    openApp(driver, { position: DRIVER_START }),
  ]);
  const trip = { rider, driver, ride, riderPage, driverPage };
  await expectStage(trip, t, stage);
  return trip;
}

export function findPin(page, t, pin) {
  return page.getByRole("img", { name: t("ride:pin.label", { digits: [...pin].join(" ") }) });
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

/** Goes from a drawer screen to the chat of the user's only completed ride. */
export async function openPastChat(page, t) {
  await openMenuEntry(page, t, "ride:history.title");
  await findText(page, t("ride:history.statuses.completed")).click();
  await tapButton(page, t("chat:title"));
}
