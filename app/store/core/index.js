import { clockSlice } from "./clockSlice";
import { configSlice } from "./configSlice";
import { connectionSlice } from "./connectionSlice";
import { registerLanguageListeners } from "./languageListeners";
import { registerLocationListeners } from "./locationListeners";
import { locationSlice } from "./locationSlice";
import { positionsSlice } from "./positionsSlice";
import { preferencesSlice } from "./preferencesSlice";
import { registerSessionListeners } from "./sessionListeners";
import { sessionSlice } from "./sessionSlice";
import { registerSyncListeners } from "./syncListeners";

export const persistedSlices = [sessionSlice, preferencesSlice, configSlice, clockSlice];
export const transientSlices = [connectionSlice, locationSlice, positionsSlice];
export const listenerRegistrars = [
  registerSessionListeners,
  registerSyncListeners,
  registerLanguageListeners,
  registerLocationListeners,
];

/** These describe the phone and not its user, so sign-out keeps them. */
export const deviceSlices = [
  preferencesSlice,
  configSlice,
  clockSlice,
  connectionSlice,
  locationSlice,
];
