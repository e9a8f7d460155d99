import { i18n, LANGUAGES, NAMESPACES } from "./i18n";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listStrings(language) {
  return NAMESPACES.flatMap((namespace) =>
    flattenStrings(i18n.getResourceBundle(language, namespace), `${namespace}:`),
  );
}

function listKeys(language) {
  return listStrings(language).map(([key]) => key);
}

function listBaseKeys(language) {
  return [...new Set(listKeys(language).map((key) => key.replace(PLURAL_SUFFIX, "")))].sort();
}

test("English and Arabic have the same keys", () => {
  expect(listBaseKeys("ar")).toEqual(listBaseKeys("en"));
});

test.each(LANGUAGES)("each plural string has every form of %s", (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const pluralKeys = listKeys(language).filter((key) => PLURAL_SUFFIX.test(key));

  const expectedKeys = pluralKeys.flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );

  expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
});

test("Arabic strings use Western digits", () => {
  expect(listStrings("ar").filter(([, text]) => /[٠-٩۰-۹]/.test(text))).toEqual([]);
});

test("Arabic strings contain no English words", () => {
  const containsEnglish = (text) => /[a-z]{3}/.test(text.replace(/{{.*?}}|<.*?>|\$t\(.*?\)/g, ""));

  expect(listStrings("ar").filter(([, text]) => containsEnglish(text))).toEqual([]);
});
