import { StyleSheet } from "react-native";
import { COLORS, RADII, SPACING, TONES } from "../constants/theme";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** A tinted notice. `tone` is a key of TONES, and `action` is drawn at the end. */
export default function Banner({ icon, title, message, tone = "warning", action }) {
  const { background, foreground } = TONES[tone];
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: COLORS[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(message) && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
});
