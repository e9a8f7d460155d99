import { isValidElement } from "react";
import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Text from "../text/Text";

/** A panel of `{ label, value }` figures, each above its label. A value is text or an element. */
export default function StatRow({ stats }) {
  const { colors } = useTheme();
  return (
    <Row gap="tiny" align="flex-start" style={[styles.panel, { backgroundColor: colors.panel }]}>
      {stats.map(({ label, value }) => (
        <Column key={label} accessible isFlexible align="center" style={styles.stat}>
          <Text variant="secondary" isCentered>
            {label}
          </Text>
          {isValidElement(value) ? (
            value
          ) : (
            <Text variant="subheading" isCentered>
              {value}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
  // The label precedes the value for a screen reader, and is drawn below it.
  stat: { flexDirection: "column-reverse" },
});
