import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { openMenuEntry, tapText } from "../../../dev/testing/controls";
import { buildUser } from "../../../dev/testing/factories";

const harness = setUpAppHarness();

beforeEach(() => harness.startSignedIn());

test("a changed name is saved and shown", async () => {
  harness.server.setResponse("PATCH /me", ({ body }) => buildUser({ version: 2, ...body }));
  openMenuEntry("Settings");
  await tapText("Edit");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Maya Aoun");

  await tapText("Save");

  expect(await screen.findByText("Maya Aoun")).toBeOnTheScreen();
});

describe("a change of number", () => {
  async function submitPhone(text) {
    openMenuEntry("Settings");
    await tapText("Change number");
    fireEvent.changeText(await screen.findByLabelText("New mobile number"), text);
    await tapText("Send code");
  }

  test("is confirmed with the code that the new number receives", async () => {
    const phone = "+9613654321";
    harness.server.setResponse("POST /auth/code", { phone, resendAfterSeconds: 60 });
    harness.server.setResponse("PUT /me/phone", ({ body }) =>
      buildUser({ version: 2, phone: body.phone }),
    );
    await submitPhone("03 654 321");

    fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123456");

    await screen.findByText("Your number has been changed.");
    expect(screen.getByText(/961 3 654 321/)).toBeOnTheScreen();
  });

  test("rejects the current number", async () => {
    await submitPhone(buildUser().phone);

    expect(await screen.findByText("This is already your number.")).toBeOnTheScreen();
  });
});

test("sign-out warns about an unsent ticket", async () => {
  openMenuEntry("Help and safety");
  fireEvent.changeText(await screen.findByLabelText("What do you need help with?"), "My bag");
  openMenuEntry("Settings");

  await tapText("Sign out");

  expect(await screen.findByText(/haven't been sent will be lost/)).toBeOnTheScreen();
});

test("a rejected deletion shows the reason", async () => {
  harness.server.setErrorResponse("DELETE /me", 409, "active_ride");
  openMenuEntry("Settings");
  await tapText("Delete account");
  await tapText("Delete my account");

  await tapText("Delete for good");

  expect(await screen.findByText(/once your current ride has been closed/)).toBeOnTheScreen();
});
