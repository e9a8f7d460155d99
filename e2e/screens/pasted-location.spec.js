import { pickDriver, searchPlace } from "../support/booking.js";
import { openConsole } from "../support/console.js";
import { findRow, findText, tapButton, tapDialogButton } from "../support/controls.js";
import { createOrder, createStoreOwner } from "../support/deliveries.js";
import { acceptOffer, openOnlineDriverApp } from "../support/driver.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { disableWebGl, openDeliveryPage, waitForPanelState } from "../support/linkPages.js";
import { PICKUP } from "../support/rides.js";

const PIN = { lat: 33.8938, lng: 35.5018 };
const DISTANT_PIN = { lat: 34.4367, lng: 35.8497 };
const MESSAGE = `I'm here: https://maps.google.com/?q=${PIN.lat},${PIN.lng} call me`;
const PLUS_CODE = "VGV2+GP Beirut";
const CONSOLE_LABELS = {
  en: { location: "Location", pin: "Store pin" },
  ar: { location: "الموقع", pin: "دبوس المتجر" },
};

function describePoint(client, point) {
  return client.get(`/places/reverse?${new URLSearchParams(point)}`);
}

describeEachLanguage(() => {
  test("a pasted pin reaches the driver as a two-line address", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const rider = await api.createUser();
    const { areas } = await describePoint(rider, PIN);
    const { driver, page: driverPage } = await openOnlineDriverApp({ api, openApp, t });
    const riderPage = await openApp(rider, { position: PICKUP });
    await tapButton(riderPage, t("booking:plan.placeholders.destination"));
    const input = riderPage.getByRole("textbox", { name: t("destination") });
    await input.fill("https://maps.app.goo.gl/AbC123");
    await captureWithText(
      riderPage,
      "rider-search-short-link",
      "places:search.problems.link_without_location.title",
    );

    await searchPlace(riderPage, t("destination"), { query: MESSAGE, name: areas[language] });
    await captureWithText(riderPage, "rider-estimate-pasted", "booking:estimate.submit");
    await tapButton(riderPage, t("booking:estimate.submit"));
    const ride = await pickDriver(riderPage, driver);

    expect(ride).toMatchObject({ dropLat: PIN.lat, dropLng: PIN.lng, destinationArea: areas });
    await expect(driverPage.getByText(areas[language])).toBeVisible();
    await captureWithText(driverPage, "driver-request-pasted", "driver:offer.accept");
    await acceptOffer(driverPage, t);
    await expect(findText(driverPage, ride.pickupArea[language])).toBeVisible();
  });

  test("a tapped geo: location becomes the destination", async ({ api, openApp, language }) => {
    const rider = await api.createUser();
    const { areas } = await describePoint(rider, PIN);
    const page = await openApp(rider, { position: PICKUP });
    const requestPromise = page.waitForRequest("**/estimates");

    await page.evaluate((uri) => window.location.assign(`#${uri}`), `geo:${PIN.lat},${PIN.lng}`);
    await findRow(page, areas[language]).click();

    expect((await requestPromise).postDataJSON().destination).toEqual(PIN);
  });

  test("a pasted plus code becomes a saved place", async ({ api, openApp, language, t }) => {
    const rider = await api.createUser();
    const { areas } = await describePoint(rider, PIN);
    const page = await openApp(rider, { position: PICKUP });
    await tapButton(page, t("places:saved.addKinds.work"));
    const responsePromise = page.waitForResponse((response) => response.status() === 201);

    await searchPlace(page, t("places:saved.address"), { query: PLUS_CODE, name: areas[language] });
    await tapButton(page, t("actions.save"));

    expect(await (await responsePromise).json()).toMatchObject({
      lat: expect.closeTo(PIN.lat, 4),
      lng: expect.closeTo(PIN.lng, 4),
    });
  });

  test("a store confirms a distant pasted drop-off", async ({ api, openApp, language, t }) => {
    const owner = await createStoreOwner(api);
    const order = await createOrder(owner);
    const { lat, lng, names } = await describePoint(owner, DISTANT_PIN);
    const page = await openApp(owner);
    await tapButton(page, t("orders:address.set"));

    await page
      .getByPlaceholder(t("orders:address.placeholder"))
      .fill(`https://waze.com/ul?ll=${lat},${lng}`);
    await findRow(page, names[language]).click();
    await tapDialogButton(page, t("orders:longTrip.confirm"));

    await expect(findText(page, t("orders:statuses.awaiting_acceptance.title"))).toBeVisible();
    expect(await owner.get(`/deliveries/${order.id}`)).toMatchObject({
      dropLat: lat,
      dropLng: lng,
    });
  });

  test("a customer's pasted message becomes the drop-off", async ({ api, openPage }) => {
    const owner = await createStoreOwner(api);
    const order = await createOrder(owner);
    const page = await openDeliveryPage({ api, openPage }, order, { beforeLoad: disableWebGl });
    await page.locator("[data-open-view=search]").click();

    await page.getByRole("searchbox").fill(MESSAGE);
    await page.getByRole("listitem").first().click();

    await waitForPanelState(page, "awaiting_acceptance");
    expect(await owner.get(`/deliveries/${order.id}`)).toMatchObject({
      dropLat: PIN.lat,
      dropLng: PIN.lng,
    });
  });

  test("pasted angles put a store's pin on the console's map", async ({
    api,
    openPage,
    language,
  }) => {
    const labels = CONSOLE_LABELS[language];
    const page = await openConsole({ api, openPage }, "stores/new");

    await page.getByLabel(labels.location).fill(`34°26'12.1"N 35°50'58.9"E`);

    await expect(page.getByLabel(labels.pin)).toBeInViewport();
  });
});
