import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMigrate, createTransform, persistReducer } from "redux-persist";
import { MIGRATIONS } from "./migrations";

// Raise it in the first release that changes a stored shape, and add to MIGRATIONS.
const STORAGE_VERSION = 2;

// These results describe one moment, and would mislead after a restart.
const TRANSIENT_ENDPOINTS = ["searchPlaces", "listNearbyDrivers", "estimateRide", "reverseGeocode"];

/** Keeps each query's last successful result, also while a refetch is pending or has failed. */
function extractQueryResults(queries) {
  return Object.fromEntries(
    Object.entries(queries)
      .filter(([, query]) => query.data && !TRANSIENT_ENDPOINTS.includes(query.endpointName))
      .map(([key, query]) => [key, { ...query, status: "fulfilled", error: undefined }]),
  );
}

export function persistSliceReducer(key, reducer, options) {
  const config = {
    key,
    storage: AsyncStorage,
    version: STORAGE_VERSION,
    migrate: createMigrate(MIGRATIONS[key] ?? {}),
    // With a timeout, a slow read would start from empty state and overwrite the stored one.
    timeout: 0,
  };
  return persistReducer({ ...config, ...options }, reducer);
}

export function persistApiReducer(key, reducer) {
  const whitelist = ["queries"];
  const transforms = [createTransform(extractQueryResults, null, { whitelist })];
  return persistSliceReducer(key, reducer, { whitelist, transforms });
}
