import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/Button";
import Screen from "../../../components/Screen";
import { BACK_ACTION_TYPES } from "../../../hooks/useDiscardConfirmation";
import { selectStepIndex, stepOpened } from "../../../store/application/applicationSlice";
import { selectPhotoStatus } from "../../../store/application/photoStatusSlice";
import { showToast } from "../../../utils/toast";
import ApplicationField from "../form/ApplicationField";
import { convertToApiFields } from "../form/fieldValues";
import { useApplicationForm } from "../form/useApplicationForm";
import { useSubmission } from "../form/useSubmission";
import { FIELD_GROUPS, PHOTO_KINDS, STEP_NAMES } from "../items";
import PhotosStep from "../photos/PhotosStep";
import ApplicationSummary from "./ApplicationSummary";
import StepHeading from "./StepHeading";

function selectFirstMissingKind(state) {
  return PHOTO_KINDS.find((kind) => selectPhotoStatus(state, kind) === "empty");
}

export default function DraftView({ application }) {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const stepIndex = useSelector(selectStepIndex);
  const missingKind = useSelector(selectFirstMissingKind);
  const [areMissingPhotosMarked, setAreMissingPhotosMarked] = useState(false);
  const { control, handleSubmit, getValues } = useApplicationForm(application);
  const { submitValues, isPending } = useSubmission(application);
  const stepName = STEP_NAMES[stepIndex];

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) dispatch(stepOpened(stepIndex - 1));
    else navigation.dispatch(action);
  });

  function openStep(name) {
    dispatch(stepOpened(STEP_NAMES.indexOf(name)));
  }

  function reportMissingPhoto() {
    openStep("photos");
    setAreMissingPhotosMarked(true);
    showToast("error", t("photos.missingNotice", { item: t(`items.${missingKind}`) }));
  }

  // handleSubmit validates the mounted fields, which are those of the current step.
  const finishStep = handleSubmit((formValues) => {
    if (missingKind && ["photos", "review"].includes(stepName)) reportMissingPhoto();
    else if (stepName === "review") submitValues(formValues);
    else dispatch(stepOpened(stepIndex + 1));
  });

  return (
    <Screen
      key={stepName}
      header={{ title: t("title") }}
      footer={
        <Button
          title={t(stepName === "review" ? "review.submit" : "common:actions.continue")}
          isLoading={isPending}
          onPress={finishStep}
        />
      }
    >
      <StepHeading stepIndex={stepIndex} />
      {FIELD_GROUPS[stepIndex]?.fieldNames.map((name) => (
        <ApplicationField key={name} control={control} name={name} />
      ))}
      {stepName === "photos" && <PhotosStep areMissingPhotosMarked={areMissingPhotosMarked} />}
      {stepName === "review" && (
        <ApplicationSummary fields={convertToApiFields(getValues())} onEdit={openStep} />
      )}
    </Screen>
  );
}
