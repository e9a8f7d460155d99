import { dragMap, planRide, waitForIdleMap } from "../support/booking.js";
import { findButton, findRow, findText, tapButton, tapDialogButton } from "../support/controls.js";
import {
  blockRequests,
  holdRequests,
  setGpsSignal,
  setLocationPermission,
  setOffline,
  setPosition,
} from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { createRide, PICKUP, postMessage } from "../support/rides.js";

const NEARBY_DRIVERS_PATTERN = "**/drivers/nearby?*";
const LARNACA = { lat: 34.9, lng: 33.62 };
// 40 m inside the service area's western boundary, so that one drag moves the pin out of it.
const WORK = { kind: "work", lat: 34.1205, lng: 35.6385 };

const DRIVERS = [
  ["Karim Haddad", "red", "M 482913", 4.9, 130, 33.898, 35.48, 100],
  ["رنا عبد الله", "blue", "M 115207", 4.8, 290, 33.894, 35.485, 350],
  ["Abdel Rahman Abou Chakra el Husseini", "orange", "M 730664", null, 480, 33.893, 35.479, 80],
  ["Elie Nassar", "green", "B 90412", 4.6, 660, 33.899, 35.486, 260],
].map(([name, vehicleColour, plate, rating, etaSeconds, lat, lng, heading]) => {
  return { id: plate, name, vehicleColour, plate, rating, etaSeconds, lat, lng, heading };
});

/** Real test drivers all have the same vehicle, and stay available for only a minute. */
function mockNearbyDrivers(page, items) {
  return page.route(NEARBY_DRIVERS_PATTERN, (route) => route.fulfill({ json: { items } }));
}

async function createRegularRider(api) {
  const rider = await api.createUser({ name: "Maya Khoury", pointsBalance: 105 });
  await rider.post("/me/saved-places", { kind: "home", ...PICKUP });
  await rider.post("/me/saved-places", WORK);
  const { driver } = await createRide(api, "completed", { rider });
  await driver.put("/driver/status", { status: "offline" });
  return rider;
}

async function openHomeWithDrivers({ api, openApp }) {
  return openApp(await createRegularRider(api), {
    beforeStart: (page) => mockNearbyDrivers(page, DRIVERS),
  });
}

async function openDestinationSearch({ api, openApp, t }) {
  const page = await openApp(await api.createUser());
  await tapButton(page, t("booking:plan.placeholders.destination"));
  return { page, input: page.getByRole("textbox", { name: t("destination") }) };
}

async function openDriverPicker({ api, openApp, t }) {
  const page = await openHomeWithDrivers({ api, openApp });
  await planRide(page, t);
  await tapButton(page, t("booking:estimate.submit"));
  await findText(page, DRIVERS[1].plate).waitFor();
  return page;
}

describeEachLanguage(() => {
  test("Home leads to the trip plan", async ({ api, openApp, captureWithText, t }) => {
    const page = await openHomeWithDrivers({ api, openApp });
    await captureWithText(page, "rider-home", "booking:home.driverCount", {
      count: DRIVERS.length,
    });

    await tapButton(page, t("booking:plan.placeholders.destination"));
    await captureWithText(page, "rider-plan", "places:chooseOnMap");
  });

  test("a place search without a match says so", async ({ api, openApp, captureWithText, t }) => {
    const { page, input } = await openDestinationSearch({ api, openApp, t });

    await input.fill("xxxxzzzz");

    await captureWithText(page, "rider-search-empty", "places:search.emptyTitle");
  });

  test("a failed place search can be retried", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const { page, input } = await openDestinationSearch({ api, openApp, t });
    const failSearch = await holdRequests(page, "**/places?*");
    await input.fill(language === "ar" ? "بيروت" : "beirut");
    await captureWithText(page, "rider-search-loading", "places:chooseOnMap");
    await failSearch();
    await captureWithText(page, "rider-search-error", "loadFailure.title");
    await page.unroute("**/places?*");

    await tapButton(page, t("actions.retry"));

    await captureWithText(page, "rider-search", "places:search.results");
  });

  test("offline, the estimate asks for a connection", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openHomeWithDrivers({ api, openApp });
    await planRide(page, t);
    await expect(findButton(page, t("booking:estimate.submit"))).toBeEnabled();
    await captureWithText(page, "rider-estimate", "booking:estimate.submit");
    await setOffline(page, true);
    await captureWithText(page, "rider-estimate-offline", "booking:connectToBook");
  });

  test("the driver picker marks a driver who became unavailable", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openDriverPicker({ api, openApp, t });
    await captureWithText(page, "rider-drivers", "booking:drivers.searching");

    await mockNearbyDrivers(page, DRIVERS.slice(1));

    await captureWithText(page, "rider-drivers-unavailable", "booking:drivers.unavailable");
  });

  test("offline, the driver picker asks for a connection", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openDriverPicker({ api, openApp, t });

    await setOffline(page, true);

    await captureWithText(page, "rider-drivers-offline", "loadFailure.offlineTitle");
  });

  test("an empty driver picker lists a driver who comes online", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openDriverPicker({ api, openApp, t });
    await mockNearbyDrivers(page, []);
    await captureWithText(page, "rider-drivers-empty", "booking:drivers.emptyTitle");

    await mockNearbyDrivers(page, DRIVERS.slice(0, 1));

    await captureWithText(page, "rider-drivers-one", "booking:drivers.searching");
  });

  test("the driver picker shows its loading state", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await createRegularRider(api), {
      beforeStart: (newPage) => holdRequests(newPage, NEARBY_DRIVERS_PATTERN),
    });

    await findRow(page, /Sassine Square|ساحة ساسين/).click();
    await tapButton(page, t("booking:estimate.submit"));

    await captureWithText(page, "rider-drivers-loading", "booking:drivers.hint");
  });

  test("a trip to the pickup itself has no estimate", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await createRegularRider(api));
    await tapButton(page, t("places:saved.kinds.home"));
    await captureWithText(page, "rider-estimate-same-place", "booking:estimate.samePlaceTitle");
  });

  test("a failed estimate can be retried", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await createRegularRider(api));
    const failEstimate = await holdRequests(page, "**/estimates");

    await tapButton(page, t("places:saved.kinds.work"));
    await captureWithText(page, "rider-estimate-loading", "booking:estimate.submit");
    await failEstimate();
    await captureWithText(page, "rider-estimate-error", "loadFailure.title");
    await page.unroute("**/estimates");
    await tapButton(page, t("actions.retry"));
    await captureWithText(page, "rider-estimate-approximate", "booking:estimate.approximate");
  });

  test("the pin picker rejects a point at sea", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await createRegularRider(api));
    await tapButton(page, t("places:saved.kinds.work"));
    await findText(page, t("booking:estimate.approximate")).waitFor();
    await findRow(page, t("destination")).click();
    await captureWithText(page, "rider-plan-complete", "booking:plan.submit");
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.destination.confirm"))).toBeEnabled();

    await dragMap(page, { x: 170, y: 0 });

    await captureWithText(page, "rider-pin-uncovered", "places:pin.uncoveredMessage");
  });

  test("the pin picker reports failed reverse geocoding", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await api.createUser());
    await tapButton(page, t("booking:plan.placeholders.destination"));
    await page.getByRole("textbox", { name: t("pickup") }).click();
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.pickup.confirm"))).toBeEnabled();
    await captureWithText(page, "rider-pin", "places:pin.hint");
    const failGeocoding = await holdRequests(page, "**/places/reverse?*");
    await dragMap(page, { x: 60, y: 0 });
    await captureWithText(page, "rider-pin-resolving", "places:pin.resolving");
    await failGeocoding();
    await captureWithText(page, "rider-pin-error", "loadFailure.title");
  });

  test("without reverse geocoding, the estimate rejects a pickup abroad", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await createRegularRider(api), {
      position: LARNACA,
      beforeStart: (newPage) => blockRequests(newPage, "**/places/reverse?*"),
    });

    await tapButton(page, t("places:saved.kinds.home"));
    await captureWithText(page, "rider-estimate-uncovered", "booking:estimate.uncoveredMessage");
  });

  test("Home asks a new user for the location", async ({ api, openApp, captureWithText, t }) => {
    const rider = await api.createUser({ name: "Marie-Christine Abou Jaoude" });
    const page = await openApp(rider, { locationPermission: "undetermined" });
    await captureWithText(page, "rider-home-location-reason", "booking:location.reason.title");
    await setGpsSignal(page, false);
    await tapDialogButton(page, t("actions.continue"));
    await expect(page.getByRole("dialog")).toBeHidden();
    await captureWithText(page, "rider-home-locating", "booking:home.locating");
    await setGpsSignal(page, true);
    await captureWithText(page, "rider-home-new-user", "booking:drivers.emptyTitle");
  });

  test("offline, Home asks for a connection", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await api.createUser());
    await findText(page, t("booking:drivers.emptyTitle")).waitFor();
    await waitForIdleMap(page);

    await setOffline(page, true);
    await captureWithText(page, "rider-home-offline", "booking:connectToBook");
  });

  test("Home explains each location problem", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await api.createUser());
    await findText(page, t("booking:drivers.emptyTitle")).waitFor();

    await setPosition(page, LARNACA);
    await captureWithText(page, "rider-home-uncovered", "booking:location.uncovered.title");
    await setPosition(page, { ...PICKUP, accuracyMeters: 600 });
    await captureWithText(page, "rider-home-inaccurate", "booking:location.inaccurate.title");

    for (const permission of ["approximate", "disabled", "denied"]) {
      await setLocationPermission(page, permission);
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      await captureWithText(
        page,
        `rider-home-${permission}`,
        `booking:location.${permission}.title`,
      );
    }
  });

  test("without a position, the plan starts with a pickup search", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await api.createUser(), { locationPermission: "denied" });

    await tapButton(page, t("booking:plan.placeholders.pickup"));

    await captureWithText(page, "rider-plan-new-user", "places:search.promptTitle");
  });

  test("Home leads back to the active ride", async ({ api, openApp, captureWithText, t }) => {
    const { rider, driver, ride } = await createRide(api, "accepted");
    const page = await openApp(rider);
    await postMessage(driver, ride, t("chat:quickReplies.onMyWay"));
    await expect(findText(page, t("ride:pin.title"))).toBeVisible();
    await tapButton(page, t("actions.back"));
    await captureWithText(page, "rider-home-active-ride", "booking:home.openRide");
  });
});
