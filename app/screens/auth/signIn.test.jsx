import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildUser } from "../../../dev/testing/factories";

const harness = setUpAppHarness();

beforeEach(async () => {
  harness.server.setResponse("POST /auth/code", { phone: "+96171654321", resendAfterSeconds: 60 });
  harness.server.setResponse("POST /auth/verify", {
    token: "token",
    user: buildUser({ name: null }),
  });
  await harness.startApp();
  fireEvent.press(screen.getByText("Skip"));
  fireEvent.changeText(await screen.findByLabelText("Mobile number"), "71 654 321");
});

async function enterCode(code) {
  fireEvent.press(screen.getByText("Send code"));
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), code);
}

test("a full code in Arabic-Indic digits is submitted in Western digits", async () => {
  await enterCode("١٢٣ ٤٥٦");

  await waitFor(() =>
    expect(harness.server.getRequests("POST /auth/verify")[0].body.code).toBe("123456"),
  );
});

test("a new user is asked for a name", async () => {
  await enterCode("123456");

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

test("a wrong code shows the remaining attempts", async () => {
  harness.server.setRefusal("POST /auth/verify", 422, "wrong_code", { remainingAttempts: 4 });

  await enterCode("123456");

  expect(await screen.findByText("Wrong code. 4 tries left.")).toBeOnTheScreen();
});

test("a request while offline fails without reaching the server", async () => {
  await harness.setOnline(false);

  fireEvent.press(screen.getByText("Send code"));

  await screen.findByText(/You're offline/);
  expect(harness.server.getRequests("POST /auth/code")).toEqual([]);
});

test("a server failure offers a retry that sends the request again", async () => {
  harness.server.setRefusal("POST /auth/code", 503, "code_not_sent");
  fireEvent.press(screen.getByText("Send code"));

  fireEvent.press(await screen.findByText("Try again"));

  await waitFor(() => expect(harness.server.getRequests("POST /auth/code")).toHaveLength(2));
});

test("a suspended user can call support", async () => {
  harness.server.setRefusal("POST /auth/verify", 403, "account_suspended", {
    supportPhone: "+9611654321",
  });
  await enterCode("123456");

  fireEvent.press(await screen.findByText("Call Zammour support"));

  expect(harness.services.links.openDialer).toHaveBeenCalledWith("+9611654321");
});
