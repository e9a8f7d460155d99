// Renders the app's icons from assets/logo.svg, and synthesises the horn of an incoming request.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";
import wavefile from "wavefile";
import { LAUNCH_OPTIONS } from "./chromium.mjs";
import { ROOT_DIRECTORY } from "./commands.mjs";

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, "assets");

// Each style applies to the logo, whose first rectangle is its background.
const HIDE_BACKGROUND = "rect:first-of-type { display: none }";
const ICONS = [
  { fileName: "icon.png", size: 1024, style: "rect:first-of-type { rx: 0 }" },
  { fileName: "adaptive-icon.png", size: 1024, style: `${HIDE_BACKGROUND} svg { scale: 0.66 }` },
  { fileName: "notification-icon.png", size: 96, style: `${HIDE_BACKGROUND} svg { scale: 1.15 }` },
];

const SAMPLE_RATE = 16_000;
const HORN_FREQUENCIES = [415, 523];
const HORN_BEEPS = [
  { start: 0, end: 0.16 },
  { start: 0.24, end: 0.6 },
];
const HORN_PERIOD_SECONDS = 1.6;
// A notification plays its sound once, and iOS rejects a sound of 30 s or more.
const HORN_REPEAT_COUNT = 18;

async function writeIcons() {
  const logo = readFileSync(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const { fileName, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${logo}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

function calculateHornSample(seconds) {
  const beep = HORN_BEEPS.find(({ start, end }) => start <= seconds && seconds < end);
  if (!beep) return 0;
  const envelope = Math.min(1, (seconds - beep.start) / 0.015, (beep.end - seconds) / 0.04);
  const [low, high] = HORN_FREQUENCIES.map((hertz) =>
    Math.tanh(3 * Math.sin(2 * Math.PI * hertz * seconds)),
  );
  return Math.round((low + high) * envelope * 13_000);
}

function writeHorn() {
  const samples = Array.from({ length: SAMPLE_RATE * HORN_PERIOD_SECONDS }, (_, index) =>
    calculateHornSample(index / SAMPLE_RATE),
  );
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, "16", Array(HORN_REPEAT_COUNT).fill(samples).flat());
  writeFileSync(path.join(ASSET_DIRECTORY, "horn.wav"), wave.toBuffer());
}

await writeIcons();
writeHorn();
