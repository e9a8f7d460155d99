import { createSlice } from "@reduxjs/toolkit";
import { isSameDay } from "../../utils/dates";

function filterByDay(handovers, time) {
  return handovers.filter(({ reservation }) => isSameDay(reservation.collectedAt, time));
}

/** `handovers` holds the `{ reservation, member }` of one day's accepted scans, newest first. */
export const counterSlice = createSlice({
  name: "counter",
  initialState: { handovers: [] },
  reducers: {
    handoverRecorded(state, { payload }) {
      state.handovers = [payload, ...filterByDay(state.handovers, payload.reservation.collectedAt)];
    },
  },
  selectors: {
    selectHandover: ({ handovers }, qrToken) =>
      handovers.find(({ reservation }) => reservation.qrToken === qrToken),
    selectHandoversOfDay: ({ handovers }, time) => filterByDay(handovers, time),
  },
});

export const { handoverRecorded } = counterSlice.actions;
export const { selectHandover, selectHandoversOfDay } = counterSlice.selectors;
