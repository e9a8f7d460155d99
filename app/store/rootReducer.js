import { combineReducers } from "@reduxjs/toolkit";
import { api } from "../api/generated/endpoints";
import { applicationSlice } from "./application/applicationSlice";
import { photoStatusSlice } from "./application/photoStatusSlice";
import { chatSlice } from "./chat/chatSlice";
import { clockSlice } from "./core/clockSlice";
import { commandsSlice } from "./core/commandsSlice";
import { configSlice } from "./core/configSlice";
import { connectionSlice } from "./core/connectionSlice";
import { invitationSlice } from "./core/invitationSlice";
import { locationSlice } from "./core/locationSlice";
import { positionsSlice } from "./core/positionsSlice";
import { preferencesSlice } from "./core/preferencesSlice";
import { pushSlice } from "./core/push";
import { sessionEnded, sessionSlice } from "./core/sessionSlice";
import { counterSlice } from "./counter/counterSlice";
import { deliveriesSlice } from "./deliveries/deliveriesSlice";
import { driverSlice } from "./driver/driverSlice";
import { earningsSlice } from "./driver/earningsSlice";
import { fixBufferSlice } from "./driver/fixBufferSlice";
import { offersSlice } from "./driver/offersSlice";
import { trackingSlice } from "./driver/trackingSlice";
import { persistApiReducer, persistSliceReducer } from "./persistence";
import { reservationsSlice } from "./rewards/reservationsSlice";
import { ridesSlice } from "./rides/ridesSlice";
import { safetySlice } from "./support/safetySlice";
import { ticketsSlice } from "./support/ticketsSlice";

// `isPersisted`: the slice survives a restart, except for the keys in its `blacklist`.
// `isDeviceState`: a sign-out does not reset it.
const SLICES = [
  { slice: clockSlice, isPersisted: true, isDeviceState: true },
  { slice: commandsSlice, isPersisted: true, isDeviceState: true },
  { slice: configSlice, isPersisted: true, isDeviceState: true },
  { slice: invitationSlice, isPersisted: true, isDeviceState: true },
  { slice: preferencesSlice, isPersisted: true, isDeviceState: true },
  { slice: connectionSlice, isDeviceState: true },
  { slice: locationSlice, isDeviceState: true },
  { slice: applicationSlice, isPersisted: true },
  { slice: chatSlice, isPersisted: true },
  { slice: counterSlice, isPersisted: true },
  { slice: deliveriesSlice, isPersisted: true },
  { slice: driverSlice, isPersisted: true },
  { slice: earningsSlice, isPersisted: true },
  { slice: fixBufferSlice, isPersisted: true },
  { slice: positionsSlice, isPersisted: true, blacklist: ["live"] },
  { slice: reservationsSlice, isPersisted: true },
  { slice: ridesSlice, isPersisted: true },
  { slice: safetySlice, isPersisted: true },
  { slice: sessionSlice, isPersisted: true },
  { slice: ticketsSlice, isPersisted: true },
  { slice: offersSlice },
  { slice: photoStatusSlice },
  { slice: pushSlice },
  { slice: trackingSlice },
];

function resetOnSignOut(reducer) {
  return (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action);
}

export function createRootReducer() {
  const reducers = { [api.reducerPath]: persistApiReducer(api.reducerPath, api.reducer) };
  for (const { slice, isPersisted, isDeviceState, blacklist } of SLICES) {
    const reducer = isDeviceState ? slice.reducer : resetOnSignOut(slice.reducer);
    reducers[slice.name] = isPersisted
      ? persistSliceReducer(slice.name, reducer, { blacklist })
      : reducer;
  }
  return combineReducers(reducers);
}
