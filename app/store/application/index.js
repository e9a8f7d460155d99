import { applicationSlice } from "./applicationSlice";
import { registerPhotoCleanupListeners } from "./photoCleanup";
import { photoStatusSlice } from "./photoStatusSlice";
import { registerPhotoUploadListeners } from "./photoUploads";

export const persistedSlices = [applicationSlice];
export const transientSlices = [photoStatusSlice];
export const listenerRegistrars = [registerPhotoUploadListeners, registerPhotoCleanupListeners];
