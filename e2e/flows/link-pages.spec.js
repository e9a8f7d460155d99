import { findButton, tapButton } from "../support/controls.js";
import {
  advanceOrder,
  createCourier,
  createOrder,
  createStoreOwner,
  CUSTOMER_POSITION,
  STORE_POSITION,
} from "../support/deliveries.js";
import { setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test as baseTest } from "../support/fixtures.js";
import {
  createShareUrl,
  disableWebGl,
  openDeliveryPage,
  triggerPoll,
  waitForMap,
  waitForPanelState,
} from "../support/linkPages.js";
import { createRide, moveDriver } from "../support/rides.js";

const MAX_INITIAL_BYTES = 60_000;

const test = baseTest.extend({
  /** Opens the link of a new order. Resolves to `{ page, owner, order, getOrder }`. */
  openLink: async ({ api, openPage }, use) => {
    await use(async ({ state, courier, ...pageOptions } = {}) => {
      const owner = await createStoreOwner(api);
      const order = await createOrder(owner, { state, courier });
      const page = await openDeliveryPage({ api, openPage }, order, pageOptions);
      return { page, owner, order, getOrder: () => owner.get(`/deliveries/${order.id}`) };
    });
  },
});

/** Sums the page and every resource that it requested before its load event. */
function measureInitialBytes() {
  const [navigation] = performance.getEntriesByType("navigation");
  return performance
    .getEntriesByType("resource")
    .filter(({ startTime }) => startTime < navigation.loadEventStart)
    .reduce((sum, { transferSize }) => sum + transferSize, navigation.transferSize);
}

function installClockWithoutMap(page) {
  return Promise.all([disableWebGl(page), page.clock.install()]);
}

async function selectSearchResult(page, query) {
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill(query);
  await page.getByRole("listitem").first().click();
}

describeEachLanguage(() => {
  test("the delivery page loads in at most 60 KB", async ({ openLink }) => {
    const { page } = await openLink();
    await waitForMap(page);

    expect(await page.evaluate(measureInitialBytes)).toBeLessThanOrEqual(MAX_INITIAL_BYTES);
  });
});

test("the fee can be accepted while the map and fonts are still loading", async ({ openLink }) => {
  const suspendDownloads = (page) => page.route(/vendor\/(maplibre|fonts)|pages\/map/, () => {});
  const { page } = await openLink({ position: CUSTOMER_POSITION, beforeLoad: suspendDownloads });

  await tapButton(page, "Share my location");
  await tapButton(page, "Accept");

  await waitForPanelState(page, "searching");
});

test("neither page contacts another host or sends its token as a referrer", async ({
  api,
  openLink,
}) => {
  const requests = [];
  const recordRequests = (page) =>
    page.context().on("request", (request) => requests.push(request));
  const { page } = await openLink({ state: "awaiting_acceptance", beforeLoad: recordRequests });
  await waitForMap(page);
  await page.goto(await createShareUrl(await createRide(api, "in_progress")));
  await waitForMap(page);

  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([api.url]));
  expect(requests.map((request) => request.headers().referer).join()).not.toMatch(/[0-9a-f]{32}/);
});

test("after denying geolocation, the customer sets the location with the pin", async ({
  openLink,
}) => {
  const { page, getOrder } = await openLink();
  await tapButton(page, "Share my location");
  await expect(page.getByRole("alert")).toContainText("didn't allow location access");

  await tapButton(page, "Choose on map");
  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 4 });
  await page.mouse.up();
  await tapButton(page, "Deliver here");

  await waitForPanelState(page, "awaiting_acceptance");
  expect((await getOrder()).dropLat).toBeGreaterThan(STORE_POSITION.lat + 0.001);
});

test("without WebGL, the customer sets the location by search", async ({ openLink }) => {
  const { page } = await openLink({ beforeLoad: disableWebGl });
  await expect(page.getByText("The map can't be shown here")).toBeVisible();

  await selectSearchResult(page, "jounieh");

  await expect(page.locator("#panel")).toContainText("Jounieh");
});

test("search works after its script failed to download once", async ({ openLink }) => {
  const failDownload = (page) =>
    page.route("**/place-search.js", (route) => route.abort(), { times: 1 });
  const { page } = await openLink({ beforeLoad: failDownload });

  await tapButton(page, "Search");
  await page.waitForEvent("load");
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill("jounieh");

  await expect(page.getByRole("listitem").first()).toContainText("Jounieh");
});

test("accepting an outdated fee is rejected and shows the new fee", async ({ api, openLink }) => {
  const { page, order, getOrder } = await openLink({
    state: "awaiting_acceptance",
    beforeLoad: disableWebGl,
  });
  await page.route(/\/accept\?/, async (route) => {
    await api.post(`/delivery-links/${order.linkToken}/location`, { lat: 33.9808, lng: 35.6178 });
    await route.continue();
  });

  await tapButton(page, "Accept");

  await expect(page.getByRole("alert")).toContainText("fee has changed");
  const { state, feeLbp } = await getOrder();
  expect(state).toBe("awaiting_acceptance");
  await expect(page.locator("#payment")).toContainText(feeLbp.toLocaleString("en-US"));
});

test("the back button closes the search and not the page", async ({ openLink }) => {
  const { page } = await openLink({ beforeLoad: disableWebGl });
  await tapButton(page, "Search");

  await page.goBack();

  await expect(findButton(page, "Share my location")).toBeVisible();
});

test("the pin cannot be confirmed while it is on the store", async ({ openLink }) => {
  const { page } = await openLink();

  await tapButton(page, "Choose on map");

  await expect(findButton(page, "Deliver here")).toBeDisabled();
});

test("a location request that never resolves shows an alert", async ({ openLink }) => {
  const { page } = await openLink({ beforeLoad: installClockWithoutMap });
  await page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await tapButton(page, "Share my location");

  await page.clock.fastForward(30_000);

  await expect(page.getByRole("alert")).toContainText("couldn't find your location");
});

test("Accept ignores a tap just after it appears", async ({ openLink }) => {
  const { page } = await openLink({ position: CUSTOMER_POSITION, beforeLoad: disableWebGl });
  await page.locator("#accept").evaluate((button) =>
    new MutationObserver(() => {
      button.dataset.initialPointerEvents ??= getComputedStyle(button).pointerEvents;
    }).observe(button.form, { attributeFilter: ["hidden"] }),
  );

  await tapButton(page, "Share my location");

  await expect(findButton(page, "Accept")).toHaveAttribute("data-initial-pointer-events", "none");
});

test("a double tap sends one acceptance", async ({ openLink }) => {
  const { page } = await openLink({ state: "awaiting_acceptance", beforeLoad: disableWebGl });
  const methods = [];
  page.on("request", (request) => methods.push(request.method()));

  await findButton(page, "Accept").evaluate((button) => {
    button.click();
    button.click();
  });

  await waitForPanelState(page, "searching");
  expect(methods.filter((method) => method === "POST")).toHaveLength(1);
});

test("the building note is kept after a change of location", async ({ openLink }) => {
  const { page, getOrder } = await openLink({
    state: "awaiting_acceptance",
    beforeLoad: disableWebGl,
  });
  await page.getByLabel("Building and floor").fill("Blue gate, 2nd floor");

  await tapButton(page, "Change");
  await selectSearchResult(page, "jounieh");
  await tapButton(page, "Accept");

  await expect.poll(getOrder).toMatchObject({ buildingNote: "Blue gate, 2nd floor" });
});

test("the page reports a lost connection and refreshes on reconnection", async ({ openLink }) => {
  const { page, owner, order } = await openLink({ state: "searching", beforeLoad: disableWebGl });
  await setOffline(page, true);
  await expect(page.getByText("No connection")).toBeVisible();
  await advanceOrder(owner, order, "cancelled");

  await setOffline(page, false);

  await waitForPanelState(page, "cancelled");
  await expect(page.getByText("No connection")).toBeHidden();
});

test("a short map link says what to paste instead", async ({ openLink }) => {
  const { page } = await openLink({ beforeLoad: disableWebGl });
  await tapButton(page, "Search");

  await page.getByRole("searchbox").fill("https://maps.app.goo.gl/AbC123");

  await expect(page.getByRole("alert")).toContainText("copy its coordinates or plus code");
});

test("a failed search is repeated when the connection returns", async ({ openLink }) => {
  const { page } = await openLink({ beforeLoad: disableWebGl });
  // The page imports this module after its load event, and that import must not fail too.
  await page.evaluate('import("/static/pages/delivery/place-search.js")');
  await setOffline(page, true);
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill("jounieh");
  await expect(page.getByRole("alert")).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByRole("listitem").first()).toContainText("Jounieh");
});

test("a link that expires under a typed note says so without a prompt", async ({
  api,
  openLink,
}) => {
  const { page } = await openLink({ state: "awaiting_acceptance", beforeLoad: disableWebGl });
  page.on("dialog", (dialog) => dialog.dismiss());
  await page.getByLabel("Building and floor").pressSequentially("Blue gate");

  await api.advanceClock(24 * 3600);

  await expect(page.getByRole("heading", { name: "This link has expired" })).toBeVisible();
});

test("a hidden page does not poll", async ({ openLink }) => {
  const { page } = await openLink({ state: "searching", beforeLoad: installClockWithoutMap });
  await page.evaluate(() => {
    Object.defineProperty(document, "hidden", { value: true });
    document.dispatchEvent(new Event("visibilitychange"));
    window.requestCount = 0;
    window.fetch = () => new Promise(() => (window.requestCount += 1));
  });

  await page.clock.runFor(60_000);

  expect(await page.evaluate(() => window.requestCount)).toBe(0);
});

test("the courier's marker has the tuk-tuk's colour", async ({ api, openLink }) => {
  const { page } = await openLink({ state: "picked_up", courier: await createCourier(api) });

  await waitForMap(page);

  await expect(page.locator(".vehicle-marker")).toHaveCSS("color", "rgb(220, 49, 49)");
});

test("the courier's marker follows a new position", async ({ api, openLink }) => {
  const courier = await createCourier(api);
  const { page } = await openLink({ state: "picked_up", courier, reducedMotion: "no-preference" });
  await waitForMap(page);
  const getMarkerX = async () => (await page.locator(".vehicle-marker").boundingBox()).x;
  const initialX = await getMarkerX();

  await moveDriver(courier, CUSTOMER_POSITION, 300);
  await triggerPoll(page);

  await expect.poll(getMarkerX).toBeGreaterThan(initialX + 100);
});
