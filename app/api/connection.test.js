import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { Refusal, startScriptedServer } from "../../dev/testing/scriptedServer";
import { socketStatusChanged, syncRequested, tokenRejected } from "./actions";
import { createConnection } from "./connection";

let server, dispatch, connectivity, connection;

beforeEach(async () => {
  server = await startScriptedServer();
  dispatch = jest.fn();
  connectivity = { subscribeToStatus: jest.fn(), refreshStatus: jest.fn() };
  connection = createConnection({ apiUrl: server.url, connectivity }, dispatch);
  connection.setToken("token");
  await waitFor(() => expect(dispatch).toHaveBeenCalledWith(socketStatusChanged(true)));
});

afterEach(async () => {
  connection.setToken(null);
  await server.stop();
});

test("a request without an answer ends in a timeout error", async () => {
  server.setResponse("GET /me", () => new Promise(() => {}));

  expect(await connection.sendRequest({ url: "/me" })).toEqual({ error: { code: "timeout" } });
});

test("a 401 response reports the token as rejected", async () => {
  server.setResponse("GET /me", () => Promise.reject(new Refusal(401, "unauthorized")));

  await connection.sendRequest({ url: "/me" });

  expect(dispatch).toHaveBeenCalledWith(tokenRejected());
});

test("a response that arrives after sign-out is discarded", async () => {
  server.setResponse("GET /me", () => {
    connection.setToken(null);
    return { name: "Maya" };
  });

  expect(await connection.sendRequest({ url: "/me" })).not.toHaveProperty("data");
});

test("a dropped socket reconnects and requests a sync", async () => {
  dispatch.mockClear();

  server.dropSockets();

  await waitFor(() => expect(dispatch).toHaveBeenCalledWith(syncRequested()));
});

describe("while reported offline", () => {
  function setAppState(appState) {
    AppState.addEventListener.mock.lastCall[1](appState);
  }

  beforeEach(() => {
    server.setResponse("GET /me", { name: "Maya" });
    connection.start();
    connectivity.subscribeToStatus.mock.lastCall[0](false);
  });

  test("a request in the foreground is refused at once", async () => {
    expect(await connection.sendRequest({ url: "/me" })).toEqual({ error: { code: "offline" } });
  });

  test("a request in the background is sent", async () => {
    setAppState("background");

    expect(await connection.sendRequest({ url: "/me" })).toEqual({ data: { name: "Maya" } });
  });

  test("a response in the background has connectivity checked again", async () => {
    setAppState("background");

    await connection.sendRequest({ url: "/me" });

    expect(connectivity.refreshStatus).toHaveBeenCalledTimes(1);
  });
});
