import { createSlice } from "@reduxjs/toolkit";
import { api } from "../../api/generated/endpoints";

/** The server settings that the app displays. */
export const configSlice = createSlice({
  name: "config",
  initialState: { values: null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(api.endpoints.getConfig.matchFulfilled, (state, { payload }) => {
      // Unchanged settings keep their identity, so that a refetch re-renders nothing.
      state.values = Object.assign(state.values ?? {}, payload);
    }),
  selectors: { selectConfig: (config) => config.values },
});

export const { selectConfig } = configSlice.selectors;
