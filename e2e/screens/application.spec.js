import {
  APPLICANTS,
  createApplicant,
  fillPersonalDetails,
  fillVehicleDetails,
  findInput,
  findItem,
  openApplication,
  waitForImages,
} from "../support/application.js";
import { selectDisplay } from "../support/captureScreen.js";
import {
  findButton,
  findRow,
  findText,
  tapButton,
  waitUntilTappable,
} from "../support/controls.js";
import { blockRequests, setOffline } from "../support/device.js";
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

/** Opens the app on a phone that has not been able to load the application. */
function openAppWithoutApplication(openApp, applicant) {
  return openApp(applicant, { beforeStart: (page) => blockRequests(page, APPLICATION_PATTERN) });
}

/** Opens the application of a new applicant, to which a reviewer has applied `decision`. */
async function openReviewedApplication({ api, openApp, language, t }, decision, options) {
  const { applicant, application } = await createApplicant(api, APPLICANTS[language]);
  const page = await openApp(applicant, options);
  await openApplication(page, t);
  await findText(page, t("application:submitted.title")).waitFor();
  await api.post(`/dev/applications/${application.id}/review`, decision);
  return page;
}

async function openPersonalStep({ api, openApp, t }) {
  const page = await openApp(await api.createUser());
  await openApplication(page, t);
  await tapButton(page, t("application:introduction.start"));
  return page;
}

describeEachLanguage(() => {
  test("the introduction loads when the connection returns", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openAppWithoutApplication(openApp, await api.createUser());

    await findButton(page, t("actions.openMenu")).waitFor();
    await setOffline(page, true);
    await openApplication(page, t);
    await captureWithText(page, "application-offline", "errors.offline");
    await page.unroute(APPLICATION_PATTERN);
    await setOffline(page, false);
    await captureWithText(page, "application-introduction", "application:introduction.start");
  });

  test("the personal step validates its fields", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    language,
    t,
  }) => {
    const page = await openPersonalStep({ api, openApp, t });

    await tapButton(page, t("actions.continue"));

    await captureWithText(page, "application-step-1-errors", "application:validation.invalidDate");
    await fillPersonalDetails(page, t, APPLICANTS[language]);
    await captureScreen(page, "application-step-1");
  });

  test("the vehicle step continues once its fields are valid", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const page = await openPersonalStep({ api, openApp, t });
    await fillPersonalDetails(page, t);
    await tapButton(page, t("actions.continue"));
    await findInput(page, t, "items.plate").waitFor();
    await tapButton(page, t("actions.continue"));
    await captureWithText(page, "application-step-2-errors", "application:validation.chooseColor");
    await fillVehicleDetails(page, t);
    await captureScreen(page, "application-step-2");

    await tapButton(page, t("actions.continue"));

    await captureWithText(page, "application-step-3", "application:photos.privacyNote");
  });

  test("the drawer leads to a submitted application", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const { applicant } = await createApplicant(api, APPLICANTS[language]);
    const page = await openApp(applicant);

    await tapButton(page, t("actions.openMenu"));
    const applicationCard = findRow(page, t("application:states.submitted"));
    await waitUntilTappable(applicationCard);
    await captureScreen(page, "application-menu");
    await applicationCard.click();
    await expect(findText(page, t("application:submitted.title"))).toBeVisible();
    await captureScreen(page, "application-submitted");
    await tapButton(page, t("application:submitted.showSummary"));
    await waitForImages(page, 5);
    await captureScreen(page, "application-submitted-summary");
  });

  test("a flagged photo shows the reviewer's note", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const flags = { vehicle: NOTES[language].vehicle };

    const page = await openReviewedApplication({ api, openApp, language, t }, { flags });

    await expect(findItem(page, t, "vehicle")).toContainText(flags.vehicle);
    await waitForImages(findItem(page, t, "vehicle"), 1);
    await captureScreen(page, "application-needs-changes");
  });

  test("every flagged field must be changed or confirmed", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const flags = { dateOfBirth: NOTES[language].mismatch, plate: NOTES[language].mismatch };
    const page = await openReviewedApplication({ api, openApp, language, t }, { flags });

    await findInput(page, t, "dateParts.year").fill("1971");
    await tapButton(page, t("application:corrections.submit"));
    await expect(findText(page, t("application:corrections.unchangedField"))).toBeVisible();
    await captureScreen(page, "application-needs-changes-fields");
  });

  test("the corrections scroll to the first unchanged item", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const { mismatch, vehicle } = NOTES[language];
    const flags = { plate: mismatch, vehicle, selfie: mismatch };
    const page = await openReviewedApplication({ api, openApp, language, t }, { flags });
    await selectDisplay(page, "360x640");
    await findItem(page, t, "selfie").scrollIntoViewIfNeeded();
    await expect(findItem(page, t, "plate")).not.toBeInViewport();

    await tapButton(page, t("application:corrections.submit"));

    await expect(findItem(page, t, "plate")).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "application-needs-changes-scrolled");
  });

  test("a flagged photo that fails to load must still be retaken", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const flags = { selfie: NOTES[language].mismatch };
    const page = await openReviewedApplication(
      { api, openApp, language, t },
      { flags },
      { beforeStart: (newPage) => blockRequests(newPage, "**/photos/selfie*") },
    );

    await tapButton(page, t("application:corrections.submit"));

    await expect(findText(page, t("application:corrections.unchangedPhoto"))).toBeVisible();
    await expect(findText(page, t("application:photos.loadFailed"))).toBeVisible();
    await captureScreen(page, "application-preview-failed");
  });

  test("a rejected applicant applies again with the same details", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const rejectionNote = NOTES[language].rejection;
    const page = await openReviewedApplication({ api, openApp, language, t }, { rejectionNote });
    await expect(findText(page, rejectionNote)).toBeVisible();
    await captureScreen(page, "application-rejected");

    await tapButton(page, t("application:rejected.applyAgain"));

    await expect(findInput(page, t, "items.town")).toHaveValue(APPLICANTS[language].town);
  });

  test("an application that fails to load can be retried", async ({
    api,
    openApp,
    captureLoadStates,
    t,
  }) => {
    const { applicant } = await createApplicant(api);
    const page = await openAppWithoutApplication(openApp, applicant);
    await openApplication(page, t);
    await captureLoadStates(page, "application", APPLICATION_PATTERN);
    await expect(findText(page, t("application:submitted.title"))).toBeVisible();
  });

  test("an approved applicant is told of a revoked driver role", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const page = await openReviewedApplication({ api, openApp, language, t }, {});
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
