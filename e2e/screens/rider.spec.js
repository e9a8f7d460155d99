import { DESTINATION_SEARCH, dragMap, findRow, searchPlace } from "../support/booking.js";
import {
  findButton,
  findText,
  setOffline,
  setPosition,
  tapButton,
  tapDialogButton,
} from "../support/device.js";
import { describeEachLanguage, expect, test as baseTest } from "../support/fixtures.js";
import { createRide, PICKUP } from "../support/rides.js";

const LARNACA = { lat: 34.9, lng: 33.62 };
// On the coast, so that one drag of the map moves the pin out to sea.
const WORK = { kind: "work", lat: 34.1205, lng: 35.6425 };

const DRIVERS = [
  ["Karim Haddad", "red", "M 482913", 4.9, 130, 33.898, 35.48, 100],
  ["رنا عبد الله", "blue", "M 115207", 4.8, 290, 33.894, 35.485, 350],
  ["Abdel Rahman Abou Chakra el Husseini", "orange", "M 730664", null, 480, 33.893, 35.479, 80],
  ["Elie Nassar", "green", "B 90412", 4.6, 660, 33.899, 35.486, 260],
].map(([name, vehicleColour, plate, rating, etaSeconds, lat, lng, heading]) => ({
  id: plate,
  ...{ name, vehicleColour, plate, rating, etaSeconds, lat, lng, heading },
}));

const test = baseTest.extend({
  /** Waits for the string `key`, and captures the screen as `rider-<state>`. */
  captureState: async ({ captureScreen, t }, use) =>
    use(async (page, state, key, values) => {
      await expect(findText(page, t(key, values)).first()).toBeVisible();
      await captureScreen(page, `rider-${state}`);
    }),
});

/** Real test drivers all have the same vehicle, and stay available for only a minute. */
function mockNearbyDrivers(page, items) {
  return page.route("**/drivers/nearby?*", (route) => route.fulfill({ json: { items } }));
}

/** Fails the requests that match `pattern`. Resolves to the function that restores them. */
async function blockRequests(page, pattern) {
  await page.route(pattern, (route) => route.abort());
  return () => page.unroute(pattern);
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
  test("booking screens", async ({ api, openApp, captureState, t, language }) => {
    const rider = await createRegularRider(api);
    const page = await openApp(rider, {
      beforeStart: (newPage) => mockNearbyDrivers(newPage, DRIVERS),
    });
    await captureState(page, "home", "rider:home.driverCount", { count: DRIVERS.length });

    await tapButton(page, t("rider:plan.placeholders.destination"));
    await captureState(page, "plan", "places:chooseOnMap");
    const input = page.getByRole("textbox", { name: t("destination") });
    await input.fill("xxxxzzzz");
    await captureState(page, "search-empty", "places:search.emptyTitle");
    const restoreSearch = await blockRequests(page, "**/places?*");
    await input.fill(language === "ar" ? "بيروت" : "beirut");
    await captureState(page, "search-error", "loadFailure.title");
    await restoreSearch();
    await tapButton(page, t("actions.retry"));
    await captureState(page, "search", "places:search.results");

    await findRow(page, DESTINATION_SEARCH.name).click();
    await captureState(page, "estimate", "rider:estimate.vehicle");
    await tapButton(page, t("rider:estimate.submit"));
    await captureState(page, "drivers", "rider:drivers.searching");
    await mockNearbyDrivers(page, DRIVERS.slice(1));
    await captureState(page, "drivers-unavailable", "rider:drivers.unavailable");
    await mockNearbyDrivers(page, []);
    await setOffline(page, true);
    await captureState(page, "drivers-offline", "loadFailure.offlineTitle");
    await setOffline(page, false);
    await captureState(page, "drivers-empty", "rider:drivers.emptyTitle");
    await mockNearbyDrivers(page, DRIVERS.slice(0, 1));
    await captureState(page, "drivers-one", "rider:drivers.searching");
  });

  test("pin picker and estimate states", async ({ api, openApp, captureState, t }) => {
    const page = await openApp(await createRegularRider(api));
    await tapButton(page, t("places:saved.kinds.home"));
    await captureState(page, "estimate-same-place", "rider:estimate.samePlaceTitle");

    const restoreEstimates = await blockRequests(page, "**/estimates");
    await tapButton(page, t("rider:change.trip"));
    await tapButton(page, t("places:saved.kinds.work"));
    await captureState(page, "estimate-error", "loadFailure.title");
    await restoreEstimates();
    await tapButton(page, t("actions.retry"));
    await captureState(page, "estimate-approximate", "rider:estimate.approximate");

    await findRow(page, t("destination")).click();
    await captureState(page, "plan-complete", "rider:plan.submit");
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.destination.confirm"))).toBeEnabled();
    await expect(async () => {
      await dragMap(page, { x: 190, y: 0 });
      await expect(findText(page, t("places:pin.uncoveredMessage"))).toBeVisible({ timeout: 1000 });
    }).toPass();
    await captureState(page, "pin-uncovered", "places:pin.uncoveredMessage");

    await tapButton(page, t("actions.back"));
    await page.getByRole("textbox", { name: t("pickup") }).click();
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.pickup.confirm"))).toBeEnabled();
    await captureState(page, "pin", "places:pin.hint");
    await blockRequests(page, "**/places/reverse?*");
    await dragMap(page, { x: 60, y: 0 });
    await captureState(page, "pin-error", "loadFailure.title");

    // Without reverse geocoding, only the estimate tells that the position is outside Lebanon.
    await setPosition(page, LARNACA);
    await page.reload();
    await tapButton(page, t("places:saved.kinds.home"));
    await captureState(page, "estimate-uncovered", "rider:estimate.uncoveredMessage");
  });

  test("Home states", async ({ api, openApp, captureState, t }) => {
    const rider = await api.createUser({ name: "Marie-Christine Abou Jaoude" });
    const page = await openApp(rider, { locationPermission: "undetermined" });
    await captureState(page, "home-location-reason", "rider:location.reason.title");
    await tapDialogButton(page, t("actions.continue"));
    await captureState(page, "home-new-user", "rider:drivers.emptyTitle");

    await setOffline(page, true);
    await captureState(page, "home-offline", "rider:connectToBook");
    await setOffline(page, false);
    await setPosition(page, LARNACA);
    await captureState(page, "home-uncovered", "rider:location.uncovered.title");
    await setPosition(page, { ...PICKUP, accuracyMeters: 600 });
    await captureState(page, "home-inaccurate", "rider:location.inaccurate.title");

    for (const permission of ["approximate", "disabled", "denied"]) {
      await page.evaluate((setting) => {
        localStorage.setItem("locationPermission", setting);
        document.dispatchEvent(new Event("visibilitychange"));
      }, permission);
      await captureState(page, `home-${permission}`, `rider:location.${permission}.title`);
    }

    await createRide(api, "accepted", { rider });
    await expect(findButton(page, t("actions.back"))).toBeVisible();
    await page.reload();
    await tapButton(page, t("actions.back"));
    await captureState(page, "home-active-ride", "rider:home.openRide");
  });

  test("saved place screens", async ({ api, openApp, captureState, t, language }) => {
    const page = await openApp(await api.createUser());
    await tapButton(page, t("places:saved.title"));
    await captureState(page, "saved-empty", "places:saved.emptyTitle");
    await tapButton(page, t("places:saved.add"));
    await captureState(page, "saved-search", "places:currentLocation");

    await searchPlace(page, t("places:saved.address"), DESTINATION_SEARCH);
    await tapButton(page, t("actions.save"));
    await captureState(page, "saved-form-invalid", "validation.required");

    const label =
      language === "ar" ? "كلية الهندسة، المدخل الخلفي" : "Faculty of Engineering, back entrance";
    await page.getByRole("textbox", { name: t("places:saved.label") }).fill(label);
    await tapButton(page, t("actions.save"));
    await expect(findRow(page, label)).toBeVisible();
    await captureState(page, "saved-list", "places:saved.add");
    await findRow(page, label).click();
    await captureState(page, "saved-form", "places:saved.delete");
    await tapButton(page, t("places:saved.delete"));
    await findButton(page, t("places:saved.deleteConfirm")).click({ trial: true });
    await captureState(page, "saved-delete", "places:saved.deleteTitle");
  });
});
