import path from "node:path";
import { expect } from "@playwright/test";
import { DISPLAYS, emulateDisplay } from "./displays.js";
import {
  checkAccessibility,
  checkLanguage,
  checkLayout,
  TEST_LOGIN_PANEL,
} from "./screenChecks.js";

// scripts/screenshots.mjs sets both.
export const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const PHONE_DISPLAY_NAMES = process.env.SCREENSHOT_DISPLAYS?.split(",") ?? ["360x640", "390x844"];
// A resized sheet has no event for the end of its animation.
const LAYOUT_DELAY_MS = 500;

/** The name of the display that each page was last captured on. */
const currentDisplayNames = new WeakMap();

export async function selectDisplay(page, displayName) {
  const display = DISPLAYS[displayName];
  const isResized = page.viewportSize().width !== display.viewport.width;
  if (currentDisplayNames.get(page) === displayName && !isResized) return;
  // Only the app has the panel, and the server's pages forbid inline styles.
  if (await page.locator("#root").count()) {
    await page.addStyleTag({ content: `${TEST_LOGIN_PANEL} { display: none !important }` });
  }
  await emulateDisplay(page, display);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  currentDisplayNames.set(page, displayName);
  // A reload discards the style tag and the text scale.
  page.once("load", () => currentDisplayNames.delete(page));
}

/** Starts with the page's current display, which saves one resize for each capture. */
function listPhoneDisplayNames(page) {
  const firstName = currentDisplayNames.get(page) ?? PHONE_DISPLAY_NAMES[0];
  return [firstName, ...PHONE_DISPLAY_NAMES.filter((name) => name !== firstName)];
}

function isSchemeDark(page) {
  return page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
}

async function toggleColorScheme(page) {
  await page.emulateMedia({ colorScheme: (await isSchemeDark(page)) ? "light" : "dark" });
  // The first frame dispatches the media query's change event, and the second has the new theme.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshot(page, name, language, displayName) {
  const variant = (await isSchemeDark(page)) ? `${language}-dark` : language;
  await expect(page.locator("[data-map-state=drawing]:visible")).toHaveCount(0);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${variant}-${displayName}`, `${name}.png`),
  });
}

/** Saves both themes on each display, and leaves the page in its original colour scheme. */
async function savePhoneScreenshots(page, name, language) {
  const wasDark = await isSchemeDark(page);
  for (const displayName of listPhoneDisplayNames(page)) {
    await selectDisplay(page, displayName);
    await saveScreenshot(page, name, language, displayName);
    await toggleColorScheme(page);
    await saveScreenshot(page, name, language, displayName);
    await checkLayout(page, `${name} at ${displayName}`);
  }
  if ((await isSchemeDark(page)) !== wasDark) await toggleColorScheme(page);
}

/** Checks the current screen. Under `npm run screenshots` it also saves it. */
export async function captureScreen(page, name, language) {
  await checkLanguage(page, language);
  await checkAccessibility(page, name);
  await checkLayout(page, name);

  if (!SCREENSHOT_DIRECTORY) return;
  const isDesktop = page.viewportSize().width === DISPLAYS.desktop.viewport.width;
  if (isDesktop) await saveScreenshot(page, name, language, "desktop");
  else await savePhoneScreenshots(page, name, language);
}
