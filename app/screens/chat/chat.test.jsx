import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { tapText } from "../../../dev/testing/controls";
import { buildPage } from "../../../dev/testing/factories";
import { buildMessage, buildRiderRide, buildTime } from "../../../dev/testing/rideFactories";
import { publishRide } from "../../../dev/testing/rideScripts";
import { tapLabel, restartOffline, startWithRide } from "../../../dev/testing/riderActions";
import { ApiError } from "../../../dev/testing/scriptedServer";

const SEND_ROUTE = "POST /rides/ride-1/messages";
const READ_ROUTE = "POST /rides/ride-1/messages/read";

const harness = setUpAppHarness();
let storedMessages;

beforeEach(async () => {
  storedMessages = [];
  harness.server.setResponse("GET /rides/ride-1/messages", () => buildPage(storedMessages));
  harness.server.setResponse(SEND_ROUTE, storeMessage);
  harness.server.setResponse(READ_ROUTE, {});
  await startWithRide(harness, "accepted");
  await openChat();
});

function storeMessage({ body }) {
  const findMessage = () => storedMessages.find(({ clientId }) => clientId === body.clientId);
  if (!findMessage()) {
    const overrides = { ...body, senderId: "user-1", sentAt: new Date().toISOString() };
    storedMessages.push(buildMessage(storedMessages.length + 1, overrides));
  }
  return findMessage();
}

function rejectNextMessage(error, { isStored } = {}) {
  harness.server.setResponse(SEND_ROUTE, (request) => {
    harness.server.setResponse(SEND_ROUTE, storeMessage);
    if (isStored) storeMessage(request);
    throw error;
  });
}

async function openChat() {
  await tapText("Chat");
  await screen.findByLabelText("Message");
}

function sendMessages(...bodies) {
  for (const body of bodies) {
    fireEvent.changeText(screen.getByLabelText("Message"), body);
    fireEvent.press(screen.getByLabelText("Send"));
  }
}

async function expectSentBodies(expectedBodies) {
  await waitFor(() => expect(screen.getAllByText(/· Sent/)).toHaveLength(expectedBodies.length));
  expect(storedMessages.map(({ body }) => body)).toEqual(expectedBodies);
}

test("a message shows as sending until the server responds", async () => {
  harness.server.setResponse(SEND_ROUTE, () => new Promise(() => {}));

  sendMessages("Hello");

  await waitFor(() => expect(harness.server.getRequests(SEND_ROUTE)).toHaveLength(1));
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
});

test("messages written offline are sent in order after a restart", async () => {
  await harness.setOnline(false);
  sendMessages("First", "Second", "Third");
  await restartOffline(harness, "persist:chat", "Third");
  await openChat();

  await harness.setOnline(true);

  await expectSentBodies(["First", "Second", "Third"]);
});

test("messages keep their order when an earlier one is retried", async () => {
  rejectNextMessage(new ApiError(503, "service_unavailable"));

  sendMessages("First", "Second");

  await expectSentBodies(["First", "Second"]);
});

test("a message whose acknowledgement was lost is stored once", async () => {
  rejectNextMessage(new ApiError(504, "service_unavailable"), { isStored: true });

  sendMessages("Hello");

  await expectSentBodies(["Hello"]);
});

test("a rejected message shows as not sent", async () => {
  rejectNextMessage(new ApiError(409, "chat_closed"));

  sendMessages("Hello");

  expect(await screen.findByText("Not sent")).toBeOnTheScreen();
});

test("a rejected message shows the reason", async () => {
  rejectNextMessage(new ApiError(409, "too_many_messages"));

  sendMessages("Hello");

  expect(await screen.findByText(/reached the message limit/)).toBeOnTheScreen();
});

test("a rejected quick reply can be sent again", async () => {
  rejectNextMessage(new ApiError(422, "invalid_input"));
  const reply = screen.getByText("I'm here");
  fireEvent.press(reply);
  await screen.findByText("Not sent");

  fireEvent.press(reply);

  await expectSentBodies(["I'm here"]);
});

test("a double tap on a quick reply sends it once", async () => {
  const reply = screen.getByText("I'm here");

  fireEvent.press(reply);
  fireEvent.press(reply);
  sendMessages("Hello");

  await expectSentBodies(["I'm here", "Hello"]);
});

test("a second tap on a quick reply sends nothing after a fast response", async () => {
  const reply = screen.getByText("I'm here");
  fireEvent.press(reply);
  await expectSentBodies(["I'm here"]);

  fireEvent.press(reply);
  sendMessages("Hello");

  await expectSentBodies(["I'm here", "Hello"]);
});

test("a quick reply can be repeated later", async () => {
  const reply = screen.getByText("I'm here");
  storedMessages.push(
    buildMessage(1, { body: "I'm here", senderId: "user-1", sentAt: buildTime(-60) }),
  );
  harness.server.emitEvent("chat:message", storedMessages[0]);
  await expectSentBodies(["I'm here"]);

  fireEvent.press(reply);

  await expectSentBodies(["I'm here", "I'm here"]);
});

test("the quick replies disappear when the trip starts", async () => {
  const reply = screen.getByText("I'm here");

  publishRide(harness.server, buildRiderRide("in_progress"));

  await waitFor(() => expect(reply).not.toBeOnTheScreen());
});

test("the quick replies make room while the user types", () => {
  fireEvent.changeText(screen.getByLabelText("Message"), "H");

  expect(screen.queryByText("I'm here")).toBeNull();
});

test("a message of 501 characters stays in the composer", async () => {
  sendMessages("a".repeat(501));

  expect(screen.getByText("Use at most 500 characters.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("a".repeat(501));
});

test("messages that were missed offline are counted as unread", async () => {
  await tapLabel("Back");
  await harness.setOnline(false);
  storedMessages.push(buildMessage(1), buildMessage(2));

  await harness.setOnline(true);

  expect(await screen.findByLabelText("2 unread messages")).toBeOnTheScreen();
});

test("a message that arrives in the open chat is not unread", async () => {
  harness.server.emitEvent("chat:message", buildMessage(1));
  await screen.findByText("Message 1");

  await tapLabel("Back");

  await screen.findByText("Chat");
  expect(screen.queryByLabelText(/unread/)).toBeNull();
});

test("messages that were read on another phone are not unread", async () => {
  await tapLabel("Back");
  await harness.setOnline(false);
  storedMessages.push(buildMessage(1, { isRead: true }), buildMessage(2));

  await harness.setOnline(true);

  expect(await screen.findByLabelText("1 unread message")).toBeOnTheScreen();
});

test("a message that was seen offline is reported as read on reconnection", async () => {
  await tapLabel("Back");
  harness.server.emitEvent("chat:message", buildMessage(1));
  await screen.findByLabelText("1 unread message");
  await harness.setOnline(false);
  await openChat();

  await harness.setOnline(true);

  await waitFor(() =>
    expect(harness.server.getRequests(READ_ROUTE)).toMatchObject([
      { body: { messageIds: ["message-1"] } },
    ]),
  );
});

test("the user is told when the ride ends under a typed message", async () => {
  fireEvent.changeText(screen.getByLabelText("Message"), "My bag");

  publishRide(harness.server, buildRiderRide("completed"));

  expect(await screen.findByText(/wasn't sent, because the ride has ended/)).toBeOnTheScreen();
});
