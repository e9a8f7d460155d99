import { randomUUID } from "expo-crypto";
import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { isRetryableError } from "../../utils/errors";
import { showErrorToast } from "../../utils/toast";
import { getServerTimeMs } from "../core/clockSlice";
import { selectIsOnline } from "../core/connectionSlice";
import { selectUser } from "../core/sessionSlice";
import { sendMutation } from "../requests";
import {
  isQueued,
  messageQueued,
  messageRejected,
  selectChat,
  selectNextQueuedMessage,
} from "./chatSlice";

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
const MIN_REPEAT_INTERVAL_MS = 5000;

export function queueMessage(rideId, body) {
  return (dispatch, getState) => {
    const senderId = selectUser(getState()).id;
    const sentAt = new Date(getServerTimeMs(getState())).toISOString();
    dispatch(messageQueued({ clientId: randomUUID(), rideId, senderId, body, sentAt }));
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
