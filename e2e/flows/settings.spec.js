import { addPhoto, downloadSpecimenPhotos, openPhotosStep } from "../support/application.js";
import {
  findRow,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
} from "../support/controls.js";
import { readStorage, setOffline } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { sendTicket } from "../support/help.js";
import { createRide } from "../support/rides.js";
import { registerUser, signIn } from "../support/signIn.js";

async function signOut(page, t) {
  await openMenuEntry(page, t, "settings:title");
  await tapButton(page, t("settings:signOut.action"));
  await tapDialogButton(page, t("settings:signOut.action"));
}

async function deleteAccount(page, t) {
  await openMenuEntry(page, t, "settings:title");
  await tapButton(page, t("settings:deletion.title"));
  await tapButton(page, t("settings:deletion.action"));
  await tapDialogButton(page, t("settings:deletion.confirm"));
}

test("the next user of the phone finds nothing of the previous one", async ({
  api,
  openApp,
  t,
}) => {
  const { rider, ride } = await createRide(api, "completed");
  const page = await openPhotosStep(await openApp(rider), t);
  await addPhoto(page, t, "id_front", (await downloadSpecimenPhotos(api)).id_front);
  await expect(findText(page, "Uploaded")).toBeVisible();
  await tapButton(page, "Finish later");
  await openMenuEntry(page, t, "help:title");
  await sendTicket(page, t, "Lost passport");
  await tapButton(page, t("actions.back"));
  const { id, name, phone } = rider.user;
  const privateValues = [id, name, phone, rider.token, ride.id, "Batroun", "passport", "photo:"];
  const findStoredValues = async () => {
    const storage = await readStorage(page);
    return privateValues.filter((value) => storage.includes(value));
  };
  await expect.poll(findStoredValues).toEqual(privateValues);

  await signOut(page, t);
  await tapButton(page, t("auth:onboarding.skip"));
  await signIn(page, t, api);
  await registerUser(page, t, { name: "Nour Saade" });
  await openMenuEntry(page, t, "help:title");
  await findRow(page, t("help:tickets.title")).click();

  await expect(findText(page, t("help:tickets.emptyTitle"))).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/Maya|Sassine|passport/);
  expect(await findStoredValues()).toEqual([]);
});

test("signing out offline ends the session on reconnection", async ({ api, openApp, t }) => {
  const rider = await api.createUser();
  const page = await openApp(rider);
  await page.getByLabel("Open menu").waitFor();
  await setOffline(page, true);
  await signOut(page, t);
  await findText(page, t("auth:onboarding.skip")).waitFor();
  const revocation = page.waitForResponse("**/auth/sign-out");

  await setOffline(page, false);

  await revocation;
  await expect(rider.get("/me")).rejects.toThrow("401");
});

test("signing out during a ride warns first", async ({ api, openApp, t }) => {
  const { rider } = await createRide(api, "in_progress");
  const page = await openApp(rider);
  await tapButton(page, "Back");
  await openMenuEntry(page, t, "settings:title");

  await tapButton(page, "Sign out");

  await expect(findText(page, t("settings:signOut.warnings.activeJob"))).toBeVisible();
});

test("deleting the account ends the session and clears the phone", async ({ api, openApp, t }) => {
  const rider = await api.createUser();
  const page = await openApp(rider);

  await deleteAccount(page, t);

  await expect(findText(page, t("settings:deletion.done"))).toBeVisible();
  await expect(rider.get("/me")).rejects.toThrow("401");
  expect(await readStorage(page)).not.toContain(rider.user.phone);
});
