/** The checks that every captured screen must pass. */
import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";

export const TEST_LOGIN_PANEL = "[data-testid=test-login-panel]";

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve("axe-core/axe.min.js")), "utf8");
// Screens that the navigator keeps mounted are hidden from a phone's screen reader.
const AXE_EXCLUSIONS = [TEST_LOGIN_PANEL, "#root [aria-hidden=true]"];
// An unresolved i18next key or placeholder, or a missing value.
const UNRESOLVED_TEXT_PATTERN = /^[a-z]\w+(\.[a-z]\w+)+$|{{|\b(undefined|NaN|null)\b|\[object/m;

export async function checkLanguage(page, language) {
  const text = await page.locator("body").innerText();
  expect.soft(text).not.toMatch(UNRESOLVED_TEXT_PATTERN);
  expect.soft(text).not.toMatch(/[٠-٩]/);
  await expect
    .soft(page.locator("[dir]").first())
    .toHaveAttribute("dir", language === "ar" ? "rtl" : "ltr");
  if (language === "ar") expect.soft(text).toMatch(/\p{Script=Arabic}/u);
}

/** Runs in the page. A toast or dialog that is still fading in would fail the contrast check. */
function areOverlaysOpaque() {
  const isOpaque = (element) =>
    !element || (getComputedStyle(element).opacity > 0.99 && isOpaque(element.parentElement));
  const overlays = document.querySelectorAll("[role=alert], [role=dialog]");
  return [...overlays]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .every(isOpaque);
}

/** Runs in the page, where `window.axe` has been injected. */
async function listAxeViolations(context) {
  const { violations } = await window.axe.run(context, {
    runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
    resultTypes: ["violations"],
  });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function checkAccessibility(page, name) {
  // react-native-web gives a modal its role only after it has faded in.
  await expect(page.locator("[aria-modal]:not([role])")).toHaveCount(0);
  await page.waitForFunction(areOverlaysOpaque);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(listAxeViolations, { exclude: AXE_EXCLUSIONS });
  expect.soft(violations, `accessibility of ${name}`).toEqual([]);
}

/** Runs in the page. Lists text that crosses a side of the window, and the app's small controls. */
function listLayoutViolations() {
  const MIN_TARGET_SIZE = 44;
  const isExposed = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true], [data-map-state]");
  const isInHorizontalList = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflow === "auto hidden" ||
      isInHorizontalList(element.parentElement));

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalList(element);
  }

  function isTooSmall(element) {
    return Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE;
  }

  const findElements = (selector) => [...document.querySelectorAll(selector)].filter(isExposed);
  const texts = findElements("body :not(:has(*))").filter((element) => element.textContent.trim());
  const controls = findElements("#root :is([role=button], [role=link], [role=radio], [role=tab])");
  return [
    ...texts.filter(isOverflowing).map((element) => `overflow: ${element.textContent}`),
    ...controls
      .filter(isTooSmall)
      .map((element) => `small touch target: ${element.ariaLabel ?? element.textContent}`),
  ];
}

export async function checkLayout(page, name) {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(listLayoutViolations), {
      message: `layout of ${name}`,
      timeout: 5000,
    })
    .toEqual([]);
}
