import { waitForIdleMap } from "../support/booking.js";
import {
  findButton,
  findText,
  openMenuEntry,
  pauseToastTimeout,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { setOffline } from "../support/device.js";
import { DISPLAYS, emulateDisplay } from "../support/displays.js";
import { expect, test } from "../support/fixtures.js";
import { mockNextResponse } from "../support/responses.js";
import { advanceRide, createOnlineDriver, createRide, DRIVER_START } from "../support/rides.js";

/** Runs in the page. Adds the position of `element` in each frame to `window.recordedTops`. */
function recordTops(element) {
  window.recordedTops = new Set();
  requestAnimationFrame(function recordTop() {
    window.recordedTops.add(element.getBoundingClientRect().top);
    requestAnimationFrame(recordTop);
  });
}

async function measureGap(upperLocator, lowerLocator) {
  const upperBox = await upperLocator.boundingBox();
  return (await lowerLocator.boundingBox()).y - upperBox.y - upperBox.height;
}

test("the footer stays still while the sheet changes height", async ({ api, openApp, t }) => {
  const trip = await createRide(api, "arriving");
  const page = await openApp(trip.rider, {
    beforeStart: (newPage) => newPage.emulateMedia({ reducedMotion: "no-preference" }),
  });
  const pinTitle = findText(page, t("ride:pin.title"));
  await waitUntilTappable(pinTitle);
  await findButton(page, "Chat").evaluate(recordTops);

  await advanceRide(trip, "in_progress");

  await expect(pinTitle).toBeHidden();
  await waitUntilTappable(page.getByRole("heading").last());
  expect(await page.evaluate(() => [...window.recordedTops])).toHaveLength(1);
});

test("on a small phone, the tuk-tuk stays between stacked notices and the map's credit", async ({
  api,
  openApp,
  t,
}) => {
  const driver = await createOnlineDriver(api, DRIVER_START);
  await api.advanceClock(30);
  const { rider } = await createRide(api, "accepted", { driver });
  const page = await openApp(rider);
  await emulateDisplay(page, DISPLAYS["360x640"]);
  await findText(page, t("ride:pin.title")).waitFor();
  await waitForIdleMap(page);

  await setOffline(page, true);

  await expect(findText(page, t("offline.title"))).toBeVisible();
  const ageNotice = findText(page, / ago$/);
  const vehicle = page.getByTestId("vehicle-marker").last();
  const credit = page.locator(".maplibregl-ctrl-bottom-right").last();
  await expect.poll(() => measureGap(ageNotice, vehicle)).toBeGreaterThan(0);
  await expect.poll(() => measureGap(vehicle, credit)).toBeGreaterThan(0);
});

test("a toast moves below the offline banner", async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await openMenuEntry(page, t, "settings:title");
  await tapButton(page, t("settings:deletion.title"));
  await tapButton(page, t("settings:deletion.action"));
  await mockNextResponse(page, "**/me", { status: 409, json: { error: { code: "active_ride" } } });
  await tapDialogButton(page, t("settings:deletion.confirm"));
  const toast = page.getByRole("alert").filter({ hasText: t("settings:errors.active_ride") });
  await pauseToastTimeout(toast);

  await setOffline(page, true);

  const banner = page.getByRole("alert").filter({ hasText: t("offline.title") });
  await expect.poll(() => measureGap(banner, toast)).toBeGreaterThan(0);
});
