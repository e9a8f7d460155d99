import { tapButton, tapDialogButton } from "./controls.js";
import { readSignInCode } from "./signIn.js";

/** Submits the phone number on the console's sign-in page, in either language. */
export async function requestConsoleCode(page, phone) {
  await page.locator("#phone").fill(phone);
  await page.locator("#phone").press("Enter");
  await page.locator("#code").waitFor();
}

export async function submitConsoleCode(page, code) {
  await page.locator("#code").fill(code);
  await page.locator("#code").press("Enter");
}

/** Signs a new reviewer in on the sign-in page that `page` shows. */
export async function signInReviewer(api, page) {
  const { user } = await api.createUser({ name: "Lara Aoun", roles: ["reviewer"] });
  await requestConsoleCode(page, user.phone);
  await submitConsoleCode(page, await readSignInCode(api, user.phone));
}

/** Opens `/console/<path>` at desktop size, signed in as a new reviewer. */
export async function openConsole({ api, openPage }, path) {
  const url = `${api.url}/console/${path}`;
  const page = await openPage({ isDesktop: true });
  await page.goto(url);
  await signInReviewer(api, page);
  await page.waitForURL(url);
  return page;
}

/** Clicks the button `name`, and then the button of the same name in the dialog that it opens. */
export async function confirmAction(page, name) {
  await page.waitForLoadState(); // The page's script opens the dialog.
  await tapButton(page, name);
  await tapDialogButton(page, name);
}

export async function approveApplication(page) {
  await page.waitForLoadState();
  await tapButton(page, "Approve");
  await page.getByLabel("Licence expiry date").fill("2099-01-31");
  await tapDialogButton(page, "Approve");
}

/** Waits for the next page's scripts too, which run after its notice of success has appeared. */
export async function submitForm(page, button) {
  const loadPromise = page.waitForEvent("load");
  await button.click();
  await loadPromise;
  await page.getByRole("status").waitFor();
}

/** Confirms the open dialog in either language. */
export function confirmDialog(page) {
  return submitForm(page, page.getByRole("dialog").getByRole("button").last());
}

/** Flags one field or photo of the open application by its English label, and sends it back. */
export async function requestChange(page, itemLabel, note) {
  const item = page.getByRole("group", { name: itemLabel });
  await item.getByLabel("Flag").check();
  await page.keyboard.insertText(note); // Flagging focuses the note.
  await submitForm(page, page.getByRole("button", { name: "Request changes" }));
}

/** Replies to the ticket that `consolePage` shows, in either language. */
export async function replyToTicket(consolePage, reply) {
  await consolePage.locator("textarea").fill(reply);
  await submitForm(consolePage, consolePage.locator("[form=answer]:visible"));
}

export async function closeTicket(consolePage) {
  await consolePage.waitForLoadState();
  await consolePage.locator("[data-dialog=close]").click();
  await confirmDialog(consolePage);
}
