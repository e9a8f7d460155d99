import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import FieldError from "../../../components/forms/FieldError";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Banner from "../../../components/status/Banner";
import ProgressBar from "../../../components/status/ProgressBar";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { selectLocalPhotos } from "../../../store/application/applicationSlice";
import {
  selectPhotoError,
  selectPhotoStatus,
  selectUploadFraction,
  uploadsRetried,
} from "../../../store/application/photoStatusSlice";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import { getErrorMessage } from "../../../utils/errors";

/** The upload state of the last photo that this phone added to the slot `kind`. */
export default function UploadStatus({ kind }) {
  const { t } = useTranslation("application");
  const dispatch = useDispatch();
  const status = useSelector((state) => selectPhotoStatus(state, kind));
  const fraction = useSelector((state) => selectUploadFraction(state, kind));
  const photoError = useSelector((state) => selectPhotoError(state, kind));
  const isLocal = kind in useSelector(selectLocalPhotos);
  const isOnline = useSelector(selectIsOnline);
  const progressText = t("photos.uploading", { percent: Math.round(fraction * 100) });

  return (
    <>
      {photoError && <FieldError message={getErrorMessage(photoError)} />}
      {status === "preparing" && <Text variant="secondary">{t("photos.preparing")}</Text>}
      {status === "uploading" && (
        <Column gap="tiny">
          <ProgressBar fraction={fraction} label={progressText} />
          <Text variant="secondary">{progressText}</Text>
        </Column>
      )}
      {status === "failed" && !isOnline && (
        <Banner icon="cloud-offline" message={t("photos.awaitingConnection")} />
      )}
      {status === "failed" && isOnline && (
        <Banner
          icon="cloud-offline"
          message={t("photos.uploadFailed")}
          action={
            <Button
              title={t("common:actions.retry")}
              variant="surface"
              isCompact
              onPress={() => dispatch(uploadsRetried())}
            />
          }
        />
      )}
      {status === "uploaded" && isLocal && !photoError && (
        <Row gap="small">
          <Icon name="checkmark-circle" size={16} color="successText" />
          <Text variant="secondary" color="successText">
            {t("photos.uploaded")}
          </Text>
        </Row>
      )}
    </>
  );
}
