import { AppState } from "react-native";
import { io } from "socket.io-client";
import {
  connectivityChanged,
  createSocketEventAction,
  foregroundChanged,
  serverTimeReceived,
  socketStatusChanged,
  syncRequested,
  tokenRejected,
} from "./actions";
import { convertToApiError, createHttpClient, REQUEST_TIMEOUT_MS } from "./httpClient";

const MAX_RECONNECTION_DELAY_MS = 15_000;

/**
 * The app's link to the server. It holds the session token, owns the socket, watches connectivity
 * and app state, and reports all of them as Redux actions.
 */
export function createConnection({ apiUrl, connectivity }, dispatch) {
  let token = null;
  let isOnline = true;
  let isForeground = true;
  let reconnectionTimer;

  const httpClient = createHttpClient(apiUrl);
  const socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ["websocket"],
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendAuth) => sendAuth({ token }),
  });

  socket.onAny((eventName, payload) => dispatch(createSocketEventAction(eventName)(payload)));
  socket.on("connect", () => {
    dispatch(socketStatusChanged(true));
    dispatch(syncRequested());
  });
  socket.on("disconnect", (reason) => {
    dispatch(socketStatusChanged(false));
    // The server closes a revoked session's socket. The next handshake tells whether it was that.
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", (error) => {
    if (error.message === "unauthorized") dispatch(tokenRejected());
    // Socket.IO retries transport failures with backoff, but not a refused handshake.
    else if (!socket.active) reconnectionTimer = setTimeout(resume, MAX_RECONNECTION_DELAY_MS);
  });

  function resume() {
    if (!token || !isOnline) return;
    // Disconnecting first cancels a pending backoff delay.
    if (!socket.connected) socket.disconnect().connect();
    dispatch(syncRequested());
  }

  function closeSocket() {
    clearTimeout(reconnectionTimer);
    socket.disconnect();
  }

  function handleConnectivityChange(isNowOnline) {
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    dispatch(connectivityChanged(isOnline));
    if (isOnline) resume();
    else closeSocket();
  }

  function handleAppStateChange(appState) {
    isForeground = appState !== "background";
    dispatch(foregroundChanged(isForeground));
    if (appState === "active") resume();
  }

  function recordServerTime(response, sentAtMs) {
    const serverTimeMs = Date.parse(response?.headers["x-server-time"]);
    if (serverTimeMs)
      dispatch(serverTimeReceived({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() }));
  }

  function getAuthHeaders() {
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  return {
    getAuthHeaders,

    /** Starts watching connectivity and app state. Returns the function that stops it. */
    start() {
      const unsubscribe = connectivity.subscribeToStatus(handleConnectivityChange);
      const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
      return () => {
        unsubscribe();
        appStateSubscription.remove();
        closeSocket();
      };
    },

    setToken(newToken) {
      token = newToken;
      closeSocket();
      resume();
    },

    /** Sends an axios request. Resolves to `{ data }` or `{ error }`, at once when offline. */
    async sendRequest(config) {
      // Android stops timers in the background, and the reachability check with them. There the
      // request is sent in any case, and its response ends the offline state.
      if (!isOnline && isForeground) return { error: { code: "offline" } };
      const requestToken = token;
      const sentAtMs = Date.now();
      try {
        const headers = { ...getAuthHeaders(), ...config.headers };
        const response = await httpClient.request({ ...config, headers });
        recordServerTime(response, sentAtMs);
        if (!isOnline) connectivity.refreshStatus();
        // A response that arrives after sign-out must not reach the next user's state.
        if (token !== requestToken) return { error: { status: 401, code: "unauthorized" } };
        return { data: response.data };
      } catch (error) {
        recordServerTime(error.response, sentAtMs);
        if (error.status === 401 && token && token === requestToken) dispatch(tokenRejected());
        return { error: convertToApiError(error) };
      }
    },

    /** Emits a socket event and resolves to its acknowledgement. Rejects on a timeout. */
    emitEvent(eventName, payload) {
      return socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(eventName, payload);
    },
  };
}
