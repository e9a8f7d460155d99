import { reservationsSlice } from "./reservationsSlice";
import { registerRewardListeners } from "./rewardListeners";

export const persistedSlices = [reservationsSlice];
export const listenerRegistrars = [registerRewardListeners];
