import { io } from "socket.io-client";
import { socketEventReceived, socketStatusChanged, syncRequested, tokenRejected } from "./actions";
import { REQUEST_TIMEOUT_MS } from "./httpClient";

const MAX_RECONNECTION_DELAY_MS = 10_000;

/** A socket that reconnects until it is closed, and reports its status and events as actions. */
export function createSocketClient(apiUrl, dispatch) {
  let reconnectionTimer;
  const socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ["websocket"],
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

  socket.onAny((name, data) => dispatch(socketEventReceived({ name, data })));
  socket.on("connect", () => {
    dispatch(socketStatusChanged(true));
    dispatch(syncRequested());
  });
  socket.on("disconnect", (reason) => {
    dispatch(socketStatusChanged(false));
    // Socket.IO does not reconnect after this reason. If the server closed the socket because the
    // session was revoked, the new handshake fails with `unauthorized`.
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", (error) => {
    if (error.message === "unauthorized") {
      dispatch(tokenRejected(error.data?.reason));
    } else if (!socket.active) {
      // Socket.IO retries transport failures with backoff, but not a rejected handshake.
      reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    }
  });

  function close() {
    clearTimeout(reconnectionTimer);
    socket.disconnect();
  }

  return {
    close,

    /** Connects now, without waiting for a pending reconnection delay. */
    open(token) {
      if (socket.connected) return;
      close();
      socket.auth = { token };
      socket.connect();
    },

    /** Resolves to the event's acknowledgement. Rejects on a timeout or a disconnection. */
    async emitEvent(eventName, payload) {
      try {
        return await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(eventName, payload);
      } catch (error) {
        // The heartbeat takes up to 45 s to detect a dead link. Closing the transport reconnects.
        if (socket.connected) socket.io.engine.close();
        throw error;
      }
    },
  };
}
