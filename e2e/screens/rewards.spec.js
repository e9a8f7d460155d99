import path from "node:path";
import { ROOT_DIRECTORY } from "../../scripts/commands.mjs";
import { openConsole } from "../support/console.js";
import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  selectTab,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { createCounterStaff } from "../support/counter.js";
import { blockRequests, holdRequests, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  findGiftCard,
  findSeededGift,
  RESERVATION_LIFETIME_SECONDS,
  reserveGift,
} from "../support/rewards.js";

// A new sheet's backdrop ignores taps for this long, and nothing in the page shows when that ends.
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Adds a gift with an uploaded picture through the reviewer console, and resolves to its ID. */
async function uploadGift(fixtures) {
  const page = await openConsole(fixtures, "gifts/new");
  await page.locator("#name_en").fill("Limited edition Zammour fridge magnet");
  await page.locator("#name_ar").fill("مغناطيس زمّور للثلاجة، إصدار محدود");
  await page.locator("#cost_points").fill("120");
  await page.locator("#stock").fill("25");
  await page.locator("#picture").setInputFiles(path.join(ROOT_DIRECTORY, "assets/icon.png"));
  await page.getByLabel("Saab Bakery, Hamra").check();
  await page.locator("#stock").press("Enter");
  await page.waitForURL(/gifts\/[\da-f-]{36}$/);
  return page.url().split("/").at(-1);
}

async function closeSheet(page, t) {
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  // SOS covers a top corner of the backdrop: the right one in English, the left one in Arabic.
  const position = { x: page.viewportSize().width / 2, y: 10 };
  await findButton(page, t("actions.close")).last().click({ position });
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function openRewards({ openApp, t }, member, tabName) {
  const page = await openApp(member);
  await openMenuEntry(page, t, "rewards:drawerTitle");
  await selectTab(page, t(`rewards:tabs.${tabName}`));
  return page;
}

/** Resolves to `{ member, reservation }` for a new member who has reserved the 100-point cup. */
async function createReservation(api) {
  const member = await api.createUser({ pointsBalance: 1250 });
  const gift = await findSeededGift(member, "Coffee cup");
  return { member, reservation: await reserveGift(member, gift) };
}

describeEachLanguage(() => {
  test("the Points tab shows the ledger and the earning rules", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const member = await api.createUser({ pointsBalance: 220 });
    const cup = await findSeededGift(member, "Coffee cup");
    const bag = await findSeededGift(member, "Tote bag");
    await member.post(`/reservations/${(await reserveGift(member, bag)).id}/cancel`);
    await reserveGift(member, cup);

    const page = await openRewards({ openApp, t }, member, "points");

    await expect(findText(page, "+220")).toBeVisible();
    await captureScreen(page, "rewards-points");
    await tapButton(page, t("rewards:earning.open"));
    await waitUntilTappable(findButton(page, t("actions.done")));
    await captureScreen(page, "rewards-points-rules");
  });

  test("the catalogue opens a sheet for each kind of gift", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    t,
  }) => {
    const pictureGift = { id: await uploadGift({ api, openPage }) };
    const member = await api.createUser({ pointsBalance: 120 });
    const page = await openRewards({ openApp, t }, member, "gifts");
    const picture = findGiftCard(page, pictureGift).locator("img");
    await picture.scrollIntoViewIfNeeded();
    await expect(picture).not.toHaveJSProperty("naturalWidth", 0);
    await captureScreen(page, "rewards-catalogue");

    for (const [gift, name] of [
      [await findSeededGift(member, "Coffee cup"), "affordable"],
      [pictureGift, "picture"],
      [await findSeededGift(member, "Tote bag"), "missing-points"],
      [await findSeededGift(member, "Zammour T-shirt"), "out-of-stock"],
    ]) {
      await findGiftCard(page, gift).click();
      await waitUntilTappable(page.getByRole("dialog").getByRole("button"));
      await captureScreen(page, `rewards-gift-${name}`);
      await closeSheet(page, t);
    }
  });

  test("the ledger stays visible offline", async ({ api, openApp, captureWithText, t }) => {
    const member = await api.createUser({ pointsBalance: 220 });
    const page = await openRewards({ openApp, t }, member, "points");
    await findText(page, "+220").waitFor();

    await setOffline(page, true);

    await captureWithText(page, "rewards-points-offline", "offline.title");
    await expect(findText(page, "+220")).toBeVisible();
  });

  test("a ledger entry opens its expired reservation", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
  }) => {
    const { member, reservation } = await createReservation(api);
    await api.advanceClock(RESERVATION_LIFETIME_SECONDS);
    await api.runPeriodicTasks();
    const page = await openRewards({ openApp, t }, member, "points");
    const reservationPattern = `**/reservations/${reservation.id}`;
    await blockRequests(page, reservationPattern);

    await findRow(page, `−${reservation.costPoints}`).click();

    await captureLoadStates(page, "rewards-reservation", reservationPattern);
    await captureWithText(page, "rewards-reservation-expired", "rewards:outcomes.expired");
  });

  test("the reservation list offers a retry offline", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const { member, reservation } = await createReservation(api);
    const page = await openRewards({ openApp, t }, member, "gifts");
    await findGiftCard(page, reservation.gift).waitFor();
    await captureScreen(page, "rewards-catalogue-reservations");

    await setOffline(page, true);
    await tapButton(page, t("rewards:reservations.title"));

    await captureWithText(page, "rewards-reservations-offline", "actions.retry");
  });

  test("an open reservation shows its collection", async ({ api, openApp, captureWithText, t }) => {
    const { member, reservation } = await createReservation(api);
    const staff = await createCounterStaff(api, reservation.storeId);
    const page = await openRewards({ openApp, t }, member, "gifts");
    await tapButton(page, t("rewards:reservations.title"));
    await findRow(page, t("rewards:states.reserved")).click();
    await captureWithText(page, "rewards-reservation", "rewards:reservation.instruction");

    await staff.post("/scan", { qrToken: reservation.qrToken });

    await captureWithText(page, "rewards-reservation-collected", "rewards:outcomes.collected");
  });

  test("cancelling a reservation needs a confirmation", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const { member } = await createReservation(api);
    const page = await openRewards({ openApp, t }, member, "gifts");
    await tapButton(page, t("rewards:reservations.title"));
    await findRow(page, t("rewards:states.reserved")).click();

    const points = t("units.points", { count: 100, value: 100 });
    await tapButton(page, t("rewards:cancellation.open", { points }));
    await waitUntilTappable(findButton(page, t("rewards:cancellation.confirm")));
    await captureScreen(page, "rewards-reservation-cancel-dialog");
    await tapDialogButton(page, t("rewards:cancellation.confirm"));

    await captureWithText(page, "rewards-reservation-cancelled", "rewards:outcomes.cancelled");
    await tapButton(page, t("actions.done"));
    await captureWithText(page, "rewards-reservations", "rewards:states.cancelled");
  });

  for (const [tab, name, listUrl, emptyKey] of [
    ["points", "points", /\/points\/entries$/, "rewards:ledger.emptyTitle"],
    ["gifts", "catalogue", /\/gifts$/, "rewards:catalogue.emptyTitle"],
  ]) {
    test(`the ${tab} tab recovers from a failed load`, async ({
      api,
      openApp,
      captureScreen,
      captureWithText,
      t,
    }) => {
      let failRequests;
      const page = await openApp(await api.createUser(), {
        beforeStart: async (newPage) => (failRequests = await holdRequests(newPage, listUrl)),
      });
      await openMenuEntry(page, t, "rewards:drawerTitle");
      await selectTab(page, t(`rewards:tabs.${tab}`));
      await captureScreen(page, `rewards-${name}-loading`);
      await failRequests();
      await captureWithText(page, `rewards-${name}-error`, "loadFailure.title");
      await page.route(listUrl, (route) =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      );

      await tapButton(page, t("actions.retry"));

      await captureWithText(page, `rewards-${name}-empty`, emptyKey);
    });
  }

  test("the reservation list recovers from a failed load", async ({
    api,
    openApp,
    captureScreen,
    captureLoadStates,
    t,
  }) => {
    const page = await openRewards({ openApp, t }, await api.createUser(), "gifts");
    await blockRequests(page, "**/reservations");
    await tapButton(page, t("rewards:reservations.title"));
    await captureLoadStates(page, "rewards-reservations", "**/reservations");
    await expect(findText(page, t("rewards:reservations.emptyTitle"))).toBeVisible();
    await captureScreen(page, "rewards-reservations-empty");
  });
});
