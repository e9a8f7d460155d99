// Hermes lacks Intl.PluralRules, without which i18next picks the wrong Arabic plural forms.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import * as ar from "./ar";
import * as en from "./en";

export const LANGUAGES = ["en", "ar"];
export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en }, ar: { ...ar } },
  lng: "en",
  fallbackLng: "en",
  ns: NAMESPACES,
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so values need no HTML escaping.
  interpolation: { escapeValue: false },
});
