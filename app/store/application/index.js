import { applicationSlice } from "./applicationSlice";
import { registerPhotoCleanupListeners } from "./photoCleanup";
import { photoStatusSlice } from "./photoStatusSlice";
import { registerPhotoUploadListener } from "./photoUploads";

export const persistedSlices = [applicationSlice];
export const transientSlices = [photoStatusSlice];
export const listenerRegistrars = [registerPhotoUploadListener, registerPhotoCleanupListeners];
