import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/lists/ListRow";

/** The answers of one step. With `onEdit` it has a button that reopens the step. */
export default function SummaryCard({ stepName, icon, onEdit, children }) {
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
      <ListRow icon={icon} tone="brand" title={title} trailing={editButton} />
      {children}
    </Card>
  );
}
