import { createSlice } from "@reduxjs/toolkit";

/** `queuedAlert` is the `{ idempotencyKey, body }` of an alert that the server has not confirmed. */
export const safetySlice = createSlice({
  name: "safety",
  initialState: { queuedAlert: null },
  reducers: {
    alertQueued(state, { payload: alert }) {
      state.queuedAlert ??= alert;
    },
    alertDequeued(state, { payload: idempotencyKey }) {
      if (state.queuedAlert?.idempotencyKey === idempotencyKey) state.queuedAlert = null;
    },
  },
  selectors: {
    selectQueuedAlert: ({ queuedAlert }) => queuedAlert,
  },
});

export const { alertQueued, alertDequeued } = safetySlice.actions;
export const { selectQueuedAlert } = safetySlice.selectors;
