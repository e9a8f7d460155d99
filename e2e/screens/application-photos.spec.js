import {
  addPhoto,
  chooseFromGallery,
  downloadSpecimenPhotos,
  findItem,
  openPhotosStep,
  pauseCompression,
} from "../support/application.js";
import {
  findButton,
  findText,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { setCameraPermission, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";

const UPLOAD_PATTERN = "**/photos/id_back";

describeEachLanguage(() => {
  test("the photo step explains why it got no photo", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const page = await openPhotosStep(await openApp(await api.createUser()), t);

    await setCameraPermission(page, "denied");
    await findItem(page, t, "id_front").getByRole("button").click();
    await waitUntilTappable(findButton(page, t("application:photos.useGallery")));
    await captureScreen(page, "application-step-3-source");
    await tapDialogButton(page, t("application:photos.useCamera"));
    await captureWithText(
      page,
      "application-step-3-camera-denied",
      "application:photos.cameraDenied",
    );
    await chooseFromGallery(page, t, Buffer.from("This is not a photo."));
    await captureWithText(
      page,
      "application-step-3-unreadable",
      "application:errors.photo_unreadable",
    );
  });

  test("a photo added offline is uploaded on reconnection", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const photos = await downloadSpecimenPhotos(api);
    const page = await openPhotosStep(await openApp(await api.createUser()), t);

    const resumeCompression = await pauseCompression(page);
    await addPhoto(page, t, "id_front", photos.id_front);
    await captureWithText(page, "application-step-3-preparing", "application:photos.preparing");
    await setOffline(page, true);
    await resumeCompression();
    await findText(page, t("application:photos.awaitingConnection")).scrollIntoViewIfNeeded();
    await captureScreen(page, "application-step-3-offline");
    await setOffline(page, false);
    await expect(findText(page, t("application:photos.uploaded"))).toBeVisible();
  });

  test("a failed upload blocks the photo step", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const photos = await downloadSpecimenPhotos(api);
    const page = await openPhotosStep(await openApp(await api.createUser()), t);
    const pendingUpload = new Promise((resolve) => page.route(UPLOAD_PATTERN, resolve));
    await addPhoto(page, t, "id_back", photos.id_back);
    await findText(
      page,
      t("application:photos.uploading", { percent: 0 }),
    ).scrollIntoViewIfNeeded();
    await captureScreen(page, "application-step-3-uploading");
    await (await pendingUpload).abort();
    await tapButton(page, t("actions.continue"));
    await findItem(page, t, "licence").scrollIntoViewIfNeeded();
    await captureWithText(page, "application-step-3-errors", "application:photos.uploadFailed");
  });

  test("the photo step scrolls to a missing photo", async ({ api, openApp, captureScreen, t }) => {
    const photos = await downloadSpecimenPhotos(api);
    const page = await openPhotosStep(await openApp(await api.createUser()), t);
    for (const kind of ["id_front", "id_back", "licence"]) {
      await addPhoto(page, t, kind, photos[kind]);
    }
    await findText(page, t("application:photos.privacyNote")).scrollIntoViewIfNeeded();

    await tapButton(page, t("actions.continue"));

    await expect(findItem(page, t, "vehicle")).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "application-step-3-missing");
  });

  test("the review step enlarges a photo", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const photos = await downloadSpecimenPhotos(api);
    const page = await openPhotosStep(await openApp(await api.createUser()), t);
    for (const [kind, photo] of Object.entries(photos)) await addPhoto(page, t, kind, photo);
    await expect(findText(page, t("application:photos.uploaded"))).toHaveCount(5);
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-4", "application:review.submit");
    const viewLabel = t("application:photos.view", { item: t("application:items.vehicle") });
    await findButton(page, viewLabel).scrollIntoViewIfNeeded();
    await captureScreen(page, "application-step-4-photos");
    await tapButton(page, viewLabel);
    await captureWithText(page, "application-photo", "application:photos.zoomHint");
  });
});
