import { openConsole } from "../support/console.js";
import { expect, test } from "../support/fixtures.js";
import { createDriver, PICKUP } from "../support/rides.js";

/** Opens the live map with a marker of one free driver at each longitude offset from PICKUP. */
async function openLiveMap({ api, openPage }, lngOffsets) {
  const { user } = await createDriver(api);
  const markers = lngOffsets.map((offset) => [user.id, "free", PICKUP.lat, PICKUP.lng + offset]);
  const page = await openConsole({ api, openPage }, "audit");
  await page.route("**/map/markers", (route) => route.fulfill({ json: { markers } }));
  await page.goto(`${api.url}/console/map`);
  await page.locator("[data-map-state=idle]").waitFor();
  return page;
}

test("clicking a marker opens its driver", async ({ api, openPage }) => {
  const page = await openLiveMap({ api, openPage }, [0]);

  await page.getByRole("region", { name: "Map" }).click();

  await expect(page.getByRole("region", { name: "Details" })).toContainText("View driver");
  await expect(page.locator(".vehicle-marker")).toBeVisible();
});

test("clicking a cluster of 5,000 drivers moves the camera", async ({ api, openPage }) => {
  const page = await openLiveMap({ api, openPage }, [-0.3, ...Array(5000).fill(0), 0.3]);

  await page.getByRole("region", { name: "Map" }).click();

  await expect(page.getByRole("button", { name: "Recentre the map" })).toBeVisible();
});
