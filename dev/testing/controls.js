import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

function isIgnoringTaps(element) {
  if (!element) return false;
  return (
    StyleSheet.flatten(element.props.style)?.pointerEvents === "none" ||
    isIgnoringTaps(element.parent)
  );
}

/** Waits until `text` is on the screen and outside an active DoubleTapGuard. */
export function waitUntilTappable(text) {
  return waitFor(() => expect(isIgnoringTaps(screen.getByText(text))).toBe(false));
}

export async function tapText(text) {
  await waitUntilTappable(text);
  fireEvent.press(screen.getByText(text));
}

/** Taps `text` as soon as it appears, like the second tap of a double tap. */
export async function tapTextOnMount(text) {
  fireEvent.press(await screen.findByText(text));
}

export function openMenuEntry(title) {
  fireEvent.press(screen.getByText(title, { includeHiddenElements: true }));
}
