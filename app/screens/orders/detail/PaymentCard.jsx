import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DeliveryState } from "../../../api/generated/enums";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import DetailRow from "../../../components/lists/DetailRow";
import DollarEquivalent from "../../../components/text/DollarEquivalent";
import MoneyFigure from "../../../components/text/MoneyFigure";
import Text from "../../../components/text/Text";
import { isDeliveryOpen } from "../../../utils/deliveries";
import { formatCurrency, formatKilometers } from "../../../utils/format";
import { calculateDeliveryTotal } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { describeGoods } from "../orderStatus";

/** @import { StoreDelivery } from "../../../api/generated/types" */

function Breakdown({ order }) {
  const { t } = useTranslation("orders");
  const goodsRow = <DetailRow label={t("payment.goods")} value={describeGoods(order)} />;
  if (order.feeLbp === null) {
    return (
      <>
        {goodsRow}
        <DetailRow label={t("payment.fee")} value={t("payment.unknownFee")} />
      </>
    );
  }

  const total = calculateDeliveryTotal(order);
  return (
    <>
      {goodsRow}
      <Column>
        <DetailRow
          label={joinDetails(t("payment.fee"), formatKilometers(order.distanceKm))}
          value={formatCurrency(order.feeLbp)}
        />
        <Row justify="flex-end">
          <DollarEquivalent amountLbp={order.feeLbp} lbpPerUsd={order.lbpPerUsd} />
        </Row>
      </Column>
      <Divider />
      <Row accessible gap="tiny" canWrap>
        <Text variant="label">{t(order.endedAt ? "payment.paid" : "payment.total")}</Text>
        <Column align="flex-end" style={styles.total}>
          <MoneyFigure money={total} variant="heading" />
          <DollarEquivalent {...total} lbpPerUsd={order.lbpPerUsd} />
        </Column>
      </Row>
    </>
  );
}

function UndeliveredAmounts({ order }) {
  const { t } = useTranslation("orders");
  const noDebtText = t("payment.nothing");
  return (
    <>
      <DetailRow label={t("payment.customerOwes")} value={noDebtText} />
      <DetailRow label={t("payment.storeOwes")} value={noDebtText} />
      {order.pickedUpAt && (
        <DetailRow
          label={t("payment.driverOwes")}
          value={order.debt ? t("payment.package") : noDebtText}
          isTotal={Boolean(order.debt)}
        />
      )}
    </>
  );
}

/**
 * What the customer pays, or what each party owes for an order that was not delivered.
 * @param {{ order: StoreDelivery }} props
 */
export default function PaymentCard({ order }) {
  const isPayable = isDeliveryOpen(order) || order.state === DeliveryState.DELIVERED;
  return (
    <Card variant="panel">
      <Column gap="small">
        {isPayable ? <Breakdown order={order} /> : <UndeliveredAmounts order={order} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
});
