import { DESTINATION_SEARCH, dragMap, searchPlace } from "../support/booking.js";
import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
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
// On the coast, so that one drag of the map moves the pin out to sea.
const WORK = { kind: "work", lat: 34.1205, lng: 35.6425 };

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

describeEachLanguage(() => {
  test("booking screens", async ({ api, openApp, captureWithText, t, language }) => {
    const rider = await createRegularRider(api);
    const page = await openApp(rider, {
      beforeStart: (newPage) => mockNearbyDrivers(newPage, DRIVERS),
    });
    await captureWithText(page, "rider-home", "booking:home.driverCount", {
      count: DRIVERS.length,
    });

    await tapButton(page, t("booking:plan.placeholders.destination"));
    await captureWithText(page, "rider-plan", "places:chooseOnMap");
    const input = page.getByRole("textbox", { name: t("destination") });
    await input.fill("xxxxzzzz");
    await captureWithText(page, "rider-search-empty", "places:search.emptyTitle");
    const failSearch = await holdRequests(page, "**/places?*");
    await input.fill(language === "ar" ? "بيروت" : "beirut");
    await captureWithText(page, "rider-search-loading", "places:chooseOnMap");
    await failSearch();
    await captureWithText(page, "rider-search-error", "loadFailure.title");
    await page.unroute("**/places?*");
    await tapButton(page, t("actions.retry"));
    await captureWithText(page, "rider-search", "places:search.results");

    await findRow(page, DESTINATION_SEARCH.name).click();
    await captureWithText(page, "rider-estimate", "booking:estimate.vehicle");
    await setOffline(page, true);
    await captureWithText(page, "rider-estimate-offline", "booking:connectToBook");
    await setOffline(page, false);
    await tapButton(page, t("booking:estimate.submit"));
    await captureWithText(page, "rider-drivers", "booking:drivers.searching");
    await mockNearbyDrivers(page, DRIVERS.slice(1));
    await captureWithText(page, "rider-drivers-unavailable", "booking:drivers.unavailable");
    await mockNearbyDrivers(page, []);
    await setOffline(page, true);
    await captureWithText(page, "rider-drivers-offline", "loadFailure.offlineTitle");
    await setOffline(page, false);
    await captureWithText(page, "rider-drivers-empty", "booking:drivers.emptyTitle");
    await mockNearbyDrivers(page, DRIVERS.slice(0, 1));
    await captureWithText(page, "rider-drivers-one", "booking:drivers.searching");

    // A reload drops the cached drivers.
    await holdRequests(page, NEARBY_DRIVERS_PATTERN);
    await page.reload();
    await tapButton(page, t("places:saved.kinds.work"));
    await tapButton(page, t("booking:estimate.submit"));
    await captureWithText(page, "rider-drivers-loading", "booking:drivers.hint");
  });

  test("pin picker and estimate states", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await createRegularRider(api));
    await tapButton(page, t("places:saved.kinds.home"));
    await captureWithText(page, "rider-estimate-same-place", "booking:estimate.samePlaceTitle");

    const failEstimate = await holdRequests(page, "**/estimates");
    await tapButton(page, t("booking:change.trip"));
    await tapButton(page, t("places:saved.kinds.work"));
    await captureWithText(page, "rider-estimate-loading", "booking:estimate.submit");
    await failEstimate();
    await captureWithText(page, "rider-estimate-error", "loadFailure.title");
    await page.unroute("**/estimates");
    await tapButton(page, t("actions.retry"));
    await captureWithText(page, "rider-estimate-approximate", "booking:estimate.approximate");

    await findRow(page, t("destination")).click();
    await captureWithText(page, "rider-plan-complete", "booking:plan.submit");
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.destination.confirm"))).toBeEnabled();
    await expect(async () => {
      await dragMap(page, { x: 170, y: 0 });
      await expect(findText(page, t("places:pin.uncoveredMessage"))).toBeVisible({ timeout: 1000 });
    }).toPass();
    await captureWithText(page, "rider-pin-uncovered", "places:pin.uncoveredMessage");

    await tapButton(page, t("actions.back"));
    await page.getByRole("textbox", { name: t("pickup") }).click();
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.pickup.confirm"))).toBeEnabled();
    await captureWithText(page, "rider-pin", "places:pin.hint");
    const failGeocoding = await holdRequests(page, "**/places/reverse?*");
    await dragMap(page, { x: 60, y: 0 });
    await captureWithText(page, "rider-pin-resolving", "places:pin.resolving");
    await failGeocoding();
    await captureWithText(page, "rider-pin-error", "loadFailure.title");

    // Without reverse geocoding, only the estimate tells that the position is outside Lebanon.
    await setPosition(page, LARNACA);
    await page.reload();
    await tapButton(page, t("places:saved.kinds.home"));
    await captureWithText(page, "rider-estimate-uncovered", "booking:estimate.uncoveredMessage");
  });

  test("Home states", async ({ api, openApp, captureWithText, t }) => {
    const rider = await api.createUser({ name: "Marie-Christine Abou Jaoude" });
    const page = await openApp(rider, { locationPermission: "undetermined" });
    await captureWithText(page, "rider-home-location-reason", "booking:location.reason.title");
    await setGpsSignal(page, false);
    await tapDialogButton(page, t("actions.continue"));
    await expect(page.getByRole("dialog")).toBeHidden();
    await captureWithText(page, "rider-home-locating", "booking:home.locating");
    await setGpsSignal(page, true);
    await captureWithText(page, "rider-home-new-user", "booking:drivers.emptyTitle");

    await setOffline(page, true);
    await captureWithText(page, "rider-home-offline", "booking:connectToBook");
    await setOffline(page, false);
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

    await tapButton(page, t("booking:plan.placeholders.pickup"));
    await captureWithText(page, "rider-plan-new-user", "places:search.promptTitle");

    const { driver, ride } = await createRide(api, "accepted", { rider });
    await postMessage(driver, ride, t("chat:quickReplies.onMyWay"));
    await expect(findText(page, t("ride:pin.title"))).toBeVisible();
    await tapButton(page, t("actions.back"));
    await captureWithText(page, "rider-home-active-ride", "booking:home.openRide");
  });

  test("saved place screens", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
    language,
  }) => {
    const page = await openApp(await api.createUser(), {
      beforeStart: (newPage) => blockRequests(newPage, "**/saved-places"),
    });
    await captureWithText(page, "rider-home-load-failed", "loadFailure.title");
    await openMenuEntry(page, t, "settings:title");
    await findRow(page, t("settings:savedPlaces")).click();
    await captureLoadStates(page, "rider-saved", "**/saved-places");
    await captureWithText(page, "rider-saved-empty", "places:saved.emptyTitle");
    await tapButton(page, t("places:saved.add"));
    await captureWithText(page, "rider-saved-search", "places:currentLocation");
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.saved.confirm"))).toBeEnabled();
    await captureWithText(page, "rider-saved-pin", "places:pin.saved.title");
    await tapButton(page, t("actions.back"));

    await searchPlace(page, t("places:saved.address"), DESTINATION_SEARCH);
    await tapButton(page, t("actions.save"));
    await captureWithText(page, "rider-saved-form-invalid", "validation.required");

    const label =
      language === "ar" ? "كلية الهندسة، المدخل الخلفي" : "Faculty of Engineering, back entrance";
    await page.getByRole("textbox", { name: t("places:saved.label") }).fill(label);
    await tapButton(page, t("actions.save"));
    await expect(findRow(page, label)).toBeVisible();
    await captureWithText(page, "rider-saved-list", "places:saved.add");
    await findRow(page, label).click();
    await captureWithText(page, "rider-saved-form", "places:saved.delete");
    await tapButton(page, t("places:saved.delete"));
    await waitUntilTappable(findButton(page, t("places:saved.deleteConfirm")));
    await captureWithText(page, "rider-saved-delete", "places:saved.deleteTitle");
  });
});
