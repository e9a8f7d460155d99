import { createSlice } from "@reduxjs/toolkit";
import { connectivityChanged, foregroundChanged, socketStatusChanged } from "../../api/actions";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true, isSocketConnected: false, isForeground: true },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(connectivityChanged, (state, { payload }) => ({ ...state, isOnline: payload }))
      .addCase(socketStatusChanged, (state, { payload }) => ({
        ...state,
        isSocketConnected: payload,
      }))
      .addCase(foregroundChanged, (state, { payload }) => ({ ...state, isForeground: payload })),
  selectors: {
    selectIsOnline: (connection) => connection.isOnline,
    selectIsSocketConnected: (connection) => connection.isSocketConnected,
    selectIsForeground: (connection) => connection.isForeground,
  },
});

export const { selectIsOnline, selectIsSocketConnected, selectIsForeground } =
  connectionSlice.selectors;
