import { isAnyOf } from "@reduxjs/toolkit";
import { syncRequested } from "../../api/actions";
import { isRetryableError } from "../../utils/errors";
import { createExclusiveEffect } from "../effects";
import {
  photoRefused,
  photoStored,
  photoUploaded,
  selectApplication,
  selectLocalPhotos,
  selectUnsentKinds,
} from "./applicationSlice";
import {
  preparationFailed,
  selectPhotoStatus,
  uploadFailed,
  uploadProgressed,
  uploadsRetried,
} from "./photoStatusSlice";

// A phone reports progress as its socket buffer fills, so a slow link has long pauses.
export const STALL_TIMEOUT_MS = 45_000;

/** An upload has no total time limit, and is aborted only when it stops progressing. */
async function sendPhoto({ kind, fileName }, { dispatch, getState, extra }) {
  const abortController = new AbortController();
  const startStallTimer = () => setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
  const formData = new FormData();
  formData.append("file", extra.services.photos.createFormPart(fileName));

  let stallTimer = startStallTimer();
  const result = await extra.connection.sendRequest({
    method: "PUT",
    url: `/applications/${selectApplication(getState()).id}/photos/${kind}`,
    data: formData,
    timeout: 0,
    signal: abortController.signal,
    onUploadProgress: ({ progress: fraction }) => {
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
      dispatch(uploadProgressed({ fileName, fraction }));
    },
  });
  clearTimeout(stallTimer);
  return result;
}

async function uploadPhoto(kind, listenerApi) {
  const { dispatch, getState } = listenerApi;
  const { fileName } = selectLocalPhotos(getState())[kind];
  const { data: application, error } = await sendPhoto({ kind, fileName }, listenerApi);

  // The user may have replaced the photo or signed out in the meantime.
  if (selectLocalPhotos(getState())[kind]?.fileName !== fileName) return;
  if (!error) dispatch(photoUploaded({ kind, application }));
  else if (isRetryableError(error)) dispatch(uploadFailed(fileName));
  else dispatch(photoRefused({ kind, error }));
}

function selectNextKind(state) {
  return selectUnsentKinds(state).find((kind) => selectPhotoStatus(state, kind) === "uploading");
}

/** Uploads one photo at a time, so that a dropped connection wastes at most one. */
async function uploadQueuedPhotos(listenerApi) {
  while (selectNextKind(listenerApi.getState())) {
    await uploadPhoto(selectNextKind(listenerApi.getState()), listenerApi);
  }
}

export function registerPhotoUploadListeners(startListening) {
  startListening({
    matcher: isAnyOf(photoStored, preparationFailed, uploadsRetried, syncRequested),
    effect: createExclusiveEffect(uploadQueuedPhotos),
  });
}
