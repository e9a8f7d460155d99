/** The simulated displays. The app and the link pages read `insets` as their safe area. */
export const DISPLAYS = {
  "360x640": { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  "390x844": { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  // A small Android phone with three-button navigation.
  "large-text": {
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 48 },
    textScale: 1.3,
  },
  desktop: { viewport: { width: 1440, height: 900 }, insets: {} },
};

export async function emulateDisplay(page, { viewport, insets, textScale = "" }) {
  await page.setViewportSize(viewport);
  // react-native-safe-area-context measures the window again only when an inset changes.
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.evaluate(
    (value) => document.documentElement.style.setProperty("--text-scale", value),
    textScale,
  );
}
