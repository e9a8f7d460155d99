import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { i18n } from "../../locales/i18n";
import Input from "./Input";

test("a left-to-right input opens a Latin keyboard", () => {
  render(<Input isLeftToRight />);

  const expectedType = Platform.OS === "ios" ? "ascii-capable" : "visible-password";
  expect(screen.root).toHaveProp("keyboardType", expectedType);
});

test("any other input opens the user's keyboard", () => {
  render(<Input />);

  expect(screen.root.props.keyboardType).toBeUndefined();
});

test.each([
  [true, "70 123"],
  [false, "٧٠ ١٢٣"],
])("with isLeftToRight %s, Arabic-Indic digits are reported as %s", (isLeftToRight, expected) => {
  const onChangeText = jest.fn();
  render(<Input isLeftToRight={isLeftToRight} onChangeText={onChangeText} />);

  fireEvent.changeText(screen.root, "٧٠ ١٢٣");

  expect(onChangeText).toHaveBeenCalledWith(expected);
});

test.each([
  [
    "+961 70 123",
    Platform.select({ android: { direction: "ltr" }, ios: { writingDirection: "ltr" } }),
  ],
  ["بناية 12", { writingDirection: "rtl" }],
  ["", { writingDirection: "rtl" }],
])("in Arabic, the value %j has the style %j", async (value, expectedStyle) => {
  await i18n.changeLanguage("ar");

  render(<Input value={value} />);

  expect(screen.root).toHaveStyle(expectedStyle);
});
