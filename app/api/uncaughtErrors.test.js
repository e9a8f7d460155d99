import { startScriptedServer } from "../../dev/testing/scriptedServer";
import { startErrorReporting } from "./uncaughtErrors";

const ROUTE = "POST /app-errors";
const ERROR = Object.assign(new TypeError("Maya is not a function"), {
  stack:
    "TypeError: Maya is not a function\n    at onPress (address at index.android.bundle:1:4807)",
});

const defaultHandler = jest.fn();
let server, handleError, rejectionTracker;

function getReports() {
  return server.getRequests(ROUTE).map(({ body }) => body);
}

beforeEach(async () => {
  server = await startScriptedServer();
  server.setResponse(ROUTE, {});
  globalThis.ErrorUtils = {
    getGlobalHandler: () => defaultHandler,
    setGlobalHandler: (handler) => (handleError = handler),
  };
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (rejectionTracker = options),
  };
  await startErrorReporting(server.url);
});

afterEach(() => server.stop());

test("a report has the error's type and stack", async () => {
  await handleError(ERROR, false);

  expect(getReports()).toMatchObject([{ errorName: "TypeError", frames: ["onPress:1:4807"] }]);
});

test("a report omits the error's message", async () => {
  await handleError(ERROR, false);

  expect(JSON.stringify(getReports()[0])).not.toContain("Maya");
});

test("a fatal error still reaches React Native's handler", async () => {
  await handleError(ERROR, true);

  expect(defaultHandler).toHaveBeenLastCalledWith(ERROR, true);
});

test("a fatal error is reported once, by the next launch", async () => {
  await handleError(ERROR, true);

  await startErrorReporting(server.url);
  await startErrorReporting(server.url);

  expect(getReports()).toHaveLength(1);
});

test("a report is sent again after an outage", async () => {
  server.setErrorResponse(ROUTE, 503, "service_unavailable");
  await handleError(ERROR, false);

  await startErrorReporting(server.url);

  expect(getReports()).toHaveLength(2);
});

test("a rejection with a value that is no error is reported without that value", async () => {
  await rejectionTracker.onUnhandled(1, { name: "Maya" });

  expect(getReports()).toMatchObject([{ errorName: "Error", frames: [] }]);
});
