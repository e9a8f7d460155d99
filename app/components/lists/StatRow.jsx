import { Fragment, isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING } from "../../constants/theme";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Text from "../text/Text";

/** A grey panel of `{ label, value }` figures. A value is text or an element. */
export default function StatRow({ stats }) {
  return (
    <Row gap="tiny" style={styles.panel}>
      {stats.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.separator} />}
          <Column accessible isFlexible align="center" style={styles.stat}>
            <Text variant="caption" isCentered>
              {label}
            </Text>
            {isValidElement(value) ? (
              value
            ) : (
              <Text variant="label" weight="bold" isCentered>
                {value}
              </Text>
            )}
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: COLORS.panel,
  },
  // Labels align at the top and values at the bottom, whichever of them wraps.
  stat: { alignSelf: "stretch", justifyContent: "space-between" },
  separator: { width: 1, alignSelf: "stretch", backgroundColor: COLORS.border },
});
