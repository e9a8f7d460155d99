import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

export const PHONE_VIEWPORTS = {
  "360x640": { width: 360, height: 640 },
  "390x844": { width: 390, height: 844 },
};
export const DESKTOP_VIEWPORTS = { desktop: { width: 1440, height: 900 } };

const TEST_LOGIN_PANEL = "[data-testid=test-login-panel]";
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
// Only for saved images: a resized sheet has no event for the end of its animation.
const LAYOUT_DELAY_MS = 500;
// An unresolved i18next key or placeholder, or a missing value.
const BROKEN_TEXT = /^[a-z]\w+(\.[a-z]\w+)+$|{{|\b(undefined|NaN|null)\b|\[object/m;

async function checkLanguage(page, language) {
  const text = await page.locator("body").innerText();
  expect.soft(text).not.toMatch(BROKEN_TEXT);
  expect.soft(text).not.toMatch(/[٠-٩]/);
  await expect
    .soft(page.locator("[dir]").first())
    .toHaveAttribute("dir", language === "ar" ? "rtl" : "ltr");
  if (language === "ar") expect.soft(text).toMatch(/\p{Script=Arabic}/u);
}

/** A toast or dialog that is still fading in would fail the contrast check. */
function areOverlaysOpaque() {
  const isOpaque = (element) =>
    !element || (getComputedStyle(element).opacity > 0.99 && isOpaque(element.parentElement));
  const overlays = document.querySelectorAll("[role=alert], [role=dialog]");
  return [...overlays]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .every(isOpaque);
}

async function checkAccessibility(page, name) {
  // react-native-web gives a modal its role only after it has faded in.
  await expect(page.locator("[aria-modal]:not([role])")).toHaveCount(0);
  await page.waitForFunction(areOverlaysOpaque);
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .exclude(TEST_LOGIN_PANEL)
    // Screens that the navigator keeps mounted are hidden from a phone's screen reader.
    .exclude("#root [aria-hidden=true]")
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

async function saveScreenshot(page, viewport, imagePath) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(page.locator("[data-map-state=drawing]:visible")).toHaveCount(0);
  await page.screenshot({
    path: imagePath,
    style: `${TEST_LOGIN_PANEL} { display: none !important }`,
  });
}

/**
 * Checks the current screen's language, direction and accessibility. Under `npm run screenshots`
 * it also saves the screen at each size.
 */
export async function captureScreen(page, name, language) {
  await checkLanguage(page, language);
  await checkAccessibility(page, name);

  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  const isDesktop = page.viewportSize().width === DESKTOP_VIEWPORTS.desktop.width;
  for (const [size, viewport] of Object.entries(isDesktop ? DESKTOP_VIEWPORTS : PHONE_VIEWPORTS)) {
    await saveScreenshot(
      page,
      viewport,
      path.join(directory, `${language}-${size}`, `${name}.png`),
    );
  }
}
