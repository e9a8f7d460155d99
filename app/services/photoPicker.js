import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

// At quality 1 the picker does not compress, so a photo loses detail only once.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };
const ANDROID_10_API_LEVEL = 29;

function getPickedUri(result) {
  return result?.assets?.[0].uri ?? null;
}

/** Resolves to whether the camera may open. Before Android 10 that also takes write access. */
export async function requestCameraPermission() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  const needsWriteAccess = Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL;
  if (!granted || !needsWriteAccess) return granted;
  const isWriteOnly = true;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync(isWriteOnly)).granted;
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
