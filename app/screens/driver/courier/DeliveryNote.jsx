import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { isolateText } from "../../../utils/text";

export default function DeliveryNote({ icon, note }) {
  if (!note) return null;
  return (
    <Row gap="small">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text>{isolateText(note)}</Text>
    </Row>
  );
}
