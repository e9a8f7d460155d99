import { openConsole } from "../support/console.js";
import { DISPLAYS } from "../support/displays.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { createRide } from "../support/rides.js";

async function openWithHistory(fixtures, path) {
  await fixtures.api.post("/dev/history");
  return openConsole(fixtures, path);
}

async function captureBothSizes(captureScreen, page, name) {
  await page.setViewportSize(DISPLAYS.desktop.viewport);
  await captureScreen(page, name);
  await page.setViewportSize(DISPLAYS["360x640"].viewport);
  await captureScreen(page, name);
}

describeEachLanguage(() => {
  test("console overview", async ({ api, openPage, captureScreen }) => {
    const page = await openWithHistory({ api, openPage }, "overview");

    await expect(page.locator(".chart li")).toHaveCount(7);
    await captureBothSizes(captureScreen, page, "console-overview");
  });

  for (const section of ["rides", "deliveries", "drivers"]) {
    test(`a row of the console's ${section} opens its page`, async ({
      api,
      openPage,
      captureScreen,
    }) => {
      const page = await openWithHistory({ api, openPage }, section);
      await captureBothSizes(captureScreen, page, `console-${section}`);

      await page.locator(".row-link").last().click();

      await expect(page.locator(".panels")).toBeVisible();
      await captureBothSizes(captureScreen, page, `console-${section}-item`);
    });
  }

  test("sample fares follow the typed tariff", async ({ api, openPage, captureScreen }) => {
    const page = await openConsole({ api, openPage }, "settings");

    await page.locator("#base_fare_lbp").fill("60,000");

    await expect(page.locator(".changed-fare").last()).toHaveText("460,000");
    await captureBothSizes(captureScreen, page, "console-settings");
  });

  test("the live map opens a job from its list", async ({ api, openPage, captureScreen }) => {
    const { ride } = await createRide(api, "in_progress");
    const page = await openConsole({ api, openPage }, "map");

    await page.locator(`[href="#${ride.id}"]`).click();

    await expect(page.locator(".vehicle-marker")).toBeVisible();
    await captureBothSizes(captureScreen, page, "console-live-map");
  });
});
