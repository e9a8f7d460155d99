import { selectConfig } from "../core/configSlice";
import {
  photoStored,
  pickerClosed,
  pickerOpened,
  selectApplication,
  selectPickingKind,
} from "./applicationSlice";
import { preparationFailed, preparationStarted } from "./photoStatusSlice";

function preparePhoto(kind, uri) {
  return async (dispatch, getState, { services: { photos } }) => {
    const applicationId = selectApplication(getState())?.id;
    if (!applicationId) return photos.deleteAllPhotos();
    dispatch(preparationStarted(kind));
    try {
      const fileName = await photos.storePhoto(uri, selectConfig(getState()).maxPhotoBytes);
      const hasSessionEnded = selectApplication(getState())?.id !== applicationId;
      if (hasSessionEnded) photos.deleteAllPhotos();
      else dispatch(photoStored({ kind, fileName }));
    } catch {
      dispatch(preparationFailed({ kind, error: { code: "photo_unreadable" } }));
    }
  };
}

/** Opens the photo service's `source`, then compresses the photo and queues its upload. */
export function addPhoto(kind, source) {
  return async (dispatch, _getState, { services, flushStorage }) => {
    dispatch(pickerOpened(kind));
    // Android may kill the app while the camera is open. recoverPhoto then needs the stored `kind`.
    await flushStorage();
    const uri = await services.photos.pickPhoto(source).catch(() => {
      dispatch(preparationFailed({ kind, error: { code: "photo_picker_failed" } }));
    });
    dispatch(pickerClosed());
    if (uri) await dispatch(preparePhoto(kind, uri));
  };
}

/** Continues an addPhoto during which the app was killed. Resolves to whether it has a photo. */
export function recoverPhoto() {
  return async (dispatch, getState, { services }) => {
    const kind = selectPickingKind(getState());
    if (!kind) return false;
    dispatch(pickerClosed());
    const uri = await services.photos.recoverPickedPhoto().catch(() => null);
    if (uri) dispatch(preparePhoto(kind, uri));
    return Boolean(uri);
  };
}

/** Returns the image source of a photo's `url` on the server. */
export function getRemotePhotoSource(url) {
  return (_dispatch, _getState, { services, connection }) => ({
    uri: services.apiUrl + url,
    headers: connection.getAuthHeaders(),
  });
}
