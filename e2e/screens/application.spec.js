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
  waitForImages,
} from "../support/application.js";
import { findButton, findText, tapButton, tapDialogButton } from "../support/controls.js";
import { blockRequests, setCameraPermission, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";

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
const UPLOAD_PATTERN = "**/photos/id_back";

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
    const page = await openApp(await api.createUser());

    await findButton(page, t("actions.openMenu")).waitFor();
    await setOffline(page, true);
    await openApplication(page, t);
    await captureWithText(page, "application-offline", "errors.offline");
    await setOffline(page, false);
    await captureWithText(page, "application-introduction", "application:introduction.start");

    await tapButton(page, t("application:introduction.start"));
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-1-errors", "application:validation.invalidDate");
    await fillPersonalDetails(page, t, APPLICANTS[language]);
    await captureScreen(page, "application-step-1");
    await tapButton(page, t("actions.continue"));
    await fillVehicleDetails(page, t);
    await captureScreen(page, "application-step-2");
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-3", "application:photos.privacyNote");

    await setCameraPermission(page, "denied");
    await findItem(page, t, "id_front").getByRole("button").click();
    await tapDialogButton(page, t("application:photos.useCamera"));
    await captureWithText(
      page,
      "application-step-3-camera-refused",
      "application:photos.cameraRefused",
    );
    await chooseFromGallery(page, t, photos.id_front);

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
    await openApplication(page, t);
    await expect(submittedTitle).toBeVisible();
    await captureScreen(page, "application-submitted");
    await tapButton(page, t("application:submitted.showSummary"));
    await waitForImages(page, 5);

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

    await review({ rejectionNote: notes.rejection });
    await expect(findText(page, notes.rejection)).toBeVisible();
    await expect(page.getByRole("alert")).toBeHidden();
    await captureScreen(page, "application-rejected");
    await tapButton(page, t("application:rejected.applyAgain"));
    await expect(findInput(page, t, "items.town")).toHaveValue(APPLICANTS[language].town);
  });

  test("approved application", async ({ api, openApp, captureScreen, captureLoadStates, t }) => {
    const { applicant, application } = await createApplicant(api, { vehicleColour: "blue" });
    const page = await openApp(applicant);
    await blockRequests(page, "**/applications/current");
    await openApplication(page, t);
    await captureLoadStates(page, "application", "**/applications/current");
    await expect(findText(page, t("application:submitted.title"))).toBeVisible();
    await api.post(`/dev/applications/${application.id}/review`);
    await expect(findButton(page, t("application:approved.start"))).toBeVisible();
    await captureScreen(page, "application-approved");
  });
});
