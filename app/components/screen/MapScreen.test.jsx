import BottomSheet from "@gorhom/bottom-sheet";
import { act, render, screen } from "@testing-library/react-native";
import MapScreen from "./MapScreen";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("./ScreenHeader", () => () => null);
jest.mock("../map/MapCanvas", () => () => null);

const expand = jest.spyOn(BottomSheet.prototype, "expand");

function changeContentAtSnapIndex(snapIndex) {
  render(<MapScreen contentKey="offer" />);
  act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(snapIndex));
  screen.rerender(<MapScreen contentKey="pickup" />);
}

beforeEach(() => expand.mockClear());

test("new content expands a collapsed sheet", () => {
  changeContentAtSnapIndex(0);

  expect(expand).toHaveBeenCalledTimes(1);
});

test("new content sends no command to an expanded sheet", () => {
  changeContentAtSnapIndex(1);

  expect(expand).not.toHaveBeenCalled();
});
