import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import { blockRequests } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { advanceRide, createDriver, createRide, driveRoute } from "../support/rides.js";

const HISTORY_PATTERN = "**/rides";

async function openHistory({ openApp, t }, client, options) {
  const page = await openApp(client, options);
  await openMenuEntry(page, t, "ride:history.title");
  await waitUntilTappable(findButton(page, t("actions.openMenu")));
  return page;
}

/** Completes a ride over three times its route, which exceeds the fare's cap. */
async function completeRideWithDetour(api) {
  const trip = await createRide(api, "in_progress");
  const { driver, ride } = trip;
  await driveRoute(driver, [...ride.route, ...ride.route.toReversed(), ...ride.route]);
  await advanceRide(trip, "completed");
  return trip;
}

describeEachLanguage(() => {
  test("a history that fails to load can be retried", async ({
    api,
    openApp,
    captureScreen,
    captureLoadStates,
    t,
  }) => {
    const page = await openHistory({ openApp, t }, await api.createUser(), {
      beforeStart: (newPage) => blockRequests(newPage, HISTORY_PATTERN),
    });

    await captureLoadStates(page, "trip-history", HISTORY_PATTERN);

    await waitUntilTappable(findButton(page, t("ride:history.rider.emptyAction")));
    await captureScreen(page, "trip-history-empty");
  });

  test("a cancelled ride's detail leads to its closed chat", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, driver, ride } = await createRide(api, "accepted");
    await driver.post(`/rides/${ride.id}/cancel`);
    const page = await openHistory({ openApp, t }, rider);

    await findText(page, t("ride:history.statuses.cancelled")).click();
    await captureWithText(page, "trip-detail-cancelled", "ride:detail.cancelledBy.driver");

    await tapButton(page, t("chat:title"));
    await captureWithText(page, "chat-closed-empty", "chat:empty.closed.message");
  });

  test("a completed ride opens its fare's lines", async ({ api, openApp, captureWithText, t }) => {
    const { rider } = await completeRideWithDetour(api);
    const page = await openHistory({ openApp, t }, rider);
    await captureWithText(page, "trip-history", "ride:history.statuses.completed");

    await findText(page, t("ride:history.statuses.completed")).click();

    await captureWithText(page, "trip-detail", "ride:fare.lines.base");
  });

  test("a ride's open detail shows a new rating", async ({ api, openApp, captureWithText, t }) => {
    const { rider, ride } = await completeRideWithDetour(api);
    const page = await openHistory({ openApp, t }, rider);
    await findText(page, t("ride:history.statuses.completed")).click();
    await findText(page, t("ride:fare.lines.base")).waitFor();

    await rider.post(`/rides/${ride.id}/rating`, { rating: 4 });

    await captureWithText(page, "trip-detail-rated", "ride:rating.sent");
  });

  test("a ride's detail explains a capped fare", async ({ api, openApp, captureScreen, t }) => {
    const { rider } = await completeRideWithDetour(api);
    const page = await openHistory({ openApp, t }, rider);

    await findText(page, t("ride:history.statuses.completed")).click();
    await findText(page, t("ride:fare.rules.cap")).scrollIntoViewIfNeeded();

    await expect(findText(page, t("ride:fare.rules.cap"))).toBeInViewport();
    await captureScreen(page, "trip-detail-capped");
  });

  test("the history says that the rider left a ride", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, ride } = await createRide(api, "in_progress");
    await rider.post(`/rides/${ride.id}/leave`);
    const page = await openHistory({ openApp, t }, rider);
    await captureWithText(page, "trip-history-left", "ride:history.statuses.viewerLeft");

    await findRow(page, t("ride:history.statuses.viewerLeft")).click();

    await captureWithText(page, "trip-detail-left", "ride:detail.left.rider");
  });

  test("a driver's history says that the rider left the ride in progress", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, driver, ride } = await createRide(api, "in_progress");
    await rider.post(`/rides/${ride.id}/leave`);

    const page = await openHistory({ openApp, t }, driver);

    await captureWithText(page, "trip-history-driver-left", "ride:history.statuses.riderLeft");
  });

  test("a new driver's history is empty", async ({ api, openApp, captureScreen, t }) => {
    const page = await openHistory({ openApp, t }, await createDriver(api));

    await waitUntilTappable(findButton(page, t("ride:history.driver.emptyAction")));
    await captureScreen(page, "trip-history-driver-empty");
  });

  test("a driven ride that fails to load can be retried", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
  }) => {
    const { driver, ride } = await createRide(api, "completed");
    const page = await openHistory({ openApp, t }, driver);
    await captureWithText(page, "trip-history-driver", "ride:history.statuses.completed");
    const ridePattern = `**/rides/${ride.id}`;
    await blockRequests(page, ridePattern);

    await findText(page, t("ride:history.statuses.completed")).click();

    await captureLoadStates(page, "trip-detail", ridePattern);
    await captureWithText(page, "trip-detail-driver", "ride:fare.lines.base");
  });
});
