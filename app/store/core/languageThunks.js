import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { sendMutation } from "../requests";
import { languageSelected, selectLanguage } from "./preferencesSlice";
import { selectUser } from "./sessionSlice";

/** Switches the texts and the layout direction to the selected language. */
export function applyLanguage() {
  return async (_dispatch, getState, { services, flushStorage }) => {
    await i18n.changeLanguage(selectLanguage(getState()));
    // applyDirection reloads the app when the direction changes, so store the language first.
    await flushStorage();
    await services.layoutDirection.applyDirection(i18n.dir());
  };
}

/** The server writes push messages in the account's locale, so it follows the app's language. */
export function uploadLanguage() {
  return (dispatch, getState) => {
    const locale = selectLanguage(getState());
    const user = selectUser(getState());
    if (user && user.locale !== locale) {
      dispatch(sendMutation(api.endpoints.updateProfile, { body: { locale } }));
    }
  };
}

export function changeLanguage(language) {
  return (dispatch) => {
    dispatch(languageSelected(language));
    dispatch(uploadLanguage());
    return dispatch(applyLanguage());
  };
}
