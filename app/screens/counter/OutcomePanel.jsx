import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Column from "../../components/layout/Column";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { COLORS, RADII, SPACING, TONES } from "../../constants/theme";

/**
 * A full-height panel in the colours of `tone`, a key of TONES. Screen readers announce `title`.
 */
export default function OutcomePanel({ icon, tone, title, message, children }) {
  const { background, foreground } = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column
      gap="gap"
      align="center"
      style={[styles.panel, { backgroundColor: COLORS[background] }]}
    >
      <View style={[styles.disc, { backgroundColor: COLORS[foreground] }]}>
        <Icon name={icon} size={40} color="textInverse" />
      </View>
      <Column gap="tiny">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text isCentered>{message}</Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACING.medium,
    borderRadius: RADII.banner,
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 6,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
  },
});
