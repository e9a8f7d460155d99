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
import { createOnlineDriver, DRIVER_START, PICKUP, postMessage } from "../support/rides.js";
import { findRiderHeading, openRideOnBothPhones, sendMessage } from "../support/trip.js";

const NOTES = { en: "Blue gate, behind the bakery", ar: "البوابة الزرقاء، خلف الفرن" };
const DISTANT_SEARCH = { query: "jbeil", name: /Jbeil|Byblos|جبيل/ };
const PHARMACY_SEARCHES = {
  en: { query: "nearest chemist", name: "Pharmacy" },
  ar: { query: "أقرب فرمشية", name: "صيدلية" },
};

describeEachLanguage(() => {
  test("a long ride for someone else reaches the second nearest driver", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const rider = await api.createUser({ name: "Maya Khoury" });
    const riderPage = await openApp(rider, { position: PICKUP });
    await planRide(riderPage, t, DISTANT_SEARCH);
    await tapButton(riderPage, t("booking:passenger.forSelf"));
    await riderPage.getByRole("radio", { name: t("booking:passenger.other") }).click();
    await riderPage.getByRole("textbox", { name: t("booking:passenger.name") }).fill("Teta");
    await riderPage.getByRole("textbox", { name: t("booking:passenger.phone") }).fill("71 000 111");
    await captureWithText(riderPage, "rider-passenger", "booking:passenger.helpTitle");
    await tapButton(riderPage, t("actions.save"));
    await tapButton(riderPage, t("booking:note.title"));
    await riderPage.getByRole("textbox", { name: t("booking:note.title") }).fill(NOTES[language]);
    await captureWithText(riderPage, "rider-note", "booking:note.hint");
    await tapButton(riderPage, t("actions.save"));
    await tapButton(riderPage, t("booking:estimate.submit"));
    await captureWithText(riderPage, "rider-long-trip", "booking:longTrip.title");
    await tapDialogButton(riderPage, t("actions.continue"));
    await expect.poll(() => readStorage(riderPage)).toContain("plannedAtMs");
    await restartApp(riderPage);

    const { page: driverPage } = await openOnlineDriverApp({ api, openApp, t });
    const nearestDriver = await createOnlineDriver(api, PICKUP, { name: "Ali Saad" });
    await tapButton(riderPage, t("booking:drivers.requestNearest"));
    await captureWithText(riderPage, "trip-searching", "ride:stages.searching.title", {
      name: "Ali",
    });
    const { ride } = await rider.get("/rides/active");
    await nearestDriver.post(`/rides/${ride.id}/decline`);
    await expect(findRiderHeading(riderPage, t, "searching")).toBeVisible();
    await acceptOffer(driverPage, t);

    await expect(findText(driverPage, NOTES[language])).toBeVisible();
    await captureWithText(driverPage, "driver-passenger", "ride:passenger.bookedBy", {
      name: "Maya",
    });
    await tapButton(driverPage, t("ride:calls.call", { name: "Teta" }));
    expect(await readHandoff(driverPage, "dialer")).toBe("+96171000111");
    await captureWithText(riderPage, "trip-passenger", "ride:passenger.pinHint");
    await tapButton(riderPage, t("ride:passenger.send", { name: "Teta" }));
    expect(await readHandoff(riderPage, "share")).toMatch(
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
