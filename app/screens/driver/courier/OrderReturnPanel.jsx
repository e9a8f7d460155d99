import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner";
import LegSummary from "../job/LegSummary";

export default function OrderReturnPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary
        label={t("return.label", { number: delivery.number })}
        placeName={delivery.store.name}
      />
      <Banner icon="cube" message={t("return.message")} />
    </>
  );
}
