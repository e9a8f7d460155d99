import { Directory, File, Paths } from "expo-file-system";
import { compressPhoto } from "./photoCompression";

export { pickPhoto, recoverPickedPhoto, requestCameraPermission } from "./photoPicker";

// Where expo-image-picker and expo-image-manipulator write their results.
const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

/** Uses Paths.document, because the system can delete Paths.cache when storage is low. */
function getPhotoDirectory() {
  return new Directory(Paths.document, "photos");
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/**
 * Stores a compressed copy of a picked photo. Resolves to its file name, because the directory's
 * path changes when iOS updates the app.
 */
export async function storePhoto(uri, maxBytes) {
  const file = new File(await compressPhoto(uri, maxBytes, (fileUri) => new File(fileUri).size));
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  await file.move(directory);
  return file.name;
}

export function getPhotoUri(fileName) {
  return new File(getPhotoDirectory(), fileName).uri;
}

/** Returns the value that FormData takes for a stored photo. */
export function createFormPart(fileName) {
  return { uri: getPhotoUri(fileName), name: fileName, type: "image/webp" };
}

export function deletePhoto(fileName) {
  deleteIfPresent(new File(getPhotoDirectory(), fileName));
}

/** Deletes the stored photos, and the originals and intermediate files in the cache. */
export function deleteAllPhotos() {
  deleteIfPresent(getPhotoDirectory());
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}
