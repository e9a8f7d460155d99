import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { tapText } from "../../../dev/testing/controls";
import { buildUser } from "../../../dev/testing/factories";
import { tapLabel } from "../../../dev/testing/riderActions";

const CODE_REQUEST = { phone: "+96171654321", resendAfterSeconds: 60 };

const harness = setUpAppHarness();

beforeEach(async () => {
  const session = { token: "token", user: buildUser({ name: null }) };
  harness.server.setResponse("POST /auth/code", CODE_REQUEST);
  harness.server.setResponse("POST /auth/verify", session);
  await harness.startApp();
});

async function requestCode() {
  await tapText("Skip");
  fireEvent.changeText(await screen.findByLabelText("Mobile number"), "71 654 321");
  await tapText("Send code");
}

async function signIn(code = "123456") {
  await requestCode();
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), code);
}

test("Android's back button returns to the previous onboarding page", async () => {
  await tapLabel("Next");
  await screen.findByText("Safe from start to finish");

  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

  expect(screen.getByText("A tuk-tuk at your door")).toBeOnTheScreen();
});

describe("code request", () => {
  test("fails offline without reaching the server", async () => {
    await harness.setOnline(false);

    await requestCode();

    await screen.findByText(/Connect to the internet/);
    expect(harness.server.getRequests("POST /auth/code")).toEqual([]);
  });

  test("can be retried after a server failure", async () => {
    harness.server.setErrorResponse("POST /auth/code", 503, "code_not_sent");
    await requestCode();

    await tapText("Try again");

    await waitFor(() => expect(harness.server.getRequests("POST /auth/code")).toHaveLength(2));
  });

  test("opens code entry when a code was just sent", async () => {
    harness.server.setErrorResponse("POST /auth/code", 429, "code_resend_too_soon", {
      retryAfterSeconds: 40,
    });

    await requestCode();

    expect(await screen.findByLabelText("Sign-in code")).toBeOnTheScreen();
  });
});

describe("code entry", () => {
  test("submits Arabic-Indic digits as Western digits", async () => {
    await signIn("١٢٣ ٤٥٦");

    await waitFor(() =>
      expect(harness.server.getRequests("POST /auth/verify")[0].body.code).toBe("123456"),
    );
  });

  test("shows the remaining attempts after a wrong code", async () => {
    harness.server.setErrorResponse("POST /auth/verify", 422, "wrong_code", {
      remainingAttempts: 4,
    });

    await signIn();

    expect(await screen.findByText("Wrong code. 4 tries left.")).toBeOnTheScreen();
  });

  test("clears the previous code's error when a new code is sent", async () => {
    harness.server.setResponse("POST /auth/code", { ...CODE_REQUEST, resendAfterSeconds: 0 });
    harness.server.setErrorResponse("POST /auth/verify", 422, "code_expired");
    await signIn();
    await screen.findByText(/This code has expired/);

    await tapText("Send a new code");

    await waitFor(() => expect(screen.queryByText(/This code has expired/)).toBeNull());
  });

  test("returns to the typed number when the number is tapped", async () => {
    await requestCode();

    await tapText("+961 71 654 321");

    expect(await screen.findByLabelText("Mobile number")).toHaveDisplayValue("71 654 321");
  });
});

describe("a suspended user", () => {
  test("is told why the session ended", async () => {
    await harness.startSignedIn();
    harness.server.setErrorResponse("GET /me", 401, "unauthorized", {
      reason: "account_suspended",
    });

    await harness.restartApp();

    expect(await screen.findByText("This account is suspended")).toBeOnTheScreen();
  });

  test("can call support", async () => {
    const supportPhone = "+9611654321";
    harness.server.setErrorResponse("POST /auth/verify", 403, "account_suspended", {
      supportPhone,
    });
    await signIn();

    await tapText("Call support");

    expect(harness.services.links.openDialer).toHaveBeenCalledWith(supportPhone);
  });

  test("has no call button without a support number", async () => {
    harness.server.setErrorResponse("POST /auth/verify", 403, "account_suspended", {
      supportPhone: null,
    });

    await signIn();

    await screen.findByText("This account is suspended");
    expect(screen.queryByText("Call support")).toBeNull();
  });
});

describe("registration", () => {
  test("follows a new user's sign-in", async () => {
    await signIn();

    expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
  });

  test("takes the code from a pasted invitation", async () => {
    await signIn();
    const input = await screen.findByLabelText("Invite code (optional)");

    fireEvent.changeText(input, "Book a tuk-tuk. Sign up with my invite code: K7QM2X");

    expect(await screen.findByDisplayValue("K7QM2X")).toBeOnTheScreen();
  });

  test("takes the code from an invitation link, also after a restart", async () => {
    const [openUrl] = harness.services.links.subscribeToUrls.mock.lastCall;
    openUrl("zammour://invite/K7QM2X");
    await harness.restartApp();

    await signIn();

    expect(await screen.findByDisplayValue("K7QM2X")).toBeOnTheScreen();
  });

  test("keeps the name when the invite code is unknown", async () => {
    harness.server.setErrorResponse("POST /me/registration", 422, "unknown_invite_code");
    await signIn();
    fireEvent.changeText(await screen.findByLabelText("Your name"), "Maya");
    fireEvent.changeText(screen.getByLabelText("Invite code (optional)"), "XXXXXX");

    await tapText("Start riding");

    await screen.findByText(/Unknown code/);
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Maya");
  });
});
