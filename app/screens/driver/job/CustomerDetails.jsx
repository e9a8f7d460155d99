import Row from "../../../components/layout/Row";
import Avatar from "../../../components/people/Avatar";
import CustomerRow from "../../../components/people/CustomerRow";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { isolateText } from "../../../utils/text";

/** @import { CourierDelivery } from "../../../api/generated/types" */

export function DeliveryNote({ icon, note }) {
  if (!note) return null;
  return (
    <Row gap="small">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text>{isolateText(note)}</Text>
    </Row>
  );
}

/** @param {{ delivery: CourierDelivery }} props */
export default function CustomerDetails({ delivery }) {
  return (
    <>
      <CustomerRow delivery={delivery} leading={<Avatar name={delivery.customerName} />} />
      <DeliveryNote icon="business" note={delivery.buildingNote} />
    </>
  );
}
