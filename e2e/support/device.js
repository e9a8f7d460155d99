/** Controls of the simulated phone behind a page that `openApp` returned. */

export function findButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function tapButton(page, name) {
  return findButton(page, name).click();
}

/** Finds text on the current screen, and not on the screens that the navigator keeps mounted. */
export function findText(page, text) {
  return page
    .getByText(text)
    .and(page.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });
}

/** Taps a button of the topmost dialog or modal sheet. */
export function tapDialogButton(page, name) {
  return tapButton(page.getByRole("dialog").last(), name);
}

export async function openMenuEntry(page, t, titleKey) {
  await tapButton(page, t("actions.openMenu"));
  await tapButton(page.getByRole("navigation"), t(titleKey));
}

export function setPosition(page, position) {
  return page.evaluate((json) => localStorage.setItem("position", json), JSON.stringify(position));
}

export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}

/** Cold-starts the app with its stored data. A phone holds its bundle, so this works offline. */
export async function restartApp(page) {
  // Chromium treats an intercepted document as a public site, which needs this to reach loopback.
  await page.context().grantPermissions(["local-network-access"]);
  const bundlePattern = `${new URL(page.url()).origin}/**`;
  await page.route(bundlePattern, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

/** Resolves to the last value that the app handed to `dialer`, `maps`, `share` or `settings`. */
export async function readHandoff(page, target) {
  const handle = await page.waitForFunction(
    (expectedTarget) => window.handoffs?.findLast((handoff) => handoff.target === expectedTarget),
    target,
  );
  return (await handle.jsonValue()).value;
}
