import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildApplication } from "../../../dev/testing/applicationFactories";

const UPLOAD_ROUTE = "PUT /applications/application-1/photos/selfie";

const harness = setUpAppHarness();

beforeEach(async () => {
  harness.server.setResponse("GET /applications/current", { application: buildApplication() });
  harness.server.setResponse(
    UPLOAD_ROUTE,
    buildApplication({ version: 2, photos: [{ kind: "selfie", url: "/selfie?v=1" }] }),
  );
  await harness.startSignedIn();
  fireEvent.press(screen.getByText("Drive with Zammour", { includeHiddenElements: true }));
  for (const nextStep of ["Step 2 of 4", "Step 3 of 4"]) {
    fireEvent.press(await screen.findByText("Continue"));
    await screen.findByText(nextStep);
  }
});

async function openCamera() {
  fireEvent.press(screen.getByLabelText("Add photo: Selfie"));
  fireEvent.press(await screen.findByText("Take a photo"));
}

test("a photo taken while the app was killed reaches its slot after the restart", async () => {
  const { photos } = harness.services;
  photos.pickPhoto.mockReturnValue(new Promise(() => {}));
  photos.recoverPickedPhoto.mockResolvedValue("file:///cache/recovered.jpg");
  await openCamera();
  await waitFor(() => expect(photos.pickPhoto).toHaveBeenCalledWith("front"));

  await harness.restartApp();

  expect(await screen.findByText("Uploaded")).toBeOnTheScreen();
  expect(harness.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

test("a refused camera permission links to the phone's settings", async () => {
  harness.services.photos.requestCameraPermission.mockResolvedValue(false);
  await openCamera();

  fireEvent.press(await screen.findByText("Open settings"));

  expect(harness.services.links.openAppSettings).toHaveBeenCalled();
});
