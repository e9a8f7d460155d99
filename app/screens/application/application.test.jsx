import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { APPLICATION_FIELDS, buildApplication } from "../../../dev/testing/applicationFactories";
import {
  openMenuEntry,
  tapText,
  tapTextOnMount,
  waitUntilTappable,
} from "../../../dev/testing/controls";
import { PHOTO_KINDS } from "./items";

const UPDATE_ROUTE = "PATCH /applications/application-1";
const UPLOAD_ROUTE = "PUT /applications/application-1/photos/selfie";
const PHOTOS = PHOTO_KINDS.map((kind) => ({ kind, url: `/${kind}?v=1` }));

const harness = setUpAppHarness();

function buildFlaggedApplication(itemName) {
  const flags = [{ field: itemName, note: "Please check this.", isChanged: false }];
  return buildApplication({ state: "needs_changes", photos: PHOTOS, flags });
}

async function startWithApplication(application) {
  harness.server.setResponse("GET /applications/current", { application });
  harness.server.setResponse(UPLOAD_ROUTE, { ...application, version: 2, photos: PHOTOS });
  await harness.startSignedIn();
}

async function openApplication(application) {
  await startWithApplication(application);
  openMenuEntry("Drive with Zammour");
}

async function openPhotosStep(photos = []) {
  await openApplication(buildApplication({ photos }));
  for (const nextStep of ["Step 2 of 4", "Step 3 of 4"]) {
    await tapText("Continue");
    await screen.findByText(nextStep);
  }
}

async function openCamera(slotLabel = "Add photo: Selfie") {
  fireEvent.press(await screen.findByLabelText(slotLabel));
  await tapText("Take a photo");
}

describe("a draft", () => {
  test("receives the photo that was taken while the app was killed", async () => {
    const { photos } = harness.services;
    photos.pickPhoto.mockReturnValue(new Promise(() => {}));
    photos.recoverPickedPhoto.mockResolvedValue("file:///cache/recovered.jpg");
    await openPhotosStep();
    await openCamera();
    await waitFor(() => expect(photos.pickPhoto).toHaveBeenCalledWith("front"));

    await harness.restartApp();

    expect(await screen.findByText("Uploaded")).toBeOnTheScreen();
  });

  test("links to the phone's settings when the camera permission is denied", async () => {
    harness.services.photos.requestCameraPermission.mockResolvedValue(false);
    await openPhotosStep();
    await openCamera();

    await tapText("Open settings");

    expect(harness.services.links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("is not submitted by a double tap on the last Continue", async () => {
    await openPhotosStep(PHOTOS);

    await tapText("Continue");
    await tapTextOnMount("Send application");

    await waitUntilTappable("Send application");
    expect(harness.server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test("reports a missing colour, whose field may be out of view", async () => {
    await openApplication(
      buildApplication({ fields: { ...APPLICATION_FIELDS, vehicleColour: null } }),
    );
    await tapText("Continue");
    await screen.findByText("Step 2 of 4");

    await tapText("Continue");

    await waitFor(() =>
      expect(screen.getAllByText("Choose your tuk-tuk's colour.")).toHaveLength(2),
    );
  });

  test("continues from a valid step after going back from an invalid one", async () => {
    await openApplication(buildApplication({ fields: { ...APPLICATION_FIELDS, plate: null } }));
    await tapText("Continue");
    await screen.findByText("Step 2 of 4");
    await tapText("Continue");
    await screen.findByText("Please fill this in.");
    fireEvent.press(screen.getByLabelText("Back"));
    await screen.findByText("Step 1 of 4");

    await tapText("Continue");

    expect(await screen.findByText("Step 2 of 4")).toBeOnTheScreen();
  });

  test("returns to the review after an edit", async () => {
    await openPhotosStep(PHOTOS);
    await tapText("Continue");
    fireEvent.press(await screen.findByLabelText("Edit: Personal details"));

    await tapText("Continue");

    expect(await screen.findByText("Step 4 of 4")).toBeOnTheScreen();
  });
});

describe("an application that needs changes", () => {
  test("shows its state in the drawer of a new phone", async () => {
    await startWithApplication(buildFlaggedApplication("plate"));

    expect(
      await screen.findByText("Changes needed", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("notifies the applicant of its rejection", async () => {
    await startWithApplication(buildFlaggedApplication("plate"));
    await screen.findByText("Changes needed", { includeHiddenElements: true });

    harness.server.emitEvent(
      "application:update",
      buildApplication({ version: 2, state: "rejected" }),
    );

    expect(await screen.findByText(/We've answered your driver application/)).toBeOnTheScreen();
  });

  test("marks an edited field as changed", async () => {
    await openApplication(buildFlaggedApplication("plate"));

    fireEvent.changeText(await screen.findByDisplayValue("M 482193"), "m 730214");

    expect(await screen.findByText("Changed")).toBeOnTheScreen();
  });

  test("is sent again with a field that the applicant confirms", async () => {
    const submitRoute = "POST /applications/application-1/submit";
    await openApplication(buildFlaggedApplication("plate"));
    harness.server.setResponse(UPDATE_ROUTE, buildFlaggedApplication("plate"));
    harness.server.setResponse(
      submitRoute,
      buildApplication({
        version: 2,
        state: "submitted",
        submittedAt: "2027-01-09T09:00:00+00:00",
      }),
    );
    await tapText("I checked, and it's correct");

    await tapText("Send again");

    await screen.findByText("Application sent");
    expect(harness.server.getRequests(submitRoute)[0].body).toEqual({ confirmedFields: ["plate"] });
  });

  test("links to the ticket form", async () => {
    await openApplication(buildFlaggedApplication("plate"));

    await tapText("Ask us about this");

    expect(await screen.findByText("Write to us")).toBeOnTheScreen();
  });

  test("loads a failed preview again on a tap", async () => {
    await openApplication(buildFlaggedApplication("selfie"));
    await screen.findByLabelText("View at full size: Selfie");
    fireEvent(screen.getAllByLabelText("Selfie").at(-1), "error", { nativeEvent: {} });

    await tapText("Couldn't load. Tap to retry.");

    expect(screen.getByLabelText("View at full size: Selfie")).toBeOnTheScreen();
  });

  test("retries a failed upload when Send again is tapped", async () => {
    await openApplication(buildFlaggedApplication("selfie"));
    harness.server.setErrorResponse(UPLOAD_ROUTE, 503, "service_unavailable");
    await openCamera("Retake: Selfie");
    await screen.findByText(/Not sent yet/);
    harness.server.setResponse(UPLOAD_ROUTE, buildFlaggedApplication("selfie"));

    await tapText("Send again");

    expect(await screen.findByText("Uploaded")).toBeOnTheScreen();
  });
});
