import { confirmDialog, openConsole } from "../support/console.js";
import {
  findButton,
  findText,
  openMenuEntry,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { createRide, PICKUP } from "../support/rides.js";
import { findRiderHeading } from "../support/trip.js";

async function createRiderWithHold(api) {
  const rider = await api.createUser({ name: "Maya Khoury" });
  return { rider, hold: await rider.post("/dev/point-holds") };
}

describeEachLanguage(() => {
  test("arrival far from the destination", async ({ api, openApp, captureScreen, t }) => {
    const { driver } = await createRide(api, "in_progress");
    const page = await openApp(driver, { position: PICKUP });

    await tapButton(page, t("driver:job.arrived"));

    await waitUntilTappable(findButton(page, t("driver:earlyArrival.confirm")));
    await captureScreen(page, "driver-ride-early-arrival");
  });

  test("arrival far from the pickup", async ({ api, openApp, captureScreen, t }) => {
    const { rider } = await createRide(api, "arriving");

    const page = await openApp(rider, { position: PICKUP });

    await expect(findRiderHeading(page, t, "arrival_reported")).toBeVisible();
    await captureScreen(page, "trip-arrival-reported");
  });

  test("ride that the rider left", async ({ api, openApp, captureWithText }) => {
    const { rider, driver, ride } = await createRide(api, "in_progress");
    await rider.post(`/rides/${ride.id}/leave`);

    const page = await openApp(driver, { position: PICKUP });

    await captureWithText(page, "driver-ride-rider-left", "driver:ride.riderLeft.title");
  });

  test("points on hold", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp((await createRiderWithHold(api)).rider);

    await openMenuEntry(page, t, "rewards:drawerTitle");

    await captureWithText(page, "rewards-points-on-hold", "rewards:hold.message");
  });

  test("ride with points on hold", async ({ api, openApp, captureScreen, t }) => {
    const page = await openApp((await createRiderWithHold(api)).rider);

    await openMenuEntry(page, t, "ride:history.title");
    await findText(page, t("ride:history.statuses.completed")).click();

    await findText(page, t("rewards:hold.message")).scrollIntoViewIfNeeded();
    await captureScreen(page, "trip-detail-points-on-hold");
  });

  test("console hold", async ({ api, openPage, captureScreen }) => {
    const { rider, hold } = await createRiderWithHold(api);
    const page = await openConsole({ api, openPage }, `holds/${hold.id}`);
    await captureScreen(page, "console-hold");

    await page.locator("[data-dialog=release-points]").click();
    await confirmDialog(page);

    expect(await rider.get("/me")).toMatchObject({ pointsBalance: 14 });
    await captureScreen(page, "console-hold-released");
  });
});
