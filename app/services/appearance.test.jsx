import { render, screen } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import * as SystemUI from "expo-system-ui";
import { Appearance, StatusBar } from "react-native";
import { THEMES } from "../constants/theme";
import { SystemAppearance } from "./appearance";

jest.mock("expo-navigation-bar", () => ({ NavigationBar: () => null }));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

test.each([
  ["system", "unspecified"],
  ["light", "light"],
  ["dark", "dark"],
])("the %s preference sets the native scheme to %s", (preference, expectedScheme) => {
  render(<SystemAppearance theme={THEMES.light} preference={preference} />);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

describe("the dark theme", () => {
  beforeEach(() => render(<SystemAppearance theme={THEMES.dark} preference="dark" />));

  test("darkens the native root view", () => {
    expect(SystemUI.setBackgroundColorAsync).toHaveBeenLastCalledWith(THEMES.dark.colors.surface);
  });

  test("has light status bar icons", () => {
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
  });

  test("has light navigation bar buttons", () => {
    expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe("light");
  });
});
