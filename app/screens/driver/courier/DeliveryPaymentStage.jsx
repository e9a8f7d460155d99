import { useTranslation } from "react-i18next";
import { getDropCoordinate } from "../../../utils/deliveries";
import ArrivalLinks from "../job/ArrivalLinks";
import CashDueCard from "../job/CashDueCard";
import CompleteButton from "../job/CompleteButton";
import CustomerDetails from "./CustomerDetails";
import DeliveryAmounts from "./DeliveryAmounts";
import FailureButton from "./FailureButton";

export function DeliveryPaymentPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <CustomerDetails delivery={delivery} />
      <CashDueCard job={delivery} details={t("order", { number: delivery.number })} />
      <DeliveryAmounts delivery={delivery} />
    </>
  );
}

export function DeliveryPaymentActions({ job: delivery }) {
  return (
    <>
      <CompleteButton job={delivery} />
      <ArrivalLinks coordinate={getDropCoordinate(delivery)}>
        <FailureButton delivery={delivery} />
      </ArrivalLinks>
    </>
  );
}
