import Icon from "../text/Icon";
import ListRow from "./ListRow";

/** A ListRow that opens another screen or app. */
export default function LinkRow(rowProps) {
  return (
    <ListRow
      tone="brand"
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      {...rowProps}
    />
  );
}
