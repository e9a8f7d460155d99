export function createCounterStaff(api, storeId) {
  return api.createUser({ name: "Hadi Nasser", roles: ["counter"], storeId });
}

export function setCameraCode(page, code) {
  return page.evaluate((value) => localStorage.setItem("cameraCode", value), code);
}

/** Makes the simulated camera report `code` until the outcome replaces the viewfinder. */
export async function scanCode(page, code) {
  const camera = page.getByTestId("camera");
  await camera.waitFor();
  await setCameraCode(page, code);
  await camera.waitFor({ state: "detached" });
  await page.evaluate(() => localStorage.removeItem("cameraCode"));
}
