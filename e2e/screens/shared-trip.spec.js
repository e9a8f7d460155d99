import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  createShareUrl,
  pollUntilState,
  triggerPoll,
  waitForMap,
  waitForPanelState,
} from "../support/linkPages.js";
import {
  advanceRide,
  createRide,
  DESTINATION,
  moveDriver,
  moveToMidpoint,
} from "../support/rides.js";

const HOUR_SECONDS = 3600;

async function openSharedTrip(openPage, trip, pageOptions) {
  const page = await openPage(pageOptions);
  await page.goto(await createShareUrl(trip));
  await waitForMap(page);
  return page;
}

describeEachLanguage(() => {
  test("the shared trip follows the pickup", async ({ api, openPage, captureScreen }) => {
    const trip = await createRide(api, "accepted");
    const page = await openSharedTrip(openPage, trip);

    for (const state of ["accepted", "arriving", "in_progress"]) {
      await advanceRide(trip, state);
      await pollUntilState(page, state);
      await captureScreen(page, `shared-trip-${state.replace("_", "-")}`);
    }
  });

  test("the shared trip marks a stale position", async ({ api, openPage, captureScreen }) => {
    const trip = await createRide(api, "in_progress");
    const page = await openSharedTrip(openPage, trip);

    await moveToMidpoint(trip.driver, trip.ride.route);
    await api.advanceClock(120);
    await triggerPoll(page);

    await expect(page.locator("#progress .notice")).toBeVisible();
    await captureScreen(page, "shared-trip-stale");
  });

  test("the shared trip ends an hour after the arrival", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const trip = await createRide(api, "in_progress");
    await moveDriver(trip.driver, DESTINATION, 400);
    await advanceRide(trip, "dropped_off");
    const page = await openSharedTrip(openPage, trip);
    await captureScreen(page, "shared-trip-arrived");

    await advanceRide(trip, "completed");
    await pollUntilState(page, "completed");
    await captureScreen(page, "shared-trip-completed");

    await api.advanceClock(HOUR_SECONDS);
    expect((await page.reload()).status()).toBe(404);
    await captureScreen(page, "shared-trip-ended");
  });

  test("a shared request shows its cancellation", async ({ api, openPage, captureScreen }) => {
    const { rider, ride } = await createRide(api, "requested");
    const page = await openSharedTrip(openPage, { rider, ride });
    await captureScreen(page, "shared-trip-requested");

    await rider.post(`/rides/${ride.id}/cancel`);

    await pollUntilState(page, "cancelled");
    await captureScreen(page, "shared-trip-cancelled");
  });

  test("a shared request shows its expiry", async ({ api, openPage, captureScreen }) => {
    const { rider, ride } = await createRide(api, "requested");
    const shareUrl = await createShareUrl({ rider, ride });
    await api.advanceClock(60);
    await expect.poll(() => rider.get(`/rides/${ride.id}`)).toMatchObject({ state: "expired" });

    const page = await openPage();
    await page.goto(shareUrl);

    await waitForPanelState(page, "expired");
    await waitForMap(page);
    await captureScreen(page, "shared-trip-expired");
  });

  test("a trip stays shared after its rider has left", async ({ api, openPage, captureScreen }) => {
    const trip = await createRide(api, "in_progress");
    const shareUrl = await createShareUrl(trip);
    await trip.rider.post(`/rides/${trip.ride.id}/leave`);

    const page = await openPage();
    await page.goto(shareUrl);

    await waitForMap(page);
    await captureScreen(page, "shared-trip-rider-left");
  });

  test("the shared trip fits a desktop window", async ({ api, openPage, captureScreen }) => {
    const trip = await createRide(api, "in_progress");

    const page = await openSharedTrip(openPage, trip, { isDesktop: true });

    await captureScreen(page, "shared-trip-in-progress");
  });

  test("an unknown share link shows the 404 page", async ({ api, openPage, captureScreen }) => {
    const page = await openPage({ isDesktop: true });

    const response = await page.goto(`${api.url}/t/unknown`);

    expect(response.status()).toBe(404);
    await captureScreen(page, "shared-trip-unknown");
  });
});
