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

async function saveScreenshot(page, name, language, displayName) {
  await emulateDisplay(page, DISPLAYS[displayName]);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(page.locator("[data-map-state=drawing]:visible")).toHaveCount(0);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${language}-${displayName}`, `${name}.png`),
    style: `${TEST_LOGIN_PANEL} { display: none !important }`,
  });
  await checkLayout(page, `${name} at ${displayName}`);
}

/** Checks the current screen. Under `npm run screenshots` it also saves it for each display. */
export async function captureScreen(page, name, language) {
  await checkLanguage(page, language);
  await checkAccessibility(page, name);
  await checkLayout(page, name);

  if (!SCREENSHOT_DIRECTORY) return;
  const isDesktop = page.viewportSize().width === DISPLAYS.desktop.viewport.width;
  for (const displayName of isDesktop ? ["desktop"] : PHONE_DISPLAY_NAMES) {
    await saveScreenshot(page, name, language, displayName);
  }
}
