// Captures every screen into screenshots/, and joins the images into contact sheets.
// `--large-text` selects that display. Other arguments go to Playwright, such as `screens/auth`.
import { mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./chromium.mjs";
import { ROOT_DIRECTORY, runCommand } from "./commands.mjs";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, "sheets");
const ROW_COUNT = 2;
const LARGE_TEXT_FLAG = "--large-text";

function renderFigure(imagePath) {
  const imageUrl = `data:image/png;base64,${readFileSync(imagePath, "base64")}`;
  return `<div><img src="${imageUrl}" style="width: 100%; border-radius: 12px">${path.parse(imagePath).name}</div>`;
}

/** `variant` is a directory of one language, theme and size, such as `ar-dark-360x640`. */
async function writeContactSheets(page, variant) {
  const directory = path.join(OUTPUT_DIRECTORY, variant);
  const figures = readdirSync(directory).map((name) => renderFigure(path.join(directory, name)));
  const columnCount = variant.endsWith("desktop") ? 2 : 6;
  for (let sheetNumber = 1; figures.length > 0; sheetNumber += 1) {
    await page.setContent(`
      <body style="display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 10px;
        background: lightgrey; font: 13px sans-serif; text-align: center">
        ${figures.splice(0, columnCount * ROW_COUNT).join("")}
      </body>`);
    const sheetPath = path.join(SHEET_DIRECTORY, `${variant}-${sheetNumber}.png`);
    await page.screenshot({ path: sheetPath, fullPage: true });
  }
}

const playwrightArguments = process.argv
  .slice(2)
  .filter((value) => value !== LARGE_TEXT_FLAG)
  .map((value) => JSON.stringify(value));
const displays = process.argv.includes(LARGE_TEXT_FLAG) ? "large-text" : undefined;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
runCommand(`npm run test:e2e -- ${playwrightArguments.join(" ") || "e2e/screens"}`, {
  env: { SCREENSHOT_DIRECTORY: OUTPUT_DIRECTORY, SCREENSHOT_DISPLAYS: displays },
});

const variants = readdirSync(OUTPUT_DIRECTORY);
mkdirSync(SHEET_DIRECTORY);
const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await browser.newPage({ viewport: { width: 1800, height: 300 } });
for (const variant of variants) await writeContactSheets(page, variant);
await browser.close();
console.log(`Contact sheets: ${SHEET_DIRECTORY}`);
