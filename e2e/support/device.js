/** Controls of the simulated phone behind a page that `openApp` returned. */
import { expect } from "@playwright/test";

function storeSetting(page, name, value) {
  return page.evaluate((entry) => localStorage.setItem(...entry), [name, value]);
}

export function setPosition(page, position) {
  return storeSetting(page, "position", JSON.stringify(position));
}

/** Without a signal, the app receives no position. */
export function setGpsSignal(page, hasSignal) {
  return storeSetting(page, "gpsSignal", hasSignal ? "available" : "none");
}

/** Sets what the location permission's prompt, or its next check, resolves to. */
export function setLocationPermission(page, permission) {
  return storeSetting(page, "locationPermission", permission);
}

/** Sets what the camera permission's prompt, or its next check, resolves to. */
export function setCameraPermission(page, permission) {
  return storeSetting(page, "cameraPermission", permission);
}

/** Taps the notification of a push message that carries `data`. */
export function tapNotification(page, data) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent("notificationTap", { detail })),
    data,
  );
}

/** Resolves to everything that the simulated phone has stored, as one string. */
export function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Fails the requests that match `pattern`, until `page.unroute(pattern)`. */
export function blockRequests(page, pattern) {
  return page.route(pattern, (route) => route.abort());
}

/** Runs in the page. On a slow machine, the app's 10 s timeout would end a loading state early. */
function disableRequestTimeout() {
  Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} });
}

/** Leaves the requests that match `pattern` pending. Resolves to a function that blocks them. */
export async function holdRequests(page, pattern) {
  await page.addInitScript(disableRequestTimeout);
  await page.evaluate(disableRequestTimeout);
  const pendingRoutes = [];
  await page.route(pattern, (route) => pendingRoutes.push(route));
  return async () => {
    await blockRequests(page, pattern);
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}

export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}

/** Cold-starts the app with its stored data. As on a phone, the bundle loads offline. */
export async function restartApp(page) {
  // Chromium treats an intercepted document as a public site, which needs this to reach loopback.
  await page.context().grantPermissions(["local-network-access"]);
  const bundlePattern = `${new URL(page.url()).origin}/**`;
  await page.route(bundlePattern, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

/** Goes offline and cold-starts the app, once it has stored each of `expectedTexts`. */
export async function restartOffline(page, expectedTexts) {
  for (const text of expectedTexts) await expect.poll(() => readStorage(page)).toContain(text);
  await setOffline(page, true);
  await restartApp(page);
}

/** Resolves to the last value that the app handed to `dialer`, `maps`, `share` or `settings`. */
export async function readHandoff(page, target) {
  const handle = await page.waitForFunction(
    (expectedTarget) => window.handoffs?.findLast((handoff) => handoff.target === expectedTarget),
    target,
  );
  return (await handle.jsonValue()).value;
}
