import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Column from "../../../components/Column";
import FieldError from "../../../components/FieldError";
import Screen from "../../../components/Screen";
import Text from "../../../components/Text";
import { COLORS } from "../../../constants/theme";
import { showErrorToast } from "../../../utils/toast";
import ApplicationField from "../form/ApplicationField";
import { useApplicationForm } from "../form/useApplicationForm";
import { useSubmission } from "../form/useSubmission";
import { FIELD_NAMES, PHOTO_KINDS } from "../items";
import PhotoSlot from "../photos/PhotoSlot";
import LockedItems from "./LockedItems";

export default function CorrectionsView({ application }) {
  const { t } = useTranslation("application");
  const { control, handleSubmit, setError } = useApplicationForm(application);
  const [unchangedItems, setUnchangedItems] = useState([]);

  function handleRefusal(error) {
    showErrorToast(error);
    if (error.code !== "flagged_items_unchanged") return;
    setUnchangedItems(error.details.items);
    for (const name of error.details.items.filter((item) => FIELD_NAMES.includes(item))) {
      setError(name, { message: t("corrections.unchangedField") });
    }
  }

  const { submitValues, isPending } = useSubmission(application, { onRefusal: handleRefusal });

  return (
    <Screen
      header={{ title: t("title") }}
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
      {application.flags.map(({ field: name, note, isChanged }) => (
        <Card
          key={name}
          role="group"
          aria-label={t(`items.${name}`)}
          style={isChanged ? styles.changed : styles.flagged}
        >
          <Column>
            <Text role="heading" variant="label">
              {t(`items.${name}`)}
            </Text>
            <Text variant="secondary">{t("corrections.note", { note })}</Text>
          </Column>
          {PHOTO_KINDS.includes(name) ? (
            <>
              <PhotoSlot kind={name} />
              {unchangedItems.includes(name) && !isChanged && (
                <FieldError message={t("corrections.unchangedPhoto")} />
              )}
            </>
          ) : (
            <ApplicationField control={control} name={name} isLabelHidden />
          )}
        </Card>
      ))}
      <LockedItems application={application} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  flagged: { borderColor: COLORS.warning },
  changed: { borderColor: COLORS.success },
});
