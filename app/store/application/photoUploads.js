import { isRetryableError } from "../../utils/errors";
import {
  photoRejected,
  photoUploaded,
  selectApplication,
  selectLocalPhotos,
  selectUnsentKinds,
} from "./applicationSlice";
import { selectPhotoStatus, uploadFailed, uploadProgressed } from "./photoStatusSlice";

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
  else dispatch(photoRejected({ kind, error }));
}

function selectNextKind(state) {
  return selectUnsentKinds(state).find((kind) => selectPhotoStatus(state, kind) === "uploading");
}

/** Uploads one photo at a time, so that a dropped connection wastes at most one. */
export async function uploadQueuedPhotos(listenerApi) {
  while (selectNextKind(listenerApi.getState())) {
    await uploadPhoto(selectNextKind(listenerApi.getState()), listenerApi);
  }
}

/** The listener effect for a change of selectLocalPhotos: deletes the files that left it. */
export function deleteRemovedPhotos(_action, { getState, getOriginalState, extra }) {
  const localPhotos = selectLocalPhotos(getState());
  for (const [kind, { fileName }] of Object.entries(selectLocalPhotos(getOriginalState()))) {
    if (localPhotos[kind]?.fileName !== fileName) extra.services.photos.deletePhoto(fileName);
  }
}
