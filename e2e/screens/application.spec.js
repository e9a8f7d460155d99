import {
  addPhoto,
  APPLICANTS,
  chooseFromGallery,
  createApplicant,
  downloadSpecimenPhotos,
  fillPersonalDetails,
  fillVehicleDetails,
  findInput,
  findItem,
  openApplication,
  pauseCompression,
  waitForImages,
} from "../support/application.js";
import {
  findButton,
  findRow,
  findText,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { blockRequests, setCameraPermission, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { overrideResponse } from "../support/responses.js";

const NOTES = {
  en: {
    vehicle: "The plate is cut off. Please show the whole tuk-tuk.",
    mismatch: "This doesn't match your documents.",
    rejection: "Your driving licence has expired. Please apply again after renewing it.",
  },
  ar: {
    vehicle: "اللوحة غير ظاهرة بالكامل. يرجى تصوير التوك توك كاملًا.",
    mismatch: "هذا لا يطابق مستنداتك.",
    rejection: "رخصة السوق منتهية الصلاحية. يرجى التقدّم مجددًا بعد تجديدها.",
  },
};
const APPLICATION_PATTERN = "**/applications/current";
const UPLOAD_PATTERN = "**/photos/id_back";

/** Opens the app on a phone that has not been able to load the application. */
function openAppWithoutApplication(openApp, applicant) {
  return openApp(applicant, { beforeStart: (page) => blockRequests(page, APPLICATION_PATTERN) });
}

describeEachLanguage(() => {
  test("application form", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    language,
    t,
  }) => {
    const photos = await downloadSpecimenPhotos(api);
    const page = await openAppWithoutApplication(openApp, await api.createUser());

    await findButton(page, t("actions.openMenu")).waitFor();
    await setOffline(page, true);
    await openApplication(page, t);
    await captureWithText(page, "application-offline", "errors.offline");
    await page.unroute(APPLICATION_PATTERN);
    await setOffline(page, false);
    await captureWithText(page, "application-introduction", "application:introduction.start");

    await tapButton(page, t("application:introduction.start"));
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-1-errors", "application:validation.invalidDate");
    await fillPersonalDetails(page, t, APPLICANTS[language]);
    await captureScreen(page, "application-step-1");
    await tapButton(page, t("actions.continue"));
    await findInput(page, t, "items.plate").waitFor();
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-2-errors", "application:validation.chooseColor");
    await fillVehicleDetails(page, t);
    await captureScreen(page, "application-step-2");
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-3", "application:photos.privacyNote");

    await setCameraPermission(page, "denied");
    await findItem(page, t, "id_front").getByRole("button").click();
    await waitUntilTappable(findButton(page, t("application:photos.useGallery")));
    await captureScreen(page, "application-step-3-source");
    await tapDialogButton(page, t("application:photos.useCamera"));
    await captureWithText(
      page,
      "application-step-3-camera-refused",
      "application:photos.cameraDenied",
    );
    await chooseFromGallery(page, t, Buffer.from("This is not a photo."));
    await captureWithText(
      page,
      "application-step-3-unreadable",
      "application:errors.photo_unreadable",
    );
    const resumeCompression = await pauseCompression(page);
    await addPhoto(page, t, "id_front", photos.id_front);
    await captureWithText(page, "application-step-3-preparing", "application:photos.preparing");
    await setOffline(page, true);
    await resumeCompression();
    await findText(page, t("application:photos.awaitingConnection")).scrollIntoViewIfNeeded();
    await captureScreen(page, "application-step-3-offline");
    await setOffline(page, false);
    await expect(findText(page, t("application:photos.uploaded"))).toBeVisible();

    const heldUpload = new Promise((resolve) => page.route(UPLOAD_PATTERN, resolve));
    await addPhoto(page, t, "id_back", photos.id_back);
    await findText(
      page,
      t("application:photos.uploading", { percent: 0 }),
    ).scrollIntoViewIfNeeded();
    await captureScreen(page, "application-step-3-uploading");
    await (await heldUpload).abort();
    await page.unroute(UPLOAD_PATTERN);
    await tapButton(page, t("actions.continue"));
    await findItem(page, t, "licence").scrollIntoViewIfNeeded();
    await captureWithText(page, "application-step-3-errors", "application:photos.uploadFailed");

    await tapButton(page, t("actions.retry"));
    for (const kind of ["licence", "vehicle", "selfie"])
      await addPhoto(page, t, kind, photos[kind]);
    await expect(findText(page, t("application:photos.uploaded"))).toHaveCount(5);
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-4", "application:review.submit");
    const viewLabel = t("application:photos.view", { item: t("application:items.vehicle") });
    await findButton(page, viewLabel).scrollIntoViewIfNeeded();
    await captureScreen(page, "application-step-4-photos");
    await tapButton(page, viewLabel);
    await captureWithText(page, "application-photo", "application:photos.zoomHint");
  });

  test("application status", async ({ api, openApp, captureScreen, language, t }) => {
    const notes = NOTES[language];
    const { applicant, application } = await createApplicant(api, APPLICANTS[language]);
    const review = (decision) => api.post(`/dev/applications/${application.id}/review`, decision);
    const page = await openApp(applicant);
    const submittedTitle = findText(page, t("application:submitted.title"));
    await tapButton(page, t("actions.openMenu"));
    const applicationCard = findRow(page, t("application:states.submitted"));
    await waitUntilTappable(applicationCard);
    await captureScreen(page, "application-menu");
    await applicationCard.click();
    await expect(submittedTitle).toBeVisible();
    await captureScreen(page, "application-submitted");
    await tapButton(page, t("application:submitted.showSummary"));
    await waitForImages(page, 5);
    await captureScreen(page, "application-submitted-summary");

    await review({ flags: { vehicle: notes.vehicle } });
    await waitForImages(findItem(page, t, "vehicle"), 1);
    await captureScreen(page, "application-needs-changes");
    await addPhoto(page, t, "vehicle", (await downloadSpecimenPhotos(api)).vehicle);
    await expect(findText(page, t("application:photos.uploaded"))).toBeVisible();
    await tapButton(page, t("application:corrections.submit"));
    await expect(submittedTitle).toBeVisible();

    await review({ flags: { dateOfBirth: notes.mismatch, plate: notes.mismatch } });
    await findInput(page, t, "dateParts.year").fill("1971");
    await tapButton(page, t("application:corrections.submit"));
    await expect(findText(page, t("application:corrections.unchangedField"))).toBeVisible();
    await captureScreen(page, "application-needs-changes-fields");
    await findInput(page, t, "items.plate").fill("M 730214");
    await tapButton(page, t("application:corrections.submit"));
    await expect(submittedTitle).toBeVisible();

    await blockRequests(page, "**/photos/selfie*");
    await review({ flags: { selfie: notes.mismatch } });
    await tapButton(page, t("application:corrections.submit"));
    await expect(findText(page, t("application:corrections.unchangedPhoto"))).toBeVisible();
    await expect(findText(page, t("application:photos.loadFailed"))).toBeVisible();
    await captureScreen(page, "application-preview-failed");

    await review({ rejectionNote: notes.rejection });
    await expect(findText(page, notes.rejection)).toBeVisible();
    await expect(page.getByRole("alert")).toBeHidden();
    await captureScreen(page, "application-rejected");
    await tapButton(page, t("application:rejected.applyAgain"));
    await expect(findInput(page, t, "items.town")).toHaveValue(APPLICANTS[language].town);
  });

  test("approved application", async ({ api, openApp, captureScreen, captureLoadStates, t }) => {
    const { applicant, application } = await createApplicant(api, { vehicleColour: "blue" });
    const page = await openAppWithoutApplication(openApp, applicant);
    await openApplication(page, t);
    await captureLoadStates(page, "application", APPLICATION_PATTERN);
    await expect(findText(page, t("application:submitted.title"))).toBeVisible();
    await api.post(`/dev/applications/${application.id}/review`);
    await expect(findButton(page, t("application:approved.start"))).toBeVisible();
    await captureScreen(page, "application-approved");

    await overrideResponse(page, "**/me", { roles: ["rider"], version: 1000 });
    await setOffline(page, true);
    await findText(page, t("offline.title")).waitFor();
    await setOffline(page, false);
    await expect(findText(page, t("application:missingRole.title"))).toBeVisible();
    await captureScreen(page, "application-approved-without-role");
  });
});
