/**
 * Runs the app's own picker and compression, and keeps the files in localStorage. To deny the
 * camera, set `cameraPermission` to `denied` there.
 */
import { randomUUID } from "expo-crypto";
import { compressPhoto } from "../../../app/services/photoCompression";

export { pickPhoto, recoverPickedPhoto } from "../../../app/services/photoPicker";

const KEY_PREFIX = "photo:";

async function readBytes(uri) {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export async function requestCameraPermission() {
  return localStorage.getItem("cameraPermission") !== "denied";
}

export async function storePhoto(uri, maxBytes) {
  const getByteCount = async (fileUri) => (await readBytes(fileUri)).length;
  const bytes = await readBytes(await compressPhoto(uri, maxBytes, getByteCount));
  const fileName = `${randomUUID()}.webp`;
  const binaryString = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  localStorage.setItem(KEY_PREFIX + fileName, binaryString);
  return fileName;
}

export function getPhotoUri(fileName) {
  return `data:image/webp;base64,${btoa(localStorage.getItem(KEY_PREFIX + fileName))}`;
}

export function createFormPart(fileName) {
  const binaryString = localStorage.getItem(KEY_PREFIX + fileName);
  const bytes = Uint8Array.from(binaryString, (character) => character.charCodeAt(0));
  return new File([bytes], fileName, { type: "image/webp" });
}

export function deletePhoto(fileName) {
  localStorage.removeItem(KEY_PREFIX + fileName);
}

export function deleteAllPhotos() {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(KEY_PREFIX)) localStorage.removeItem(key);
  }
}
