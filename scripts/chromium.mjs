import which from "which";

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true }) ?? "chromium";

/** Playwright's launch options. MapLibre needs WebGL, which SwiftShader provides without a GPU. */
export const LAUNCH_OPTIONS = {
  executablePath: CHROMIUM_PATH,
  args: ["--enable-unsafe-swiftshader", "--disable-gpu-compositing"],
};
