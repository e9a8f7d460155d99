import { openConsole } from "../support/console.js";
import { createCourier, createOrder, createStoreOwner } from "../support/deliveries.js";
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

  test("a row of the console's rides opens its page", async ({ api, openPage, captureScreen }) => {
    const { ride } = await createRide(api, "completed");
    const page = await openWithHistory({ api, openPage }, "rides");
    await captureBothSizes(captureScreen, page, "console-rides");

    await page.locator(`[href="/console/rides/${ride.id}"]`).click();

    await expect(page.locator("h1")).toHaveText("Maya Khoury");
    await captureBothSizes(captureScreen, page, "console-rides-item");
  });

  test("a row of the console's deliveries opens its page", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const courier = await createCourier(api);
    const order = await createOrder(await createStoreOwner(api), { state: "delivered", courier });
    const page = await openWithHistory({ api, openPage }, "deliveries");
    await captureBothSizes(captureScreen, page, "console-deliveries");

    await page.locator(`[href="/console/deliveries/${order.id}"]`).click();

    await expect(page.locator(".panels")).toContainText("Nour Hamdan");
    await captureBothSizes(captureScreen, page, "console-deliveries-item");
  });

  test("a row of the console's drivers opens its page", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    // The history's drivers have more jobs than any driver of a test, so they come first.
    const page = await openWithHistory({ api, openPage }, "drivers?sort=jobs");
    await captureBothSizes(captureScreen, page, "console-drivers");

    await page.locator(".row-link").first().click();

    await expect(page.locator("#plate")).toHaveValue(/^M \d{6}$/);
    await captureBothSizes(captureScreen, page, "console-drivers-item");
  });

  test("a searched phone number keeps the order of its groups", async ({ api, openPage }) => {
    const page = await openConsole({ api, openPage }, "drivers");

    await page.getByRole("searchbox").fill("٧٠ ١٢٣ ٤٥٦");

    await expect(page.getByRole("searchbox")).toHaveCSS("unicode-bidi", "bidi-override");
  });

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
