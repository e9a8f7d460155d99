import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import Checkbox from "../../../components/forms/Checkbox";
import FieldError from "../../../components/forms/FieldError";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import Banner from "../../../components/status/Banner";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { joinDetails } from "../../../utils/text";
import { showErrorToast } from "../../../utils/toast";
import ApplicationField from "../form/ApplicationField";
import { parseField } from "../form/fieldValues";
import { useApplicationForm } from "../form/useApplicationForm";
import { useItemScroll } from "../form/useItemScroll";
import { useSubmission } from "../form/useSubmission";
import {
  FIELD_GROUPS,
  FIELD_NAMES,
  filterRequiredItems,
  isItemEditable,
  PHOTO_KINDS,
} from "../items";
import PhotoSlot from "../photos/PhotoSlot";
import ApplicationLayout from "./ApplicationLayout";
import SupportLink from "./SupportLink";

/** The reviewer's `note` on the item `name`, above the control that changes the item. */
function FlaggedItem({ ref, name, note, isChanged, children }) {
  const { t } = useTranslation("application");
  const title = t(`items.${name}`);
  return (
    <Column ref={ref} role="group" aria-label={title} gap="small">
      <Column>
        <Row justify="space-between">
          <Text role="heading" variant="label">
            {title}
          </Text>
          {isChanged && (
            <Row gap="tiny">
              <Icon name="checkmark" size={16} color="successText" />
              <Text variant="secondary" weight="semiBold" color="successText">
                {t("corrections.changed")}
              </Text>
            </Row>
          )}
        </Row>
        <Text color="warningText">{t("corrections.note", { note })}</Text>
      </Column>
      {children}
    </Column>
  );
}

/** The items that the reviewer did not flag. */
function LockedItems({ application }) {
  const { t } = useTranslation("application");
  const filterLocked = (names) =>
    filterRequiredItems(application, names).filter((name) => !isItemEditable(application, name));

  function describeGroup({ name, fieldNames }) {
    const lockedNames = filterLocked(fieldNames);
    if (lockedNames.length === fieldNames.length) return t(`steps.${name}.title`);
    return joinDetails(...lockedNames.map((fieldName) => t(`items.${fieldName}`)));
  }

  function describePhotos() {
    const count = filterLocked(PHOTO_KINDS).length;
    if (count === PHOTO_KINDS.length) return t("steps.photos.title");
    return count > 0 ? t("corrections.otherPhotos", { count }) : "";
  }

  const rows = [
    ...FIELD_GROUPS.map((group) => ({ icon: group.icon, title: describeGroup(group) })),
    { icon: "images", title: describePhotos() },
  ].filter(({ title }) => title);

  return (
    <RowList>
      {rows.map(({ icon, title }) => (
        <ListRow
          key={icon}
          accessible
          role="group"
          aria-label={t("corrections.locked", { item: title })}
          icon={icon}
          title={title}
          trailing={<Icon name="lock-closed" size={16} color="textSecondary" />}
        />
      ))}
    </RowList>
  );
}

export default function CorrectionsView({ application }) {
  const { t } = useTranslation("application");
  const { control, handleSubmit, setError, clearErrors } = useApplicationForm(application);
  const formValues = useWatch({ control });
  const { layoutRefs, getItemRef, scrollToItem } = useItemScroll();
  const [unchangedItems, setUnchangedItems] = useState([]);
  const [confirmedFields, setConfirmedFields] = useState([]);

  function toggleConfirmation(name) {
    clearErrors(name);
    const otherNames = confirmedFields.filter((otherName) => otherName !== name);
    setConfirmedFields(confirmedFields.includes(name) ? otherNames : [...otherNames, name]);
  }

  function handleSubmitError(error) {
    showErrorToast(error);
    if (error.code !== "flagged_items_unchanged") return;
    setUnchangedItems(error.details.items);
    scrollToItem(error.details.items[0]);
    for (const name of error.details.items.filter((item) => FIELD_NAMES.includes(item))) {
      setError(name, { message: t("corrections.unchangedField") });
    }
  }

  const { submitValues, isPending } = useSubmission(application, {
    confirmedFields,
    onError: handleSubmitError,
  });

  function renderFlag({ field: name, note, isChanged }) {
    if (PHOTO_KINDS.includes(name)) {
      return (
        <FlaggedItem
          key={name}
          ref={getItemRef(name)}
          name={name}
          note={note}
          isChanged={isChanged}
        >
          <PhotoSlot kind={name} />
          {unchangedItems.includes(name) && !isChanged && (
            <FieldError message={t("corrections.unchangedPhoto")} />
          )}
        </FlaggedItem>
      );
    }
    const isEdited = parseField(name, formValues[name]) !== application.fields[name];
    return (
      <FlaggedItem
        key={name}
        ref={getItemRef(name)}
        name={name}
        note={note}
        isChanged={isChanged || isEdited}
      >
        <ApplicationField control={control} name={name} isLabelHidden />
        {!isChanged && !isEdited && (
          <Checkbox
            title={t("corrections.confirm")}
            isChecked={confirmedFields.includes(name)}
            onChange={() => toggleConfirmation(name)}
          />
        )}
      </FlaggedItem>
    );
  }

  return (
    <ApplicationLayout
      {...layoutRefs}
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
      <RowList>
        {application.flags.map(renderFlag)}
        <LockedItems application={application} />
      </RowList>
      <SupportLink />
    </ApplicationLayout>
  );
}
