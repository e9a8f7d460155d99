import path from "node:path";
import { ROOT_DIRECTORY } from "../../scripts/commands.mjs";
import { createApplicant } from "../support/application.js";
import {
  approveApplication,
  confirmAction,
  openConsole,
  requestChange,
  signInReviewer,
  submitForm,
} from "../support/console.js";
import { tapButton } from "../support/controls.js";
import { expect, test } from "../support/fixtures.js";

const PICTURE_PATH = path.join(ROOT_DIRECTORY, "assets/icon.png");

test("a store, counter staff and gift from the console serve a reservation", async ({
  api,
  openPage,
}) => {
  const staff = await api.createUser();
  const member = await api.createUser({ pointsBalance: 120 });
  const page = await openConsole({ api, openPage }, "stores");

  await page.getByRole("link", { name: "New store" }).click();
  await page.waitForURL("**/stores/new");
  await page.getByLabel("Store name").fill("Cedar Books");
  await page.getByLabel("Owner's mobile number").fill("03 123 456");
  await page.getByLabel("Location").fill("https://maps.google.com/?q=34.4367,35.8497");
  await page.getByLabel("Gift pickup").check();
  await tapButton(page, "Add store");
  await page.getByLabel("Staff member's mobile number").fill(staff.user.phone);
  await tapButton(page, "Add staff");
  await expect(page.getByRole("status")).toHaveText("Staff member added.");

  await page.goto(`${api.url}/console/gifts/new`);
  await page.getByLabel("Name in English").fill("Notebook");
  await page.getByLabel("Name in Arabic").fill("دفتر");
  await page.getByLabel("Cost in points").fill("100");
  await page.getByLabel("Stock").fill("3");
  await page.getByLabel("Choose a picture").setInputFiles(PICTURE_PATH);
  await page.getByLabel("Cedar Books").check();
  await tapButton(page, "Add gift");
  await expect(page.getByRole("status")).toHaveText("Gift added.");

  const gift = (await member.get("/gifts")).items.find(({ name }) => name.en === "Notebook");
  const { qrToken } = await member.post(`/gifts/${gift.id}/reserve`, { storeId: gift.storeIds[0] });
  expect(await staff.post("/scan", { qrToken })).toMatchObject({
    reservation: { state: "collected" },
  });
});

test("clicking the map fills the store's location", async ({ api, openPage }) => {
  const page = await openConsole({ api, openPage }, "stores/new");

  await page.getByRole("region", { name: "Map" }).click();

  await expect(page.getByLabel("Location")).toHaveValue(/^33\.\d{6}, 35\.\d{6}$/);
});

test("an oversized gift picture is rejected before the upload", async ({ api, openPage }) => {
  const page = await openConsole({ api, openPage }, "gifts/new");
  const input = page.getByLabel("Choose a picture");

  await input.setInputFiles({
    name: "gift.png",
    mimeType: "image/png",
    buffer: Buffer.alloc(11_000_000),
  });

  await expect(input).toHaveJSProperty(
    "validationMessage",
    "This picture is too large. Choose a smaller one.",
  );
});

test("leaving a form with unsaved input asks first", async ({ api, openPage }) => {
  const page = await openConsole({ api, openPage }, "gifts/new");
  await page.getByLabel("Name in English").fill("Notebook");
  const dialogPromise = page.waitForEvent("dialog").then((dialog) => dialog.dismiss());

  await page.getByRole("link", { name: "Users" }).click({ noWaitAfter: true });

  await dialogPromise;
  await expect(page.getByLabel("Name in English")).toHaveValue("Notebook");
});

test("going back shows the stored values, not earlier input", async ({ api, openPage }) => {
  const { user } = await api.createUser({ roles: ["driver"] });
  const page = await openConsole({ api, openPage }, `drivers/${user.id}`);
  for (const plate of ["M 111111", "M 222222"]) {
    await page.getByLabel("Plate").fill(plate);
    await submitForm(page, page.getByRole("button", { name: "Save changes" }));
  }

  await page.goBack();
  await page.goBack();

  await expect(page.getByLabel("Plate")).toHaveValue("M 222222");
});

test("a corrected application shows its change and is approved", async ({ api, openPage }) => {
  const {
    applicant,
    application: { id },
  } = await createApplicant(api, { plate: "M 48219" });
  const page = await openConsole({ api, openPage }, `applications/${id}`);

  await requestChange(page, "Plate", "A digit is missing.");
  await applicant.sendRequest("PATCH", `/applications/${id}`, { plate: "M 482193" });
  await applicant.post(`/applications/${id}/submit`);
  await page.goto(`${api.url}/console/applications/${id}`);
  await expect(page.getByText("Changed from M 48219")).toBeVisible();
  await approveApplication(page);

  await expect(page.getByRole("status")).toContainText("is now a driver");
  expect((await applicant.get("/me")).roles).toContain("driver");
});

test("a ticket's author receives the reply and sees it closed", async ({ api, openPage }) => {
  const rider = await api.createUser();
  const { id } = await rider.post("/tickets", { body: "I left my bag in the tuk-tuk." });
  const page = await openConsole({ api, openPage }, `tickets/${id}`);

  await page.getByLabel("Your reply").fill("The driver has your bag.");
  await tapButton(page, "Send reply");
  await expect(page.getByRole("status")).toHaveText("Reply sent.");
  await confirmAction(page, "Close ticket");

  await expect(page.getByRole("status")).toHaveText("Ticket closed.");
  expect(await rider.get(`/tickets/${id}`)).toMatchObject({
    state: "closed",
    replies: [{ body: "The driver has your bag." }],
  });
});

test("an unsent reply is restored after the session ends", async ({ api, openPage }) => {
  const { id } = await api.post("/dev/left-ride-tickets");
  const page = await openConsole({ api, openPage }, `tickets/${id}`);
  await page.getByLabel("Your reply").fill("We are calling you now.");
  await page.context().clearCookies();

  await tapButton(page, "Send reply");
  await signInReviewer(api, page);

  await expect(page.getByLabel("Your reply")).toHaveValue("We are calling you now.");
});

test("an unsent reply is kept when the ticket's ride is closed", async ({ api, openPage }) => {
  const { id } = await api.post("/dev/left-ride-tickets");
  const page = await openConsole({ api, openPage }, `tickets/${id}`);
  await page.getByLabel("Your reply").fill("We cancelled the ride.");

  await confirmAction(page, "Cancel ride");

  await expect(page.getByRole("status")).toHaveText("Ride closed.");
  await expect(page.getByLabel("Your reply")).toHaveValue("We cancelled the ride.");
});

test("a new ticket is counted without a reload", async ({ api, openPage }) => {
  const page = await openConsole({ api, openPage }, "audit");
  await page.clock.install();
  await page.reload();
  const badge = page.locator("[data-count=tickets]");
  const previousCount = Number(await badge.textContent());

  await api.post("/dev/left-ride-tickets");
  await page.clock.fastForward("00:15");

  await expect(badge).toHaveText(String(previousCount + 1));
});

test("a rejected decision keeps the application's URL", async ({ api, openPage }) => {
  const { application } = await createApplicant(api);
  const page = await openConsole({ api, openPage }, `applications/${application.id}`);
  await page.getByRole("group", { name: "Town" }).getByLabel("Flag").check();

  await tapButton(page, "Request changes");

  await page.getByRole("alert").waitFor();
  await expect(page).toHaveURL(`${api.url}/console/applications/${application.id}`);
});
