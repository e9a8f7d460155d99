import Icon from "../../../components/Icon";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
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
