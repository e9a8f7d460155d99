import Column from "../layout/Column";
import ListRow from "../lists/ListRow";
import RowList from "../lists/RowList";
import Icon from "../text/Icon";
import FieldLabel from "./FieldLabel";

/** One row for each `{ value, title, trailing }` of `options`. */
export default function RadioGroup({ label, isLabelHidden, options, value, onChange }) {
  function renderOption(option) {
    const isSelected = option.value === value;
    const radio = (
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={24}
        color={isSelected ? "brand" : "muted"}
      />
    );
    return (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        leading={radio}
        title={option.title}
        trailing={option.trailing}
        onPress={() => onChange(option.value)}
      />
    );
  }

  return (
    <Column role="radiogroup" aria-label={label} gap="tiny">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <RowList gap="tiny">{options.map(renderOption)}</RowList>
    </Column>
  );
}
