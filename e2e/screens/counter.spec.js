import {
  findButton,
  findRow,
  findText,
  selectTab,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import { createCounterStaff, scanCode } from "../support/counter.js";
import { blockRequests, restartApp, setCameraPermission, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { mockNextResponse } from "../support/responses.js";
import { findSeededGift, RESERVATION_LIFETIME_SECONDS, reserveGift } from "../support/rewards.js";

const MEMBER_NAMES = {
  en: "Marie-Thérèse Abou Jaoudeh El Khoury",
  ar: "ماري تيريز أبو جودة الخوري",
};
const NO_STORE_RESPONSE = { status: 403, json: { error: { code: "no_counter_store" } } };

/** Advances the clock to the next day's 09:00 UTC, far from midnight in Beirut. */
async function advanceToNextMidday(api) {
  const now = new Date(await api.getServerTime());
  const middayMs = Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + 1, 9);
  await api.advanceClock((middayMs - now) / 1000);
}

describeEachLanguage(() => {
  test("scan outcomes", async ({ api, openApp, captureScreen, t, language }) => {
    const member = await api.createUser({ name: MEMBER_NAMES[language], pointsBalance: 400 });
    const gift = await findSeededGift(member, "Coffee cup");
    const [store, otherStore] = gift.pickupStores;
    const expired = await reserveGift(member, gift);
    await api.advanceClock(RESERVATION_LIFETIME_SECONDS);
    // The handover list empties at midnight.
    await advanceToNextMidday(api);
    const active = await reserveGift(member, gift);
    const elsewhere = await reserveGift(member, gift, otherStore);
    const page = await openApp(await createCounterStaff(api, store.id));
    await tapButton(page, t("actions.continue"));

    async function captureOutcome(key) {
      await expect(findText(page, t(`counter:outcomes.${key}.title`))).toBeVisible();
      await captureScreen(page, `counter-outcome-${key.replaceAll("_", "-")}`);
    }

    async function captureNextScan(code, outcomeKey) {
      await tapButton(page, t("counter:nextCode"));
      await scanCode(page, code);
      await captureOutcome(outcomeKey);
    }

    await expect(findText(page, store.name)).toBeVisible();
    await setOffline(page, true);
    await scanCode(page, active.qrToken);
    await captureOutcome("unanswered");
    await setOffline(page, false);
    await tapButton(page, t("counter:checkAgain"));
    await expect(findText(page, member.user.name)).toBeVisible();
    await captureOutcome("collected");

    await captureNextScan(active.qrToken, "reservation_collected");
    await captureNextScan(expired.qrToken, "reservation_expired");
    await captureNextScan(elsewhere.qrToken, "wrong_store");
    await member.post(`/reservations/${elsewhere.id}/cancel`);
    await captureNextScan(elsewhere.qrToken, "reservation_cancelled");
    await captureNextScan("7KQ4M9XD2HTW", "unknown_qr_token");

    await tapButton(page, t("counter:nextCode"));
    await mockNextResponse(page, "**/scan", NO_STORE_RESPONSE);
    await scanCode(page, expired.qrToken);
    await expect(findText(page, t("counter:errors.no_counter_store"))).toBeVisible();
    await captureScreen(page, "counter-outcome-refused");

    await tapButton(page, t("counter:nextCode"));
    await findRow(page, store.name).click();
    await waitUntilTappable(findButton(page, t("actions.done")));
    await captureScreen(page, "counter-handovers");
  });

  test("camera and manual entry", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
  }) => {
    const page = await openApp(await createCounterStaff(api), {
      beforeStart: (newPage) => blockRequests(newPage, "**/counter/store"),
    });

    async function submitToken(text) {
      await page.getByLabel(t("counter:manual.label")).fill(text);
      await tapButton(page, t("counter:manual.submit"));
    }

    await captureLoadStates(page, "counter-store", "**/counter/store");
    await expect(findText(page, "Port Bakery")).toBeVisible();
    await captureWithText(page, "counter-camera-reason", "counter:camera.reasonTitle");
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "counter-camera", "counter:camera.hint");

    await selectTab(page, t("counter:modes.manual"));
    await submitToken("7KQ4-M9XD");
    await captureWithText(page, "counter-manual-incomplete", "counter:manual.wrongLength", {
      length: 12,
    });
    await submitToken("7KQ4-M9XD-2HTW");
    await captureWithText(page, "counter-manual-unknown", "counter:manual.unknown");

    await setCameraPermission(page, "unavailable");
    await selectTab(page, t("counter:modes.camera"));
    await captureWithText(page, "counter-camera-failed", "counter:camera.failed");

    await setCameraPermission(page, "granted");
    await tapButton(page, t("actions.retry"));
    await page.route("**/scan", async (route) => {
      await captureWithText(page, "counter-camera-checking", "counter:camera.checking");
      await route.continue();
    });
    await scanCode(page, "7KQ4M9XD2HTW");

    await setCameraPermission(page, "denied");
    await restartApp(page);
    await captureWithText(page, "counter-camera-denied", "counter:camera.denied");
  });
});
