import { act, renderHook } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useCountUp } from "./useCountUp";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

afterEach(() => jest.useRealTimers());

test("the value is between initialValue and targetValue during the animation", () => {
  const { result } = renderHook(() => useCountUp(100, 0));

  act(() => jest.advanceTimersByTime(300));

  expect(result.current).toBeGreaterThan(0);
  expect(result.current).toBeLessThan(100);
});

test("a new targetValue is reached", () => {
  const { result, rerender } = renderHook(useCountUp, { initialProps: 120 });

  rerender(135);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(135);
});

test("reduced motion returns targetValue at once", () => {
  useReducedMotion.mockReturnValue(true);

  const { result } = renderHook(() => useCountUp(100, 0));

  expect(result.current).toBe(100);
});
