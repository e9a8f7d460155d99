import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { silenceConsoleErrors } from "../../../dev/testing/consoleErrors";
import { DRIVER_USER } from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { tokenRejected } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { showErrorToast, showToast } from "../../utils/toast";
import { languageSelected, selectLanguage } from "./preferencesSlice";
import { selectIsSignedIn } from "./sessionSlice";
import { endSession, signOut, startSession } from "./sessionThunks";

jest.mock("../../utils/toast");

const harness = setUpDriverStoreHarness();

beforeEach(async () => {
  showErrorToast.mockClear();
  await harness.start();
});

test("a rejected token ends the session", () => {
  harness.dispatch(tokenRejected());

  expect(harness.select(selectIsSignedIn)).toBe(false);
});

test("a rejected token is explained to the user", () => {
  harness.dispatch(tokenRejected());

  expect(showErrorToast).toHaveBeenCalledWith({ code: "unauthorized" });
});

test("a token that is rejected during the user's own sign-out needs no explanation", async () => {
  const signingOut = harness.dispatch(signOut());

  harness.dispatch(tokenRejected());
  await signingOut;

  expect(showErrorToast).not.toHaveBeenCalled();
});

test("a token that is rejected during a deletion does not discard its response", async () => {
  harness.server.setResponse("DELETE /me", {});
  const deletion = harness.dispatch(api.endpoints.deleteAccount.initiate());

  harness.dispatch(tokenRejected());

  expect((await deletion).error).toBeUndefined();
});

test("a deletion whose response was lost is reported as done", async () => {
  await harness.dispatch(api.endpoints.getProfile.initiate());
  harness.server.setErrorResponse("DELETE /me", 504, "service_unavailable");
  harness.server.setErrorResponse("GET /me", 401, "unauthorized", { reason: "account_deleted" });

  await harness.dispatch(api.endpoints.deleteAccount.initiate());

  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith("success", "Your account has been deleted."),
  );
  expect(showErrorToast).not.toHaveBeenCalled();
});

test("signing out without a connection removes the token", async () => {
  harness.setOnline(false);

  await harness.dispatch(signOut());

  expect(await harness.services.tokenStorage.loadToken()).toBeNull();
});

describe("after signing out without a connection", () => {
  const SIGN_OUT_ROUTE = "POST /auth/sign-out";

  beforeEach(async () => {
    harness.server.setResponse(SIGN_OUT_ROUTE, {});
    harness.setOnline(false);
    await harness.dispatch(signOut());
  });

  function waitForEmptyQueue() {
    const { loadTokensToRevoke } = harness.services.tokenStorage;
    return waitFor(async () => expect(await loadTokensToRevoke()).toEqual([]));
  }

  test("the token is revoked on reconnection, also after a restart", async () => {
    await harness.restart();

    harness.setOnline(true);

    await waitForEmptyQueue();
    expect(harness.server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
      { headers: { authorization: "Bearer session-token" } },
    ]);
  });

  test("a 401 for the former token does not end the next session", async () => {
    harness.server.setErrorResponse(SIGN_OUT_ROUTE, 401, "unauthorized");
    await harness.dispatch(startSession({ token: "next-token", user: DRIVER_USER }));

    harness.setOnline(true);

    await waitForEmptyQueue();
    expect(harness.select(selectIsSignedIn)).toBe(true);
  });
});

test("an ended session leaves nothing of its user in storage", async () => {
  await harness.dispatch(endSession());

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(DRIVER_USER.name);
});

test("an ended session keeps the language", async () => {
  harness.dispatch(languageSelected("ar"));

  await harness.dispatch(endSession());

  expect(harness.select(selectLanguage)).toBe("ar");
});

describe("when the keystore cannot save", () => {
  silenceConsoleErrors();

  test("the session still starts", async () => {
    await harness.dispatch(endSession());
    jest.spyOn(harness.services.tokenStorage, "saveToken").mockRejectedValue(new Error("Busy"));

    await harness.dispatch(startSession({ token: "token", user: DRIVER_USER }));

    expect(harness.select(selectIsSignedIn)).toBe(true);
  });
});
