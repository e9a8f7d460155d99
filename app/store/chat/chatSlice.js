import { createSlice } from "@reduxjs/toolkit";
import { hasChatExpired } from "../../utils/rides";
import { selectUser } from "../core/sessionSlice";
import { snapshotsPruned } from "../deliveries/deliveriesSlice";
import { MAX_STORED_RIDES, rideReceived } from "../rides/ridesSlice";

/**
 * `messages` are those that the server has stored, by sequence number. `localMessages` exist only
 * on this phone, in the order of writing, with a `status` of `queued` or `unsent`. A message is
 * `isSeen` once the user has had it on a screen, and `isRead` once the server has recorded that.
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
  const storedMessage = chat.messages.find(({ id }) => id === message.id);
  if (storedMessage) {
    if (message.isRead) Object.assign(storedMessage, { isRead: true, isSeen: true });
    return;
  }
  chat.localMessages = chat.localMessages.filter(({ clientId }) => clientId !== message.clientId);
  chat.messages.push({ ...message, isSeen: message.isRead });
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
    unsentDraftStored(state, { payload: message }) {
      ensureChat(state, message.rideId).localMessages.push({ ...message, status: "unsent" });
    },
    chatSeen(state, { payload: rideId }) {
      for (const message of (findChat(state, rideId) ?? EMPTY_CHAT).messages) message.isSeen = true;
    },
    readReportSettled(state, { payload: messageIds }) {
      for (const message of state.chats.flatMap((chat) => chat.messages)) {
        if (messageIds.includes(message.id)) message.isRead = true;
      }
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

export const {
  messageQueued,
  messageRejected,
  unsentDraftStored,
  chatSeen,
  readReportSettled,
  messageReceived,
  messagesListed,
} = chatSlice.actions;
export const { selectChat, selectNextQueuedMessage } = chatSlice.selectors;

export function selectHasQueuedMessages(state, rideId) {
  return selectChat(state, rideId).localMessages.some(isQueued);
}

/** The received messages that the user has seen, and that the server still has as unread. */
export function selectUnreportedReads(state) {
  const userId = selectUser(state)?.id;
  // Messages that an earlier release stored have no `isRead`, and are not reported.
  return state.chat.chats
    .flatMap((chat) => chat.messages)
    .filter(({ isSeen, isRead, senderId }) => isSeen && isRead === false && senderId !== userId);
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
