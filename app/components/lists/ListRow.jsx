import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import Touchable from "../buttons/Touchable";
import Column from "../layout/Column";
import IconDisc from "../text/IconDisc";
import Text from "../text/Text";

/** An icon disc (or `leading`), a title over a subtitle, and `trailing`. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={3}>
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
