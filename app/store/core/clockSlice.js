import { createSlice } from "@reduxjs/toolkit";
import { serverTimeReceived } from "../../api/actions";

const MINUTE_MS = 60_000;

export const clockSlice = createSlice({
  name: "clock",
  initialState: { offsetMs: 0, lastResponseMinuteMs: null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(serverTimeReceived, (state, { payload }) => {
      const { serverTimeMs, sentAtMs, receivedAtMs } = payload;
      // The server read serverTimeMs between the phone's sentAtMs and receivedAtMs. An offset that
      // agrees with this is kept, so that slow responses do not make countdowns jump.
      const isOffsetConsistent =
        sentAtMs + state.offsetMs <= serverTimeMs && serverTimeMs <= receivedAtMs + state.offsetMs;
      if (!isOffsetConsistent) state.offsetMs = serverTimeMs - receivedAtMs;
      state.lastResponseMinuteMs = serverTimeMs - (serverTimeMs % MINUTE_MS);
    }),
  selectors: {
    /** Add this to the phone's time to get the server's. */
    selectClockOffsetMs: (clock) => clock.offsetMs,
    selectLastResponseMinuteMs: (clock) => clock.lastResponseMinuteMs,
  },
});

export const { selectClockOffsetMs, selectLastResponseMinuteMs } = clockSlice.selectors;

export function getServerTimeMs(state) {
  return Date.now() + selectClockOffsetMs(state);
}
