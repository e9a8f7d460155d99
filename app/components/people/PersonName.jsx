import { StyleSheet } from "react-native";
import { getWritingDirection } from "../../utils/text";
import Row from "../layout/Row";
import Text from "../text/Text";

/** A name on one line, in its own script's direction, so that truncation removes its end. */
export default function PersonName({ name }) {
  return (
    <Row style={styles.row}>
      <Text
        variant="label"
        numberOfLines={1}
        style={{ writingDirection: getWritingDirection(name) }}
      >
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
