import Icon from "../text/Icon";
import ListRow from "./ListRow";

/** A ListRow that opens another screen or app. */
export default function LinkRow(rowProps) {
  return (
    <ListRow
      trailing={<Icon name="chevron-forward" size={20} color="textSecondary" />}
      {...rowProps}
    />
  );
}
