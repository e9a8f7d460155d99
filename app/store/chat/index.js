import { registerChatListeners } from "./chatListeners";
import { chatSlice } from "./chatSlice";
import { registerOutboxListeners } from "./outbox";

export const persistedSlices = [chatSlice];
export const listenerRegistrars = [registerChatListeners, registerOutboxListeners];
