import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { pickPhoto, recoverPickedPhoto, requestCameraPermission } from "./photoPicker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const URI = "file:///cache/ImagePicker/1.jpg";
const PICKED_RESULT = { canceled: false, assets: [{ uri: URI }] };

test.each([true, false])("requestCameraPermission reports granted = %s", async (granted) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await requestCameraPermission()).toBe(granted);
});

test.each([
  [28, Platform.OS !== "android"],
  [29, true],
])("on version %i without write access, the camera may open: %s", async (version, expected) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestCameraPermission()).toBe(expected);
});

test("pickPhoto returns the URI of a gallery photo", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await pickPhoto("gallery")).toBe(URI);
});

test.each(["front", "back"])("pickPhoto opens the %s camera", async (cameraType) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  await pickPhoto(cameraType);

  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ cameraType, mediaTypes: ["images"] }),
  );
});

test("pickPhoto returns null when the user cancels", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto("back")).toBeNull();
});

test.each([
  ["a photo", PICKED_RESULT, URI],
  ["an error", { code: "ERR_FAILED", message: "Failed" }, null],
  ["absent", null, null],
])("recoverPickedPhoto handles a pending result that is %s", async (_name, result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await recoverPickedPhoto()).toBe(expected);
});
