import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import Touchable from "../buttons/Touchable";
import Column from "../layout/Column";
import Text from "../text/Text";
import EndpointSymbol from "./EndpointSymbol";

/**
 * One end of a trip: `title` is the street or place, and `subtitle` the landmark and the area.
 * `kind` is `start` or `end`, which a screen reader speaks as `kindLabel`.
 */
export default function EndpointRow({
  kind,
  kindLabel,
  title,
  subtitle,
  trailing,
  isLarge,
  ...containerProps
}) {
  const { t } = useTranslation();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container accessible style={styles.row} {...containerProps}>
      <View role="img" aria-label={kindLabel ?? t(kind === "start" ? "pickup" : "destination")}>
        <EndpointSymbol kind={kind} />
      </View>
      <Column isFlexible>
        <Text variant={isLarge ? "heading" : "label"} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant={isLarge ? "body" : "secondary"} color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
});
