import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { selectPhotoStatus } from "../../../store/application/photoStatusSlice";
import { isolateLeftToRight } from "../../../utils/text";
import { convertToDateText } from "../form/dateOfBirth";
import { FIELD_GROUPS, PHOTO_KINDS } from "../items";
import PhotoPreview from "../photos/PhotoPreview";
import UploadStatus from "../photos/UploadStatus";

/** The answers of one step. With `onEdit` it has a button that reopens the step. */
function SummaryCard({ stepName, icon, onEdit, children }) {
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
    <Card>
      <ListRow icon={icon} title={title} trailing={editButton} />
      {children}
    </Card>
  );
}

function selectPendingKinds(state) {
  return PHOTO_KINDS.filter((kind) => selectPhotoStatus(state, kind) !== "uploaded");
}

/** Every item of the application. `fields` has the API's shape, and `onEdit` gets a step name. */
export default function ApplicationSummary({ fields, onEdit }) {
  const { t } = useTranslation("application");
  const pendingKinds = useSelector(selectPendingKinds, shallowEqual);
  const texts = {
    ...fields,
    dateOfBirth: convertToDateText(fields.dateOfBirth),
    plate: isolateLeftToRight(fields.plate),
    vehicleColour: t(`common:vehicleColors.${fields.vehicleColour}`),
  };

  return (
    <>
      {FIELD_GROUPS.map(({ name, icon, fieldNames }) => (
        <SummaryCard key={name} stepName={name} icon={icon} onEdit={onEdit}>
          {fieldNames.map((fieldName) => (
            <Row key={fieldName} accessible>
              <Text variant="secondary" style={styles.fieldLabel}>
                {t(`items.${fieldName}`)}
              </Text>
              <Text weight="medium">{texts[fieldName]}</Text>
            </Row>
          ))}
        </SummaryCard>
      ))}
      <SummaryCard stepName="photos" icon="images" onEdit={onEdit}>
        <View style={styles.grid}>
          {PHOTO_KINDS.map((kind) => (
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
      </SummaryCard>
    </>
  );
}

const styles = StyleSheet.create({
  fieldLabel: { width: "40%", flexShrink: 0 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.tiny },
  thumbnail: { width: "33.3%", padding: SPACING.tiny },
});
