import {
  bookRide,
  DESTINATION_SEARCH,
  dragMap,
  planRide,
  searchPlace,
} from "../support/booking.js";
import {
  findButton,
  findRow,
  findText,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { restartOffline } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { createOnlineDriver, DESTINATION, PICKUP } from "../support/rides.js";
import { registerUser, signIn } from "../support/signIn.js";

const GYM = { kind: "other", label: "Gym", ...DESTINATION };

test("acceptance check 1: a new user has 0 points and no rides", async ({ api, openApp, t }) => {
  const page = await openApp(undefined, { locationPermission: "undetermined" });

  await tapButton(page, t("auth:onboarding.skip"));
  await signIn(page, t, api);
  await registerUser(page, t, { name: "Maya Khoury" });
  await tapDialogButton(page, "Continue");

  await expect(findButton(page, "Where to?")).toBeEnabled();
  await expect(findButton(page, "0 points")).toBeVisible();
  await expect(findText(page, "No rides yet")).toBeVisible();
});

test("acceptance check 2: 4.2 km is estimated at 220,000 LBP", async ({ api, openApp, t }) => {
  await createOnlineDriver(api);
  const page = await openApp(await api.createUser());
  await expect(findText(page, "1 tuk-tuk near you")).toBeVisible();

  await planRide(page, t);

  await expect(findText(page, / · 4\.2\skm · \d+ min$/)).toBeVisible();
  await expect(findText(page, `220,000 ${t("units.currency")}`)).toBeVisible();
  await expect(findText(page, "Never more than 286,000 LBP")).toBeVisible();
});

test("tapping a driver requests the planned trip", async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  const driver = await createOnlineDriver(api);

  const ride = await bookRide(page, t, driver);

  expect(ride).toMatchObject({
    state: "requested",
    driverId: driver.user.id,
    pickupLat: PICKUP.lat,
    destinationName: { en: "Beirut Arab University", ar: "جامعة بيروت العربية" },
  });
});

test("a driver's row stays in place when a nearer driver appears", async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await planRide(page, t);
  await createOnlineDriver(api);
  await tapButton(page, "Choose a driver");
  const row = findRow(page, "Karim");
  await waitUntilTappable(row);
  const initialBox = await row.boundingBox();

  await createOnlineDriver(api, PICKUP, { name: "Rana Saab" });

  await expect(findRow(page, "Rana")).toBeVisible();
  expect(await row.boundingBox()).toEqual(initialBox);
});

test("the pin picker chooses the point under the pin", async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());
  await tapButton(page, "Where to?");
  await tapButton(page, "Choose on map");
  const requestPromise = page.waitForRequest("**/estimates");

  await dragMap(page, { x: -150, y: 0 });
  await tapButton(page, "Confirm destination");

  const { destination } = (await requestPromise).postDataJSON();
  expect(destination.lat).toBeCloseTo(PICKUP.lat, 4);
  expect(destination.lng).toBeGreaterThan(PICKUP.lng + 0.001);
});

test("a place saved by search is booked from Home", async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());
  await tapButton(page, "Add work");
  await searchPlace(page, "Address", DESTINATION_SEARCH);
  await tapButton(page, "Save");

  await tapButton(page, "Work");

  await expect(findRow(page, /^Destination Beirut Arab University/)).toBeVisible();
});

test("a saved place is renamed and moved with the pin in one edit", async ({ api, openApp }) => {
  const rider = await api.createUser();
  await rider.post("/me/saved-places", GYM);
  const page = await openApp(rider);
  await tapButton(page, "Saved places");
  await findRow(page, /^Gym .*Achrafieh/).click();

  await page.getByRole("textbox", { name: "Name" }).fill("Pool");
  await tapButton(page, "Change");
  await tapButton(page, "Choose on map");
  await dragMap(page, { x: 0, y: 120 });
  await tapButton(page, "Confirm address");
  await tapButton(page, "Save");

  await expect(findRow(page, "Pool")).toBeVisible();
  const { items: savedPlaces } = await rider.get("/me/saved-places");
  expect(savedPlaces).toMatchObject([{ label: "Pool" }]);
  expect(savedPlaces[0].lat).toBeGreaterThan(GYM.lat);
});

test("an offline start shows the cached Home with booking disabled", async ({ api, openApp }) => {
  const rider = await api.createUser({ pointsBalance: 120 });
  await rider.post("/me/saved-places", GYM);
  const page = await openApp(rider);

  await restartOffline(page, [GYM.label]);

  await expect(findButton(page, "120 points")).toBeVisible();
  await expect(findButton(page, "Where to?")).toBeDisabled();
  await expect(findButton(page, "Gym")).toBeDisabled();
});
