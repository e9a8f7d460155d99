import { createAction } from "@reduxjs/toolkit";

/** The payload is the `{ name, data }` of an event from the server. */
export const socketEventReceived = createAction("connection/socketEventReceived");

export const connectivityChanged = createAction("connection/connectivityChanged");
export const socketStatusChanged = createAction("connection/socketStatusChanged");
export const foregroundChanged = createAction("connection/foregroundChanged");
export const serverTimeReceived = createAction("connection/serverTimeReceived");

/** Android only: the notification shade or a system dialog has closed. */
export const windowFocused = createAction("connection/windowFocused");

/** The server no longer accepts the session token. The payload is its `reason`, if it gave one. */
export const tokenRejected = createAction("connection/tokenRejected");

/** Events may have been missed: refetch live state and send whatever is queued. */
export const syncRequested = createAction("connection/syncRequested");
