import { useTranslation } from "react-i18next";
import StatRow from "../../../components/lists/StatRow";
import { formatCurrency } from "../../../utils/format";

export default function DeliveryAmounts({ delivery: { feeLbp, collectAmountLbp } }) {
  const { t } = useTranslation("courier");
  const goodsAmount = collectAmountLbp ? formatCurrency(collectAmountLbp) : t("amounts.nothingDue");
  return (
    <StatRow
      stats={[
        { label: t("amounts.fee"), value: formatCurrency(feeLbp) },
        { label: t("amounts.goods"), value: goodsAmount },
      ]}
    />
  );
}
