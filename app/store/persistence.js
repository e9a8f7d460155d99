import AsyncStorage from "@react-native-async-storage/async-storage";
import { createTransform, persistReducer } from "redux-persist";
import { MIGRATIONS } from "./migrations";

// A release that changes stored shapes raises this once, and adds each change to MIGRATIONS.
const STORAGE_VERSION = 2;

// These queries are not persisted: after a restart, a stored result would be shown as current.
const TRANSIENT_ENDPOINTS = [
  "searchPlaces",
  "listCustomers",
  "listNearbyDrivers",
  "listBusyAreas",
  "estimateRide",
  "estimateDestinationChange",
  "reverseGeocode",
];

/** `cacheKey` has the form `endpointName(args)`. */
function isPersisted(cacheKey) {
  return !TRANSIENT_ENDPOINTS.includes(cacheKey.split("(")[0]);
}

/** Keeps each query's last successful result, also while a refetch is pending or has failed. */
function extractQueryResults(queries) {
  return Object.fromEntries(
    Object.entries(queries)
      .filter(([cacheKey, query]) => query.data && isPersisted(cacheKey))
      .map(([key, query]) => [key, { ...query, status: "fulfilled", error: undefined }]),
  );
}

/** On rehydration, RTK Query rebuilds `tags` from `keys`. */
function extractQueryTags({ keys }) {
  const entries = Object.entries(keys).filter(([cacheKey]) => isPersisted(cacheKey));
  return { tags: {}, keys: Object.fromEntries(entries) };
}

export function persistSliceReducer(key, reducer, options) {
  const config = {
    key,
    storage: AsyncStorage,
    version: STORAGE_VERSION,
    migrate: MIGRATIONS[key],
    // With a timeout, a slow read would start from empty state and overwrite the stored one.
    timeout: 0,
  };
  return persistReducer({ ...config, ...options }, reducer);
}

export function persistApiReducer(key, reducer) {
  // `provided` holds each query's tags, without which no mutation could invalidate it.
  const whitelist = ["queries", "provided"];
  const transforms = [
    createTransform(extractQueryResults, null, { whitelist: ["queries"] }),
    createTransform(extractQueryTags, null, { whitelist: ["provided"] }),
  ];
  return persistSliceReducer(key, reducer, { whitelist, transforms });
}
