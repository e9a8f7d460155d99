import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** The actions under scrolling content. `hasDivider` shows that the content continues. */
export default function Footer({ hasDivider, style, ...viewProps }) {
  const { colors } = useTheme();
  const borderTopColor = hasDivider ? colors.border : colors.transparent;
  return <View style={[styles.footer, { borderTopColor }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 10,
    borderTopWidth: 1,
  },
});
