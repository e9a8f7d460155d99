import {
  advanceOrder,
  createCourier,
  createOrder,
  createStoreOwner,
} from "../support/deliveries.js";
import { setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  createShareUrl,
  disableWebGl,
  openDeliveryPage,
  triggerPoll,
  waitForMap,
  waitForPanelState,
} from "../support/linkPages.js";
import {
  advanceRide,
  createOnlineDriver,
  createRide,
  DESTINATION,
  moveDriver,
  requestRide,
} from "../support/rides.js";

const DAMASCUS = { latitude: 33.5138, longitude: 36.2765 };
const IMPRECISE_POSITION = { latitude: 33.8862, longitude: 35.5035, accuracy: 800 };
const RATE_LIMIT_RESPONSE = { status: 429, json: { error: { code: "rate_limited" } } };
const HOUR_SECONDS = 3600;

function waitForAlert(page, code) {
  return expect(page.locator(`[data-alert=${code}]`)).toBeVisible();
}

function moveToMidpoint(driver, route) {
  return moveDriver(driver, route[Math.floor(route.length / 2)], 200);
}

async function pollUntilState(page, state) {
  await triggerPoll(page);
  await waitForPanelState(page, state);
}

describeEachLanguage(() => {
  test("delivery page from location to delivery", async ({ api, openPage, captureScreen }) => {
    const owner = await createStoreOwner(api);
    const order = await createOrder(owner);
    const page = await openDeliveryPage({ api, openPage }, order);
    await waitForMap(page);
    await captureScreen(page, "link-location");

    await page.locator("#share-location").click();
    await waitForAlert(page, "location_denied");
    await captureScreen(page, "link-location-denied");

    await page.context().grantPermissions(["geolocation"]);
    for (const [geolocation, alertCode] of [
      [null, "location_unavailable"],
      [DAMASCUS, "outside_service_area"],
      [IMPRECISE_POSITION, "location_imprecise"],
    ]) {
      await page.context().setGeolocation(geolocation);
      await page.locator("#share-location").click();
      await waitForAlert(page, alertCode);
      await captureScreen(page, `link-${alertCode.replaceAll("_", "-")}`);
    }

    await page.goBack();
    await page.locator("[data-open-view=search]").click();
    await captureScreen(page, "link-search-prompt");
    await page.route("**/places?*", (route) => route.fulfill(RATE_LIMIT_RESPONSE));
    await page.getByRole("searchbox").fill("hamra");
    await waitForAlert(page, "rate_limited");
    await captureScreen(page, "link-rate-limited");
    await page.unroute("**/places?*");
    await page.getByRole("searchbox").fill("wollongong plumbing");
    await expect(page.locator("#no-places")).toBeVisible();
    await captureScreen(page, "link-search-empty");
    await page.getByRole("searchbox").fill("mar");
    await expect(page.getByRole("listitem").first()).toBeVisible();
    await captureScreen(page, "link-search");

    await page.getByRole("listitem").first().click();
    await captureScreen(page, "link-pin");
    await page.locator("#confirm-pin").click();
    await waitForPanelState(page, "awaiting_acceptance");
    await captureScreen(page, "link-fee");

    await page.getByRole("textbox").fill("Haddad building, 3rd floor");
    await page.locator("#accept").click();
    await waitForPanelState(page, "searching");
    await captureScreen(page, "link-searching");

    await api.advanceClock(301);
    await expect
      .poll(() => owner.get(`/deliveries/${order.id}`))
      .toMatchObject({ needsAttention: true });
    await page.reload();
    await waitForMap(page);
    await captureScreen(page, "link-searching-delayed");

    const courier = await createCourier(api, { name: "Abdel Rahman Al-Moukaddem" });
    for (const state of ["assigned", "picked_up", "delivered"]) {
      const { route } = await advanceOrder(owner, order, state, courier);
      if (state === "picked_up") await moveToMidpoint(courier, route);
      await pollUntilState(page, state);
      await captureScreen(page, `link-${state.replace("_", "-")}`);
    }
  });

  test("delivery page without a delivery", async ({ api, openPage, captureScreen }) => {
    const owner = await createStoreOwner(api);
    const order = await createOrder(owner, {
      state: "awaiting_acceptance",
      collectAmountLbp: 1_250_000,
    });
    const page = await openDeliveryPage({ api, openPage }, order);
    await waitForMap(page);
    await captureScreen(page, "link-fee-with-goods");

    await page.route(
      "**/accept?*",
      async (route) => {
        await api.post(`/delivery-links/${order.linkToken}/location`, DESTINATION);
        await route.continue();
      },
      { times: 1 },
    );
    await page.locator("#accept").click();
    await waitForAlert(page, "fee_changed");
    await captureScreen(page, "link-fee-changed");

    await setOffline(page, true);
    await page.locator("#accept").click();
    await waitForAlert(page, "request_failed");
    await captureScreen(page, "link-offline");
    await setOffline(page, false);

    await disableWebGl(page);
    await page.reload();
    await page.locator("#panel [data-open-view]").click();
    await expect(page.locator("#map-failure")).toBeVisible();
    await captureScreen(page, "link-change-without-map");
    await page.locator("[data-close-view]:visible").click();

    await page.locator("[data-decline]:visible").click();
    await captureScreen(page, "link-decline-confirmation");
    await page.locator("[value=decline]").click();
    await waitForPanelState(page, "declined");
    await captureScreen(page, "link-declined");

    const cancelledOrder = await createOrder(owner, { state: "cancelled" });
    const courier = await createCourier(api);
    const failedOrder = await createOrder(owner, { state: "picked_up", courier });
    await courier.post(`/deliveries/${failedOrder.id}/fail`, { reason: "wrong_address" });
    const unassignedOrder = await createOrder(owner, { state: "searching" });
    await api.advanceClock(HOUR_SECONDS);
    await expect
      .poll(() => owner.get(`/deliveries/${unassignedOrder.id}`))
      .toMatchObject({ state: "cancelled" });
    for (const [name, token] of [
      ["cancelled", cancelledOrder.linkToken],
      ["not-delivered", failedOrder.linkToken],
      ["unknown", "unknown"],
      ["no-driver", unassignedOrder.linkToken],
    ]) {
      await page.goto(`${api.url}/d/${token}`);
      await captureScreen(page, `link-${name}`);
    }

    await api.advanceClock(24 * HOUR_SECONDS);
    await page.reload();
    await captureScreen(page, "link-expired");

    await page.goto(`${api.url}/dev/outage-page`);
    await captureScreen(page, "link-outage");
  });

  test("shared trip page", async ({ api, openPage, captureScreen }) => {
    const trip = await createRide(api, "accepted");
    const page = await openPage();
    await page.goto(await createShareUrl(trip));
    await waitForMap(page);
    await captureScreen(page, "shared-trip-accepted");

    for (const state of ["arriving", "in_progress"]) {
      await advanceRide(trip, state);
      await pollUntilState(page, state);
      await captureScreen(page, `shared-trip-${state.replace("_", "-")}`);
    }

    await moveToMidpoint(trip.driver, trip.ride.route);
    await api.advanceClock(120);
    await triggerPoll(page);
    await expect(page.locator("#progress .notice")).toBeVisible();
    await captureScreen(page, "shared-trip-stale");

    await moveDriver(trip.driver, DESTINATION);
    await advanceRide(trip, "dropped_off");
    await page.reload();
    await waitForMap(page);
    await captureScreen(page, "shared-trip-arrived");

    await advanceRide(trip, "completed");
    await pollUntilState(page, "completed");
    await captureScreen(page, "shared-trip-completed");

    await api.advanceClock(HOUR_SECONDS);
    await page.reload();
    await captureScreen(page, "shared-trip-ended");
  });

  test("shared trip page without an arrival", async ({ api, openPage, captureScreen }) => {
    const rider = await api.createUser({ name: "Maya Khoury" });
    const ride = await requestRide(rider, await createOnlineDriver(api));
    const page = await openPage();
    await page.goto(await createShareUrl({ rider, ride }));
    await waitForMap(page);
    await captureScreen(page, "shared-trip-requested");

    await rider.post(`/rides/${ride.id}/cancel`);
    await pollUntilState(page, "cancelled");
    await captureScreen(page, "shared-trip-cancelled");

    const unansweredRide = await requestRide(rider, await createOnlineDriver(api));
    const unansweredUrl = await createShareUrl({ rider, ride: unansweredRide });
    await api.advanceClock(60);
    await expect
      .poll(() => rider.get(`/rides/${unansweredRide.id}`))
      .toMatchObject({ state: "expired" });
    await page.goto(unansweredUrl);
    await waitForPanelState(page, "expired");
    await captureScreen(page, "shared-trip-unanswered");

    const trip = await createRide(api, "in_progress", { rider });
    const shareUrl = await createShareUrl(trip);
    await rider.post(`/rides/${trip.ride.id}/leave`);
    await page.goto(shareUrl);
    await waitForMap(page);
    await captureScreen(page, "shared-trip-rider-left");
  });

  test("link pages on a desktop", async ({ api, openPage, captureScreen }) => {
    const order = await createOrder(await createStoreOwner(api), { state: "awaiting_acceptance" });
    const page = await openDeliveryPage({ api, openPage }, order, { isDesktop: true });
    await waitForMap(page);
    await captureScreen(page, "link-fee");

    await page.goto(await createShareUrl(await createRide(api, "in_progress")));
    await waitForMap(page);
    await captureScreen(page, "shared-trip-in-progress");

    await page.goto(`${api.url}/t/unknown`);
    await captureScreen(page, "shared-trip-unknown");
  });
});
