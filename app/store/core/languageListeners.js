import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api/generated/endpoints";
import { applyLanguage, uploadLanguage } from "./languageThunks";
import { languageSelected } from "./preferencesSlice";

export function registerLanguageListeners(startListening) {
  startListening({
    actionCreator: languageSelected,
    effect: (_action, { dispatch }) => dispatch(applyLanguage()),
  });

  // Each fetched profile repeats an upload that a reload or a lost signal has interrupted.
  startListening({
    matcher: isAnyOf(languageSelected, api.endpoints.getProfile.matchFulfilled),
    effect: (_action, { dispatch }) => dispatch(uploadLanguage()),
  });
}
