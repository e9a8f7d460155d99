import { openConsole } from "../support/console.js";
import { DISPLAYS } from "../support/displays.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";

async function openConsoleOnPhone(fixtures, path) {
  const page = await openConsole(fixtures, path);
  await page.setViewportSize(DISPLAYS["360x640"].viewport);
  return page;
}

describeEachLanguage(() => {
  test("console menu on a phone", async ({ api, openPage, captureScreen }) => {
    const page = await openConsoleOnPhone({ api, openPage }, "users");

    await page.locator(".menu-button").click();

    await expect(page.locator(".sidebar")).toBeVisible();
    await captureScreen(page, "console-menu");
  });

  test("console item and its list on a phone", async ({ api, openPage, captureScreen }) => {
    const applicant = await api.createUser();
    const { id } = await api.post("/dev/applications", { userId: applicant.user.id });
    const page = await openConsoleOnPhone({ api, openPage }, `applications/${id}`);
    await captureScreen(page, "console-application");

    await page.locator(".back-link").click();

    await expect(page.locator(".list-pane")).toBeVisible();
    await captureScreen(page, "console-applications");
  });

  test("console ticket on a phone", async ({ api, openPage, captureScreen }) => {
    const { id } = await api.post("/dev/left-ride-tickets");
    const page = await openConsoleOnPhone({ api, openPage }, `tickets/${id}`);
    await captureScreen(page, "console-ticket");
  });

  for (const section of ["stores", "gifts"]) {
    test(`console ${section} form on a phone`, async ({ api, openPage, captureScreen }) => {
      const page = await openConsoleOnPhone({ api, openPage }, `${section}/new`);
      await page.waitForLoadState("networkidle");
      await captureScreen(page, `console-${section}-new`);
    });
  }

  test("console user on a phone", async ({ api, openPage, captureScreen }) => {
    const driver = await api.createUser({ roles: ["driver"] });
    const page = await openConsoleOnPhone({ api, openPage }, `users/${driver.user.id}`);
    await captureScreen(page, "console-user");
  });
});
