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
  await findButton(page, t("actions.close"))
    .last()
    .click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole("dialog")).toBeHidden();
}

describeEachLanguage(() => {
  test("points and catalogue", async ({ api, openPage, openApp, captureScreen, t }) => {
    const pictureGift = { id: await uploadGift({ api, openPage }) };
    const member = await api.createUser({ pointsBalance: 220 });
    const cup = await findSeededGift(member, "Coffee cup");
    const bag = await findSeededGift(member, "Tote bag");
    await member.post(`/reservations/${(await reserveGift(member, bag)).id}/cancel`);
    await reserveGift(member, cup);
    const page = await openApp(member);

    await openMenuEntry(page, t, "rewards:drawerTitle");
    await expect(findText(page, "+220")).toBeVisible();
    await captureScreen(page, "rewards-points");
    await tapButton(page, t("rewards:earning.open"));
    await waitUntilTappable(findButton(page, t("actions.done")));
    await captureScreen(page, "rewards-points-rules");
    await tapDialogButton(page, t("actions.done"));

    await selectTab(page, t("rewards:tabs.gifts"));
    const picture = findGiftCard(page, pictureGift).locator("img");
    await picture.scrollIntoViewIfNeeded();
    await expect(picture).not.toHaveJSProperty("naturalWidth", 0);
    await captureScreen(page, "rewards-catalogue");

    for (const [gift, name] of [
      [cup, "affordable"],
      [pictureGift, "picture"],
      [bag, "missing-points"],
      [await findSeededGift(member, "Zammour T-shirt"), "out-of-stock"],
    ]) {
      await findGiftCard(page, gift).click();
      await waitUntilTappable(page.getByRole("dialog").getByRole("button"));
      await captureScreen(page, `rewards-gift-${name}`);
      await closeSheet(page, t);
    }

    await setOffline(page, true);
    await selectTab(page, t("rewards:tabs.points"));
    await captureScreen(page, "rewards-points-offline");
  });

  test("reservations", async ({ api, openApp, captureScreen, captureLoadStates, t }) => {
    const member = await api.createUser({ pointsBalance: 1250 });
    const expired = await reserveGift(member, await findSeededGift(member, "Power bank"));
    await api.advanceClock(RESERVATION_LIFETIME_SECONDS);
    await api.runPeriodicTasks();
    await reserveGift(member, await findSeededGift(member, "Coffee cup"));
    await reserveGift(member, await findSeededGift(member, "Coffee cup"));
    const { qrToken, storeId } = await reserveGift(
      member,
      await findSeededGift(member, "Tote bag"),
    );
    const staff = await createCounterStaff(api, storeId);
    const page = await openApp(member);
    await openMenuEntry(page, t, "rewards:drawerTitle");

    function openReservation(state) {
      return page
        .getByRole("button", { name: t(`rewards:states.${state}`) })
        .first()
        .click();
    }

    async function captureOutcome(state) {
      await expect(findText(page, t(`rewards:outcomes.${state}`))).toBeVisible();
      await captureScreen(page, `rewards-reservation-${state}`);
      await tapButton(page, t("actions.done"));
    }

    await blockRequests(page, `**/reservations/${expired.id}`);
    await findRow(page, `−${expired.costPoints}`).click();
    await captureLoadStates(page, "rewards-reservation", `**/reservations/${expired.id}`);
    await captureOutcome("expired");

    await selectTab(page, t("rewards:tabs.gifts"));
    await captureScreen(page, "rewards-catalogue-reservations");
    await setOffline(page, true);
    await tapButton(page, t("rewards:reservations.title"));
    await expect(findButton(page, t("actions.retry"))).toBeVisible();
    await captureScreen(page, "rewards-reservations-offline");
    await setOffline(page, false);

    await openReservation("reserved");
    await expect(findText(page, t("rewards:reservation.instruction"))).toBeVisible();
    await captureScreen(page, "rewards-reservation");
    await staff.post("/scan", { qrToken });
    await captureOutcome("collected");

    await openReservation("reserved");
    const points = t("units.points", { count: 100, value: 100 });
    await tapButton(page, t("rewards:cancellation.open", { points }));
    await waitUntilTappable(findButton(page, t("rewards:cancellation.confirm")));
    await captureScreen(page, "rewards-reservation-cancel-dialog");
    await tapDialogButton(page, t("rewards:cancellation.confirm"));
    await captureOutcome("cancelled");
    await captureScreen(page, "rewards-reservations");
  });

  test("loading, failed and empty lists", async ({
    api,
    openApp,
    captureScreen,
    captureLoadStates,
    t,
  }) => {
    const listUrl = /\/(points\/entries|gifts)$/;
    let failRequests;
    const page = await openApp(await api.createUser(), {
      beforeStart: async (newPage) => (failRequests = await holdRequests(newPage, listUrl)),
    });
    await openMenuEntry(page, t, "rewards:drawerTitle");
    await expect(findText(page, t("rewards:ledger.title"))).toBeVisible();
    await captureScreen(page, "rewards-points-loading");
    await selectTab(page, t("rewards:tabs.gifts"));
    await captureScreen(page, "rewards-catalogue-loading");
    await selectTab(page, t("rewards:tabs.points"));

    await failRequests();
    await expect(findText(page, t("loadFailure.title"))).toBeVisible();
    await captureScreen(page, "rewards-points-error");
    await selectTab(page, t("rewards:tabs.gifts"));
    await captureScreen(page, "rewards-catalogue-error");

    await page.route(listUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
    await tapButton(page, t("actions.retry"));
    await expect(findText(page, t("rewards:catalogue.emptyTitle"))).toBeVisible();
    await captureScreen(page, "rewards-catalogue-empty");

    await blockRequests(page, "**/reservations");
    await tapButton(page, t("rewards:reservations.title"));
    await captureLoadStates(page, "rewards-reservations", "**/reservations");
    await expect(findText(page, t("rewards:reservations.emptyTitle"))).toBeVisible();
    await captureScreen(page, "rewards-reservations-empty");
    await tapButton(page, t("rewards:reservations.browse"));

    await selectTab(page, t("rewards:tabs.points"));
    await tapButton(page, t("actions.retry"));
    await expect(findText(page, t("rewards:ledger.emptyTitle"))).toBeVisible();
    await captureScreen(page, "rewards-points-empty");
  });
});
