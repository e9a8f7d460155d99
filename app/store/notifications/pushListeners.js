import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { showToast } from "../../utils/toast";
import { sessionEnded } from "../core/sessionSlice";
import { sendMutation } from "../requests";
import { selectActiveRide } from "../rides/ridesSlice";

function selectIsOwnRideAccepted(state) {
  return selectActiveRide(state, "rider")?.state === "accepted";
}

/** The notification permission and the push token, for users of every role. */
export function registerPushListeners(startListening) {
  let registeredToken = null;

  async function registerPushToken({ dispatch, extra }) {
    const token = await extra.services.notifications.getPushToken();
    if (!token || token === registeredToken) return;
    registeredToken = token;
    const { error } = await dispatch(
      sendMutation(api.endpoints.registerPushToken, { body: { token } }),
    );
    if (error) registeredToken = null;
  }

  // The profile is fetched at launch, on reconnection and on returning to the foreground.
  startListening({
    matcher: api.endpoints.getProfile.matchFulfilled,
    effect: (_action, listenerApi) => registerPushToken(listenerApi),
  });

  startListening({
    predicate: (action) =>
      api.endpoints.changeDriverStatus.matchFulfilled(action) && action.payload.status === "online",
    effect: async (_action, listenerApi) => {
      const isGranted = await listenerApi.extra.services.notifications.requestPermission();
      if (isGranted) await registerPushToken(listenerApi);
      else showToast("info", i18n.t("driver:notifications.denied"));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOwnRideAccepted(state) && !selectIsOwnRideAccepted(previousState),
    effect: async (_action, listenerApi) => {
      await listenerApi.extra.services.notifications.requestPermission();
      await registerPushToken(listenerApi);
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { extra }) => {
      registeredToken = null;
      await extra.services.notifications.dismissAllNotifications();
    },
  });
}
