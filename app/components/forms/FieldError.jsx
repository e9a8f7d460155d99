import { useLiveRegion } from "../../hooks/useLiveRegion";
import Row from "../layout/Row";
import Icon from "../text/Icon";
import Text from "../text/Text";

export default function FieldError({ message, isCentered }) {
  const liveRegionProps = useLiveRegion(message);
  if (!message) return null;
  return (
    <Row role="alert" {...liveRegionProps} gap="small" justify={isCentered ? "center" : undefined}>
      <Icon name="alert-circle" size={16} color="dangerText" />
      <Text variant="secondary" color="dangerText">
        {message}
      </Text>
    </Row>
  );
}
