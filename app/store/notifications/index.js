import { registerPushListeners } from "./pushListeners";

export const listenerRegistrars = [registerPushListeners];
