import { createSlice } from "@reduxjs/toolkit";
import { sessionStarted } from "../core/sessionSlice";

export const trackingSlice = createSlice({
  name: "tracking",
  initialState: {
    hasSessionStarted: false,
    heading: null,
    isSignalLost: false,
    isPositionStale: false,
  },
  reducers: {
    fixesReceived(state, { payload: fixes }) {
      state.heading = fixes.at(-1).heading ?? state.heading;
    },
    signalChecked(state, { payload: { isSignalLost, isPositionStale } }) {
      state.isPositionStale = isPositionStale;
      state.isSignalLost = isSignalLost;
    },
  },
  // After a restart, the stored profile is online before the session token has been loaded.
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state) => {
      state.hasSessionStarted = true;
    }),
  selectors: {
    selectHasSessionStarted: (tracking) => tracking.hasSessionStarted,
    selectOwnHeading: (tracking) => tracking.heading,
    selectIsSignalLost: (tracking) => tracking.isSignalLost,
    selectIsPositionStale: (tracking) => tracking.isPositionStale,
  },
});

export const { fixesReceived, signalChecked } = trackingSlice.actions;
export const {
  selectHasSessionStarted,
  selectOwnHeading,
  selectIsSignalLost,
  selectIsPositionStale,
} = trackingSlice.selectors;
