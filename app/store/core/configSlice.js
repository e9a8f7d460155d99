import { createSlice } from "@reduxjs/toolkit";

/** The server settings that the app displays. */
export const configSlice = createSlice({
  name: "config",
  initialState: { values: null },
  reducers: {
    configReceived(state, { payload }) {
      // Unchanged settings keep their identity, so that a refetch re-renders nothing.
      state.values = Object.assign(state.values ?? {}, payload);
    },
  },
  selectors: { selectConfig: (config) => config.values },
});

export const { configReceived } = configSlice.actions;
export const { selectConfig } = configSlice.selectors;
