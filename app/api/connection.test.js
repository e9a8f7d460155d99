import { waitFor } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { setUpHarness } from "../../dev/testing/harness";
import { socketStatusChanged, syncRequested, tokenRejected, windowFocused } from "./actions";
import { createConnection } from "./connection";

const dispatch = jest.fn();
const harness = setUpHarness({}, () => stopConnection());
let connection, stopConnection, connectivity;

beforeEach(async () => {
  jest.clearAllMocks();
  harness.server.setResponse("GET /me", { name: "Maya" });
  connectivity = harness.services.connectivity;
  connection = createConnection(harness.services, dispatch);
  stopConnection = connection.start();
  connection.setToken("token");
  await waitFor(() => expect(dispatch).toHaveBeenCalledWith(socketStatusChanged(true)));
  dispatch.mockClear();
});

function requestProfile() {
  return connection.sendRequest({ url: "/me" });
}

function emitAppStateEvent(eventName, appState) {
  for (const [name, listener] of AppState.addEventListener.mock.calls) {
    if (name === eventName) listener(appState);
  }
}

test("a request carries the token", async () => {
  await requestProfile();

  expect(harness.server.getRequests("GET /me")[0].headers.authorization).toBe("Bearer token");
});

test("a 401 response reports the token as rejected", async () => {
  harness.server.setErrorResponse("GET /me", 401, "unauthorized");

  await requestProfile();

  expect(dispatch).toHaveBeenCalledWith(tokenRejected());
});

test("a response that arrives after sign-out is discarded", async () => {
  const result = requestProfile();

  connection.setToken(null);

  expect(await result).not.toHaveProperty("data");
});

test("a 401 response to the previous user's token does not reject the new one", async () => {
  harness.server.setErrorResponse("GET /me", 401, "unauthorized");
  const result = requestProfile();

  connection.setToken("new-token");
  await result;

  expect(dispatch).not.toHaveBeenCalledWith(tokenRejected());
});

test("only the first of several requests without a response has connectivity checked", async () => {
  harness.server.setResponse("GET /me", harness.server.dropRequests);

  await requestProfile();
  await requestProfile();

  expect(connectivity.refreshStatus).toHaveBeenCalledTimes(1);
});

test("returning to the foreground requests a sync", () => {
  emitAppStateEvent("change", "active");

  expect(dispatch).toHaveBeenCalledWith(syncRequested());
});

test("only Android reports the window's focus", () => {
  emitAppStateEvent("focus");

  expect(dispatch.mock.calls).toEqual(Platform.select({ android: [[windowFocused()]], ios: [] }));
});

test("a stopped connection does not resume for a late token", () => {
  stopConnection();

  connection.setToken("token");

  expect(dispatch).not.toHaveBeenCalledWith(syncRequested());
});

describe("while offline", () => {
  beforeEach(() => connectivity.setOnline(false));

  test("the socket is closed", () => {
    expect(dispatch).toHaveBeenCalledWith(socketStatusChanged(false));
  });

  test("a network that returns opens the socket", async () => {
    connectivity.setOnline(true);

    await waitFor(() => expect(dispatch).toHaveBeenCalledWith(socketStatusChanged(true)));
  });

  test("returning to the foreground has connectivity checked", () => {
    emitAppStateEvent("change", "active");

    expect(connectivity.refreshStatus).toHaveBeenCalledTimes(1);
  });

  test("a request in the foreground fails at once", async () => {
    expect(await requestProfile()).toEqual({ error: { code: "offline" } });
  });

  test("a request in the background is sent", async () => {
    emitAppStateEvent("change", "background");

    expect(await requestProfile()).toEqual({ data: { name: "Maya" } });
  });

  test("a response in the background has connectivity checked", async () => {
    emitAppStateEvent("change", "background");

    await requestProfile();

    expect(connectivity.refreshStatus).toHaveBeenCalledTimes(1);
  });
});
