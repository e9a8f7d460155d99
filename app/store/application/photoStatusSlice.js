import { createSlice } from "@reduxjs/toolkit";
import { syncRequested } from "../../api/actions";
import {
  findPhotoUrl,
  photoRejected,
  photoStored,
  selectApplication,
  selectLocalPhotos,
  selectUnsentKinds,
} from "./applicationSlice";

/**
 * The work in progress on photos. `isPreparing` and `errors` are keyed by kind. `uploads` holds
 * `{ fraction, hasFailed }` by file name, so that a replaced photo cannot affect its successor.
 */
export const photoStatusSlice = createSlice({
  name: "photoStatus",
  initialState: { isPreparing: {}, errors: {}, uploads: {} },
  reducers: {
    preparationStarted(state, { payload: kind }) {
      state.isPreparing[kind] = true;
      delete state.errors[kind];
    },
    preparationFailed(state, { payload: { kind, error } }) {
      state.isPreparing[kind] = false;
      state.errors[kind] = error;
    },
    uploadProgressed(state, { payload: { fileName, fraction } }) {
      state.uploads[fileName] = { ...state.uploads[fileName], fraction };
    },
    uploadFailed(state, { payload: fileName }) {
      state.uploads[fileName] = { hasFailed: true };
    },
    uploadsRetried: clearFailedUploads,
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncRequested, clearFailedUploads)
      .addCase(photoStored, (state, { payload: { kind } }) => {
        state.isPreparing[kind] = false;
      })
      .addCase(photoRejected, (state, { payload: { kind, error } }) => {
        state.errors[kind] = error;
      }),
  selectors: {
    selectPhotoError: (state, kind) => state.errors[kind],
  },
});

export const {
  preparationStarted,
  preparationFailed,
  uploadProgressed,
  uploadFailed,
  uploadsRetried,
} = photoStatusSlice.actions;
export const { selectPhotoError } = photoStatusSlice.selectors;

function clearFailedUploads({ uploads }) {
  for (const [fileName, { hasFailed }] of Object.entries(uploads)) {
    if (hasFailed) delete uploads[fileName];
  }
}

function selectUpload(state, kind) {
  return photoStatusSlice.selectSlice(state).uploads[selectLocalPhotos(state)[kind]?.fileName];
}

export function selectUploadFraction(state, kind) {
  return selectUpload(state, kind)?.fraction ?? 0;
}

/** @returns {"empty" | "preparing" | "uploading" | "failed" | "uploaded"} */
export function selectPhotoStatus(state, kind) {
  if (photoStatusSlice.selectSlice(state).isPreparing[kind]) return "preparing";
  if (selectUnsentKinds(state).includes(kind)) {
    return selectUpload(state, kind)?.hasFailed ? "failed" : "uploading";
  }
  return findPhotoUrl(selectApplication(state), kind) ? "uploaded" : "empty";
}
