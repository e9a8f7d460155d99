import { useTranslation } from "react-i18next";
import Divider from "../../../components/Divider";
import { getLocalizedText } from "../../../utils/format";
import LegSummary from "../job/LegSummary";
import CustomerDetails from "./CustomerDetails";
import DeliveryAmounts from "./DeliveryAmounts";

export default function ToCustomerPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary
        label={t("toCustomer", { number: delivery.number })}
        placeName={getLocalizedText(delivery.destinationName)}
        leg={delivery}
      />
      <Divider />
      <CustomerDetails delivery={delivery} />
      <DeliveryAmounts delivery={delivery} />
    </>
  );
}
