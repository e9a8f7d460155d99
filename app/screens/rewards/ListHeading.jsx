import Chip from "../../components/Chip";
import Column from "../../components/Column";
import Row from "../../components/Row";
import Text from "../../components/Text";

/** `action` holds the props of the Chip at the end. */
export default function ListHeading({ title, subtitle, action }) {
  return (
    <Row>
      <Column isFlexible>
        <Text role="heading" variant="button">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" weight="semiBold" color="brandText">
            {subtitle}
          </Text>
        )}
      </Column>
      <Chip {...action} />
    </Row>
  );
}
