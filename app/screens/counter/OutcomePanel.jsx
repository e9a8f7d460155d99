import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Column from "../../components/layout/Column";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SPACING, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/**
 * A full-height panel in the colours of `tone`, a key of TONES. Screen readers announce `title`.
 */
export default function OutcomePanel({ icon, tone, title, message, children }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column
      gap="gap"
      align="center"
      style={[styles.panel, { backgroundColor: colors[background] }]}
    >
      <View
        style={[
          styles.disc,
          { borderColor: colors.surface },
          { backgroundColor: colors[foreground] },
        ]}
      >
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
    borderRadius: RADII.pill,
  },
});
