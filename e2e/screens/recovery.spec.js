import { findButton, tapButton } from "../support/controls.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";

/** Responds with a profile that lacks `roles`, which no screen can render. */
function corruptProfile(page) {
  return page.route("**/me", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), roles: null } });
  });
}

function raiseMinimumVersion(page) {
  return page.route("**/config", async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), minimumAppVersion: "99.0.0" };
    await route.fulfill({ response, json });
  });
}

describeEachLanguage(() => {
  test("an outdated app asks for an update", async ({ api, openApp, captureWithText }) => {
    const page = await openApp(await api.createUser(), { beforeStart: raiseMinimumVersion });

    await captureWithText(page, "update-required", "recovery:update.title");
  });

  test("a repeated crash offers signing out", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await api.createUser(), { beforeStart: corruptProfile });
    await captureWithText(page, "recovery-first", "recovery:first.title");

    await tapButton(page, t("recovery:restart"));
    await captureWithText(page, "recovery-repeated", "recovery:repeated.title");

    await tapButton(page, t("recovery:signOut"));
    await expect(findButton(page, t("sos"))).toBeVisible();
  });
});
