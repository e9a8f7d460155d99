import {
  findButton,
  findRow,
  findText,
  selectTab,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import { createCounterStaff, scanCode, setCameraCode } from "../support/counter.js";
import {
  blockRequests,
  holdRequests,
  restartApp,
  setCameraPermission,
  setOffline,
} from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { mockNextResponse } from "../support/responses.js";
import { findSeededGift, RESERVATION_LIFETIME_SECONDS, reserveGift } from "../support/rewards.js";

const MEMBER_NAMES = {
  en: "Marie-Thérèse Abou Jaoudeh El Khoury",
  ar: "ماري تيريز أبو جودة الخوري",
};
const UNKNOWN_TOKEN = "7KQ4M9XD2HTW";
const NO_STORE_RESPONSE = { status: 403, json: { error: { code: "no_counter_store" } } };

/** Resolves to `{ member, gift, reservation }`, reserved at the gift's first pickup store. */
async function createReservation(api, language) {
  const member = await api.createUser({ name: MEMBER_NAMES[language], pointsBalance: 400 });
  const gift = await findSeededGift(member, "Coffee cup");
  return { member, gift, reservation: await reserveGift(member, gift) };
}

/** Opens the app of new counter staff, and grants the camera permission. */
async function openScanner({ api, openApp, t }, storeId) {
  const page = await openApp(await createCounterStaff(api, storeId));
  await tapButton(page, t("actions.continue"));
  return page;
}

describeEachLanguage(() => {
  test("a scan made offline is repeated on request", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const { member, reservation } = await createReservation(api, language);
    const page = await openScanner({ api, openApp, t }, reservation.storeId);
    await findText(page, reservation.store.name).waitFor();
    await setOffline(page, true);
    await scanCode(page, reservation.qrToken);
    await captureWithText(
      page,
      "counter-outcome-no-response",
      "counter:outcomes.unconfirmed.title",
    );

    await setOffline(page, false);
    await tapButton(page, t("counter:checkAgain"));

    await expect(findText(page, member.user.name)).toBeVisible();
    await captureWithText(page, "counter-outcome-collected", "counter:outcomes.collected.title");
  });

  test("each rejected code shows its reason", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const { member, gift, reservation: expired } = await createReservation(api, language);
    await api.advanceClock(RESERVATION_LIFETIME_SECONDS);
    const collected = await reserveGift(member, gift);
    const otherStaff = await createCounterStaff(api, collected.storeId);
    await otherStaff.post("/scan", { qrToken: collected.qrToken });
    const cancelled = await reserveGift(member, gift);
    await member.post(`/reservations/${cancelled.id}/cancel`);
    const atOtherStore = await reserveGift(member, gift, gift.pickupStores[1]);
    const page = await openScanner({ api, openApp, t }, collected.storeId);

    for (const [errorCode, qrToken] of Object.entries({
      reservation_collected: collected.qrToken,
      reservation_expired: expired.qrToken,
      reservation_cancelled: cancelled.qrToken,
      wrong_store: atOtherStore.qrToken,
      unknown_qr_token: UNKNOWN_TOKEN,
    })) {
      await scanCode(page, qrToken);
      const name = `counter-outcome-${errorCode.replaceAll("_", "-")}`;
      await captureWithText(page, name, `counter:outcomes.${errorCode}.title`);
      await tapButton(page, t("counter:nextCode"));
    }
  });

  test("a scan by staff without a store is rejected", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openScanner({ api, openApp, t });
    await mockNextResponse(page, "**/scan", NO_STORE_RESPONSE);

    await scanCode(page, UNKNOWN_TOKEN);

    await captureWithText(page, "counter-outcome-rejected", "counter:errors.no_counter_store");
  });

  test("the store's row lists the day's handovers", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    // The handover list empties at midnight in Beirut.
    await api.advanceClockToUtcHour(9);
    const { member, reservation } = await createReservation(api, language);
    const page = await openScanner({ api, openApp, t }, reservation.storeId);
    await scanCode(page, reservation.qrToken);
    await tapButton(page, t("counter:nextCode"));

    await findRow(page, reservation.store.name).click();

    await expect(page.getByRole("dialog")).toContainText(member.user.name);
    await waitUntilTappable(findButton(page, t("actions.done")));
    await captureScreen(page, "counter-handovers");
  });

  test("a store that fails to load can be retried", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
  }) => {
    const page = await openApp(await createCounterStaff(api), {
      beforeStart: (newPage) => blockRequests(newPage, "**/counter/store"),
    });

    await captureLoadStates(page, "counter-store", "**/counter/store");

    await expect(findText(page, "Port Bakery")).toBeVisible();
    await captureWithText(page, "counter-camera-reason", "counter:camera.reasonTitle");
  });

  test("manual entry explains an invalid code", async ({ api, openApp, captureWithText, t }) => {
    const page = await openScanner({ api, openApp, t });
    await selectTab(page, t("counter:modes.manual"));

    for (const [text, name, expectedKey] of [
      ["7KQ4-M9XD", "counter-manual-incomplete", "counter:manual.wrongLength"],
      ["7KQ4-M9XD-2HTW", "counter-manual-unknown", "counter:manual.unknown"],
    ]) {
      await page.getByLabel(t("counter:manual.label")).fill(text);
      await tapButton(page, t("counter:manual.submit"));
      await captureWithText(page, name, expectedKey, { length: 12 });
    }
  });

  test("the viewfinder shows a pending scan", async ({ api, openApp, captureWithText, t }) => {
    const page = await openScanner({ api, openApp, t });
    await captureWithText(page, "counter-camera", "counter:camera.hint");
    await holdRequests(page, "**/scan");

    await setCameraCode(page, UNKNOWN_TOKEN);

    await captureWithText(page, "counter-camera-checking", "counter:camera.checking");
  });

  test("the scanner explains each camera problem", async ({ api, openApp, captureWithText, t }) => {
    const page = await openScanner({ api, openApp, t });
    await selectTab(page, t("counter:modes.manual"));

    await setCameraPermission(page, "unavailable");
    await selectTab(page, t("counter:modes.camera"));
    await captureWithText(page, "counter-camera-failed", "counter:camera.failed");

    await setCameraPermission(page, "denied");
    await restartApp(page);
    await captureWithText(page, "counter-camera-denied", "counter:camera.denied");
  });
});
