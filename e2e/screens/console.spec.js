import {
  confirmDialog,
  openConsole,
  replyToTicket,
  requestConsoleCode,
  submitConsoleCode,
} from "../support/console.js";
import { createCourier, createOrder, createStoreOwner } from "../support/deliveries.js";
import { describeEachLanguage, test } from "../support/fixtures.js";
import { generatePhone } from "../support/signIn.js";

// The console's strings are in the server's catalogue, so these tests find controls by selector.

const FUTURE_TIME = "99990101000000000000";
const PAST_TIME = "19700101000000000000";
// No row follows a cursor at these times, so the list is empty whatever other tests have added.
const END_CURSOR_TIMES = {
  applications: FUTURE_TIME,
  tickets: FUTURE_TIME,
  rides: FUTURE_TIME,
  gifts: PAST_TIME,
  audit: PAST_TIME,
};

describeEachLanguage(() => {
  test("console sign-in screens", async ({ api, openPage, captureScreen }) => {
    const page = await openPage({ isDesktop: true });
    await page.goto(`${api.url}/console`);
    await captureScreen(page, "console-sign-in");

    await requestConsoleCode(page, generatePhone());
    await submitConsoleCode(page, "12345");
    await page.getByRole("alert").waitFor();
    await captureScreen(page, "console-sign-in-wrong-code");
  });

  test("console application screens", async ({ api, openPage, captureScreen }) => {
    const applicant = await api.createUser({ name: "Walid Karam" });
    const { id } = await api.post("/dev/applications", {
      userId: applicant.user.id,
      fullName: "Walid Elias Karam",
      town: "Jbeil",
    });
    const page = await openConsole({ api, openPage }, `applications/${id}`);
    await captureScreen(page, "console-application");

    await page.locator("[name=town-is_flagged]").check();
    await page.locator("[name=town-note]").fill("Which village?");
    await captureScreen(page, "console-application-flagging");

    await page.locator(".request-changes").click();
    await page.getByRole("status").waitFor();
    await page.goto(`${api.url}/console/applications/${id}?state=needs_changes`);
    await captureScreen(page, "console-application-flagged");

    await applicant.sendRequest("PATCH", `/applications/${id}`, { town: "Amchit" });
    await applicant.post(`/applications/${id}/submit`);
    await page.goto(`${api.url}/console/applications/${id}`);
    await captureScreen(page, "console-application-corrected");

    await page.locator("[data-dialog=reject]").click();
    await page.locator("#note").fill("The licence has expired.");
    await captureScreen(page, "console-application-rejecting");

    await confirmDialog(page);
    await page.goto(`${api.url}/console/audit`);
    await captureScreen(page, "console-audit-log");
  });

  test("console ticket and ride screens", async ({ api, openPage, captureScreen }) => {
    const { id, rideId } = await api.post("/dev/left-ride-tickets");
    const page = await openConsole({ api, openPage }, `tickets/${id}`);
    await replyToTicket(page, "We are calling you now.");
    await captureScreen(page, "console-ticket");

    await page.locator("[data-dialog=close]").click();
    await captureScreen(page, "console-ticket-closing");

    await page.goto(`${api.url}/console/rides/${rideId}`);
    await captureScreen(page, "console-ride");
  });

  test("console store and gift screens", async ({ api, openPage, captureScreen }) => {
    const { storeId } = await api.createUser({ roles: ["store"] });
    await api.createUser({ name: "Hadi Nasser", roles: ["counter"], storeId });
    const page = await openConsole({ api, openPage }, `stores/${storeId}`);
    await page.waitForLoadState("networkidle");
    await captureScreen(page, "console-store");

    await page.goto(`${api.url}/console/stores/new`);
    await page.locator("#name").fill("Cedar Books");
    await page.locator("#owner_phone").fill("01 345 678");
    await page.locator("#location").fill("48.8566, 2.3522");
    await page.locator("#location").press("Enter");
    await page.getByRole("alert").first().waitFor();
    await page.waitForLoadState("networkidle");
    await captureScreen(page, "console-store-refused");

    page.on("dialog", (dialog) => dialog.accept());
    await page.goto(`${api.url}/console/stores?query=nothing`);
    await captureScreen(page, "console-stores-empty");

    const gift = await api.post("/dev/gifts", { storeId, costPoints: 100, stock: 5 });
    await page.goto(`${api.url}/console/gifts/${gift.id}`);
    await page.locator("[name=icon][value=bag]").check();
    await page.locator("#picture-preview .icon-bag").waitFor();
    await captureScreen(page, "console-gift");
  });

  test("console user screens", async ({ api, openPage, captureScreen }) => {
    const courier = await createCourier(api, { name: "عبد الرحمن مصطفى الحاج حسن الطرابلسي" });
    await createOrder(await createStoreOwner(api), { state: "picked_up", courier });
    const page = await openConsole({ api, openPage }, `users/${courier.user.id}`);
    await page.locator("[data-dialog=suspend]").click();
    await captureScreen(page, "console-user-suspending");

    await confirmDialog(page);
    await captureScreen(page, "console-user-suspended");

    await page.goto(`${api.url}/console/tickets`);
    await page.locator(".list-item", { hasText: courier.user.name }).last().click();
    await page.waitForURL("**/tickets/*");
    await page.locator("[data-dialog=cancel-order]").waitFor();
    await captureScreen(page, "console-ticket-order");

    const formerMember = await api.createUser();
    await formerMember.deleteAccount();
    await page.goto(`${api.url}/console/users/${formerMember.user.id}`);
    await captureScreen(page, "console-user-deleted");

    await page.goto(`${api.url}/console/users?query=nobody`);
    await captureScreen(page, "console-users-empty");
  });

  test("console empty and error screens", async ({ api, openPage, captureScreen }) => {
    const page = await openConsole({ api, openPage }, "audit");
    // The inbox reads the urgency of the cursor's ticket, and non-urgent tickets come last.
    const author = await api.createUser();
    const ticket = await author.post("/tickets", { body: "Where is my bag?" });
    for (const [section, time] of Object.entries(END_CURSOR_TIMES)) {
      await page.goto(`${api.url}/console/${section}?cursor=${time}_${ticket.id}`);
      await page.locator(".empty-state").waitFor();
      await captureScreen(page, `console-${section}-empty`);
    }

    await page.locator("[name=csrf_token]").evaluate((input) => input.remove());
    await page.locator(".sidebar button").click();
    await page.locator(".standalone").waitFor();
    await captureScreen(page, "console-error");

    await page.goto(`${api.url}/console/unknown`);
    await captureScreen(page, "console-not-found");
  });
});
