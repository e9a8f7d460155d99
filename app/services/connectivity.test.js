import NativeNetInfo from "@react-native-community/netinfo/lib/commonjs/internal/nativeInterface";
import { createConnectivity } from "./connectivity";

// NetInfo's own JavaScript runs here, because it merges the native state with the server's answer.
jest.unmock("@react-native-community/netinfo");
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeInterface", () => ({
  configure: jest.fn(),
  getCurrentState: async () => ({ isConnected: true }),
  eventEmitter: { addListener: jest.fn() },
}));

let connectivity, isOnline;

async function emitNativeState(state) {
  NativeNetInfo.eventEmitter.addListener.mock.lastCall[1](state);
  await jest.advanceTimersByTimeAsync(0);
}

async function failChecks() {
  fetch.mockRejectedValue(new Error("Network request failed"));
  await jest.runOnlyPendingTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ status: 200 }));
  connectivity = createConnectivity("https://zammour.example");
  connectivity.subscribeToStatus((value) => (isOnline = value));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

test("reachability is checked against our own server", () => {
  expect(fetch.mock.lastCall[0]).toBe("https://zammour.example/health");
});

test("a phone without a network is offline", async () => {
  await emitNativeState({ isConnected: false });

  expect(isOnline).toBe(false);
});

test("a failed check is offline", async () => {
  await failChecks();

  expect(isOnline).toBe(false);
});

test("a network that has just returned is online before its check ends", async () => {
  await emitNativeState({ isConnected: false });
  fetch.mockReturnValue(new Promise(() => {}));

  await emitNativeState({ isConnected: true });

  expect(isOnline).toBe(true);
});

test("a network that Android has not validated is online once our server answers", async () => {
  await emitNativeState({ isConnected: true, isInternetReachable: false });

  expect(isOnline).toBe(true);
});

test("refreshStatus ends the offline state without a timer", async () => {
  await failChecks();
  fetch.mockResolvedValue({ status: 200 });

  await connectivity.refreshStatus();

  expect(isOnline).toBe(true);
});
