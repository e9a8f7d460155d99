import { StyleSheet } from "react-native";
import { formatDollarEquivalent } from "../../utils/format";
import Text from "./Text";

/** The text of formatDollarEquivalent, such as "≈ $2.80". Renders nothing without a rate. */
export default function DollarEquivalent({ amountLbp, lbpPerUsd, amountUsdCents, ...textProps }) {
  const text = formatDollarEquivalent(amountLbp, lbpPerUsd, amountUsdCents);
  if (!text) return null;
  return (
    <Text variant="secondary" style={styles.text} {...textProps}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 0 } });
