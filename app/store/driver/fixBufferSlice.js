import { createSlice } from "@reduxjs/toolkit";

/** One hour of fixes at 5 s intervals. */
export const MAX_BUFFERED_FIXES = 720;

/** The fixes of the current trace that the server has not acknowledged, oldest first. */
export const fixBufferSlice = createSlice({
  name: "fixBuffer",
  initialState: { fixes: [] },
  reducers: {
    fixesBuffered(state, { payload: fixes }) {
      state.fixes.push(...fixes);
      // Halving the density keeps the whole route, which dropping the oldest fixes would not.
      while (state.fixes.length > MAX_BUFFERED_FIXES) {
        state.fixes = state.fixes.filter((_fix, index) => index % 2 === 0);
      }
    },
    fixesAcknowledged(state, { payload: fixes }) {
      const acknowledgedTimes = new Set(fixes.map(({ recordedAt }) => recordedAt));
      state.fixes = state.fixes.filter(({ recordedAt }) => !acknowledgedTimes.has(recordedAt));
    },
    bufferCleared(state) {
      state.fixes = [];
    },
  },
  selectors: { selectBufferedFixes: (buffer) => buffer.fixes },
});

export const { fixesBuffered, fixesAcknowledged, bufferCleared } = fixBufferSlice.actions;
export const { selectBufferedFixes } = fixBufferSlice.selectors;
