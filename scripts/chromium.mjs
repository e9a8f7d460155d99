import which from "which";

// The headless shell builds no browser window, which saves about 1 s of CPU time for each page.
export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  which.sync("chromium-headless-shell", { nothrow: true }) ??
  which.sync("chromium", { nothrow: true }) ??
  "chromium";

const DISABLED_FEATURES = [
  // These start extra renderer processes for each browser context.
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Playwright disables these too, but Chromium reads only the last --disable-features switch.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
];

/** Playwright's launch options. */
export const LAUNCH_OPTIONS = {
  executablePath: CHROMIUM_PATH,
  args: [
    // MapLibre needs WebGL, which SwiftShader provides without a GPU.
    "--enable-unsafe-swiftshader",
    "--disable-gpu-compositing",
    // A page closes before V8's optimizing compilers repay their CPU time.
    "--js-flags=--no-maglev --no-turbofan",
    `--disable-features=${DISABLED_FEATURES.join(",")}`,
  ],
};
