import * as Haptics from "expo-haptics";

// Feedback is optional, and a phone without a vibrator rejects these calls.
function ignoreError() {}

/** @param {"success" | "warning" | "error"} type */
export function playHaptic(type) {
  Haptics.notificationAsync(type).catch(ignoreError);
}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}
