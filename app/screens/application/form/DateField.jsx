import { useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import TextField from "../../../components/forms/TextField";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import FieldGroup from "./FieldGroup";
import { DATE_PARTS, replaceDatePart } from "./calendarDates";

/** Numeric day, month and year inputs for one `day/month/year` form value. */
export default function DateField({ control, name, rules, ...groupProps }) {
  const { t } = useTranslation("application");
  const { field, fieldState } = useController({ control, name, rules });
  const inputsRef = useRef([]);
  const parts = field.value.split("/");

  function changePart(index, input) {
    const dateText = replaceDatePart(field.value, index, input);
    field.onChange(dateText);
    const isPartFull = dateText.split("/")[index].length === DATE_PARTS[index].length;
    if (isPartFull && dateText !== field.value) inputsRef.current[index + 1]?.focus();
  }

  return (
    <FieldGroup error={fieldState.error} {...groupProps}>
      <Row gap="small">
        {DATE_PARTS.map((part, index) => (
          <Column key={part.name} gap="tiny" isFlexible>
            <TextField
              ref={(input) => {
                inputsRef.current[index] = input;
                if (index === 0) field.ref(input);
              }}
              label={t(`dateParts.${part.name}`)}
              isLabelHidden
              value={parts[index]}
              inputMode="numeric"
              isInvalid={fieldState.invalid}
              onChangeText={(input) => changePart(index, input)}
              onBlur={part.name === "year" ? field.onBlur : undefined}
            />
            <Text aria-hidden variant="caption">
              {t(`dateParts.${part.name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </FieldGroup>
  );
}
