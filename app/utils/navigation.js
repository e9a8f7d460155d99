/**
 * Calls `leaveScreen` once the screen of `navigation` is on top, and never if it has closed. Use it
 * after a response: `replace` and `popTo` remove whichever screen is on top by then, such as the
 * menu or a driver's offer.
 */
export function leaveWhenFocused(navigation, leaveScreen) {
  if (navigation.isFocused()) {
    leaveScreen();
    return;
  }
  const unsubscribe = navigation.addListener("focus", () => {
    unsubscribe();
    leaveScreen();
  });
}
