import { screen } from "@testing-library/react-native";
import { useColorScheme } from "react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { openMenuEntry, tapText } from "../../../dev/testing/controls";
import { THEMES } from "../../constants/theme";

const harness = setUpAppHarness();

async function openSettings(phoneScheme) {
  useColorScheme.mockReturnValue(phoneScheme);
  await harness.startSignedIn();
  openMenuEntry("Settings");
}

test("the theme follows the phone by default", async () => {
  await openSettings("dark");

  expect(await screen.findByText("Appearance")).toHaveStyle({ color: THEMES.dark.colors.text });
});

test.each([
  ["Dark", "light", THEMES.dark],
  ["Light", "dark", THEMES.light],
])("%s overrides a phone whose scheme is %s", async (option, phoneScheme, expectedTheme) => {
  await openSettings(phoneScheme);

  await tapText(option);

  expect(screen.getByText("Appearance")).toHaveStyle({ color: expectedTheme.colors.text });
});
