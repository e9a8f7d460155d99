import { openConsole, replyToTicket } from "../support/console.js";
import { findText, tapButton } from "../support/controls.js";
import { setOffline } from "../support/device.js";
import { DISPLAYS } from "../support/displays.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { openSos } from "../support/help.js";
import { createRide } from "../support/rides.js";

const CONVERSATIONS = {
  en: { question: "Where are you now?", answer: "He is not going the right way" },
  ar: { question: "أين أنت الآن؟", answer: "السائق لا يسلك الطريق الصحيح" },
};

describeEachLanguage(() => {
  test("an alert goes from the rider's tap to the reviewer's map and back", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    language,
    t,
  }) => {
    const { question, answer } = CONVERSATIONS[language];
    const { rider, ride } = await createRide(api, "in_progress");
    const consolePage = await openConsole({ api, openPage }, "gifts");
    const page = await openApp(rider);
    await findText(page, ride.driver.plate).waitFor();
    const sheet = await openSos(page, t);
    await captureScreen(page, "safety-sos");

    await setOffline(page, true);
    await tapButton(sheet, t("help:alert.raise"));
    await expect(sheet).toContainText(t("help:alert.notSent"));
    await captureScreen(page, "safety-alert-not-sent");

    await setOffline(page, false);
    await expect(sheet).toContainText(t("help:alert.status.sent.title"));
    const [alert] = (await rider.get("/tickets")).items;
    const takeButton = consolePage.locator(`#alert-banner[action*="${alert.id}"] button`);
    await takeButton.waitFor();
    await captureScreen(consolePage, "console-alert-banner");

    await takeButton.click();
    await expect(consolePage.locator(".alert-marker")).toBeVisible();
    await expect(sheet).toContainText(t("help:alert.status.seen.title"));
    await captureScreen(page, "safety-alert-seen");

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
});
