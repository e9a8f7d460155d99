import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { readSignInCode } from "../support/signIn.js";

const PATHS = { home: "/", privacy: "/privacy", invitation: "/invite/K7M2QX" };

async function submitField(page, name, value) {
  await page.locator(`#${name}`).fill(value);
  await page.locator(".button-primary").click();
}

describeEachLanguage(() => {
  test("the public pages fit a phone", async ({ api, openPage, captureScreen }) => {
    const page = await openPage();

    for (const [name, path] of Object.entries(PATHS)) {
      await page.goto(api.url + path);
      await captureScreen(page, `site-${name}`);
    }
  });

  test("the home page fits a desktop", async ({ api, openPage, captureScreen }) => {
    const page = await openPage({ isDesktop: true });

    await page.goto(api.url);

    await captureScreen(page, "site-home");
  });

  test("an account is deleted without the app", async ({ api, openPage, captureScreen, t }) => {
    const { phone } = (await api.createUser()).user;
    const page = await openPage();
    await page.goto(`${api.url}/delete-account`);
    await captureScreen(page, "site-deletion-phone");

    await submitField(page, "phone", phone);
    await page.locator("#code").waitFor();
    await captureScreen(page, "site-deletion-code");

    await submitField(page, "code", await readSignInCode(api, phone));
    await page.waitForURL("**/code");
    await captureScreen(page, "site-deletion-confirmation");

    await page.getByRole("button", { name: t("settings:deletion.confirm") }).click();
    await expect(page.getByRole("heading")).toHaveText(t("settings:deletion.done"));
    await captureScreen(page, "site-deletion-done");
  });
});
