import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import TukTukSide from "../../../components/art/TukTukSide";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Plate from "../../../components/people/Plate";
import Text from "../../../components/text/Text";
import { SPACING, VEHICLE_COLORS } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import ColorSwatch from "./ColorSwatch";
import FieldGroup from "./FieldGroup";
import { parseField } from "./fieldValues";

/** A radio group of VEHICLE_COLORS, with a preview of the selected colour and the typed plate. */
export default function ColorField({ control, name, rules, ...groupProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });
  const plate = parseField("plate", useWatch({ control, name: "plate" }));

  function selectColor(color) {
    Keyboard.dismiss();
    field.onChange(color);
  }

  return (
    <FieldGroup error={fieldState.error} {...groupProps}>
      <Card
        variant="panel"
        style={
          fieldState.error && [
            styles.invalid,
            { borderColor: colors.danger, backgroundColor: colors.dangerFill },
          ]
        }
      >
        <View role="radiogroup" aria-label={groupProps.label} style={styles.swatches}>
          {Object.keys(VEHICLE_COLORS).map((color) => (
            <ColorSwatch
              key={color}
              color={color}
              isSelected={color === field.value}
              onPress={() => selectColor(color)}
            />
          ))}
        </View>
        <Row gap="medium">
          <TukTukSide color={field.value || "white"} width={116} />
          <Column gap="tiny" align="flex-start" isFlexible>
            <Text variant="label" color={fieldState.error ? "dangerText" : "text"}>
              {t(field.value ? `vehicleColors.${field.value}` : "application:colorPrompt")}
            </Text>
            {plate !== "" && <Plate plate={plate} />}
          </Column>
        </Row>
      </Card>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  invalid: { borderWidth: 1 },
  swatches: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.tiny },
});
