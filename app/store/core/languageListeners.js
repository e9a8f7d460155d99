import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { sendMutation } from "../requests";
import { languageSelected, selectLanguage } from "./preferencesSlice";
import { selectUser } from "./sessionSlice";

/** The server writes push messages in the account's locale, so it follows the app's language. */
function uploadLanguage({ dispatch, getState }) {
  const locale = selectLanguage(getState());
  const user = selectUser(getState());
  if (user && user.locale !== locale) {
    dispatch(sendMutation(api.endpoints.updateProfile, { body: { locale } }));
  }
}

export function registerLanguageListeners(startListening) {
  startListening({
    actionCreator: languageSelected,
    effect: async ({ payload: language }, listenerApi) => {
      const { services, flushStorage } = listenerApi.extra;
      await i18n.changeLanguage(language);
      uploadLanguage(listenerApi);
      await flushStorage();
      await services.layoutDirection.applyDirection(i18n.dir());
    },
  });

  startListening({
    matcher: api.endpoints.getProfile.matchFulfilled,
    effect: (_action, listenerApi) => uploadLanguage(listenerApi),
  });
}
