import { buildUser } from "../../../dev/testing/factories";
import { buildMessage } from "../../../dev/testing/rideFactories";
import { MAX_STORED_RIDES } from "../rides/ridesSlice";
import {
  chatSeen,
  chatSlice,
  messageQueued,
  messageRejected,
  selectChat,
  selectNextQueuedMessage,
  selectUnreadCount,
  messageReceived,
  unsentDraftStored,
} from "./chatSlice";

const OWN_MESSAGE = { rideId: "ride-1", clientId: "own-1", senderId: "user-1", body: "I'm here" };
const OTHER_CHAT_ACTIONS = Array.from({ length: 2 * MAX_STORED_RIDES }, (_, index) =>
  messageReceived(buildMessage(1, { rideId: `other-ride-${index}` })),
);

function reduceActions(...actions) {
  return { session: { user: buildUser() }, chat: actions.reduce(chatSlice.reducer, undefined) };
}

function receiveMessages(...sequenceNumbers) {
  const state = reduceActions(
    ...sequenceNumbers.map((number) => messageReceived(buildMessage(number))),
  );
  return selectChat(state, "ride-1").messages.map(({ sequenceNumber }) => sequenceNumber);
}

test("messages are ordered by sequence number", () => {
  expect(receiveMessages(3, 1, 2)).toEqual([1, 2, 3]);
});

test("a repeated message is stored once", () => {
  expect(receiveMessages(1, 1)).toEqual([1]);
});

test("the event of a queued message acknowledges it", () => {
  const state = reduceActions(
    messageQueued(OWN_MESSAGE),
    messageReceived(buildMessage(1, OWN_MESSAGE)),
  );

  expect(selectChat(state, "ride-1").localMessages).toEqual([]);
});

test("a rejected message leaves the queue", () => {
  const state = reduceActions(messageQueued(OWN_MESSAGE), messageRejected(OWN_MESSAGE));

  expect(selectNextQueuedMessage(state)).toBeUndefined();
});

test("the user's own message is not unread", () => {
  const state = reduceActions(messageReceived(buildMessage(1, OWN_MESSAGE)));

  expect(selectUnreadCount(state, "ride-1")).toBe(0);
});

test("a late message is unread although a later one was seen", () => {
  const state = reduceActions(
    messageReceived(buildMessage(2)),
    chatSeen("ride-1"),
    messageReceived(buildMessage(1)),
  );

  expect(selectUnreadCount(state, "ride-1")).toBe(1);
});

test("a stored message that was then read on another phone is not unread", () => {
  const state = reduceActions(
    messageReceived(buildMessage(1)),
    messageReceived(buildMessage(1, { isRead: true })),
  );

  expect(selectUnreadCount(state, "ride-1")).toBe(0);
});

test("the draft of a closed chat is kept as unsent", () => {
  const state = reduceActions(unsentDraftStored(OWN_MESSAGE));

  expect(selectChat(state, "ride-1").localMessages).toEqual([{ ...OWN_MESSAGE, status: "unsent" }]);
});

test("the number of stored chats is bounded", () => {
  expect(reduceActions(...OTHER_CHAT_ACTIONS).chat.chats).toHaveLength(MAX_STORED_RIDES);
});

test("a chat with a queued message is not evicted", () => {
  const state = reduceActions(messageQueued(OWN_MESSAGE), ...OTHER_CHAT_ACTIONS);

  expect(selectNextQueuedMessage(state)).toMatchObject(OWN_MESSAGE);
});
