import { playHaptic } from "../../services/haptics";
import { selectUser } from "../core/sessionSlice";
import { dispatchResponse } from "../requests";
import { messageReceived, messagesListed } from "./chatSlice";

/** @param {import("../../api/generated/types").Message} message */
export function receiveMessage(message) {
  return (dispatch, getState) => {
    dispatch(messageReceived(message));
    if (message.senderId !== selectUser(getState())?.id) playHaptic("success");
  };
}

export const CHAT_ENDPOINTS = {
  listMessages: { onQueryStarted: dispatchResponse(({ items }) => messagesListed(items)) },
  // The response is the stored message, so listMessages needs no refetch.
  sendMessage: { onQueryStarted: dispatchResponse(messageReceived), invalidatesTags: [] },
  markMessagesRead: { invalidatesTags: [] },
};
