import { fireEvent, render, screen } from "@testing-library/react-native";
import DigitInput from "./DigitInput";

test("the caret stays after the last digit", () => {
  render(<DigitInput label="PIN" length={4} value="48" />);

  expect(screen.getByLabelText("PIN")).toHaveProp("selection", { start: 2, end: 2 });
});

test("pasted text is reduced to its first Western digits", () => {
  const onChange = jest.fn();
  render(<DigitInput label="PIN" length={4} value="" onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText("PIN"), "PIN: ٤٨ 07 9");

  expect(onChange).toHaveBeenCalledWith("4807");
});

test("caretHidden is not set, because it disables pasting on Android", () => {
  render(<DigitInput label="PIN" length={4} value="" />);

  expect(screen.getByLabelText("PIN").props.caretHidden).toBeFalsy();
});
