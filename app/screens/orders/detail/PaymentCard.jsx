import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Amount from "../../../components/text/Amount";
import Text from "../../../components/text/Text";
import { calculateDeliveryTotalLbp, isDeliveryOpen } from "../../../utils/deliveries";
import { formatCurrency, formatKilometers } from "../../../utils/format";
import { joinDetails } from "../../../utils/text";

/** @import { StoreDelivery } from "../../../api/generated/types" */

/** @param {{ order: StoreDelivery }} props */
export default function PaymentCard({ order }) {
  const { t } = useTranslation("orders");
  const { feeLbp, collectAmountLbp, distanceKm } = order;
  const hasFee = feeLbp !== null;
  if (!hasFee && !collectAmountLbp && !isDeliveryOpen(order)) return null;

  const lines = [
    [
      t("payment.goods"),
      collectAmountLbp ? formatCurrency(collectAmountLbp) : t("payment.nothing"),
    ],
    [
      joinDetails(t("payment.fee"), hasFee && formatKilometers(distanceKm)),
      hasFee ? formatCurrency(feeLbp) : t("payment.unknownFee"),
    ],
  ];

  return (
    <Card variant="panel">
      <Column gap="small">
        {lines.map(([label, value]) => (
          <Row key={label} accessible justify="space-between">
            <Text variant="secondary">{label}</Text>
            <Text variant="secondary" weight="medium" color="text">
              {value}
            </Text>
          </Row>
        ))}
        {hasFee && (
          <>
            <Divider />
            <Row accessible justify="space-between">
              <Text variant="label">{t("payment.total")}</Text>
              <Amount amountLbp={calculateDeliveryTotalLbp(order)} variant="heading" />
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}
