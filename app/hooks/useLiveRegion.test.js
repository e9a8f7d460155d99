import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { useLiveRegion } from "./useLiveRegion";

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("only iOS gets an explicit announcement", () => {
  renderHook(() => useLiveRegion("Karim has arrived"));

  const expectedCalls = Platform.OS === "ios" ? [["Karim has arrived"]] : [];
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});

test("an empty message is not announced", () => {
  renderHook(() => useLiveRegion(undefined));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
