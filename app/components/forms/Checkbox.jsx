import ListRow from "../lists/ListRow";
import Icon from "../text/Icon";

/** A ListRow that toggles `isChecked`. `onChange` receives the new value. */
export default function Checkbox({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={24}
          color={isChecked ? "brand" : "textSecondary"}
        />
      }
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
