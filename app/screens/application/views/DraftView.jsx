import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Banner from "../../../components/status/Banner";
import StepProgress from "../../../components/status/StepProgress";
import Text from "../../../components/text/Text";
import { BACK_ACTION_TYPES } from "../../../hooks/useDiscardConfirmation";
import { selectStepIndex, stepOpened } from "../../../store/application/applicationSlice";
import { selectPhotoStatus } from "../../../store/application/photoStatusSlice";
import { showToast } from "../../../utils/toast";
import ApplicationField from "../form/ApplicationField";
import { convertToApiFields } from "../form/fieldValues";
import { useApplicationForm } from "../form/useApplicationForm";
import { useItemScroll } from "../form/useItemScroll";
import { useSubmission } from "../form/useSubmission";
import { FIELD_GROUPS, PHOTO_KINDS, STEP_NAMES } from "../items";
import PhotoSlot from "../photos/PhotoSlot";
import ApplicationLayout from "./ApplicationLayout";
import ApplicationSummary from "./ApplicationSummary";

const NEXT_FIELD_NAMES = { fullName: "dateOfBirth", licenceNumber: "plate" };

function StepHeading({ stepIndex }) {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  const stepName = STEP_NAMES[stepIndex];
  const progress = { currentStep: stepIndex + 1, stepCount: STEP_NAMES.length };

  return (
    <Column>
      <StepProgress {...progress} />
      <Row justify="space-between">
        <Text variant="secondary">{t("steps.progress", progress)}</Text>
        <Button
          title={t("steps.finishLater")}
          variant="link"
          isCompact
          onPress={() => navigation.popToTop()}
          style={styles.finishLaterButton}
        />
      </Row>
      <Text role="heading" variant="title">
        {t(`steps.${stepName}.title`)}
      </Text>
      <Text color="textSecondary">{t(`steps.${stepName}.message`)}</Text>
    </Column>
  );
}

function FieldsStep({ form: { control, setFocus }, fieldNames }) {
  return fieldNames.map((name) => {
    const nextName = NEXT_FIELD_NAMES[name];
    const returnKeyProps = nextName && {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextName),
    };
    return <ApplicationField key={name} control={control} name={name} {...returnKeyProps} />;
  });
}

function PhotosStep({ areMissingPhotosMarked, getItemRef }) {
  const { t } = useTranslation("application");
  return (
    <>
      <Banner icon="lock-closed" tone="neutral" message={t("photos.privacyNote")} />
      {PHOTO_KINDS.map((kind) => (
        <Column
          key={kind}
          ref={getItemRef(kind)}
          role="group"
          aria-label={t(`items.${kind}`)}
          gap="small"
        >
          <Text variant="label">{t(`items.${kind}`)}</Text>
          <PhotoSlot kind={kind} isMarkedWhenEmpty={areMissingPhotosMarked} />
        </Column>
      ))}
    </>
  );
}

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
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  const form = useApplicationForm(application);
  const { submitValues, isPending } = useSubmission(application);
  const { layoutRefs, getItemRef, scrollToItem } = useItemScroll();
  const stepName = STEP_NAMES[stepIndex];
  const fieldGroup = FIELD_GROUPS[stepIndex];

  function openStep(name, { isFromReview = false } = {}) {
    setIsEditingFromReview(isFromReview);
    dispatch(stepOpened(STEP_NAMES.indexOf(name)));
  }

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) openStep(STEP_NAMES[stepIndex - 1]);
    else navigation.dispatch(action);
  });

  function reportMissingPhoto() {
    openStep("photos");
    setAreMissingPhotosMarked(true);
    scrollToItem(missingKind);
    showToast("error", t("photos.missingNotice", { item: t(`items.${missingKind}`) }));
  }

  function finishStep(formValues) {
    if (missingKind && ["photos", "review"].includes(stepName)) reportMissingPhoto();
    else if (stepName === "review") submitValues(formValues);
    else openStep(isEditingFromReview ? "review" : STEP_NAMES[stepIndex + 1]);
  }

  // An invalid text field takes the focus and scrolls into view. ColorField cannot take the focus,
  // so its error may be off screen: show it in a toast when it is the only error.
  function reportInvalidFields({ vehicleColour: colorError, ...otherErrors }) {
    if (Object.keys(otherErrors).length > 0) return;
    Keyboard.dismiss();
    showToast("error", colorError.message);
  }

  // handleSubmit validates the mounted fields, which are those of the current step.
  const submitStep = form.handleSubmit(finishStep, reportInvalidFields);

  return (
    <ApplicationLayout
      key={stepName}
      {...layoutRefs}
      footer={
        <Button
          title={t(stepName === "review" ? "review.submit" : "common:actions.continue")}
          isLoading={isPending}
          onPress={submitStep}
        />
      }
    >
      <StepHeading stepIndex={stepIndex} />
      {fieldGroup && <FieldsStep form={form} fieldNames={fieldGroup.fieldNames} />}
      {stepName === "photos" && (
        <PhotosStep areMissingPhotosMarked={areMissingPhotosMarked} getItemRef={getItemRef} />
      )}
      {stepName === "review" && (
        <ApplicationSummary
          application={application}
          fields={convertToApiFields(form.getValues())}
          onEdit={(name) => openStep(name, { isFromReview: true })}
        />
      )}
    </ApplicationLayout>
  );
}

const styles = StyleSheet.create({
  finishLaterButton: { paddingHorizontal: 0 },
});
