import { expect } from "@playwright/test";

/** Opens an order's link. With a `position`, the browser grants geolocation and reports it. */
export async function openDeliveryPage(
  { api, openPage },
  order,
  { position, beforeLoad, ...options } = {},
) {
  const page = await openPage({
    geolocation: position && {
      latitude: position.lat,
      longitude: position.lng,
      accuracy: position.accuracy,
    },
    permissions: position ? ["geolocation"] : [],
    ...options,
  });
  await beforeLoad?.(page);
  await page.goto(`${api.url}/d/${order.linkToken}`);
  return page;
}

export async function createShareUrl({ rider, ride }) {
  const { url } = await rider.post(`/rides/${ride.id}/share`);
  return rider.url + new URL(url).pathname;
}

export function waitForMap(page) {
  return expect(page.locator("[data-map-state=idle]")).toBeVisible();
}

export function waitForPanelState(page, state) {
  return expect(page.locator("#panel")).toHaveAttribute("data-state", state);
}

/** Makes the page poll at once, as it does when its tab becomes visible. */
export function triggerPoll(page) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

export async function pollUntilState(page, state) {
  await triggerPoll(page);
  await waitForPanelState(page, state);
}

export function disableWebGl(page) {
  return page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
}
