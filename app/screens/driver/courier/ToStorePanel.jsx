import { useTranslation } from "react-i18next";
import Divider from "../../../components/Divider";
import ListRow from "../../../components/ListRow";
import LegSummary from "../job/LegSummary";
import DeliveryAmounts from "./DeliveryAmounts";
import DeliveryNote from "./DeliveryNote";

export default function ToStorePanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary label={t("toStore")} placeName={delivery.store.name} leg={delivery.approach} />
      <Divider />
      <ListRow
        icon="cube"
        tone="brand"
        title={t("order", { number: delivery.number })}
        subtitle={delivery.customerName}
      />
      <DeliveryNote icon="document-text" note={delivery.note} />
      <DeliveryAmounts delivery={delivery} />
    </>
  );
}
