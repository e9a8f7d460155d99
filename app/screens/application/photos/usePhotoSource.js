import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../../hooks/useServices";
import {
  findPhotoUrl,
  selectApplication,
  selectLocalPhotos,
} from "../../../store/application/applicationSlice";
import { getRemotePhotoSource } from "../../../store/application/photoThunks";

/**
 * Returns the local file of `kind`, unless the server's `url` differs from its `uploadedUrl`, which
 * means that another phone replaced the photo.
 */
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
