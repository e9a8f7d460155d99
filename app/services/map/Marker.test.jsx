import { act, render, screen } from "@testing-library/react-native";
import { AnimatedRegion, redraw } from "../../../dev/testing/nativeMapsMock";
import { MARKER_ANIMATION_MS } from "../../constants/map";
import Marker from "./Marker";

jest.mock("react-native-maps", () => jest.requireActual("../../../dev/testing/nativeMapsMock"));

const START = { lat: 33.9, lng: 35.5 };
const END = { lat: 34, lng: 35.6 };

const timing = jest.spyOn(AnimatedRegion.prototype, "timing");

function getMarkerProps() {
  return screen.getByTestId("native-marker").props;
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<Marker coordinate={START} appearanceKey="red" />);
  advanceTime(MARKER_ANIMATION_MS);
});

afterEach(() => jest.useRealTimers());

test("a new marker is at its coordinate", () => {
  expect(getMarkerProps().coordinate).toMatchObject({ latitude: 33.9, longitude: 35.5 });
});

test("a new marker runs no animation", () => {
  expect(timing).not.toHaveBeenCalled();
});

test("a moved marker is halfway after half of the animation", () => {
  screen.rerender(<Marker coordinate={END} appearanceKey="red" />);

  advanceTime(MARKER_ANIMATION_MS / 2);

  expect(getMarkerProps().coordinate.latitude).toBeCloseTo(33.95);
});

test("a settled marker stops tracking its children", () => {
  expect(getMarkerProps().tracksViewChanges).toBe(false);
});

test("a new appearance is tracked again", () => {
  screen.rerender(<Marker coordinate={START} appearanceKey="blue" />);

  expect(getMarkerProps().tracksViewChanges).toBe(true);
});

test("a new appearance is redrawn once it has settled", () => {
  redraw.mockClear();
  screen.rerender(<Marker coordinate={START} appearanceKey="blue" />);

  advanceTime(MARKER_ANIMATION_MS);

  expect(redraw).toHaveBeenCalledTimes(1);
});
