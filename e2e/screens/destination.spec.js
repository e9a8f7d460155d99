import { DESTINATION_SEARCH, searchPlace } from "../support/booking.js";
import { findButton, findText, tapButton, tapDialogButton } from "../support/controls.js";
import { readHandoff, setOffline } from "../support/device.js";
import { arriveAtDestination, completeJob } from "../support/driver.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { openSos } from "../support/help.js";
import { findAmount, findRiderHeading, openRideOnBothPhones } from "../support/trip.js";

async function openNewEstimate(riderPage, t) {
  await tapButton(riderPage, t("booking:change.destination"));
  await searchPlace(riderPage, t("destination"), DESTINATION_SEARCH);
  await expect(findButton(riderPage, t("ride:destinationChange.confirm"))).toBeEnabled();
}

describeEachLanguage(() => {
  test("a new destination reaches the driver and the share link", async ({
    api,
    openApp,
    openPage,
    captureWithText,
    t,
  }) => {
    const { rider, ride, riderPage, driverPage } = await openRideOnBothPhones(
      { api, openApp, t },
      "in_progress",
    );
    const sharedPage = await openPage();
    await sharedPage.goto((await rider.post(`/rides/${ride.id}/share`)).url);
    await openNewEstimate(riderPage, t);
    await captureWithText(riderPage, "trip-new-estimate", "ride:destinationChange.confirm");

    await tapButton(riderPage, t("ride:destinationChange.confirm"));

    await captureWithText(driverPage, "driver-new-destination", "ride:destinationChange.changed");
    await tapButton(driverPage, t("driver:job.navigate"));
    const { dropLat, dropLng } = await rider.get(`/rides/${ride.id}`);
    expect(await readHandoff(driverPage, "maps")).toBe(`${dropLat},${dropLng}`);
    await expect(findText(sharedPage, DESTINATION_SEARCH.name).first()).toBeVisible();
  });

  test("both phones end a ride with its new destination's fare", async ({ api, openApp, t }) => {
    const { rider, ride, riderPage, driverPage } = await openRideOnBothPhones(
      { api, openApp, t },
      "in_progress",
    );
    await openNewEstimate(riderPage, t);
    await tapButton(riderPage, t("ride:destinationChange.confirm"));
    await findText(driverPage, t("ride:destinationChange.changed")).waitFor();
    const { estFareLbp } = await rider.get(`/rides/${ride.id}`);
    expect(estFareLbp).not.toBe(ride.estFareLbp);

    await arriveAtDestination(driverPage, t);
    await expect(findAmount(driverPage, estFareLbp)).toBeVisible();
    await completeJob(driverPage, t);

    await expect(findRiderHeading(riderPage, t, "completed")).toBeVisible();
    await expect(findAmount(riderPage, estFareLbp)).toBeVisible();
    await expect(findText(riderPage, DESTINATION_SEARCH.name).first()).toBeVisible();
  });

  test("an offline driver ends with the fare of a rider who left", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { riderPage, driverPage } = await openRideOnBothPhones(
      { api, openApp, t },
      "in_progress",
    );
    await setOffline(driverPage, true);
    await tapButton(await openSos(riderPage, t), t("help:leaveRide.action"));
    await tapDialogButton(riderPage, t("help:leaveRide.confirm"));
    await expect(findAmount(riderPage, 100_000)).toBeVisible();

    await arriveAtDestination(driverPage, t);
    await captureWithText(driverPage, "driver-ride-estimate-due", "driver:job.collectEstimate");
    await completeJob(driverPage, t);
    await setOffline(driverPage, false);

    await captureWithText(driverPage, "driver-fare-corrected", "driver:completion.correctedTitle", {
      amount: t("units.amount", { amount: "100,000" }),
    });
  });

  test("a change that an offline driver misses leaves both with the first estimate", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const { ride, riderPage, driverPage } = await openRideOnBothPhones(
      { api, openApp, t },
      "in_progress",
    );
    await setOffline(driverPage, true);
    await openNewEstimate(riderPage, t);
    await tapButton(riderPage, t("ride:destinationChange.confirm"));
    const amount = t("units.amount", { amount: ride.estFareLbp.toLocaleString("en-US") });
    const notice = t("ride:destinationChange.unacknowledged", { name: "Karim", amount });
    // On the screen, the dollar equivalent follows `amount`.
    await expect(findText(riderPage, notice.split(amount)[0] + amount)).toBeVisible();
    await captureScreen(riderPage, "trip-unacknowledged");

    await arriveAtDestination(driverPage, t);
    await expect(findAmount(driverPage, ride.estFareLbp)).toBeVisible();
    await completeJob(driverPage, t);
    await setOffline(driverPage, false);

    await expect(findText(riderPage, t("ride:fare.rules.earlierEstimate"))).toBeVisible();
    await expect(findAmount(riderPage, ride.estFareLbp)).toBeVisible();
  });
});
