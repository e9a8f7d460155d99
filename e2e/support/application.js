import { expect } from "@playwright/test";
import { findRow, tapButton, tapDialogButton } from "./controls.js";

export const APPLICANTS = {
  en: { fullName: "Georges Antoine Abi Nader El Khoury", town: "Batroun" },
  ar: { fullName: "جورج أنطوان أبي نادر الخوري", town: "البترون" },
};

export async function openApplication(page, t) {
  await tapButton(page, t("actions.openMenu"));
  await findRow(page, t("drawer.driveWithUs")).click();
}

/** `labelKey` is a key of the `application` strings. */
export function findInput(page, t, labelKey) {
  return page.getByRole("textbox", { name: t(`application:${labelKey}`), exact: true });
}

export function findItem(page, t, itemName) {
  return page.getByRole("group", { name: t(`application:items.${itemName}`), exact: true });
}

export async function fillPersonalDetails(page, t, { fullName, town } = APPLICANTS.en) {
  await findInput(page, t, "items.fullName").fill(fullName);
  await findInput(page, t, "dateParts.day").click();
  await page.keyboard.type("١٤031990");
  await findInput(page, t, "items.town").fill(town);
}

export async function fillVehicleDetails(page, t) {
  await findInput(page, t, "items.licenceNumber").fill("2841937");
  await findInput(page, t, "items.plate").fill("m-482193");
  await page.getByRole("radio", { name: t("vehicleColors.red") }).click();
}

/** Starts an application and fills in its fields. Resolves to `page`. */
export async function openPhotosStep(page, t) {
  await openApplication(page, t);
  await tapButton(page, t("application:introduction.start"));
  await fillPersonalDetails(page, t);
  await tapButton(page, t("actions.continue"));
  await fillVehicleDetails(page, t);
  await tapButton(page, t("actions.continue"));
  return page;
}

/** Picks the file with the content `buffer` in the open camera-or-gallery sheet. */
export async function chooseFromGallery(page, t, buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await tapDialogButton(page, t("application:photos.useGallery"));
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Fills an empty slot or retakes its photo. */
export async function addPhoto(page, t, kind, buffer) {
  const [addLabel, retakeLabel] = ["add", "retake"].map((key) => t(`application:photos.${key}`));
  const name = new RegExp(`${addLabel}|${retakeLabel}`);
  await findItem(page, t, kind).getByRole("button", { name }).click();
  await chooseFromGallery(page, t, buffer);
}

/** Pauses the browser's image encoder. Resolves to the function that resumes it. */
export async function pauseCompression(page) {
  const pause = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      promise.then(() => toBlob.apply(this, args));
    };
    return { resolve };
  });
  return () => pause.evaluate(({ resolve }) => resolve());
}

export async function waitForImages(scope, expectedCount) {
  // The preview loads images lazily.
  await scope.locator("img:visible").last().scrollIntoViewIfNeeded();
  const countLoadedImages = () =>
    scope
      .locator("img:visible")
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(countLoadedImages).toBe(expectedCount);
}

export async function getApplication(applicant) {
  return (await applicant.get("/applications/current")).application;
}

/** Resolves to the content of the applicant's photos on the server, by kind. */
export async function downloadPhotos(applicant) {
  const headers = { Authorization: `Bearer ${applicant.token}`, Connection: "close" };
  const buffers = {};
  for (const { kind, url } of (await getApplication(applicant)).photos) {
    const response = await fetch(applicant.url + url, { headers });
    buffers[kind] = Buffer.from(await response.arrayBuffer());
  }
  return buffers;
}

/** Creates a user with a submitted application. Resolves to `{ applicant, application }`. */
export async function createApplicant(api, fields) {
  const applicant = await api.createUser();
  const application = await api.post("/dev/applications", { userId: applicant.user.id, ...fields });
  return { applicant, application };
}

export async function createApprovedDriver(api, licenceValidDays) {
  const { applicant, application } = await createApplicant(api);
  await api.post(`/dev/applications/${application.id}/review`, { licenceValidDays });
  return applicant;
}

export async function downloadSpecimenPhotos(api) {
  return downloadPhotos((await createApplicant(api, { isDraft: true })).applicant);
}
