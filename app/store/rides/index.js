import { registerRideListeners } from "./rideListeners";
import { ridesSlice } from "./ridesSlice";

export const persistedSlices = [ridesSlice];
export const listenerRegistrars = [registerRideListeners];
