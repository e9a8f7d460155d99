import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { buildNearbyDriver } from "../../../../dev/testing/bookingScripts";
import { ServicesContext } from "../../../hooks/useServices";
import DriverList from "./DriverList";

jest.useFakeTimers();

test("the second tap of a double tap on the previous screen requests no driver", async () => {
  const onSelect = jest.fn();
  render(
    <ServicesContext value={{ apiUrl: "http://127.0.0.1" }}>
      <DriverList drivers={[buildNearbyDriver()]} onSelect={onSelect} />
    </ServicesContext>,
  );

  await act(() => jest.advanceTimersByTimeAsync(200));
  fireEvent.press(screen.getByText("Karim"));

  expect(onSelect).not.toHaveBeenCalled();
});
