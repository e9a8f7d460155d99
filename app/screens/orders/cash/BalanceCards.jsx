import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import CallButton from "../../../components/buttons/CallButton";
import Touchable from "../../../components/buttons/Touchable";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import DetailRow from "../../../components/lists/DetailRow";
import ListRow from "../../../components/lists/ListRow";
import Avatar from "../../../components/people/Avatar";
import Text from "../../../components/text/Text";
import { SIZES, SPACING } from "../../../constants/theme";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDate, formatTime, isSameDay } from "../../../utils/dates";
import { formatCurrency, formatDollars } from "../../../utils/format";
import { isolateText, joinDetails } from "../../../utils/text";
import { CashReceiptButton } from "../ReceiptButtons";
import { describeGoods, getCourierName } from "../orderStatus";

/** @import { CashBalance } from "../../../api/generated/types" */

function describeOrders(t, orders, nowMs) {
  const formatTimeOrDate = (time) => (isSameDay(time, nowMs) ? formatTime(time) : formatDate(time));
  if (orders.every(({ handedOverAt }) => handedOverAt)) {
    return joinDetails(t("cash.handedOver"), formatTimeOrDate(orders.at(-1).handedOverAt));
  }
  return joinDetails(
    t("cash.orderCount", { count: orders.length }),
    t("cash.since", { time: formatTimeOrDate(orders[0].endedAt) }),
  );
}

function DriverRow({ balance: { driver, orders }, trailing }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();
  return (
    <ListRow
      leading={<Avatar name={driver.name} size={SIZES.touchTarget} />}
      title={getCourierName(driver)}
      subtitle={describeOrders(t, orders, nowMs)}
      trailing={trailing}
    />
  );
}

/** @param {{ balance: CashBalance }} props */
export function CollapsedBalanceCard({ balance, onPress }) {
  const { amountLbp, amountUsdCents } = balance;
  const amounts = (
    <Column align="flex-end">
      <Text variant="label">
        {amountLbp ? formatCurrency(amountLbp) : formatDollars(amountUsdCents)}
      </Text>
      {amountLbp > 0 && amountUsdCents > 0 && (
        <Text variant="secondary">+ {formatDollars(amountUsdCents)}</Text>
      )}
    </Column>
  );
  return (
    <Card aria-expanded={false} onPress={onPress}>
      <DriverRow balance={balance} trailing={amounts} />
    </Card>
  );
}

/** Each row opens OrderDetail, where that order can be settled without the other `orders`. */
function OrderRows({ orders }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  return (
    <Column>
      <Divider />
      {orders.map((order) => (
        <Touchable
          key={order.id}
          onPress={() => navigation.navigate("OrderDetail", { deliveryId: order.id })}
        >
          <DetailRow
            label={joinDetails(
              order.number,
              isolateText(order.customerName || t("erasedCustomer.name")),
            )}
            value={describeGoods(order)}
          />
        </Touchable>
      ))}
    </Column>
  );
}

/**
 * Settles a driver's orders. A reported handover has its own receipt, which excludes the cash that
 * the driver still holds.
 * @param {{ balance: CashBalance }} props
 */
export function ExpandedBalanceCard({ balance: { driver, driverPhone, orders } }) {
  const { t } = useTranslation("orders");
  const reportedOrders = orders.filter(({ handedOverAt }) => handedOverAt);
  const mainOrders = reportedOrders.length > 0 ? reportedOrders : orders;
  const otherOrders = orders.filter((order) => !mainOrders.includes(order));
  return (
    <Card style={styles.expandedCard}>
      <DriverRow
        balance={{ driver, orders: mainOrders }}
        trailing={<CallButton phone={driverPhone} label={t("detail.callDriver")} />}
      />
      <OrderRows orders={mainOrders} />
      <CashReceiptButton driver={driver} orders={mainOrders} />
      {otherOrders.length > 0 && (
        <>
          <Text role="heading" variant="label" style={styles.heading}>
            {t("cash.stillHeld")}
          </Text>
          <OrderRows orders={otherOrders} />
          <CashReceiptButton driver={driver} orders={otherOrders} variant="secondary" isCompact />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandedCard: { gap: SPACING.small },
  heading: { marginTop: SPACING.small },
});
