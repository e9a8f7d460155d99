import { combineReducers } from "@reduxjs/toolkit";
import { api } from "../api/generated/endpoints";
import { deviceSlices } from "./core";
import { sessionEnded } from "./core/sessionSlice";
import { FEATURES } from "./features";
import { persistApiReducer, persistSliceReducer } from "./persistence";

/** Sign-out resets every slice that describes the user. */
function createSliceReducer(slice) {
  if (deviceSlices.includes(slice)) return slice.reducer;
  return (state, action) => slice.reducer(sessionEnded.match(action) ? undefined : state, action);
}

export function createRootReducer() {
  const reducers = { [api.reducerPath]: persistApiReducer(api.reducerPath, api.reducer) };
  for (const { persistedSlices = [], transientSlices = [] } of FEATURES) {
    for (const slice of persistedSlices) {
      reducers[slice.name] = persistSliceReducer(slice.name, createSliceReducer(slice));
    }
    for (const slice of transientSlices) reducers[slice.name] = createSliceReducer(slice);
  }
  return combineReducers(reducers);
}
