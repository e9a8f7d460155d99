import { createApprovedDriver } from "../support/application.js";
import { openConsole, replyToTicket } from "../support/console.js";
import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { readHandoff, setOffline } from "../support/device.js";
import { DISPLAYS } from "../support/displays.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { openSosDuringRide } from "../support/help.js";
import { advanceRide, createRide, moveDriver, PICKUP, sendFix } from "../support/rides.js";

const CONTACT_NAMES = { en: "Mama", ar: "ماما" };
const CONVERSATIONS = {
  en: { question: "Where are you now?", answer: "He is not going the right way" },
  ar: { question: "أين أنت الآن؟", answer: "السائق لا يسلك الطريق الصحيح" },
};

/** Sets `window.hasPlayedSound` at the first tone. The click lets the browser play sound. */
async function recordSounds(page) {
  await page.evaluate(() => {
    OscillatorNode.prototype.stop = () => (window.hasPlayedSound = true);
  });
  await page.locator("h1").click();
}

/** Completes a ride while its rider's app is open. Resolves to `{ page, driver }`. */
async function openReceipt({ api, openApp }) {
  const trip = await createRide(api, "in_progress");
  const page = await openApp(trip.rider);
  await findText(page, trip.ride.driver.plate).waitFor();
  await advanceRide(trip, "completed");
  return { page, driver: trip.driver };
}

/**
 * Sends the alert of `rider` from the SOS `sheet`, and resolves to its ticket. The test must take
 * it in the console, whose banner shows only the oldest unassigned alert of all tests.
 */
async function raiseAlert({ rider, sheet }, t) {
  await tapButton(sheet, t("help:alert.raise"));
  await expect(sheet).toContainText(t("help:alert.status.sent.title"));
  return (await rider.get("/tickets")).items[0];
}

function findTakeButton(consolePage, alert) {
  return consolePage.locator(`#alert-banner[action*="${alert.id}"] button`);
}

describeEachLanguage(() => {
  test("an alert that is raised offline is shown as not sent", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const { page, sheet } = await openSosDuringRide({ api, openApp, t });
    await captureScreen(page, "safety-sos");
    await setOffline(page, true);

    await tapButton(sheet, t("help:alert.raise"));

    await expect(sheet).toContainText(t("help:alert.notSent"));
    await captureScreen(page, "safety-alert-not-sent");
  });

  test("an alert that is raised offline reaches the console after reconnection", async ({
    api,
    openApp,
    openPage,
    t,
  }) => {
    const { rider, page, sheet } = await openSosDuringRide({ api, openApp, t });
    const consolePage = await openConsole({ api, openPage }, "gifts");
    await setOffline(page, true);
    await tapButton(sheet, t("help:alert.raise"));
    await expect(sheet).toContainText(t("help:alert.notSent"));

    await setOffline(page, false);

    await expect(sheet).toContainText(t("help:alert.status.sent.title"));
    const [alert] = (await rider.get("/tickets")).items;
    await findTakeButton(consolePage, alert).click();
    await expect(consolePage.locator(".alert-marker")).toBeVisible();
  });

  test("a reviewer hears an alert, and takes it from the console's banner", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    t,
  }) => {
    const { rider, page, sheet } = await openSosDuringRide({ api, openApp, t });
    const consolePage = await openConsole({ api, openPage }, "gifts");
    await recordSounds(consolePage);
    const alert = await raiseAlert({ rider, sheet }, t);
    const takeButton = findTakeButton(consolePage, alert);
    await takeButton.waitFor();
    await expect.poll(() => consolePage.evaluate(() => window.hasPlayedSound)).toBe(true);
    await captureScreen(consolePage, "console-alert-banner");

    await takeButton.click();

    await expect(consolePage.locator(".alert-marker")).toBeVisible();
    await expect(sheet).toContainText(t("help:alert.status.seen.title"));
    await captureScreen(page, "safety-alert-seen");
  });

  test("the rider replies to a reviewer's question about an alert", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    language,
    t,
  }) => {
    const { question, answer } = CONVERSATIONS[language];
    const { rider, page, sheet } = await openSosDuringRide({ api, openApp, t });
    const alert = await raiseAlert({ rider, sheet }, t);
    const consolePage = await openConsole({ api, openPage }, "gifts");
    await findTakeButton(consolePage, alert).click();
    await replyToTicket(consolePage, question);
    await tapButton(sheet, t("help:alert.read"));
    await page.getByRole("textbox", { name: t("help:ticket.reply") }).fill(answer);

    await tapButton(page, t("chat:composer.send"));

    await expect(consolePage.getByText(answer)).toBeVisible();
    await captureScreen(page, "safety-conversation");
    await captureScreen(consolePage, "console-alert");
    await consolePage.setViewportSize(DISPLAYS["360x640"].viewport);
    await captureScreen(consolePage, "console-alert");
  });

  test("a rider adds a trusted contact", async ({ api, openApp, captureScreen, language, t }) => {
    const page = await openApp(await api.createUser());
    await openMenuEntry(page, t, "help:title");
    await findRow(page, t("help:contacts.title")).click();
    await findText(page, t("help:contacts.emptyTitle")).waitFor();
    await captureScreen(page, "safety-contacts-empty");

    await tapButton(page, t("help:contacts.add"));
    await page
      .getByRole("textbox", { name: t("help:contacts.name") })
      .fill(CONTACT_NAMES[language]);
    await page.getByRole("textbox", { name: t("help:contacts.phone") }).fill("03 123 456");
    await captureScreen(page, "safety-contact-form");

    await tapButton(page, t("actions.save"));

    await expect(findText(page, "+961 3 123 456")).toBeVisible();
    await captureScreen(page, "safety-contacts");
  });

  test("a rider texts the trip to a trusted contact", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const { rider } = await createRide(api, "in_progress");
    await rider.post("/trusted-contacts", { name: CONTACT_NAMES[language], phone: "+9613123456" });
    const page = await openApp(rider);
    const sendRow = findRow(page, t("help:sos.sendTo.trip", { names: "" }).trim());
    await waitUntilTappable(sendRow);
    await captureScreen(page, "safety-share-suggestion");

    await sendRow.click();

    expect(await readHandoff(page, "sms")).toMatch(/^\+9613123456 .*\/t\//s);
  });

  test("a long stop asks the rider whether everything is OK", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const { rider, driver } = await createRide(api, "in_progress");
    for (let elapsedSeconds = 0; elapsedSeconds <= 600; elapsedSeconds += 40) {
      await moveDriver(driver, PICKUP, 40);
    }
    await api.runPeriodicTasks();

    const page = await openApp(rider);

    await waitUntilTappable(findButton(page, t("help:alert.raise")));
    await expect(findText(page, t("help:safetyCheck.reasons.long_stop"))).toBeVisible();
    await captureScreen(page, "safety-check");
  });

  test("a driver sees the photo after agreeing to show it", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const page = await openApp(await createApprovedDriver(api));
    await waitUntilTappable(findRow(page, t("help:photo.question")));
    await captureScreen(page, "safety-photo-prompt");
    await findRow(page, t("help:photo.question")).click();

    await tapDialogButton(page, t("help:photo.show"));

    await expect(page.locator("img[src*=driver-photos]")).toBeVisible();
    await captureScreen(page, "safety-photo-shown");
  });

  test("a ride at night suggests sharing it", async ({ api, openApp, captureScreen, t }) => {
    await api.advanceClockToUtcHour(21);
    const driver = await createApprovedDriver(api);
    await driver.put("/driver/photo-consent", { hasPhotoConsent: true });
    await driver.put("/driver/status", { status: "online" });
    await sendFix(driver, PICKUP);
    const { rider } = await createRide(api, "in_progress", { driver });
    const page = await openApp(rider);
    const suggestion = findRow(page, t("help:contacts.nightHint"));
    await waitUntilTappable(suggestion);
    await captureScreen(page, "safety-night-suggestion");

    await suggestion.click();

    expect(await readHandoff(page, "share")).toContain("/t/");
  });

  test("one star offers reasons", async ({ api, openApp, captureScreen, t }) => {
    const { page } = await openReceipt({ api, openApp });

    await page.getByRole("radio", { name: t("ride:rating.stars", { count: 1 }) }).click();
    await page.getByRole("checkbox").first().click();

    await expect(findText(page, t("help:ratingReasons.blockNotice"))).toBeVisible();
    await captureScreen(page, "safety-rating-reasons");
  });

  test("a rider calls the driver about a lost item", async ({ api, openApp, captureScreen, t }) => {
    const { page, driver } = await openReceipt({ api, openApp });
    const callRow = findRow(page, t("help:lostItem.hint"));
    await waitUntilTappable(callRow);
    await captureScreen(page, "safety-lost-item");

    await callRow.click();

    expect(await readHandoff(page, "dialer")).toBe(driver.user.phone);
  });
});
