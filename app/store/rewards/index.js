import { api } from "../../api/generated/endpoints";
import { reservationsSlice } from "./reservationsSlice";
import { registerRewardListeners } from "./rewardListeners";

// A scan changes a member's reservation, and nothing that the counter's phone has loaded.
api.enhanceEndpoints({ endpoints: { scanReservation: { invalidatesTags: [] } } });

export const persistedSlices = [reservationsSlice];
export const listenerRegistrars = [registerRewardListeners];
