import * as ImagePicker from "expo-image-picker";

// At quality 1 the picker does not compress, so a photo loses detail only once.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

function getPickedUri(result) {
  return result?.assets?.[0].uri ?? null;
}

export async function requestCameraPermission() {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/**
 * `source` is `gallery`, which needs no permission, or the camera's side: `front` or `back`.
 * Resolves to the photo's URI, or to null when the user cancels.
 */
export async function pickPhoto(source) {
  const result =
    source === "gallery"
      ? await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)
      : await ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType: source });
  return getPickedUri(result);
}

/** Resolves to the URI of the photo that was picked while Android killed the app, or to null. */
export async function recoverPickedPhoto() {
  return getPickedUri(await ImagePicker.getPendingResultAsync());
}
