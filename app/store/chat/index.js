import { registerChatListeners } from "./chatListeners";
import { chatSlice } from "./chatSlice";
import { registerOutboxListener } from "./outbox";

export const persistedSlices = [chatSlice];
export const listenerRegistrars = [registerChatListeners, registerOutboxListener];
