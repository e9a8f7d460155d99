import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import TukTukSide from "../../../components/art/TukTukSide";
import Touchable from "../../../components/buttons/Touchable";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Plate from "../../../components/people/Plate";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SIZES, SPACING, VEHICLE_COLORS } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import FieldGroup from "./FieldGroup";
import { parseField } from "./fieldValues";

const LIGHT_VEHICLE_COLORS = ["white", "yellow"];

/** `color` is a key of VEHICLE_COLORS. */
function ColorSwatch({ color, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLight = LIGHT_VEHICLE_COLORS.includes(color);
  const backgroundColor = VEHICLE_COLORS[color][isLight ? "light" : "base"];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t(`vehicleColors.${color}`)}
      onPress={onPress}
      style={styles.swatchButton}
    >
      <View
        style={[styles.swatchRing, { borderColor: isSelected ? colors.text : colors.transparent }]}
      >
        <View style={[styles.swatch, { backgroundColor, borderColor: colors.muted }]}>
          {isSelected && <Icon name="checkmark" size={18} color={isLight ? "black" : "white"} />}
        </View>
      </View>
    </Touchable>
  );
}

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
          fieldState.error && { borderColor: colors.dangerText, backgroundColor: colors.surface }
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
  swatchButton: { width: "25%", alignItems: "center" },
  swatchRing: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  swatches: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.tiny },
});
