import { setUpHarness } from "../../dev/testing/harness";
import { socketEventReceived, socketStatusChanged, syncRequested, tokenRejected } from "./actions";
import { REQUEST_TIMEOUT_MS } from "./httpClient";
import { createSocketClient } from "./socketClient";

const RECONNECTION_ACTIONS = [
  socketStatusChanged(false),
  socketStatusChanged(true),
  syncRequested(),
];

const dispatch = jest.fn();
const harness = setUpHarness({}, () => client.close());
let client;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  dispatch.mockClear();
  client = createSocketClient(harness.server.url, dispatch);
});

afterEach(() => jest.useRealTimers());

async function openSocket() {
  client.open("token");
  await advanceUntilConnected();
  dispatch.mockClear();
}

/** Passes fake time in small steps, between which the real sockets exchange their packets. */
async function advanceUntil(isDone) {
  while (!isDone()) {
    jest.advanceTimersByTime(10);
    await new Promise(setImmediate);
  }
}

function advanceUntilConnected() {
  return advanceUntil(() => dispatch.mock.calls.flat().some(syncRequested.match));
}

test("a server event becomes an action", async () => {
  const expectedAction = socketEventReceived({ name: "ride:update", data: { id: "ride-1" } });
  await openSocket();

  harness.server.emitEvent("ride:update", { id: "ride-1" });
  await advanceUntil(() => dispatch.mock.calls.length > 0);

  expect(dispatch.mock.calls).toEqual([[expectedAction]]);
});

test("a dropped socket reconnects and requests a sync", async () => {
  await openSocket();

  harness.server.dropSockets();
  await advanceUntilConnected();

  expect(dispatch.mock.calls.flat()).toEqual(RECONNECTION_ACTIONS);
});

test("an event without an acknowledgement makes the socket reconnect", async () => {
  await openSocket();
  harness.server.withholdAcknowledgements();

  const acknowledgement = client.emitEvent("driver:location", {});
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(acknowledgement).rejects.toThrow("timed out");
  await advanceUntilConnected();

  expect(dispatch.mock.calls.flat()).toEqual(RECONNECTION_ACTIONS);
});

test("an unauthorized handshake reports the token as rejected", async () => {
  harness.server.rejectNextHandshake("unauthorized");

  client.open("token");
  await advanceUntil(() => dispatch.mock.calls.length > 0);

  expect(dispatch.mock.calls).toEqual([[tokenRejected()]]);
});

test("a handshake that fails for another reason is repeated", async () => {
  harness.server.rejectNextHandshake("service_unavailable");

  client.open("token");
  await advanceUntilConnected();

  expect(harness.server.countSockets()).toBe(1);
});
