import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import { useSaveAndSubmitApplicationMutation } from "../../../store/application/applicationApi";
import { selectPhotoStatus } from "../../../store/application/photoStatusSlice";
import { showToast } from "../../../utils/toast";
import { FIELD_NAMES, isItemEditable, PHOTO_KINDS } from "../items";
import { convertToApiFields } from "./fieldValues";

function selectArePhotosUploaded(state) {
  return PHOTO_KINDS.every((kind) => selectPhotoStatus(state, kind) === "uploaded");
}

/** `submitValues(formValues)` sends the editable fields and submits the application. */
export function useSubmission(application, { onRefusal } = {}) {
  const { t } = useTranslation("application");
  const arePhotosUploaded = useSelector(selectArePhotosUploaded);
  const command = useCommand(useSaveAndSubmitApplicationMutation(), {
    onSuccess: () => playHaptic("success"),
    onRefusal,
  });

  function submitValues(formValues) {
    if (!arePhotosUploaded) return showToast("info", t("photos.stillUploading"));
    const fieldNames = FIELD_NAMES.filter((name) => isItemEditable(application, name));
    return command.send({
      applicationId: application.id,
      body: convertToApiFields(formValues, fieldNames),
    });
  }

  return { submitValues, isPending: command.isPending };
}
