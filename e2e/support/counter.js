export function createCounterStaff(api, storeId) {
  return api.createUser({ name: "Hadi Nasser", roles: ["counter"], storeId });
}

/** Holds `code` in front of the simulated camera until the viewfinder gives way to the outcome. */
export async function scanCode(page, code) {
  const camera = page.getByTestId("camera");
  await camera.waitFor();
  await page.evaluate((value) => localStorage.setItem("cameraCode", value), code);
  await camera.waitFor({ state: "detached" });
  await page.evaluate(() => localStorage.removeItem("cameraCode"));
}
