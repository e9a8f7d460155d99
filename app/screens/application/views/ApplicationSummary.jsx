import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { selectPhotoStatus } from "../../../store/application/photoStatusSlice";
import { isolateLeftToRight } from "../../../utils/text";
import { convertToDateText } from "../form/calendarDates";
import { FIELD_GROUPS, filterRequiredItems, PHOTO_KINDS } from "../items";
import PhotoPreview from "../photos/PhotoPreview";
import UploadStatus from "../photos/UploadStatus";

/** The answers of one step. With `onEdit` it has a button that reopens the step. */
function SummarySection({ stepName, icon, onEdit, children }) {
  const { t } = useTranslation("application");
  const title = t(`steps.${stepName}.title`);
  const editButton = onEdit && (
    <Button
      title={t("review.edit")}
      label={t("review.editNamed", { item: title })}
      variant="secondary"
      isCompact
      onPress={() => onEdit(stepName)}
    />
  );
  return (
    <Column gap="small">
      <ListRow icon={icon} title={title} trailing={editButton} />
      {children}
    </Column>
  );
}

/** Every item of the application. `fields` has the API's shape, and `onEdit` gets a step name. */
export default function ApplicationSummary({ application, fields, onEdit }) {
  const { t } = useTranslation("application");
  const photoKinds = filterRequiredItems(application, PHOTO_KINDS);
  const pendingKinds = useSelector(
    (state) => photoKinds.filter((kind) => selectPhotoStatus(state, kind) !== "uploaded"),
    shallowEqual,
  );
  const fieldGroups = FIELD_GROUPS.map((group) => ({
    ...group,
    fieldNames: filterRequiredItems(application, group.fieldNames),
  })).filter(({ fieldNames }) => fieldNames.length > 0);
  const texts = {
    ...fields,
    dateOfBirth: convertToDateText(fields.dateOfBirth),
    plate: isolateLeftToRight(fields.plate),
    vehicleColour: t(`common:vehicleColors.${fields.vehicleColour}`),
  };

  return (
    <RowList>
      {fieldGroups.map(({ name, icon, fieldNames }) => (
        <SummarySection key={name} stepName={name} icon={icon} onEdit={onEdit}>
          {fieldNames.map((fieldName) => (
            <Row key={fieldName} accessible align="flex-start">
              <Text color="textSecondary" style={styles.fieldLabel}>
                {t(`items.${fieldName}`)}
              </Text>
              <Text>{texts[fieldName]}</Text>
            </Row>
          ))}
        </SummarySection>
      ))}
      <SummarySection stepName="photos" icon="images" onEdit={onEdit}>
        <View style={styles.grid}>
          {photoKinds.map((kind) => (
            <Column key={kind} gap="tiny" style={styles.thumbnail}>
              <PhotoPreview kind={kind} aspectRatio={4 / 3} contentFit="cover" />
              <Text variant="caption" isCentered>
                {t(`items.${kind}`)}
              </Text>
            </Column>
          ))}
        </View>
        {pendingKinds.map((kind) => (
          <Column key={kind} gap="tiny">
            <Text variant="label">{t(`items.${kind}`)}</Text>
            <UploadStatus kind={kind} />
          </Column>
        ))}
      </SummarySection>
    </RowList>
  );
}

const styles = StyleSheet.create({
  fieldLabel: { width: "40%", flexShrink: 0 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.tiny },
  thumbnail: { width: "33.3%", padding: SPACING.tiny },
});
