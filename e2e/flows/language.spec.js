import { findButton, openMenuEntry, selectTab, tapButton } from "../support/controls.js";
import { restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { createTranslator } from "../support/translations.js";

// e2e/screens checks the Arabic version of the screens that these lead to.
const MENU_TITLE_KEYS = [
  "booking:drawerTitle",
  "driver:drawerTitle",
  "ride:history.title",
  "rewards:drawerTitle",
  "orders:drawerTitle",
  "counter:title",
  "help:title",
  "settings:title",
];

const translateToArabic = await createTranslator("ar");

async function switchToArabic({ api, openApp, t }) {
  const client = await api.createUser({ name: "مايا خوري", roles: ["driver", "store", "counter"] });
  const page = await openApp(client);
  await tapButton(page, t("actions.openMenu"));
  await selectTab(page, "عربي");
  await tapButton(page.getByRole("navigation"), translateToArabic("settings:title"));
  return { client, page };
}

test("acceptance check 12: switching to Arabic mirrors and translates each screen", async ({
  api,
  openApp,
  t,
}) => {
  const { page } = await switchToArabic({ api, openApp, t });
  const menuButton = findButton(page, translateToArabic("actions.openMenu"));
  const sosButton = findButton(page, translateToArabic("sos"));

  for (const titleKey of MENU_TITLE_KEYS) {
    await openMenuEntry(page, translateToArabic, titleKey);
    await expect(page.getByRole("navigation")).toBeHidden();

    await expect(page.getByRole("heading", { name: /[a-z]{3}/ })).toHaveCount(0);
    expect((await menuButton.boundingBox()).x).toBeGreaterThan((await sosButton.boundingBox()).x);
  }
});

test("the chosen language reaches the account", async ({ api, openApp, t }) => {
  const { client } = await switchToArabic({ api, openApp, t });

  await expect.poll(async () => (await client.get("/me")).locale).toBe("ar");
});

test("the chosen language persists across a restart", async ({ api, openApp, t }) => {
  const { page } = await switchToArabic({ api, openApp, t });

  await restartApp(page);

  await expect(findButton(page, translateToArabic("actions.openMenu"))).toBeVisible();
});
