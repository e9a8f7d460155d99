import { createSlice } from "@reduxjs/toolkit";

/**
 * `queuedAlert` is the `{ idempotencyKey, body, isMarkedSafe }` of an unconfirmed alert.
 * `tripLink` is the `{ rideId, url }` of the last shared trip, which can then be texted offline.
 */
export const safetySlice = createSlice({
  name: "safety",
  initialState: { queuedAlert: null, tripLink: null, answeredSafetyCheckAt: null },
  reducers: {
    alertQueued(state, { payload: alert }) {
      state.queuedAlert = alert;
    },
    queuedAlertMarkedSafe({ queuedAlert }) {
      queuedAlert.isMarkedSafe = true;
    },
    alertDequeued(state, { payload: idempotencyKey }) {
      if (state.queuedAlert?.idempotencyKey === idempotencyKey) state.queuedAlert = null;
    },
    tripLinkReceived(state, { payload: tripLink }) {
      state.tripLink = tripLink;
    },
    safetyCheckAnswered(state, { payload: safetyCheckAt }) {
      state.answeredSafetyCheckAt = safetyCheckAt;
    },
  },
  selectors: {
    selectTripUrl: ({ tripLink }, rideId) => (tripLink?.rideId === rideId ? tripLink.url : null),
    selectAnsweredSafetyCheckAt: ({ answeredSafetyCheckAt }) => answeredSafetyCheckAt,
    selectQueuedAlert: ({ queuedAlert }) => queuedAlert,
    selectHasUnsentAlert: ({ queuedAlert }) => queuedAlert !== null && !queuedAlert.isMarkedSafe,
  },
});

export const {
  alertQueued,
  queuedAlertMarkedSafe,
  alertDequeued,
  tripLinkReceived,
  safetyCheckAnswered,
} = safetySlice.actions;
export const {
  selectQueuedAlert,
  selectHasUnsentAlert,
  selectTripUrl,
  selectAnsweredSafetyCheckAt,
} = safetySlice.selectors;
