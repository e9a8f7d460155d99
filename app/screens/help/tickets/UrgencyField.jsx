import { useTranslation } from "react-i18next";
import ListRow from "../../../components/lists/ListRow";
import Icon from "../../../components/text/Icon";

export default function UrgencyField({ isUrgent, onChange }) {
  const { t } = useTranslation("help");
  return (
    <ListRow
      role="checkbox"
      aria-checked={isUrgent}
      leading={
        <Icon
          name={isUrgent ? "checkbox" : "square-outline"}
          size={26}
          color={isUrgent ? "brandText" : "textSecondary"}
        />
      }
      title={t("form.urgentLabel")}
      subtitle={t("form.urgentHint")}
      onPress={() => onChange(!isUrgent)}
    />
  );
}
