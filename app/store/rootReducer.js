import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineReducers } from "@reduxjs/toolkit";
import { createTransform, persistReducer } from "redux-persist";
import { api } from "../api/generated/endpoints";
import { deviceSlices } from "./core";
import { sessionEnded } from "./core/sessionSlice";
import { FEATURES } from "./features";

// Raise `version` and add a redux-persist migration when a stored shape changes. Without
// `timeout: 0`, a slow read would start from empty state and overwrite the stored one.
const PERSIST_CONFIG = { storage: AsyncStorage, version: 1, timeout: 0 };

// These results describe one moment, and would mislead after a restart.
const TRANSIENT_ENDPOINTS = ["searchPlaces", "listNearbyDrivers", "estimateRide", "reverseGeocode"];

/** Stores each query's last successful result, also while a refetch is pending or has failed. */
const queryResultsTransform = createTransform(
  (queries) =>
    Object.fromEntries(
      Object.entries(queries)
        .filter(([, query]) => query.data && !TRANSIENT_ENDPOINTS.includes(query.endpointName))
        .map(([key, query]) => [key, { ...query, status: "fulfilled", error: undefined }]),
    ),
  null,
  { whitelist: ["queries"] },
);

function createSliceReducer(slice) {
  if (deviceSlices.includes(slice)) return slice.reducer;
  return (state, action) => slice.reducer(sessionEnded.match(action) ? undefined : state, action);
}

export function createRootReducer() {
  const reducers = {
    [api.reducerPath]: persistReducer(
      {
        ...PERSIST_CONFIG,
        key: api.reducerPath,
        whitelist: ["queries"],
        transforms: [queryResultsTransform],
      },
      api.reducer,
    ),
  };
  for (const { persistedSlices = [], transientSlices = [] } of FEATURES) {
    for (const slice of persistedSlices) {
      const config = { ...PERSIST_CONFIG, key: slice.name };
      reducers[slice.name] = persistReducer(config, createSliceReducer(slice));
    }
    for (const slice of transientSlices) reducers[slice.name] = createSliceReducer(slice);
  }
  return combineReducers(reducers);
}
