import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Text from "../../../components/text/Text";
import { selectPhotoStatus } from "../../../store/application/photoStatusSlice";
import { showToast } from "../../../utils/toast";
import ApplicationField from "../form/ApplicationField";
import FieldGroup from "../form/FieldGroup";
import { useApplicationForm } from "../form/useApplicationForm";
import { useItemScroll } from "../form/useItemScroll";
import { useSubmission } from "../form/useSubmission";
import { FIELD_NAMES, filterRequiredItems, PHOTO_KINDS } from "../items";
import PhotoSlot from "../photos/PhotoSlot";
import ApplicationLayout from "./ApplicationLayout";

/** The one-page form for a driver's new licence, vehicle or proof of identity. */
export default function UpdateDraftView({ application }) {
  const { t } = useTranslation("application");
  const { control, handleSubmit } = useApplicationForm(application);
  const { submitValues, isPending } = useSubmission(application);
  const { layoutRefs, getItemRef, scrollToItem } = useItemScroll();
  const [areMissingPhotosMarked, setAreMissingPhotosMarked] = useState(false);
  const fieldNames = filterRequiredItems(application, FIELD_NAMES);
  const photoKinds = filterRequiredItems(application, PHOTO_KINDS);
  const missingKind = useSelector((state) =>
    photoKinds.find((kind) => selectPhotoStatus(state, kind) === "empty"),
  );

  function reportMissingPhoto() {
    setAreMissingPhotosMarked(true);
    scrollToItem(missingKind);
    showToast("error", t("photos.missingNotice", { item: t(`items.${missingKind}`) }));
  }

  // handleSubmit focuses only a text field, so a missing `vehicleColour` could stay off screen.
  function scrollToInvalidField(errors) {
    scrollToItem(fieldNames.find((name) => name in errors));
  }

  return (
    <ApplicationLayout
      {...layoutRefs}
      footer={
        <Button
          title={t("update.submit")}
          isLoading={isPending}
          onPress={handleSubmit(
            missingKind ? reportMissingPhoto : submitValues,
            scrollToInvalidField,
          )}
        />
      }
    >
      <Column>
        <Text role="heading" variant="title">
          {t(`update.kinds.${application.updateKind}.title`)}
        </Text>
        <Text color="textSecondary">{t(`update.kinds.${application.updateKind}.message`)}</Text>
      </Column>
      {fieldNames.map((name) => (
        <Column key={name} ref={getItemRef(name)}>
          <ApplicationField control={control} name={name} />
        </Column>
      ))}
      {photoKinds.map((kind) => (
        <FieldGroup key={kind} ref={getItemRef(kind)} label={t(`items.${kind}`)}>
          <PhotoSlot kind={kind} isMarkedWhenEmpty={areMissingPhotosMarked} />
        </FieldGroup>
      ))}
    </ApplicationLayout>
  );
}
