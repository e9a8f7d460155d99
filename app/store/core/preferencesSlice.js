import { createSlice } from "@reduxjs/toolkit";
import { getLocales } from "expo-localization";
import { LANGUAGES } from "../../locales/i18n";

function getDeviceLanguage() {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((language) => LANGUAGES.includes(language)) ?? "en";
}

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: () => ({ language: getDeviceLanguage(), hasSeenOnboarding: false }),
  reducers: {
    languageSelected(state, { payload: language }) {
      state.language = language;
    },
    onboardingFinished(state) {
      state.hasSeenOnboarding = true;
    },
  },
  selectors: {
    selectLanguage: (preferences) => preferences.language,
    selectHasSeenOnboarding: (preferences) => preferences.hasSeenOnboarding,
  },
});

export const { languageSelected, onboardingFinished } = preferencesSlice.actions;
export const { selectLanguage, selectHasSeenOnboarding } = preferencesSlice.selectors;
