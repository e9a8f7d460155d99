import { bookRide, planRide } from "../support/booking.js";
import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
} from "../support/controls.js";
import { readHandoff, readStorage, restartApp } from "../support/device.js";
import { acceptOffer, openOnlineDriverApp } from "../support/driver.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  advanceRide,
  createOnlineDriver,
  DRIVER_START,
  PICKUP,
  postMessage,
  requestRide,
} from "../support/rides.js";
import { findRiderHeading, openRideOnBothPhones, sendMessage } from "../support/trip.js";

const NOTES = { en: "Blue gate, behind the bakery", ar: "البوابة الزرقاء، خلف الفرن" };
const PASSENGER = { name: "Teta", phone: "+96171000111" };
const DISTANT_SEARCH = { query: "jbeil", name: /Jbeil|Byblos|جبيل/ };
const PHARMACY_SEARCHES = {
  en: { query: "nearest chemist", name: "Pharmacy" },
  ar: { query: "أقرب فرمشية", name: "صيدلية" },
};

async function fillPassenger(page, t) {
  await tapButton(page, t("booking:passenger.forSelf"));
  await page.getByRole("radio", { name: t("booking:passenger.other") }).click();
  await page.getByRole("textbox", { name: t("booking:passenger.name") }).fill(PASSENGER.name);
  await page.getByRole("textbox", { name: t("booking:passenger.phone") }).fill("71 000 111");
}

/** Resolves to `{ rider, driver, ride }`: an accepted ride that Maya booked for PASSENGER. */
async function createPassengerRide(api, pickupNote) {
  const rider = await api.createUser({ name: "Maya Khoury" });
  const driver = await createOnlineDriver(api);
  const request = await requestRide(rider, driver, { passenger: PASSENGER, pickupNote });
  return { rider, driver, ride: await advanceRide({ rider, driver, ride: request }, "accepted") };
}

describeEachLanguage(() => {
  test("a trip's passenger and note are booked after a restart", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const rider = await api.createUser();
    const page = await openApp(rider, { position: PICKUP });
    await planRide(page, t);
    await fillPassenger(page, t);
    await captureWithText(page, "rider-passenger", "booking:passenger.helpTitle");
    await tapButton(page, t("actions.save"));
    await tapButton(page, t("booking:note.title"));
    await page.getByRole("textbox", { name: t("booking:note.title") }).fill(NOTES[language]);
    await captureWithText(page, "rider-note", "booking:note.hint");
    await tapButton(page, t("actions.save"));
    await tapButton(page, t("booking:estimate.submit"));
    await expect.poll(() => readStorage(page)).toContain("plannedAtMs");
    await restartApp(page);
    await createOnlineDriver(api);

    await tapButton(page, t("booking:drivers.requestNearest"));

    await expect
      .poll(() => rider.get("/rides/active"))
      .toMatchObject({
        ride: {
          passengerName: PASSENGER.name,
          passengerPhone: PASSENGER.phone,
          pickupNote: NOTES[language],
        },
      });
  });

  test("a long trip needs a confirmation", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await api.createUser(), { position: PICKUP });
    await createOnlineDriver(api);
    await planRide(page, t, DISTANT_SEARCH);
    await tapButton(page, t("booking:estimate.submit"));
    await captureWithText(page, "rider-long-trip", "booking:longTrip.title");

    await tapDialogButton(page, t("actions.continue"));

    await expect(findButton(page, t("booking:drivers.requestNearest"))).toBeVisible();
  });

  test("a search asks the second nearest driver after a decline", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const rider = await api.createUser();
    const page = await openApp(rider, { position: PICKUP });
    await planRide(page, t);
    await createOnlineDriver(api);
    const nearestDriver = await createOnlineDriver(api, PICKUP, { name: "Ali Saad" });
    await tapButton(page, t("booking:estimate.submit"));
    await tapButton(page, t("booking:drivers.requestNearest"));
    await captureWithText(page, "trip-searching", "ride:stages.searching.title", { name: "Ali" });
    const { ride } = await rider.get("/rides/active");

    await nearestDriver.post(`/rides/${ride.id}/decline`);

    await expect(findRiderHeading(page, t, "searching")).toBeVisible();
  });

  test("the driver sees the note and calls the passenger", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const { driver } = await createPassengerRide(api, NOTES[language]);
    const page = await openApp(driver, { position: DRIVER_START });
    await expect(findText(page, NOTES[language])).toBeVisible();
    await captureWithText(page, "driver-passenger", "ride:passenger.bookedBy", { name: "Maya" });

    await tapButton(page, t("ride:calls.call", { name: PASSENGER.name }));

    expect(await readHandoff(page, "dialer")).toBe(PASSENGER.phone);
  });

  test("the rider sends the passenger the plate, the PIN and the trip link", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, ride } = await createPassengerRide(api);
    const page = await openApp(rider);
    await captureWithText(page, "trip-passenger", "ride:passenger.pinHint");

    await tapButton(page, t("ride:passenger.send", { name: PASSENGER.name }));

    expect(await readHandoff(page, "share")).toMatch(
      new RegExp(`${ride.driver.plate}.+${ride.pin}.+/t/`, "s"),
    );
  });

  test("a saved place's note reaches the driver of a later booking", async ({
    api,
    openApp,
    language,
    t,
  }) => {
    const rider = await api.createUser();
    await rider.post("/me/saved-places", { kind: "home", ...PICKUP });
    const firstPage = await openApp(rider, { position: PICKUP });
    await planRide(firstPage, t);
    await tapButton(firstPage, t("booking:note.title"));
    await firstPage.getByRole("textbox", { name: t("booking:note.title") }).fill(NOTES[language]);
    await tapButton(firstPage, t("actions.save"));
    await findButton(firstPage, t("booking:estimate.submit")).waitFor();
    await firstPage.close();
    const { driver, page: driverPage } = await openOnlineDriverApp({ api, openApp, t });

    await bookRide(await openApp(rider, { position: PICKUP }), t, driver);
    await acceptOffer(driverPage, t);

    await expect(findText(driverPage, NOTES[language])).toBeVisible();
  });

  test("a request for the nearest driver goes on with the app closed", async ({
    api,
    openApp,
    language,
    t,
  }) => {
    const rider = await api.createUser();
    const riderPage = await openApp(rider, { position: PICKUP });
    await planRide(riderPage, t, PHARMACY_SEARCHES[language]);
    const { page: driverPage } = await openOnlineDriverApp({ api, openApp, t });
    await createOnlineDriver(api, PICKUP, { name: "Ali Saad" });
    await tapButton(riderPage, t("booking:estimate.submit"));
    await tapButton(riderPage, t("booking:drivers.requestNearest"));
    await findRiderHeading(riderPage, t, "searching", "Ali").waitFor();

    await riderPage.goto("about:blank");
    await api.advanceClock(30);
    await api.runPeriodicTasks();
    await acceptOffer(driverPage, t);
    await riderPage.goBack();

    await expect(findRiderHeading(riderPage, t, "accepted")).toBeVisible();
  });

  test("cancelling a request for the nearest driver ends the search", async ({
    api,
    openApp,
    t,
  }) => {
    const riderPage = await openApp(await api.createUser(), { position: PICKUP });
    await planRide(riderPage, t);
    const { page: driverPage } = await openOnlineDriverApp(
      { api, openApp, t },
      { position: PICKUP },
    );
    const nextDriver = await createOnlineDriver(api, DRIVER_START, { name: "Ali Saad" });
    await tapButton(riderPage, t("booking:estimate.submit"));
    await tapButton(riderPage, t("booking:drivers.requestNearest"));
    await findButton(driverPage, t("driver:offer.accept")).waitFor();

    await tapButton(riderPage, t("ride:request.cancel"));
    await tapDialogButton(riderPage, t("ride:cancel.confirm"));

    await expect(findText(driverPage, t("driver:offer.withdrawn"))).toBeVisible();
    const riderNotice = t("ride:outcomes.withdrawn", { name: "Karim" });
    await expect(findText(riderPage, riderNotice)).toBeVisible();
    expect((await nextDriver.get("/driver/state")).offer).toBeNull();
  });

  test("a rider's cancellation records its reason", async ({ api, openApp, t }) => {
    const { rider, ride, riderPage, driverPage } = await openRideOnBothPhones(
      { api, openApp, t },
      "accepted",
    );
    await tapButton(riderPage, t("actions.cancel"));

    await riderPage.getByRole("radio", { name: t("ride:cancel.reasons.long_wait") }).click();
    await tapDialogButton(riderPage, t("ride:cancel.confirm"));

    await expect(findText(driverPage, t("driver:cancellation.byRider"))).toBeVisible();
    expect((await rider.get(`/rides/${ride.id}`)).cancelReason).toBe("long_wait");
  });

  test("a message's preview reaches a driver on another screen", async ({
    api,
    openApp,
    language,
    t,
  }) => {
    const { riderPage, driverPage } = await openRideOnBothPhones({ api, openApp, t }, "accepted");
    const body = NOTES[language];
    await openMenuEntry(driverPage, t, "settings:title");
    await findRow(riderPage, t("chat:title")).click();

    await sendMessage(riderPage, t, body);

    await expect(findText(driverPage, t("chat:preview", { name: "Maya", body }))).toBeVisible();
  });

  test("a waiting driver calls the rider, and then reports a no-show", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const { rider, ride, riderPage, driverPage } = await openRideOnBothPhones(
      { api, openApp, t },
      "arriving",
    );
    const callButton = findButton(driverPage, t("ride:calls.call", { name: "Maya" }));
    await expect(callButton).toBeHidden();
    await riderPage.getByRole("switch", { name: t("ride:calls.title") }).click();
    await callButton.click();
    expect(await readHandoff(driverPage, "dialer")).toBe(rider.user.phone);
    const { body } = await postMessage(rider, ride, t("chat:quickReplies.onMyWay"));
    await expect(findText(driverPage, t("chat:preview", { name: "Maya", body }))).toBeVisible();
    await captureWithText(driverPage, "driver-waiting", "ride:waiting.caption");
    await captureWithText(riderPage, "trip-waiting", "ride:waiting.caption");

    await api.advanceClock(5 * 60);
    // The phone reads the advanced clock from its next response.
    await restartApp(driverPage);
    await tapButton(driverPage, t("ride:cancel.confirm"));
    await driverPage.getByRole("radio", { name: t("ride:cancel.reasons.no_show") }).click();
    await captureWithText(driverPage, "driver-no-show", "ride:cancel.title");
    await tapDialogButton(driverPage, t("ride:cancel.confirm"));

    await expect(findText(riderPage, t("ride:outcomes.noShow", { name: "Karim" }))).toBeVisible();
  });
});
