import Chip from "../../components/buttons/Chip";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Text from "../../components/text/Text";

/** `action` holds the props of the Chip at the end. */
export default function ListHeading({ title, subtitle, action }) {
  return (
    <Row>
      <Column isFlexible>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
      </Column>
      <Chip {...action} />
    </Row>
  );
}
