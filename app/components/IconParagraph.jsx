import { StyleSheet } from "react-native";
import Column from "./Column";
import IconTile from "./IconTile";
import Row from "./Row";
import Text from "./Text";

/** A titled explanation beside an icon tile. Unlike ListRow, it never truncates its text. */
export default function IconParagraph({ icon, tone, title, text }) {
  return (
    <Row style={styles.paragraph}>
      <IconTile name={icon} tone={tone} />
      <Column isFlexible>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="secondary">{text}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  paragraph: { alignItems: "flex-start" },
});
