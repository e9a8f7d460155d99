import {
  addPhoto,
  downloadPhotos,
  downloadSpecimenPhotos,
  findInput,
  findItem,
  getApplication,
  openApplication,
  openPhotosStep,
  waitForImages,
} from "../support/application.js";
import { createPortraitPhoto, inspectPhoto } from "../support/cameraPhoto.js";
import { approveApplication, openConsole, requestChange } from "../support/console.js";
import { findText, tapButton } from "../support/controls.js";
import { restartApp, setOffline } from "../support/device.js";
import { acceptOffer, findOnlineSwitch, waitUntilAvailable } from "../support/driver.js";
import { expect, test } from "../support/fixtures.js";
import { PICKUP, requestRide } from "../support/rides.js";

const NOTE = "The plate is cut off. Please show the whole tuk-tuk.";

test("acceptance check 10: only a flagged photo is retaken, and the applicant then drives", async ({
  api,
  openApp,
  openPage,
  t,
}) => {
  const photos = await downloadSpecimenPhotos(api);
  const applicant = await api.createUser();
  const page = await openPhotosStep(await openApp(applicant), t);
  for (const [kind, photo] of Object.entries(photos)) await addPhoto(page, t, kind, photo);
  await expect(findText(page, "Uploaded")).toHaveCount(5);
  await tapButton(page, "Continue");
  await waitForImages(page, 5);
  await tapButton(page, "Send application");
  await expect(findText(page, "Application sent")).toBeVisible();
  const { id, fields } = await getApplication(applicant);
  expect(fields).toMatchObject({ dateOfBirth: "1990-03-14", plate: "M 482193" });

  const consolePage = await openConsole({ api, openPage }, `applications/${id}`);
  await requestChange(consolePage, "Vehicle photo", NOTE);
  const flaggedItem = findItem(page, t, "vehicle");
  await expect(flaggedItem).toContainText(NOTE);
  await expect(page.getByRole("button", { name: /Retake|Add photo|Edit/ })).toHaveCount(1);
  await expect(page.getByRole("textbox")).toHaveCount(0);

  await waitForImages(flaggedItem, 1);
  const flaggedSource = await flaggedItem.locator("img").getAttribute("src");
  await addPhoto(page, t, "vehicle", photos.vehicle);
  await expect(flaggedItem).toContainText("Uploaded");
  await waitForImages(flaggedItem, 1);
  await expect(flaggedItem.locator("img")).not.toHaveAttribute("src", flaggedSource);
  await tapButton(page, "Send again");
  await expect(findText(page, "Application sent")).toBeVisible();

  await consolePage.goto(`${api.url}/console/applications/${id}`);
  await approveApplication(consolePage);
  await tapButton(page, "Start driving");
  await findOnlineSwitch(page, t).click();
  const rider = await api.createUser();
  await waitUntilAvailable(rider, applicant, PICKUP);
  await requestRide(rider, applicant);
  await acceptOffer(page, t);

  const { ride } = await rider.get("/rides/active");
  expect(ride).toMatchObject({ state: "accepted", driver: { plate: "M 482193" } });
});

test("a 12-megapixel portrait photo arrives upright and under 1 MB", async ({
  api,
  openApp,
  t,
}) => {
  const { maxPhotoBytes } = await api.get("/config");
  const applicant = await api.createUser();
  const page = await openPhotosStep(await openApp(applicant), t);
  const photo = await createPortraitPhoto(page);
  expect(photo.length).toBeGreaterThan(3 * maxPhotoBytes);

  await addPhoto(page, t, "selfie", photo);

  await expect(findText(page, "Uploaded")).toBeVisible({ timeout: 90_000 });
  const { selfie } = await downloadPhotos(applicant);
  expect(selfie.length).toBeLessThan(maxPhotoBytes);
  expect(await inspectPhoto(page, selfie)).toEqual({ width: 1200, height: 1600, isTopRed: true });
});

test("a renamed text file is rejected, and the draft is kept", async ({ api, openApp, t }) => {
  const applicant = await api.createUser();
  const page = await openPhotosStep(await openApp(applicant), t);
  await addPhoto(page, t, "licence", (await downloadSpecimenPhotos(api)).licence);
  await expect(findText(page, "Uploaded")).toBeVisible();
  const draft = await getApplication(applicant);

  await addPhoto(page, t, "licence", Buffer.from("This is not a photo."));

  await expect(findText(page, t("application:errors.photo_unreadable"))).toBeVisible();
  await waitForImages(findItem(page, t, "licence"), 1);
  expect(await getApplication(applicant)).toEqual(draft);
  await tapButton(page, "Back");
  await expect(findInput(page, t, "items.plate")).toHaveValue("m-482193");
});

test("a draft with an unsent photo is restored after an offline restart", async ({
  api,
  openApp,
  t,
}) => {
  const applicant = await api.createUser();
  const page = await openPhotosStep(await openApp(applicant), t);
  await setOffline(page, true);
  await addPhoto(page, t, "id_front", (await downloadSpecimenPhotos(api)).id_front);
  await expect(findText(page, t("application:photos.awaitingConnection"))).toBeVisible();

  await restartApp(page);
  await openApplication(page, t);
  await waitForImages(findItem(page, t, "id_front"), 1);
  await setOffline(page, false);

  await expect(findText(page, "Uploaded")).toBeVisible();
  expect((await getApplication(applicant)).photos).toMatchObject([{ kind: "id_front" }]);
  await tapButton(page, "Back");
  await expect(findInput(page, t, "items.licenceNumber")).toHaveValue("2841937");
});
