import { findButton, findText, tapButton, tapDialogButton } from "../support/controls.js";
import { setOffline } from "../support/device.js";
import { completeJob } from "../support/driver.js";
import { expect, test } from "../support/fixtures.js";
import { createRide, DESTINATION, moveDriver, PICKUP } from "../support/rides.js";
import {
  expectStage,
  findAmount,
  findRiderHeading,
  openRideOnBothPhones,
} from "../support/trip.js";

test("a mistaken Arrived is undone on both phones", async ({ api, openApp, t }) => {
  const trip = await openRideOnBothPhones({ api, openApp, t }, "in_progress");
  await tapButton(trip.driverPage, t("driver:job.arrived"));
  await tapDialogButton(trip.driverPage, t("driver:earlyArrival.confirm"));
  await expectStage(trip, t, "dropped_off");

  await tapButton(trip.driverPage, t("driver:job.undoArrival"));

  await expectStage(trip, t, "in_progress");
});

test("a distant arrival is only reported until the tuk-tuk is near", async ({
  api,
  openApp,
  t,
}) => {
  const { rider, driver } = await createRide(api, "arriving");
  const page = await openApp(rider, { position: PICKUP });
  await expect(findRiderHeading(page, t, "arrival_reported")).toBeVisible();

  await moveDriver(driver, PICKUP);

  await expect(page.getByRole("heading", { name: t("ride:stages.arriving.title") })).toBeVisible();
});

test("the driver completes a ride that the rider left", async ({ api, openApp, t }) => {
  const { rider, driver, ride } = await createRide(api, "in_progress");
  const page = await openApp(driver, { position: PICKUP });
  await expect(findButton(page, t("driver:job.arrived"))).toBeVisible();

  await rider.post(`/rides/${ride.id}/leave`);
  await expect(findText(page, t("driver:ride.riderLeft.title"))).toBeVisible();
  await expect(findAmount(page, 100_000)).toBeVisible();
  await completeJob(page, t);

  await expect
    .poll(() => rider.get(`/rides/${ride.id}`))
    .toMatchObject({ state: "completed", finalFareLbp: 100_000 });
});

test("a ride completed offline keeps its time overnight", async ({ api, openApp, t }) => {
  const { rider, driver, ride } = await createRide(api, "dropped_off");
  const page = await openApp(driver, { position: DESTINATION });
  await expect(findButton(page, t("driver:job.complete"))).toBeVisible();
  await setOffline(page, true);
  await completeJob(page, t);

  await api.advanceClock(15 * 3600);
  await setOffline(page, false);

  await expect.poll(() => rider.get(`/rides/${ride.id}`)).toMatchObject({ state: "completed" });
  const { startedAt, endedAt } = await rider.get(`/rides/${ride.id}`);
  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBeLessThan(3_600_000);
});
