import { setUpHarness } from "../../dev/testing/harness";
import { i18n } from "../locales/i18n";
import { serverTimeReceived } from "./actions";
import { createHttpClient, REQUEST_TIMEOUT_MS } from "./httpClient";

const harness = setUpHarness({});
const dispatch = jest.fn();

afterEach(() => {
  dispatch.mockClear();
  jest.useRealTimers();
});

function requestProfile(config) {
  return createHttpClient(harness.server.url, dispatch).sendRequest({ url: "/me", ...config });
}

function dropRequestAfter(elapsedMs) {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  harness.server.setResponse("GET /me", () => {
    jest.setSystemTime(Date.now() + elapsedMs);
    harness.server.dropRequests();
  });
}

test("a request names the app's language", async () => {
  await i18n.changeLanguage("ar");

  await requestProfile();

  expect(harness.server.getRequests("GET /me")[0].headers["accept-language"]).toBe("ar");
});

test("an error response has the server's status, code and details", async () => {
  harness.server.setErrorResponse("GET /me", 409, "wrong_pin", { remainingAttempts: 2 });

  expect(await requestProfile()).toMatchObject({
    error: { status: 409, code: "wrong_pin", details: { remainingAttempts: 2 } },
  });
});

test("a proxy's error page means that the service is unavailable", async () => {
  harness.server.setResponse("GET /me", () => Promise.reject({ status: 502, body: "Bad Gateway" }));

  expect(await requestProfile()).toEqual({ error: { status: 502, code: "service_unavailable" } });
});

test("an error response reports the server's time", async () => {
  harness.server.setErrorResponse("GET /me", 403, "role_required");

  await requestProfile();

  expect(dispatch.mock.calls).toMatchObject([[{ type: serverTimeReceived.type }]]);
});

test("a request without a response ends in a timeout", async () => {
  harness.server.setResponse("GET /me", () => new Promise(() => {}));

  expect(await requestProfile({ timeout: 20 })).toEqual({ error: { code: "timeout" } });
});

test("a connection that breaks before the time limit is a network failure", async () => {
  dropRequestAfter(REQUEST_TIMEOUT_MS - 1);

  expect(await requestProfile()).toEqual({ error: { code: "network" } });
});

test("a connection that breaks at the time limit, as on Android, is a timeout", async () => {
  dropRequestAfter(REQUEST_TIMEOUT_MS);

  expect(await requestProfile()).toEqual({ error: { code: "timeout" } });
});
