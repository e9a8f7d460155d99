import { pickDriver, searchPlace } from "../support/booking.js";
import { findText, tapButton } from "../support/controls.js";
import { acceptOffer, openOnlineDriverApp } from "../support/driver.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { PICKUP } from "../support/rides.js";

const PIN = { lat: 33.8938, lng: 35.5018 };
const MESSAGE = `I'm here: https://maps.google.com/?q=${PIN.lat},${PIN.lng} call me`;

describeEachLanguage(() => {
  test("a pasted pin reaches the driver as a two-line address", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const rider = await api.createUser();
    const { areas } = await rider.get(`/places/reverse?${new URLSearchParams(PIN)}`);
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
    await driver.post(`/rides/${ride.id}/arrive`);
    await driver.post(`/rides/${ride.id}/pin`, { pin: ride.pin });
  });
});
