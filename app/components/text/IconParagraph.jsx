import Column from "../layout/Column";
import Row from "../layout/Row";
import IconTile from "./IconTile";
import Text from "./Text";

/** A titled explanation beside an icon disc. Unlike ListRow, it never truncates its text. */
export default function IconParagraph({ icon, tone, title, text }) {
  return (
    <Row align="flex-start">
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
