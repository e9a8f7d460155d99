import { openMenuEntry, tapButton, tapDialogButton } from "./controls.js";

export async function signOut(page, t) {
  await openMenuEntry(page, t, "settings:title");
  await tapButton(page, t("settings:signOut.action"));
  await tapDialogButton(page, t("settings:signOut.action"));
}

export async function deleteAccount(page, t) {
  await openMenuEntry(page, t, "settings:title");
  await tapButton(page, t("settings:deletion.title"));
  await tapButton(page, t("settings:deletion.action"));
  await tapDialogButton(page, t("settings:deletion.confirm"));
}
