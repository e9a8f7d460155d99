import { ApiClient } from "../support/ApiClient.js";
import {
  findButton,
  findText,
  openMenuEntry,
  selectTab,
  tapButton,
  tapDialogButton,
} from "../support/controls.js";
import { createCounterStaff, scanCode } from "../support/counter.js";
import { readHandoff, restartOffline, setCameraPermission } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { findGiftCard, readQrCode, reserveGift } from "../support/rewards.js";
import { createRide } from "../support/rides.js";
import { registerUser, signIn } from "../support/signIn.js";

/** Creates a member with 120 points, a gift that costs 100, and staff at the gift's store. */
async function createGiftScenario(api) {
  const member = await api.createUser({ name: "Maya Khoury", pointsBalance: 120 });
  const staff = await createCounterStaff(api);
  const gift = await api.post("/dev/gifts", { storeId: staff.storeId, costPoints: 100, stock: 3 });
  return { member, staff, gift };
}

async function openGiftsTab(page, t) {
  await openMenuEntry(page, t, "rewards:drawerTitle");
  await selectTab(page, "Gifts");
}

async function openActiveReservation(page, t) {
  await openGiftsTab(page, t);
  await findText(page, "Waiting for you: Coffee cup").click();
}

test("acceptance check 7: only a friend's first ride earns the inviter 50 points", async ({
  api,
  openApp,
  t,
}) => {
  const inviter = await api.createUser();
  const inviterPage = await openApp(inviter);
  await tapButton(inviterPage, "0 points");
  await tapButton(inviterPage, "Share");
  const invitation = await readHandoff(inviterPage, "share");

  const inviteePage = await openApp();
  await tapButton(inviteePage, "Skip");
  await signIn(inviteePage, t, api);
  await registerUser(inviteePage, t, { name: "Nour Hamdan", inviteCode: invitation });
  await findButton(inviteePage, "0 points").waitFor();
  const token = await inviteePage.evaluate(() => localStorage.getItem("sessionToken"));
  const invitee = new ApiClient(api.url, { token });
  await inviteePage.close();

  await createRide(api, "completed", { rider: invitee });
  await expect(findText(inviterPage, "A friend's first ride")).toBeVisible();
  await expect(findText(inviterPage, "+50")).toBeVisible();

  await createRide(api, "completed", { rider: invitee });
  expect((await inviter.get("/points/entries")).items).toMatchObject([{ reason: "referral" }]);
  await expect(inviterPage.getByTestId("points-balance")).toHaveText("50");
});

test("acceptance check 8: a reserved gift's QR code is accepted once", async ({
  api,
  openApp,
  t,
}) => {
  const { member, staff, gift } = await createGiftScenario(api);
  const memberPage = await openApp(member);
  await openGiftsTab(memberPage, t);
  await findGiftCard(memberPage, gift).click();
  await tapDialogButton(memberPage, "Reserve for 100 points");

  const qrToken = await readQrCode(memberPage, t);
  expect((await member.get("/reservations")).items).toMatchObject([{ qrToken }]);

  const staffPage = await openApp(staff);
  await tapButton(staffPage, "Continue");
  await scanCode(staffPage, qrToken);
  await expect(findText(staffPage, "Coffee cup")).toBeVisible();
  await expect(findText(staffPage, "Maya Khoury")).toBeVisible();
  await expect(findText(memberPage, "Collected")).toBeVisible();

  await tapButton(staffPage, "Next code");
  await scanCode(staffPage, qrToken);
  await expect(findText(staffPage, "Already collected")).toBeVisible();

  await tapButton(memberPage, "Done");
  await expect(findText(memberPage, "You have 20 points")).toBeVisible();
});

test("acceptance check 11: offline, Points shows the cached balance and booking is disabled", async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createUser({ pointsBalance: 120 }));

  await restartOffline(page, ["Old Souk"]);

  await expect(findButton(page, "Where to?")).toBeDisabled();
  await tapButton(page, "120 points");
  await expect(page.getByTestId("points-balance")).toHaveText("120");
  await expect(findText(page, /^Offline$/)).toBeVisible();
  await expect(findText(page, "Ride to Old Souk")).toBeVisible();
});

test("the catalogue and a QR code that were never opened are available offline", async ({
  api,
  openApp,
  t,
}) => {
  const { member, gift } = await createGiftScenario(api);
  const { qrToken } = await reserveGift(member, gift);
  const page = await openApp(member);

  await restartOffline(page, [qrToken, "Tote bag"]);

  await openActiveReservation(page, t);
  expect(await readQrCode(page, t)).toBe(qrToken);
  await tapButton(page, "Back");
  await expect(findGiftCard(page, gift)).toBeVisible();
});

test("the Home badge follows the balance live", async ({ api, openApp }) => {
  const { member, gift } = await createGiftScenario(api);
  const page = await openApp(member);
  await findButton(page, "120 points").waitFor();

  await reserveGift(member, gift);

  await expect(findButton(page, "20 points")).toBeVisible();
});

test("cancelling a reservation returns the points and the stock", async ({ api, openApp, t }) => {
  const { member, gift } = await createGiftScenario(api);
  await reserveGift(member, gift);
  const page = await openApp(member);
  await openActiveReservation(page, t);

  await tapButton(page, "Cancel and get 100 points back");
  await tapDialogButton(page, "Cancel reservation");
  await tapButton(page, "Done");

  await expect(findText(page, "You have 120 points")).toBeVisible();
  await expect(findGiftCard(page, gift)).toContainText("3 left");
});

test("staff who deny the camera permission collect a gift by typing its code", async ({
  api,
  openApp,
}) => {
  const { member, staff, gift } = await createGiftScenario(api);
  const { qrToken } = await reserveGift(member, gift);
  const page = await openApp(staff);
  await findButton(page, "Continue").waitFor();
  await setCameraPermission(page, "denied");
  await tapButton(page, "Continue");

  await page.getByLabel("Gift code").fill(qrToken.toLowerCase().replace(/.{4}/g, "$& "));
  await tapButton(page, "Check code");

  await expect(findText(page, "Maya Khoury")).toBeVisible();
});

test("a retried scan whose response was lost reports success", async ({ api, openApp }) => {
  const { member, staff, gift } = await createGiftScenario(api);
  const { qrToken } = await reserveGift(member, gift);
  const page = await openApp(staff);
  await tapButton(page, "Continue");
  await page.route("**/scan", (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await scanCode(page, qrToken);
  await tapButton(page, "Check again");

  await expect(findText(page, "Maya Khoury")).toBeVisible();
});

test("reserving again after a lost response and a restart charges once", async ({
  api,
  openApp,
  t,
}) => {
  const { gift } = await createGiftScenario(api);
  const member = await api.createUser({ pointsBalance: 220 });
  const page = await openApp(member);
  async function reserveFromSheet() {
    await openGiftsTab(page, t);
    await findGiftCard(page, gift).click();
    await tapDialogButton(page, "Reserve for 100 points");
  }
  await page.route("**/me/commands/*", (route) => route.abort());
  await page.route("**/reserve", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await reserveFromSheet();
  await findText(page, t("commandFailure.title")).waitFor();
  await page.reload();

  await reserveFromSheet();

  await readQrCode(page, t);
  expect((await member.get("/me")).pointsBalance).toBe(120);
});
