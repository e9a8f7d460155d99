import {
  addPhoto,
  createApplicant,
  createApprovedDriver,
  downloadSpecimenPhotos,
  findInput,
  findItem,
  getApplication,
} from "../support/application.js";
import { selectDisplay } from "../support/captureScreen.js";
import { confirmDialog, openConsole } from "../support/console.js";
import { findRow, findText, openMenuEntry, tapButton } from "../support/controls.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";

async function openDocuments({ api, openApp, t }) {
  const page = await openApp(await createApprovedDriver(api, 400));
  await openMenuEntry(page, t, "settings:title");
  await findRow(page, t("application:documents.title")).click();
  return page;
}

/** Opens the form for a new vehicle on a small phone, and fills in its plate. */
async function openVehicleForm({ api, openApp, t }) {
  const page = await openDocuments({ api, openApp, t });
  await selectDisplay(page, "360x640");
  await findRow(page, t("application:documents.vehicleHint")).click();
  await findInput(page, t, "items.plate").fill("M 730214");
  return page;
}

/** Submits a renewal for a driver whose licence expires in 12 days. Resolves to `{ page, driver }`. */
async function submitLicence({ api, openApp, t }, licenceNumber) {
  const photos = await downloadSpecimenPhotos(api);
  const driver = await createApprovedDriver(api, 12);
  const page = await openApp(driver);
  await findRow(page, t("application:eligibility.licenceMessage")).click();
  await findInput(page, t, "items.licenceNumber").fill(licenceNumber);
  await addPhoto(page, t, "licence", photos.licence);
  await findText(page, t("application:photos.uploaded")).waitFor();
  await tapButton(page, t("application:update.submit"));
  return { page, driver };
}

describeEachLanguage(() => {
  test("an expiring licence's warning opens the renewal form", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const page = await openApp(await createApprovedDriver(api, 12));
    await captureWithText(
      page,
      "driver-licence-expiring",
      "application:eligibility.licenceMessage",
    );

    await findRow(page, t("application:eligibility.licenceMessage")).click();

    await expect(findInput(page, t, "items.licenceNumber")).toBeVisible();
    await captureScreen(page, "documents-new-licence");
  });

  test("a submitted licence awaits its review", async ({ api, openApp, captureScreen, t }) => {
    const { page } = await submitLicence({ api, openApp, t }, "5512094");

    await expect(findText(page, t("application:update.submittedTitle"))).toBeVisible();
    await captureScreen(page, "documents-submitted");
  });

  test("a reviewer's approval of a licence reaches the driver", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    t,
  }) => {
    await createApplicant(api, { licenceNumber: "5512093" });
    const { page, driver } = await submitLicence({ api, openApp, t }, "5512093");
    await findText(page, t("application:update.submittedTitle")).waitFor();
    const { id } = await getApplication(driver);
    const consolePage = await openConsole({ api, openPage }, `applications/${id}`);
    await captureScreen(consolePage, "console-application-update");

    await consolePage.locator("[data-dialog=approve]").click();
    await consolePage.locator("#licence_expires_on").fill("2099-01-31");
    await captureScreen(consolePage, "console-application-expiry-date");
    await confirmDialog(consolePage);

    await expect(findText(page, t("application:update.approvedMessage"))).toBeVisible();
  });

  test("Settings leads a driver to the form for a new vehicle", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    t,
  }) => {
    const page = await openDocuments({ api, openApp, t });
    await captureWithText(page, "documents", "application:documents.expiryDate");

    await findRow(page, t("application:documents.vehicleHint")).click();

    await expect(findInput(page, t, "items.plate")).toBeVisible();
    await captureScreen(page, "documents-new-vehicle");
  });

  test("the vehicle form scrolls up to a missing colour", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const page = await openVehicleForm({ api, openApp, t });
    await addPhoto(page, t, "vehicle", (await downloadSpecimenPhotos(api)).vehicle);
    await findText(page, t("application:photos.uploaded")).waitFor();
    await findItem(page, t, "vehicle").scrollIntoViewIfNeeded();
    await expect(findItem(page, t, "vehicleColour")).not.toBeInViewport({ ratio: 1 });

    await tapButton(page, t("application:update.submit"));

    await expect(findText(page, t("application:validation.chooseColor"))).toBeVisible();
    await expect(findItem(page, t, "vehicleColour")).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "documents-missing-colour");
  });

  test("the vehicle form scrolls down to a missing photo", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    const page = await openVehicleForm({ api, openApp, t });
    await page.getByRole("radio", { name: t("vehicleColors.red") }).click();
    await expect(findItem(page, t, "vehicle")).not.toBeInViewport({ ratio: 1 });

    await tapButton(page, t("application:update.submit"));

    await expect(findItem(page, t, "vehicle")).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "documents-missing-photo");
  });
});
