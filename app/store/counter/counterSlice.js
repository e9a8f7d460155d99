import { createSlice } from "@reduxjs/toolkit";
import { isSameDay } from "../../utils/dates";

function filterByDay(handovers, time) {
  return handovers.filter(({ reservation }) => isSameDay(reservation.collectedAt, time));
}

/**
 * `handovers` holds the `{ reservation, member }` of one day's accepted scans, newest first.
 * `idempotencyKeys` maps each token whose scan has had no response to the key of that scan.
 */
export const counterSlice = createSlice({
  name: "counter",
  initialState: { handovers: [], idempotencyKeys: {} },
  reducers: {
    scanStarted(state, { payload: { qrToken, idempotencyKey } }) {
      state.idempotencyKeys[qrToken] = idempotencyKey;
    },
    scanSettled(state, { payload: qrToken }) {
      delete state.idempotencyKeys[qrToken];
    },
    handoverRecorded(state, { payload }) {
      state.handovers = [payload, ...filterByDay(state.handovers, payload.reservation.collectedAt)];
    },
  },
  selectors: {
    selectIdempotencyKey: ({ idempotencyKeys }, qrToken) => idempotencyKeys[qrToken],
    selectHandover: ({ handovers }, qrToken) =>
      handovers.find(({ reservation }) => reservation.qrToken === qrToken),
    selectHandoversOfDay: ({ handovers }, time) => filterByDay(handovers, time),
  },
});

export const { scanStarted, scanSettled, handoverRecorded } = counterSlice.actions;
export const { selectIdempotencyKey, selectHandover, selectHandoversOfDay } =
  counterSlice.selectors;
