/**
 * Calls `changeScreen` once the screen of `navigation` is on top, and never if it has closed. Use it
 * after a response: another screen may be on top by then, such as a driver's offer, which
 * `navigate` would cover, and `replace` and `popTo` would remove.
 */
export function navigateWhenFocused(navigation, changeScreen) {
  if (navigation.isFocused()) {
    changeScreen();
    return;
  }
  const unsubscribe = navigation.addListener("focus", () => {
    unsubscribe();
    changeScreen();
  });
}

export function getTopRoute(navigation) {
  return navigation.getState().routes.at(-1);
}
