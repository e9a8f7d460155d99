import { findRow, findText, tapButton } from "../support/controls.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { PICKUP } from "../support/rides.js";

const SEARCHES = {
  en: [
    { query: "Taalabaya junction", expectedName: "Taalabaya" },
    { query: "église", expectedName: "Church" },
    { query: "sanayeh", expectedName: "Sanayeh", distantName: "Annaya" },
  ],
  ar: [
    { query: "مفرق تعلبايا", expectedName: "تعلبايا" },
    { query: "كنائس", expectedName: "كنيسة" },
    { query: "الصنائع", expectedName: "الصنائع", distantName: "عنايا" },
  ],
};

describeEachLanguage(() => {
  test("the search lists the place that is meant", async ({ api, openApp, language, t }) => {
    const page = await openApp(await api.createUser(), { position: PICKUP });
    await tapButton(page, t("booking:plan.placeholders.destination"));

    for (const { query, expectedName, distantName } of SEARCHES[language]) {
      await page.getByRole("textbox", { name: t("destination") }).fill(query);

      await expect(findRow(page, expectedName)).toBeVisible();
      if (distantName) await expect(findText(page, distantName)).toBeHidden();
    }
  });
});
