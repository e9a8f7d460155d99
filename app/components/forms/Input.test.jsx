import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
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
