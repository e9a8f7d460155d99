import {
  advanceOrder,
  createCourier,
  createOrder,
  createStoreOwner,
} from "../support/deliveries.js";
import { setOffline } from "../support/device.js";
import { DISPLAYS } from "../support/displays.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  disableWebGl,
  openDeliveryPage,
  pollUntilState,
  waitForMap,
  waitForPanelState,
} from "../support/linkPages.js";
import { DESTINATION, moveToMidpoint } from "../support/rides.js";

const DAMASCUS = { latitude: 33.5138, longitude: 36.2765 };
const BYBLOS = { lat: 34.1211, lng: 35.6481 };
const IMPRECISE_POSITION = { latitude: 33.8862, longitude: 35.5035, accuracy: 800 };
const RATE_LIMIT_RESPONSE = { status: 429, json: { error: { code: "rate_limited" } } };
const HOUR_SECONDS = 3600;

function waitForAlert(page, code) {
  return expect(page.locator(`[data-alert=${code}]`)).toBeVisible();
}

function confirmOpenDialog(page) {
  return page.getByRole("dialog").locator("[value=confirm]").click();
}

async function openNewOrderPage(fixtures, orderFields, pageOptions) {
  const owner = await createStoreOwner(fixtures.api);
  const order = await createOrder(owner, orderFields);
  return { owner, order, page: await openDeliveryPage(fixtures, order, pageOptions) };
}

describeEachLanguage(() => {
  test("the delivery page explains a denied location permission", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { page } = await openNewOrderPage({ api, openPage });
    await waitForMap(page);
    await captureScreen(page, "link-location");

    await page.locator("#share-location").click();

    await waitForAlert(page, "location_denied");
    await captureScreen(page, "link-location-denied");
  });

  test("the delivery page explains an unusable position", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { page } = await openNewOrderPage({ api, openPage });
    await waitForMap(page);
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
  });

  test("the place search explains why it has no results", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { page } = await openNewOrderPage({ api, openPage });
    await page.locator("[data-open-view=search]").click();
    await captureScreen(page, "link-search-prompt");

    await page.getByRole("searchbox").fill("wollongong plumbing");
    await expect(page.locator("#no-places")).toBeVisible();
    await captureScreen(page, "link-search-empty");

    await page.route("**/places?*", (route) => route.fulfill(RATE_LIMIT_RESPONSE));
    await page.getByRole("searchbox").fill("hamra");
    await waitForAlert(page, "rate_limited");
    await captureScreen(page, "link-rate-limited");
  });

  test("confirming a search result shows the fee", async ({ api, openPage, captureScreen }) => {
    const { page } = await openNewOrderPage({ api, openPage });
    await waitForMap(page);
    await page.locator("[data-open-view=search]").click();
    await page.getByRole("searchbox").fill("mar");
    await expect(page.getByRole("listitem").first()).toBeVisible();
    await captureScreen(page, "link-search");

    await page.getByRole("listitem").first().click();
    await captureScreen(page, "link-pin");
    await page.locator("#confirm-pin").click();

    await waitForPanelState(page, "awaiting_acceptance");
    await captureScreen(page, "link-fee");
  });

  test("dollar goods leave the note in view", async ({ api, openPage, captureScreen }) => {
    const { page } = await openNewOrderPage(
      { api, openPage },
      { state: "awaiting_acceptance", collectAmountUsdCents: 1250 },
    );
    await page.setViewportSize(DISPLAYS["360x640"].viewport);
    await waitForMap(page);

    const noteBox = await page.locator("#building-note").boundingBox();
    const acceptBox = await page.locator("#accept").boundingBox();

    expect(noteBox.y + noteBox.height).toBeLessThanOrEqual(acceptBox.y);
    await captureScreen(page, "link-fee-with-dollars");
  });

  test("accepting an outdated fee shows an alert", async ({ api, openPage, captureScreen }) => {
    const { page, order } = await openNewOrderPage(
      { api, openPage },
      { state: "awaiting_acceptance", collectAmountLbp: 1_250_000 },
    );
    await waitForMap(page);
    await captureScreen(page, "link-fee-with-goods");
    await page.route("**/accept?*", async (route) => {
      await api.post(`/delivery-links/${order.linkToken}/location`, DESTINATION);
      await route.continue();
    });

    await page.locator("#accept").click();

    await waitForAlert(page, "fee_changed");
    await captureScreen(page, "link-fee-changed");
  });

  test("accepting the fee offline shows an alert", async ({ api, openPage, captureScreen }) => {
    const { page } = await openNewOrderPage({ api, openPage }, { state: "awaiting_acceptance" });
    await waitForMap(page);
    await setOffline(page, true);

    await page.locator("#accept").click();

    await waitForAlert(page, "request_failed");
    await captureScreen(page, "link-offline");
  });

  test("changing the location without WebGL reports the missing map", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { page } = await openNewOrderPage(
      { api, openPage },
      { state: "awaiting_acceptance" },
      { beforeLoad: disableWebGl },
    );

    await page.locator("#panel [data-open-view]").click();

    await expect(page.locator("#map-failure")).toBeVisible();
    await captureScreen(page, "link-change-without-map");
  });

  test("declining the fee needs a confirmation", async ({ api, openPage, captureScreen }) => {
    const { page } = await openNewOrderPage({ api, openPage }, { state: "awaiting_acceptance" });

    await page.locator("[data-command=decline]:visible").click();
    await captureScreen(page, "link-decline-confirmation");
    await confirmOpenDialog(page);

    await waitForPanelState(page, "declined");
    await captureScreen(page, "link-declined");
  });

  test("accepting a long delivery needs a confirmation", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { page } = await openNewOrderPage({ api, openPage }, {}, { position: BYBLOS });
    await page.locator("#share-location").click();

    await page.locator("#accept").click();
    await captureScreen(page, "link-long-trip-confirmation");
    await confirmOpenDialog(page);

    await waitForPanelState(page, "searching");
  });

  test("the delivery page stays open during a delayed courier search", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { page, owner, order } = await openNewOrderPage(
      { api, openPage },
      { state: "searching" },
    );
    await waitForMap(page);
    await captureScreen(page, "link-searching");

    await api.advanceClock(301);
    await expect
      .poll(() => owner.get(`/deliveries/${order.id}`))
      .toMatchObject({ needsAttention: true });
    await page.reload();

    await waitForPanelState(page, "searching");
    await waitForMap(page);
    await captureScreen(page, "link-searching-delayed");
  });

  test("the delivery page follows the courier's progress", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { page, owner, order } = await openNewOrderPage(
      { api, openPage },
      { state: "searching" },
    );
    await waitForMap(page);
    const courier = await createCourier(api, { name: "Abdel Rahman Al-Moukaddem" });

    for (const state of ["assigned", "picked_up", "delivered"]) {
      const { route } = await advanceOrder(owner, order, state, courier);
      if (state === "picked_up") await moveToMidpoint(courier, route);
      await pollUntilState(page, state);
      await captureScreen(page, `link-${state.replace("_", "-")}`);
    }
  });

  test("a cancelled order's page shows each kind of cancellation", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const owner = await createStoreOwner(api);
    const cancelledOrder = await createOrder(owner, { state: "cancelled" });
    const courier = await createCourier(api);
    const failedOrder = await createOrder(owner, { state: "picked_up", courier });
    await courier.post(`/deliveries/${failedOrder.id}/fail`, { reason: "wrong_address" });
    const unassignedOrder = await createOrder(owner, { state: "searching" });
    await api.advanceClock(HOUR_SECONDS);
    await expect
      .poll(() => owner.get(`/deliveries/${unassignedOrder.id}`))
      .toMatchObject({ state: "cancelled" });
    const page = await openPage();

    for (const [name, order] of [
      ["cancelled", cancelledOrder],
      ["not-delivered", failedOrder],
      ["no-driver", unassignedOrder],
    ]) {
      await page.goto(`${api.url}/d/${order.linkToken}`);
      await waitForPanelState(page, "cancelled");
      await captureScreen(page, `link-${name}`);
    }
  });

  test("a link that cannot be served shows an error page", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { linkToken } = await createOrder(await createStoreOwner(api));
    await api.advanceClock(25 * HOUR_SECONDS);
    const page = await openPage();

    for (const [name, path, expectedStatus] of [
      ["unknown", "/d/unknown", 404],
      ["expired", `/d/${linkToken}`, 404],
      ["outage", "/dev/outage-page", 503],
    ]) {
      const response = await page.goto(api.url + path);
      expect(response.status()).toBe(expectedStatus);
      await captureScreen(page, `link-${name}`);
    }
  });

  test("the delivery page fits a desktop window", async ({ api, openPage, captureScreen }) => {
    const { page } = await openNewOrderPage(
      { api, openPage },
      { state: "awaiting_acceptance" },
      { isDesktop: true },
    );

    await waitForMap(page);
    await captureScreen(page, "link-fee");
  });
});
