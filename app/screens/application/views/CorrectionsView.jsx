import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import FieldError from "../../../components/forms/FieldError";
import Banner from "../../../components/status/Banner";
import { showErrorToast } from "../../../utils/toast";
import ApplicationField from "../form/ApplicationField";
import { parseField } from "../form/fieldValues";
import { useApplicationForm } from "../form/useApplicationForm";
import { useSubmission } from "../form/useSubmission";
import { FIELD_NAMES, PHOTO_KINDS } from "../items";
import PhotoSlot from "../photos/PhotoSlot";
import ApplicationLayout from "./ApplicationLayout";
import FlaggedItem from "./FlaggedItem";
import LockedItems from "./LockedItems";
import SupportLink from "./SupportLink";

export default function CorrectionsView({ application }) {
  const { t } = useTranslation("application");
  const { control, handleSubmit, setError } = useApplicationForm(application);
  const formValues = useWatch({ control });
  const [unchangedItems, setUnchangedItems] = useState([]);

  function handleSubmitError(error) {
    showErrorToast(error);
    if (error.code !== "flagged_items_unchanged") return;
    setUnchangedItems(error.details.items);
    for (const name of error.details.items.filter((item) => FIELD_NAMES.includes(item))) {
      setError(name, { message: t("corrections.unchangedField") });
    }
  }

  const { submitValues, isPending } = useSubmission(application, { onError: handleSubmitError });

  function renderFlag({ field: name, note, isChanged }) {
    if (PHOTO_KINDS.includes(name)) {
      return (
        <FlaggedItem key={name} name={name} note={note} isChanged={isChanged}>
          <PhotoSlot kind={name} />
          {unchangedItems.includes(name) && !isChanged && (
            <FieldError message={t("corrections.unchangedPhoto")} />
          )}
        </FlaggedItem>
      );
    }
    const isEdited = parseField(name, formValues[name]) !== application.fields[name];
    return (
      <FlaggedItem key={name} name={name} note={note} isChanged={isChanged || isEdited}>
        <ApplicationField control={control} name={name} isLabelHidden />
      </FlaggedItem>
    );
  }

  return (
    <ApplicationLayout
      footer={
        <Button
          title={t("corrections.submit")}
          isLoading={isPending}
          onPress={handleSubmit(submitValues)}
        />
      }
    >
      <Banner
        icon="create"
        title={t("corrections.title", { count: application.flags.length })}
        message={t("corrections.message")}
      />
      {application.flags.map(renderFlag)}
      <LockedItems application={application} />
      <SupportLink />
    </ApplicationLayout>
  );
}
