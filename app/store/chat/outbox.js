import { randomUUID } from "expo-crypto";
import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { isRetryableError } from "../../utils/errors";
import { isChatOpen } from "../../utils/rides";
import { showErrorToast } from "../../utils/toast";
import { getServerTimeMs } from "../core/clockSlice";
import { selectIsOnline } from "../core/connectionSlice";
import { selectUser } from "../core/sessionSlice";
import { sendMutation } from "../requests";
import { selectRide } from "../rides/ridesSlice";
import {
  isQueued,
  messageQueued,
  messageRejected,
  readReportSettled,
  selectChat,
  selectNextQueuedMessage,
  selectUnreportedReads,
  unsentDraftStored,
} from "./chatSlice";

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
const MIN_REPEAT_INTERVAL_MS = 5000;

function buildLocalMessage(state, rideId, body) {
  const sentAt = new Date(getServerTimeMs(state)).toISOString();
  return { clientId: randomUUID(), rideId, senderId: selectUser(state).id, body, sentAt };
}

export function queueMessage(rideId, body) {
  return (dispatch, getState) => {
    dispatch(messageQueued(buildLocalMessage(getState(), rideId, body)));
  };
}

/** If the ride's chat has closed, keeps the typed `body` in it as not sent, and tells the user. */
export function storeDraftIfClosed(rideId, body) {
  return (dispatch, getState) => {
    const ride = selectRide(getState(), rideId);
    if (!body || !ride || isChatOpen(ride)) return;
    dispatch(unsentDraftStored(buildLocalMessage(getState(), rideId, body)));
    showErrorToast({ code: "chat_closed" });
  };
}

/** Like queueMessage, but ignores `body` while it is queued or has just been sent. */
export function queueQuickReply(rideId, body) {
  return (dispatch, getState) => {
    const { messages, localMessages } = selectChat(getState(), rideId);
    const userId = selectUser(getState()).id;
    const cutoffMs = getServerTimeMs(getState()) - MIN_REPEAT_INTERVAL_MS;
    const isRecent = ({ senderId, sentAt }) => senderId === userId && Date.parse(sentAt) > cutoffMs;
    const recentMessages = [...messages.filter(isRecent), ...localMessages.filter(isQueued)];
    const isRepeat = recentMessages.some((message) => message.body === body);
    if (!isRepeat) dispatch(queueMessage(rideId, body));
  };
}

/** Sends one message at a time, so that the server stores them in the order of writing. */
export async function sendQueuedMessages({ dispatch, getState, condition, extra }) {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  while (selectIsOnline(getState()) && selectNextQueuedMessage(getState())) {
    const { rideId, clientId, body } = selectNextQueuedMessage(getState());
    await extra.flushStorage();
    const { error } = await dispatch(
      sendMutation(api.endpoints.sendMessage, { rideId, body: { clientId, body } }),
    );
    if (!error) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else if (isRetryableError(error)) {
      await condition(syncRequested.match, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      dispatch(messageRejected({ rideId, clientId }));
      if (selectUser(getState())) showErrorToast(error);
    }
  }
}

/** Tells the server which messages the user has seen. After a failure, the next sync does. */
export async function reportReadMessages({ dispatch, getState }) {
  const messages = selectUnreportedReads(getState());
  for (const rideId of new Set(messages.map((message) => message.rideId))) {
    const messageIds = messages.filter((message) => message.rideId === rideId).map(({ id }) => id);
    const { error } = await dispatch(
      sendMutation(api.endpoints.markMessagesRead, { rideId, body: { messageIds } }),
    );
    if (!error || !isRetryableError(error)) dispatch(readReportSettled(messageIds));
  }
}
