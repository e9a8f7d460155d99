import AsyncStorage from "@react-native-async-storage/async-storage";
import { createTransform, persistReducer } from "redux-persist";

// Raise `version` and add a redux-persist migration when a stored shape changes. Without
// `timeout: 0`, a slow read would start from empty state and overwrite the stored one.
const PERSIST_CONFIG = { storage: AsyncStorage, version: 1, timeout: 0 };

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

export function persistSliceReducer(key, reducer) {
  return persistReducer({ ...PERSIST_CONFIG, key }, reducer);
}

export function persistApiReducer(key, reducer) {
  const whitelist = ["queries"];
  const transforms = [createTransform(extractQueryResults, null, { whitelist })];
  return persistReducer({ ...PERSIST_CONFIG, key, whitelist, transforms }, reducer);
}
