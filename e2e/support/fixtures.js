import { expect, test as baseTest } from "@playwright/test";
import { ApiClient } from "./ApiClient.js";
import { captureScreen, SCREENSHOT_DIRECTORY } from "./captureScreen.js";
import { findButton, findText, waitUntilTappable } from "./controls.js";
import { holdRequests } from "./device.js";
import { DISPLAYS } from "./displays.js";
import { startApiServer, startPreviewServer } from "./servers.js";
import { createTranslator } from "./translations.js";

const BROWSER_LOCALES = { en: "en-GB", ar: "ar-LB" };
// One theme for each language covers both themes without running a test twice.
const COLOR_SCHEMES = { en: "light", ar: "dark" };
// Long enough for an earlier test's drivers, offers and delivery searches to expire.
const ISOLATION_SECONDS = 21 * 60;

function buildStorageState(origin, values) {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return { origins: [{ origin, localStorage: entries.map(([name, value]) => ({ name, value })) }] };
}

function defineServerFixture(startServer) {
  async function provideUrl({}, use) {
    const server = await startServer();
    await use(server.url);
    await server.stop();
  }
  return [provideUrl, { scope: "worker", timeout: 180_000 }];
}

export const test = baseTest.extend({
  language: ["en", { option: true }],
  apiUrl: defineServerFixture(startApiServer),
  previewUrl: defineServerFixture(startPreviewServer),

  t: async ({ language }, use) => use(await createTranslator(language)),

  /** An anonymous ApiClient. */
  api: async ({ apiUrl }, use) => {
    const api = new ApiClient(apiUrl);
    await api.advanceClock(ISOLATION_SECONDS);
    // An earlier test's assigned order now replaces its silent courier, and that search must expire.
    await api.runPeriodicTasks();
    await api.advanceClock(ISOLATION_SECONDS);
    await use(api);
  },

  /** Opens a blank page in a new browser context. An uncaught exception fails the test. */
  openPage: async ({ browser, language }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async ({ isDesktop, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        locale: BROWSER_LOCALES[language],
        viewport: DISPLAYS[isDesktop ? "desktop" : "390x844"].viewport,
        colorScheme: COLOR_SCHEMES[language],
        reducedMotion: "reduce",
        ...contextOptions,
      });
      contexts.push(context);
      context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** Opens the app on a new phone: signed in as `client`'s user, or freshly installed. */
  openApp: async ({ openPage, api, previewUrl }, use) => {
    await use(async (client, { position, locationPermission = "granted", beforeStart } = {}) => {
      const storageState = buildStorageState(previewUrl, {
        apiUrl: api.url,
        sessionToken: client?.token,
        position: JSON.stringify(position),
        locationPermission,
        // Software WebGL is slow. The link pages' and the console's tests still draw the tiles.
        basemap: SCREENSHOT_DIRECTORY ? "visible" : "hidden",
      });
      const page = await openPage({ storageState });
      await beforeStart?.(page);
      await page.goto(previewUrl);
      return page;
    });
  },

  captureScreen: async ({ language }, use) =>
    use((page, name) => captureScreen(page, name, language)),

  /** Like `captureScreen`, once the screen shows the translation of `key`. */
  captureWithText: async ({ language, t }, use) =>
    use(async (page, name, key, values) => {
      await expect(findText(page, t(key, values)).first()).toBeVisible();
      await captureScreen(page, name, language);
    }),

  /** Captures the failed and loading states of a screen whose `pattern` is blocked, then loads it. */
  captureLoadStates: async ({ language, t }, use) =>
    use(async (page, name, pattern) => {
      const retryButton = findButton(page, t("actions.retry"));
      await waitUntilTappable(retryButton);
      await captureScreen(page, `${name}-load-failed`, language);

      const failRequests = await holdRequests(page, pattern);
      await retryButton.click();
      await expect(page.getByRole("progressbar", { name: t("loading") })).toBeVisible();
      await captureScreen(page, `${name}-loading`, language);

      await failRequests();
      await retryButton.waitFor();
      await page.unroute(pattern);
      await retryButton.click();
    }),
});

/** Declares the tests of `declareTests` once for each language, tagged `@en` and `@ar`. */
export function describeEachLanguage(declareTests) {
  for (const language of Object.keys(BROWSER_LOCALES)) {
    test.describe(`@${language}`, () => {
      test.use({ language });
      declareTests();
    });
  }
}

export { expect };
