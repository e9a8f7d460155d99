import { createSlice } from "@reduxjs/toolkit";
import { hasChatExpired } from "../../utils/rides";
import { selectUser } from "../core/sessionSlice";
import { snapshotsPruned } from "../deliveries/deliveriesSlice";
import { MAX_STORED_RIDES, rideReceived } from "../rides/ridesSlice";

/**
 * `messages` are those that the server has stored, by sequence number. `localMessages` exist only
 * on this phone, in the order of writing, with a `status` of `queued` or `unsent`.
 */
const EMPTY_CHAT = { messages: [], localMessages: [] };

export function isQueued(message) {
  return message.status === "queued";
}

function findChat(state, rideId) {
  return state.chats.find((chat) => chat.rideId === rideId);
}

function ensureChat(state, rideId) {
  if (!findChat(state, rideId)) {
    state.chats = [{ rideId, messages: [], localMessages: [] }, ...state.chats].filter(
      (chat, index) => index < MAX_STORED_RIDES || chat.localMessages.some(isQueued),
    );
  }
  return findChat(state, rideId);
}

function storeMessage(state, message) {
  const chat = ensureChat(state, message.rideId);
  if (chat.messages.some(({ id }) => id === message.id)) return;
  chat.localMessages = chat.localMessages.filter(({ clientId }) => clientId !== message.clientId);
  chat.messages.push({ ...message, isSeen: false });
  chat.messages.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export const chatSlice = createSlice({
  name: "chat",
  initialState: { chats: [] },
  reducers: {
    messageQueued(state, { payload: message }) {
      ensureChat(state, message.rideId).localMessages.push({ ...message, status: "queued" });
    },
    messageRejected(state, { payload: { rideId, clientId } }) {
      const { localMessages } = findChat(state, rideId) ?? EMPTY_CHAT;
      const rejectedMessage = localMessages.find((message) => message.clientId === clientId);
      if (rejectedMessage) rejectedMessage.status = "unsent";
    },
    chatSeen(state, { payload: rideId }) {
      for (const message of (findChat(state, rideId) ?? EMPTY_CHAT).messages) message.isSeen = true;
    },
    messageReceived: (state, { payload: message }) => storeMessage(state, message),
    messagesListed(state, { payload: messages }) {
      for (const message of messages) storeMessage(state, message);
    },
  },
  extraReducers(builder) {
    builder.addCase(rideReceived, (state, { payload: ride }) => {
      if (ride.chatExpiresAt) ensureChat(state, ride.id).chatExpiresAt = ride.chatExpiresAt;
    });
    builder.addCase(snapshotsPruned, (state, { payload: nowMs }) => {
      state.chats = state.chats.filter((chat) => !hasChatExpired(chat, nowMs));
    });
  },
  selectors: {
    selectChat: (state, rideId) => findChat(state, rideId) ?? EMPTY_CHAT,
    selectNextQueuedMessage: (state) =>
      state.chats.flatMap((chat) => chat.localMessages).find(isQueued),
  },
});

export const { messageQueued, messageRejected, chatSeen, messageReceived, messagesListed } =
  chatSlice.actions;
export const { selectChat, selectNextQueuedMessage } = chatSlice.selectors;

export function selectHasQueuedMessages(state, rideId) {
  return selectChat(state, rideId).localMessages.some(isQueued);
}

function listUnreadMessages(state, rideId) {
  const userId = selectUser(state)?.id;
  const { messages } = selectChat(state, rideId);
  return messages.filter(({ isSeen, senderId }) => !isSeen && senderId !== userId);
}

export function selectUnreadCount(state, rideId) {
  return listUnreadMessages(state, rideId).length;
}

export function selectLastUnreadMessage(state, rideId) {
  return listUnreadMessages(state, rideId).at(-1);
}
