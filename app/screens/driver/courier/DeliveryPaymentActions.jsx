import CompleteButton from "../job/CompleteButton";
import FailureButton from "./FailureButton";

export default function DeliveryPaymentActions({ job: delivery }) {
  return (
    <>
      <CompleteButton job={delivery} />
      <FailureButton delivery={delivery} />
    </>
  );
}
