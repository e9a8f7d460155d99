import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  pauseToastTimeout,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { holdRequests } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { mockNextResponse } from "../support/responses.js";

const LONG_NAMES = {
  en: "Marie-Thérèse Abi Nader El Khoury Bou Chaaya",
  ar: "ماري تريز أبي نادر الخوري بو شعيا عبد المسيح",
};
const ACTIVE_RIDE_RESPONSE = { status: 409, json: { error: { code: "active_ride" } } };

async function openSettings({ api, openApp, language, t }) {
  const user = await api.createUser({ name: LONG_NAMES[language], pointsBalance: 120 });
  const page = await openApp(user);
  await openMenuEntry(page, t, "settings:title");
  await waitUntilTappable(findButton(page, t("actions.openMenu")));
  return page;
}

describeEachLanguage(() => {
  test("a new number is sent a code", async ({ api, openApp, captureWithText, language, t }) => {
    const page = await openSettings({ api, openApp, language, t });
    await findRow(page, t("settings:phone.title")).click();
    await captureWithText(page, "settings-phone", "settings:phone.message");

    await page.getByRole("textbox").fill("03 654 321");
    await tapButton(page, t("auth:signIn.submit"));

    await captureWithText(page, "settings-phone-code", "auth:code.title");
  });

  test("a response that is lost after its screen has closed is reported as unconfirmed", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const page = await openSettings({ api, openApp, language, t });
    await findRow(page, t("settings:phone.title")).click();
    await page.getByRole("textbox").fill("03 654 321");
    const failRequests = await holdRequests(page, "**/auth/code");
    const request = page.waitForRequest("**/auth/code");
    await tapButton(page, t("auth:signIn.submit"));
    await request;
    await tapButton(page, t("actions.back"));

    await failRequests();

    const toast = findText(page, t("commandFailure.toast"));
    await pauseToastTimeout(toast);
    await captureScreen(page, "settings-unconfirmed-request");
    await expect(toast).toBeVisible();
  });

  test("the name cannot be blank", async ({ api, openApp, captureScreen, language, t }) => {
    const page = await openSettings({ api, openApp, language, t });
    await captureScreen(page, "settings-home");

    await page.getByRole("button", { name: LONG_NAMES[language] }).click();
    await expect(findButton(page, t("actions.save"))).toBeVisible();
    await captureScreen(page, "settings-name");

    await page.getByRole("textbox").fill(" ");
    await tapButton(page, t("actions.save"));
    await expect(findText(page, t("validation.required"))).toBeVisible();
    await captureScreen(page, "settings-name-error");
  });

  test("the privacy notice states the retention period", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const page = await openSettings({ api, openApp, language, t });

    await tapButton(page, t("settings:privacy.title"));
    // The notice states 90 days three times: for alert positions, application photos and traces.
    await expect(findText(page, t("settings:privacy.afterDays", { count: 90 }))).toHaveCount(3);
    await captureScreen(page, "settings-privacy");
  });

  test("signing out needs a confirmation", async ({ api, openApp, captureScreen, language, t }) => {
    const page = await openSettings({ api, openApp, language, t });

    await tapButton(page, t("settings:signOut.action"));
    await waitUntilTappable(findButton(page, t("actions.cancel")));
    await captureScreen(page, "settings-sign-out-dialog");
  });

  test("a rejected account deletion shows its reason", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const page = await openSettings({ api, openApp, language, t });

    await tapButton(page, t("settings:deletion.title"));
    await expect(findButton(page, t("settings:deletion.action"))).toBeVisible();
    await captureScreen(page, "settings-delete-account");

    await tapButton(page, t("settings:deletion.action"));
    await waitUntilTappable(findButton(page, t("actions.cancel")));
    await captureScreen(page, "settings-delete-dialog");

    await mockNextResponse(page, "**/me", ACTIVE_RIDE_RESPONSE);
    await tapDialogButton(page, t("settings:deletion.confirm"));
    const toast = findText(page, t("settings:errors.active_ride"));
    await pauseToastTimeout(toast);
    await captureScreen(page, "settings-delete-rejected");
    await expect(toast).toBeVisible();
    await page.mouse.move(0, 0, { steps: 5 });
    await page.mouse.up();
    await expect(toast).toBeHidden();
  });

  test("signing out warns of an unsent ticket", async ({ api, openApp, captureScreen, t }) => {
    const page = await openApp(await api.createUser());
    await openMenuEntry(page, t, "help:title");
    await page.getByRole("textbox").fill(t("help:questions.fare.question"));
    await openMenuEntry(page, t, "settings:title");
    await tapButton(page, t("settings:signOut.action"));
    await waitUntilTappable(findText(page, t("settings:signOut.warnings.unsentMessages")));
    await captureScreen(page, "settings-sign-out-warning");
  });
});
