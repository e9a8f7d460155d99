import { DESTINATION_SEARCH, searchPlace } from "../support/booking.js";
import {
  findButton,
  findRow,
  openMenuEntry,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import { blockRequests } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { PICKUP } from "../support/rides.js";

async function openSavedPlaces(page, t) {
  await openMenuEntry(page, t, "settings:title");
  await findRow(page, t("settings:savedPlaces")).click();
}

describeEachLanguage(() => {
  test("saved places that fail to load can be retried", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
  }) => {
    const page = await openApp(await api.createUser(), {
      beforeStart: (newPage) => blockRequests(newPage, "**/saved-places"),
    });
    await captureWithText(page, "rider-home-load-failed", "loadFailure.title");
    await openSavedPlaces(page, t);
    await captureLoadStates(page, "rider-saved", "**/saved-places");
    await captureWithText(page, "rider-saved-empty", "places:saved.emptyTitle");
  });

  test("a new saved place requires a label", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp(await api.createUser());
    await openSavedPlaces(page, t);
    await tapButton(page, t("places:saved.add"));
    await captureWithText(page, "rider-saved-search", "places:currentLocation");
    await tapButton(page, t("places:chooseOnMap"));
    await expect(findButton(page, t("places:pin.saved.confirm"))).toBeEnabled();
    await captureWithText(page, "rider-saved-pin", "places:pin.saved.title");
    await tapButton(page, t("actions.back"));

    await searchPlace(page, t("places:saved.address"), DESTINATION_SEARCH);
    await tapButton(page, t("actions.save"));
    await captureWithText(page, "rider-saved-form-invalid", "validation.required");
  });

  test("deleting a saved place needs a confirmation", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const label =
      language === "ar" ? "كلية الهندسة، المدخل الخلفي" : "Faculty of Engineering, back entrance";
    const rider = await api.createUser();
    await rider.post("/me/saved-places", { kind: "other", label, ...PICKUP });
    const page = await openApp(rider);
    await openSavedPlaces(page, t);
    await expect(findRow(page, label)).toBeVisible();
    await captureWithText(page, "rider-saved-list", "places:saved.add");
    await findRow(page, label).click();
    await captureWithText(page, "rider-saved-form", "places:saved.delete");
    await tapButton(page, t("places:saved.delete"));
    await waitUntilTappable(findButton(page, t("places:saved.deleteConfirm")));
    await captureWithText(page, "rider-saved-delete", "places:saved.deleteTitle");
  });
});
