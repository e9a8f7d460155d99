import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";

export default function SettingsLink(rowProps) {
  return (
    <ListRow
      tone="brand"
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      {...rowProps}
    />
  );
}
