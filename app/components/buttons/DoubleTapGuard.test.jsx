import { act, fireEvent, render, screen } from "@testing-library/react-native";
import DoubleTapGuard from "./DoubleTapGuard";
import Touchable from "./Touchable";

jest.useFakeTimers();

test.each([
  ["ignores the second tap of a double tap", 200, 0],
  ["passes a later tap", 500, 1],
])("a new stage's button %s", (_name, elapsedMs, expectedCount) => {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <Touchable label="Complete" onPress={onPress} />
    </DoubleTapGuard>,
  );

  act(() => jest.advanceTimersByTime(elapsedMs));
  fireEvent.press(screen.getByLabelText("Complete"));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
