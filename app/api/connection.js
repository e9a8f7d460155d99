import { AppState, Platform } from "react-native";
import {
  connectivityChanged,
  foregroundChanged,
  syncRequested,
  tokenRejected,
  windowFocused,
} from "./actions";
import { createHttpClient } from "./httpClient";
import { createSocketClient } from "./socketClient";

function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * The connection to the server. It holds the session token, and keeps the socket open while there
 * is a token and a network. It reports connectivity and app state as actions.
 */
export function createConnection({ apiUrl, connectivity }, dispatch) {
  const httpClient = createHttpClient(apiUrl, dispatch);
  const socketClient = createSocketClient(apiUrl, dispatch);
  let token = null;
  let isRunning = false;
  let isOnline = true;
  let isForeground = true;
  let hadLastResponse = true;

  function resumeSession() {
    if (!isRunning || !token || !isOnline) return;
    socketClient.open(token);
    dispatch(syncRequested());
  }

  function handleConnectivityChange(isNowOnline) {
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    dispatch(connectivityChanged(isOnline));
    if (isOnline) resumeSession();
    else socketClient.close();
  }

  function handleAppStateChange(appState) {
    isForeground = appState !== "background";
    dispatch(foregroundChanged(isForeground));
    if (appState !== "active") return;
    if (isOnline) resumeSession();
    // iOS does not report a network that returned while the app was suspended.
    else connectivity.refreshStatus();
  }

  /**
   * Rechecks connectivity when a request's result contradicts `isOnline`. The periodic
   * reachability check can take a minute to detect the change.
   */
  function reconcileConnectivity(hasResponse) {
    const shouldRefreshConnectivity = isOnline ? hadLastResponse && !hasResponse : hasResponse;
    hadLastResponse = hasResponse;
    if (isRunning && shouldRefreshConnectivity) connectivity.refreshStatus();
  }

  return {
    getAuthHeaders: () => buildAuthHeaders(token),
    emitEvent: socketClient.emitEvent,

    /** Starts watching connectivity and app state. Returns the function that stops it. */
    start() {
      isRunning = true;
      const unsubscribeFromStatus = connectivity.subscribeToStatus(handleConnectivityChange);
      const subscriptions = [AppState.addEventListener("change", handleAppStateChange)];
      if (Platform.OS === "android") {
        subscriptions.push(AppState.addEventListener("focus", () => dispatch(windowFocused())));
      }
      return () => {
        isRunning = false;
        unsubscribeFromStatus();
        subscriptions.forEach((subscription) => subscription.remove());
        socketClient.close();
      };
    },

    setToken(newToken) {
      token = newToken;
      socketClient.close();
      resumeSession();
    },

    /** Signs out the session of `formerToken`. A 401 says nothing about the current session. */
    revokeToken(formerToken) {
      const headers = buildAuthHeaders(formerToken);
      return httpClient.sendRequest({ method: "POST", url: "/auth/sign-out", headers });
    },

    /** Takes an axios `config`. Resolves to `{ data }` or `{ error }`, at once when offline. */
    async sendRequest(config) {
      // Android stops timers in the background, and the reachability check with them. There the
      // request is sent in any case, and its response ends the offline state.
      if (!isOnline && isForeground) return { error: { code: "offline" } };

      const requestToken = token;
      const headers = { ...buildAuthHeaders(token), ...config.headers };
      const result = await httpClient.sendRequest({ ...config, headers });
      reconcileConnectivity(!result.error || Boolean(result.error.status));

      // A response that arrives after sign-out must not reach the next user's state.
      if (token !== requestToken) return { error: { status: 401, code: "unauthorized" } };
      if (token && result.error?.status === 401)
        dispatch(tokenRejected(result.error.details?.reason));
      return result;
    },
  };
}
