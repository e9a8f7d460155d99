/** Finds and taps the controls of any screen. */

export function findButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function tapButton(page, name) {
  return findButton(page, name).click();
}

/** Finds text on the current screen, and not on the screens that the navigator keeps mounted. */
export function findText(page, text) {
  return page
    .getByText(text)
    .and(page.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });
}

/** Finds a row or card by a part of its text. */
export function findRow(page, name) {
  return page.getByRole("button", { name }).first();
}

/** Waits until `locator` has stopped moving and nothing covers it. */
export function waitUntilTappable(locator) {
  return locator.click({ trial: true });
}

/** Taps a button of the topmost dialog or modal sheet. */
export function tapDialogButton(page, name) {
  return tapButton(page.getByRole("dialog").last(), name);
}

/** Presses `toast`, whose timeout is paused until `page.mouse.up()`. */
export async function pauseToastTimeout(toast) {
  await toast.hover();
  await toast.page().mouse.down();
}

export function selectTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export async function openMenuEntry(page, t, titleKey) {
  await tapButton(page, t("actions.openMenu"));
  await tapButton(page.getByRole("navigation"), t(titleKey));
}
