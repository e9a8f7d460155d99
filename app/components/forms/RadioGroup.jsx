import Card from "../layout/Card";
import Column from "../layout/Column";
import ListRow from "../lists/ListRow";
import Icon from "../text/Icon";
import FieldLabel from "./FieldLabel";

/** One card for each `{ value, title, trailing }` of `options`. */
export default function RadioGroup({ label, isLabelHidden, options, value, onChange }) {
  function renderOption(option) {
    const isSelected = option.value === value;
    const radio = (
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        color={isSelected ? "brand" : "muted"}
      />
    );
    return (
      <Card
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        variant={isSelected ? "selected" : "outlined"}
        onPress={() => onChange(option.value)}
      >
        <ListRow leading={radio} title={option.title} trailing={option.trailing} />
      </Card>
    );
  }

  return (
    <Column role="radiogroup" aria-label={label} gap="small">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      {options.map(renderOption)}
    </Column>
  );
}
