import { listUsedKeyPatterns } from "../../dev/testing/translationUsage";
import { i18n, LANGUAGES, NAMESPACES } from "./i18n";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const USER_TEXT_PLACEHOLDER =
  /{{(name|place|pickup|destination|subject|gift|title|store|storeName|note|reply)}}/;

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

function listPlaceholders(language) {
  const placeholders = listStrings(language).flatMap(([key, text]) =>
    Array.from(text.matchAll(/{{\w+}}/g), ([name]) => `${key.replace(PLURAL_SUFFIX, "")} ${name}`),
  );
  return [...new Set(placeholders)].sort();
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

test.each(LANGUAGES)("each %s string with a count has plural forms", (language) => {
  const lacksPluralForm = ([key, text]) => text.includes("{{count}}") && !PLURAL_SUFFIX.test(key);

  expect(listStrings(language).filter(lacksPluralForm)).toEqual([]);
});

test("English and Arabic have the same placeholders", () => {
  expect(listPlaceholders("ar")).toEqual(listPlaceholders("en"));
});

test("Arabic strings use Western digits", () => {
  expect(listStrings("ar").filter(([, text]) => /[٠-٩۰-۹]/.test(text))).toEqual([]);
});

test("Arabic strings contain no English words", () => {
  const containsEnglish = (text) => /[a-z]{3}/.test(text.replace(/{{.*?}}|<.*?>|\$t\(.*?\)/g, ""));

  expect(listStrings("ar").filter(([, text]) => containsEnglish(text))).toEqual([]);
});

test("Arabic strings isolate the direction of users' text", () => {
  const containsBareUserText = (text) =>
    USER_TEXT_PLACEHOLDER.test(text.replace(/\u2068.*?\u2069/g, ""));

  expect(listStrings("ar").filter(([, text]) => containsBareUserText(text))).toEqual([]);
});

describe("the app's source", () => {
  const usedKeyPatterns = listUsedKeyPatterns();
  const keys = listBaseKeys("en");

  test("uses only keys that exist", () => {
    expect(usedKeyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
  });

  test("uses every key that is not an error code", () => {
    const isUsed = (key) => usedKeyPatterns.some((pattern) => pattern.test(key));

    expect(keys.filter((key) => !key.includes(":errors.") && !isUsed(key))).toEqual([]);
  });
});
