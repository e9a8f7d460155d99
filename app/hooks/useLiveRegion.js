import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Returns the props of a view whose changes a screen reader speaks. React Native implements
 * `aria-live` only on Android, so on iOS each new `message` is announced explicitly.
 */
export function useLiveRegion(message) {
  useEffect(() => {
    if (Platform.OS === "ios" && message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return { "aria-live": "polite" };
}
