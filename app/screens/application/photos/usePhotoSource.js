import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../../hooks/useServices";
import {
  findPhotoUrl,
  selectApplication,
  selectLocalPhotos,
} from "../../../store/application/applicationSlice";
import { getRemotePhotoSource } from "../../../store/application/photoThunks";

/** Prefers the phone's copy, unless another phone has replaced the photo since its upload. */
export function usePhotoSource(kind) {
  const dispatch = useDispatch();
  const { photos } = useServices();
  const url = findPhotoUrl(useSelector(selectApplication), kind);
  const { fileName, uploadedUrl } = useSelector(selectLocalPhotos)[kind] ?? {};

  return useMemo(() => {
    const isLocalCopyCurrent = fileName && (!uploadedUrl || uploadedUrl === url);
    if (isLocalCopyCurrent) return { uri: photos.getPhotoUri(fileName) };
    return url && dispatch(getRemotePhotoSource(url));
  }, [fileName, uploadedUrl, url, photos, dispatch]);
}
