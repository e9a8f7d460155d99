import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { openMenuEntry, tapText } from "../../../dev/testing/controls";

const harness = setUpAppHarness();

test("an emergency service's name opens the dialer", async () => {
  await harness.startApp();
  await tapText("SOS");

  await tapText("Red Cross");

  expect(harness.services.links.openDialer).toHaveBeenCalledWith("140");
});

test("SOS opens above another sheet", async () => {
  await harness.startSignedIn();
  openMenuEntry("Help and safety");
  await tapText(/^Add a ride/);
  await screen.findByText(/is it about/);

  await tapText("SOS");

  expect(await screen.findByText("Emergency")).toBeOnTheScreen();
});

test("SOS replaces an open dialog", async () => {
  await harness.startSignedIn();
  openMenuEntry("Settings");
  await tapText("Sign out");
  await screen.findByText("Cancel");

  fireEvent.press(screen.getAllByText("SOS").at(-1));

  await screen.findByText("Emergency");
  expect(screen.queryByText("Cancel")).toBeNull();
});
