import { deliveriesSlice } from "./deliveriesSlice";
import { registerDeliveryListeners } from "./deliveryListeners";

export const persistedSlices = [deliveriesSlice];
export const listenerRegistrars = [registerDeliveryListeners];
