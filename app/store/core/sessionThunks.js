import { connectivityChanged } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { isRetryableError } from "../../utils/errors";
import { showErrorToast, showToast } from "../../utils/toast";
import { snapshotsPruned } from "../deliveries/deliveriesSlice";
import { selectIsOnDuty } from "../driver/selectors";
import { drainQueue } from "../queues";
import { sendMutation } from "../requests";
import { getServerTimeMs } from "./clockSlice";
import { selectIsOnline } from "./connectionSlice";
import { homeRouteSelected, selectUser, sessionEnded, sessionStarted } from "./sessionSlice";

// These revoke the token, and the socket can report that before their response arrives.
const REVOKING_ENDPOINTS = ["signOut", "deleteAccount"];

export function startSession({ token, user }) {
  return async (dispatch, _getState, { services, connection }) => {
    // If the keystore fails, the session still starts, and lasts until the app closes.
    await services.tokenStorage.saveToken(token).catch(console.error);
    dispatch(sessionStarted(user));
    connection.setToken(token);
  };
}

/** Rejects when the keystore fails, which can be temporary and must not erase unsent work. */
export function restoreSession() {
  return async (dispatch, getState, { services, connection }) => {
    const token = await services.tokenStorage.loadToken();
    if (!token) return dispatch(endSession());
    dispatch(sessionStarted(selectUser(getState())));
    // Pruning is safe only now: later, a response in flight could restore an ended order as open.
    dispatch(snapshotsPruned(getServerTimeMs(getState())));
    if (selectIsOnDuty(getState())) dispatch(homeRouteSelected("DriverHome"));
    connection.setToken(token);
  };
}

/** Removes the token and all of the user's data from the phone. `reason` is the server's. */
export function endSession(reason) {
  return async (dispatch, _getState, { services, connection, flushStorage }) => {
    connection.setToken(null);
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    await Promise.all([services.tokenStorage.clearToken(), flushStorage()]);
    services.photos.deleteAllPhotos();
    await services.notifications.dismissAllNotifications();
  };
}

async function queueRevocation(tokenStorage) {
  const token = await tokenStorage.loadToken();
  const queuedTokens = await tokenStorage.loadTokensToRevoke();
  if (token) await tokenStorage.saveTokensToRevoke([...queuedTokens, token]);
}

/** Clears the phone, and revokes the token now or, through revokeQueuedTokens, later. */
export function signOut() {
  return async (dispatch, _getState, { services }) => {
    const { error } = await dispatch(sendMutation(api.endpoints.signOut));
    if (error && isRetryableError(error)) {
      await queueRevocation(services.tokenStorage).catch(console.error);
    }
    await dispatch(endSession());
  };
}

const REVOCATION_QUEUE = {
  async findNextItem({ getState, extra }) {
    if (!selectIsOnline(getState())) return null;
    const [token] = await extra.services.tokenStorage.loadTokensToRevoke();
    return token;
  },
  sendItem: (token, { extra }) => extra.connection.revokeToken(token),
  async settleItem(_token, _result, { extra }) {
    const { loadTokensToRevoke, saveTokensToRevoke } = extra.services.tokenStorage;
    await saveTokensToRevoke((await loadTokensToRevoke()).slice(1));
  },
  isRetryTrigger: connectivityChanged.match,
  retryDelayMs: 10_000,
};

/** Ends on the server the sessions that were signed out while it was unreachable. */
export function revokeQueuedTokens(listenerApi) {
  return drainQueue(REVOCATION_QUEUE, listenerApi);
}

/** Ends a session whose token the server has rejected, and tells the user why. */
export function endRejectedSession(reason) {
  return async (dispatch) => {
    const revokingRequest = dispatch(api.util.getRunningMutationsThunk()).find(({ arg }) =>
      REVOKING_ENDPOINTS.includes(arg.endpointName),
    );
    if (revokingRequest) await revokingRequest;
    if (!revokingRequest && !reason) showErrorToast({ code: "unauthorized" });
    await dispatch(endSession(reason));
    if (reason === "account_deleted") showToast("success", i18n.t("settings:deletion.done"));
  };
}
