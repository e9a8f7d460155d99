import { createApplicant } from "../support/application.js";
import {
  confirmDialog,
  openConsole,
  replyToTicket,
  requestConsoleCode,
  submitConsoleCode,
} from "../support/console.js";
import { createCourier, createOrder, createStoreOwner } from "../support/deliveries.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { generatePhone } from "../support/signIn.js";

// The console's strings are in the server's catalogue, so these tests find controls by selector.

const FUTURE_TIME = "99990101000000000000";
const PAST_TIME = "19700101000000000000";
// No row follows a cursor at these times, so the list is empty whatever other tests have added.
const END_CURSOR_TIMES = {
  applications: FUTURE_TIME,
  tickets: FUTURE_TIME,
  rides: PAST_TIME,
  deliveries: PAST_TIME,
  gifts: PAST_TIME,
  audit: PAST_TIME,
};

async function createApplication(api) {
  const { applicant, application } = await createApplicant(api, {
    fullName: "Walid Elias Karam",
    town: "Jbeil",
  });
  return { applicant, path: `applications/${application.id}` };
}

describeEachLanguage(() => {
  test("console sign-in rejects a wrong code", async ({ api, openPage, captureScreen }) => {
    const page = await openPage({ isDesktop: true });
    await page.goto(`${api.url}/console`);
    await captureScreen(page, "console-sign-in");

    await requestConsoleCode(page, generatePhone());
    await submitConsoleCode(page, "12345");

    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreen(page, "console-sign-in-wrong-code");
  });

  test("a reviewer flags a field of an application", async ({ api, openPage, captureScreen }) => {
    const { path } = await createApplication(api);
    const page = await openConsole({ api, openPage }, path);
    await captureScreen(page, "console-application");

    await page.locator("[name=town-is_flagged]").check();
    await page.locator("[name=town-note]").fill("Which village?");
    await captureScreen(page, "console-application-flagging");
    await page.locator(".request-changes").click();
    await page.getByRole("status").waitFor();

    await page.goto(`${api.url}/console/${path}?state=needs_changes`);
    await expect(page.getByRole("main")).toContainText("Which village?");
    await captureScreen(page, "console-application-flagged");
  });

  test("a corrected application shows its new value", async ({ api, openPage, captureScreen }) => {
    const { applicant, path } = await createApplication(api);
    await api.post(`/dev/${path}/review`, { flags: { town: "Which village?" } });
    await applicant.sendRequest("PATCH", `/${path}`, { town: "Amchit" });
    await applicant.post(`/${path}/submit`);

    const page = await openConsole({ api, openPage }, path);

    await expect(page.getByRole("main")).toContainText("Amchit");
    await captureScreen(page, "console-application-corrected");
  });

  test("the rejection of an application is audited", async ({ api, openPage, captureScreen }) => {
    const { path } = await createApplication(api);
    const page = await openConsole({ api, openPage }, path);

    await page.locator("[data-dialog=reject]").click();
    await page.locator("#note").fill("The licence has expired.");
    await captureScreen(page, "console-application-rejecting");
    await confirmDialog(page);

    await page.goto(`${api.url}/console/audit`);
    await expect(page.locator(`td a[href="/console/${path}"]`)).toBeVisible();
    await captureScreen(page, "console-audit-log");
  });

  test("a ticket shows its reply before it is closed", async ({ api, openPage, captureScreen }) => {
    const { id } = await api.post("/dev/left-ride-tickets");
    const page = await openConsole({ api, openPage }, `tickets/${id}`);

    await replyToTicket(page, "We are calling you now.");
    await expect(page.getByRole("main")).toContainText("We are calling you now.");
    await captureScreen(page, "console-ticket");

    await page.locator("[data-dialog=close]").click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, "console-ticket-closing");
  });

  test("a ride in progress can be cancelled from its page", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const { rideId } = await api.post("/dev/left-ride-tickets");

    const page = await openConsole({ api, openPage }, `rides/${rideId}`);

    await expect(page.locator("[data-dialog=cancel-ride]")).toBeVisible();
    await captureScreen(page, "console-ride");
  });

  test("a store's page lists its counter staff", async ({ api, openPage, captureScreen }) => {
    const { storeId } = await api.createUser({ roles: ["store"] });
    await api.createUser({ name: "Hadi Nasser", roles: ["counter"], storeId });

    const page = await openConsole({ api, openPage }, `stores/${storeId}`);

    await expect(page.getByRole("main")).toContainText("Hadi Nasser");
    await page.waitForLoadState("networkidle");
    await captureScreen(page, "console-store");
  });

  test("an invalid store is rejected", async ({ api, openPage, captureScreen }) => {
    const page = await openConsole({ api, openPage }, "stores/new");
    await page.locator("#name").fill("Cedar Books");
    await page.locator("#owner_phone").fill("01 345 678");
    await page.locator("#location").fill("48.8566, 2.3522");

    await page.locator("#location").press("Enter");

    await expect(page.getByRole("alert").first()).toBeVisible();
    await page.waitForLoadState("networkidle");
    await captureScreen(page, "console-store-invalid");
  });

  test("a gift's form previews the selected icon", async ({ api, openPage, captureScreen }) => {
    const { storeId } = await api.createUser({ roles: ["store"] });
    const gift = await api.post("/dev/gifts", { storeId, costPoints: 100, stock: 5 });
    const page = await openConsole({ api, openPage }, `gifts/${gift.id}`);

    await page.locator("[name=icon][value=bag]").check();

    await expect(page.locator("#picture-preview .icon-bag")).toBeVisible();
    await captureScreen(page, "console-gift");
  });

  test("suspending a courier opens a ticket for the carried order", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const courier = await createCourier(api, { name: "عبد الرحمن مصطفى الحاج حسن الطرابلسي" });
    await createOrder(await createStoreOwner(api), { state: "picked_up", courier });
    const page = await openConsole({ api, openPage }, `users/${courier.user.id}`);

    await page.locator("[data-dialog=suspend]").click();
    await captureScreen(page, "console-user-suspending");
    await confirmDialog(page);
    await captureScreen(page, "console-user-suspended");

    await page.locator('.notice [href^="/console/tickets/"]').click();
    await expect(page.locator("[data-dialog=cancel-order]")).toBeVisible();
    await captureScreen(page, "console-ticket-order");
  });

  test("a deleted user's page shows no name", async ({ api, openPage, captureScreen }) => {
    const formerMember = await api.createUser({ name: "Salma Barakat" });
    await formerMember.deleteAccount();

    const page = await openConsole({ api, openPage }, `users/${formerMember.user.id}`);

    await expect(page.getByRole("main")).not.toContainText("Salma Barakat");
    await captureScreen(page, "console-user-deleted");
  });

  test("a search without a match shows the empty state", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const page = await openConsole({ api, openPage }, "audit");

    for (const section of ["stores", "users"]) {
      await page.goto(`${api.url}/console/${section}?query=xxxxzzzz`);
      await expect(page.locator(".empty-state")).toBeVisible();
      await captureScreen(page, `console-${section}-empty`);
    }
  });

  test("a list without rows shows the empty state", async ({ api, openPage, captureScreen }) => {
    const page = await openConsole({ api, openPage }, "audit");
    // The inbox reads the urgency of the cursor's ticket, and non-urgent tickets come last.
    const author = await api.createUser();
    const ticket = await author.post("/tickets", { body: "Where is my bag?" });

    for (const [section, time] of Object.entries(END_CURSOR_TIMES)) {
      await page.goto(`${api.url}/console/${section}?cursor=${time}_${ticket.id}`);
      await expect(page.locator(".empty-state")).toBeVisible();
      await captureScreen(page, `console-${section}-empty`);
    }
  });

  test("a form without its CSRF token shows the error page", async ({
    api,
    openPage,
    captureScreen,
  }) => {
    const page = await openConsole({ api, openPage }, "audit");
    await page.locator(".sidebar [name=csrf_token]").evaluate((input) => input.remove());

    await page.locator(".sidebar form button").click();

    await expect(page.locator(".standalone")).toBeVisible();
    await captureScreen(page, "console-error");
  });

  test("an unknown console path shows the 404 page", async ({ api, openPage, captureScreen }) => {
    const page = await openConsole({ api, openPage }, "audit");

    const response = await page.goto(`${api.url}/console/unknown`);

    expect(response.status()).toBe(404);
    await captureScreen(page, "console-not-found");
  });
});
