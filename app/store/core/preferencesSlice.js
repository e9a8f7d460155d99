import { createSlice } from "@reduxjs/toolkit";
import { getLocales } from "expo-localization";
import { LANGUAGES } from "../../locales/i18n";

function getDeviceLanguage() {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((language) => LANGUAGES.includes(language)) ?? "en";
}

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: () => ({
    language: getDeviceLanguage(),
    theme: "system",
    hasSeenOnboarding: false,
  }),
  reducers: {
    languageSelected(state, { payload: language }) {
      state.language = language;
    },
    themeSelected(state, { payload: theme }) {
      state.theme = theme;
    },
    onboardingFinished(state) {
      state.hasSeenOnboarding = true;
    },
  },
  selectors: {
    selectLanguage: (preferences) => preferences.language,
    selectThemePreference: (preferences) => preferences.theme,
    selectHasSeenOnboarding: (preferences) => preferences.hasSeenOnboarding,
  },
});

export const { languageSelected, themeSelected, onboardingFinished } = preferencesSlice.actions;
export const { selectLanguage, selectThemePreference, selectHasSeenOnboarding } =
  preferencesSlice.selectors;
