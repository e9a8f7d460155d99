import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../../constants/theme";

/** The actions under scrolling content. `hasDivider` shows that the content continues. */
export default function Footer({ hasDivider, style, ...viewProps }) {
  return <View style={[styles.footer, hasDivider && styles.divider, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: COLORS.transparent,
  },
  divider: { borderTopColor: COLORS.border },
});
