import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createInstance } from "i18next";
import { ROOT_DIRECTORY } from "../../scripts/commands.mjs";

/** Returns i18next's `t` over the app's strings, so that one test runs in both languages. */
export function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, "app/locales", language);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName), "utf8")),
    ]);
  return createInstance().init({
    lng: language,
    defaultNS: "common",
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
}
