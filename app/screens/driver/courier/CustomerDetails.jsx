import Avatar from "../../../components/people/Avatar";
import CustomerRow from "../../../components/people/CustomerRow";
import DeliveryNote from "./DeliveryNote";

export default function CustomerDetails({ delivery }) {
  return (
    <>
      <CustomerRow delivery={delivery} leading={<Avatar name={delivery.customerName} />} />
      <DeliveryNote icon="business" note={delivery.buildingNote} />
    </>
  );
}
