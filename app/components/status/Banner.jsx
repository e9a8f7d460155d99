import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Row from "../layout/Row";
import Icon from "../text/Icon";
import Text from "../text/Text";

/** A tinted notice. `tone` is a key of TONES, and `action` is drawn at the end. */
export default function Banner({ icon, title, message, tone = "warning", action }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row role="status" canWrap style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(message) && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
  // The action moves to a line of its own when it would leave the text less than this basis.
  text: { flexGrow: 1, flexBasis: 100 },
  action: { marginStart: "auto" },
});
