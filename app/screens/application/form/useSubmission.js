import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import { useSaveAndSubmitApplicationMutation } from "../../../store/application/applicationApi";
import { selectPhotoStatus, uploadsRetried } from "../../../store/application/photoStatusSlice";
import { showToast } from "../../../utils/toast";
import { FIELD_NAMES, filterRequiredItems, isItemEditable, PHOTO_KINDS } from "../items";
import { convertToApiFields } from "./fieldValues";

/** `submitValues(formValues)` sends the editable fields and submits the application. */
export function useSubmission(application, { confirmedFields = [], onError } = {}) {
  const { t } = useTranslation("application");
  const dispatch = useDispatch();
  const arePhotosUploaded = useSelector((state) =>
    filterRequiredItems(application, PHOTO_KINDS).every(
      (kind) => selectPhotoStatus(state, kind) === "uploaded",
    ),
  );
  const submitApplication = useCommand(useSaveAndSubmitApplicationMutation(), {
    onSuccess: () => playHaptic("success"),
    onError,
  });

  function submitValues(formValues) {
    if (!arePhotosUploaded) {
      dispatch(uploadsRetried());
      showToast("info", t("photos.stillUploading"));
      return;
    }
    const fieldNames = filterRequiredItems(application, FIELD_NAMES).filter((name) =>
      isItemEditable(application, name),
    );
    submitApplication.send({
      applicationId: application.id,
      body: convertToApiFields(formValues, fieldNames),
      confirmedFields,
    });
  }

  return { submitValues, isPending: submitApplication.isPending };
}
