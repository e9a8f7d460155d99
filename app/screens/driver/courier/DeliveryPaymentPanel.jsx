import { useTranslation } from "react-i18next";
import CashDueCard from "../job/CashDueCard";
import CustomerDetails from "./CustomerDetails";
import DeliveryAmounts from "./DeliveryAmounts";

export default function DeliveryPaymentPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <CustomerDetails delivery={delivery} />
      <CashDueCard job={delivery} details={t("order", { number: delivery.number })} />
      <DeliveryAmounts delivery={delivery} />
    </>
  );
}
