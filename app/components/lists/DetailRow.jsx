import { StyleSheet } from "react-native";
import Row from "../layout/Row";
import Text from "../text/Text";

/** One line of a breakdown: `label` at the start and `value` at the end. */
export default function DetailRow({ label, value, isTotal }) {
  return (
    <Row accessible justify="space-between">
      <Text variant={isTotal ? "label" : "body"} color={isTotal ? "text" : "textSecondary"}>
        {label}
      </Text>
      <Text variant={isTotal ? "label" : "body"} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
});
