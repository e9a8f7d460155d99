import { render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import Polyline from "./Polyline";

jest.mock("react-native-maps", () => jest.requireActual("../../../dev/testing/nativeMapsMock"));

const START = { lat: 33.9, lng: 35.5 };
const END = { lat: 34, lng: 35.6 };

function getNativeLine() {
  return screen.getByTestId("native-polyline");
}

test("coordinates are converted for the native line", () => {
  render(<Polyline coordinates={[START, END]} />);

  expect(getNativeLine().props.coordinates).toEqual([
    { latitude: 33.9, longitude: 35.5 },
    { latitude: 34, longitude: 35.6 },
  ]);
});

test("dashes are 8 points long on both platforms", () => {
  const expectedLength = Platform.select({ ios: 8, android: 8 * PixelRatio.get() });

  render(<Polyline coordinates={[START, END]} isDashed />);

  expect(getNativeLine().props.lineDashPattern).toEqual([expectedLength, expectedLength]);
});

test("new coordinates update the same native line", () => {
  render(<Polyline coordinates={[START, END]} />);
  const firstLine = getNativeLine();

  screen.rerender(<Polyline coordinates={[END, START]} />);

  expect(firstLine).toBeOnTheScreen();
});
