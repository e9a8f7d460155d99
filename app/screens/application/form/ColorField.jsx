import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import Card from "../../../components/Card";
import Column from "../../../components/Column";
import Icon from "../../../components/Icon";
import Plate from "../../../components/Plate";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import TukTukSide from "../../../components/art/TukTukSide";
import { COLORS, RADII, SIZES, SPACING, VEHICLE_COLORS } from "../../../constants/theme";
import FieldGroup from "./FieldGroup";
import { parseField } from "./fieldValues";

const LIGHT_COLORS = ["white", "yellow"];

/** Swatches under a tuk-tuk that takes the selected colour. */
export default function ColorField({ control, name, rules, ...groupProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const plate = parseField("plate", useWatch({ control, name: "plate" }));

  function selectColor(color) {
    Keyboard.dismiss();
    field.onChange(color);
  }

  return (
    <FieldGroup error={fieldState.error} {...groupProps}>
      <Card variant="panel" style={fieldState.error && styles.invalid}>
        <Row gap="medium">
          <TukTukSide color={field.value || "white"} width={116} />
          <Column gap="tiny" align="flex-start" isFlexible>
            <Text variant="label" color={fieldState.error ? "dangerText" : "text"}>
              {t(field.value ? `vehicleColors.${field.value}` : "application:colorPrompt")}
            </Text>
            {plate !== "" && <Plate plate={plate} />}
          </Column>
        </Row>
        <View role="radiogroup" aria-label={groupProps.label} style={styles.swatches}>
          {Object.entries(VEHICLE_COLORS).map(([color, paint]) => {
            const isSelected = color === field.value;
            const isLight = LIGHT_COLORS.includes(color);
            return (
              <Touchable
                key={color}
                role="radio"
                aria-checked={isSelected}
                label={t(`vehicleColors.${color}`)}
                onPress={() => selectColor(color)}
                style={styles.cell}
              >
                <View style={[styles.ring, isSelected && styles.selectedRing]}>
                  <View
                    style={[styles.swatch, { backgroundColor: isLight ? paint.light : paint.base }]}
                  >
                    {isSelected && (
                      <Icon name="checkmark" size={18} color={isLight ? "text" : "textInverse"} />
                    )}
                  </View>
                </View>
              </Touchable>
            );
          })}
        </View>
      </Card>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  invalid: { borderWidth: 1, borderColor: COLORS.danger },
  swatches: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.tiny },
  cell: { width: "25%", alignItems: "center" },
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: COLORS.transparent,
    borderRadius: RADII.pill,
  },
  selectedRing: { borderColor: COLORS.text },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.pill,
  },
});
