import Column from "../layout/Column";
import Row from "../layout/Row";
import IconDisc from "./IconDisc";
import Text from "./Text";

/** A titled explanation beside an icon disc. Unlike ListRow, it never truncates its text. */
export default function IconParagraph({ icon, tone, title, text, trailing }) {
  return (
    <Row align="flex-start">
      <IconDisc name={icon} tone={tone} />
      <Column isFlexible>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="secondary">{text}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
