import { act, render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ROUTE_ANIMATION_MS } from "../../constants/map";
import Polyline from "./Polyline";

jest.mock("react-native-maps", () => jest.requireActual("../../../dev/testing/nativeMapsMock"));
jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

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

test("dashes are 5 points long on both platforms", () => {
  const expectedLength = Platform.select({ ios: 5, android: 5 * PixelRatio.get() });

  render(<Polyline coordinates={[START, END]} isDashed />);

  expect(getNativeLine().props.lineDashPattern).toEqual([expectedLength, expectedLength]);
});

test("new coordinates update the same native line", () => {
  render(<Polyline coordinates={[START, END]} />);
  const firstLine = getNativeLine();

  screen.rerender(<Polyline coordinates={[END, START]} />);

  expect(firstLine).toBeOnTheScreen();
});

describe("an animated line", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ["is half drawn after half of the animation", false, ROUTE_ANIMATION_MS / 2, 33.95],
    ["is whole after the animation", false, ROUTE_ANIMATION_MS, 34],
    ["is whole at once with reduced motion", true, 0, 34],
  ])("%s", (_case, isMotionReduced, elapsedMs, expectedLatitude) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    render(<Polyline coordinates={[START, END]} isAnimated />);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(getNativeLine().props.coordinates.at(-1).latitude).toBeCloseTo(expectedLatitude);
  });
});
