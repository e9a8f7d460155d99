import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { buildNearbyDriver } from "../../../../dev/testing/bookingScripts";
import DriverList from "./DriverList";

jest.useFakeTimers();

test("the second tap of a double tap on the previous screen requests no driver", async () => {
  const onSelect = jest.fn();
  render(<DriverList drivers={[buildNearbyDriver()]} onSelect={onSelect} />);

  await act(() => jest.advanceTimersByTimeAsync(200));
  fireEvent.press(screen.getByText("Karim"));

  expect(onSelect).not.toHaveBeenCalled();
});
