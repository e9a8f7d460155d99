import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import PersonName from "../../../components/people/PersonName";
import Badge from "../../../components/status/Badge";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { formatDayAndTime } from "../../../utils/dates";
import { hasActiveCourier } from "../../../utils/deliveries";
import { formatCurrency } from "../../../utils/format";
import { describeOrderStatus } from "../orderStatus";
import CourierRow from "./CourierRow";
import OrderCardActions from "./OrderCardActions";

function formatOrderAge(t, { createdAt, endedAt }, nowMs) {
  const minutes = Math.floor((nowMs - Date.parse(createdAt)) / 60_000);
  if (endedAt || minutes >= 60) return formatDayAndTime(createdAt, nowMs);
  return minutes < 1 ? t("list.justNow") : t("list.age", { count: minutes });
}

function OrderCard({ order, nowMs }) {
  const { t } = useTranslation("orders");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { badge, tone } = describeOrderStatus(order);
  const age = formatOrderAge(t, order, nowMs);

  return (
    <Card
      testID="order-card"
      style={[styles.card, order.needsAttention && { borderColor: colors.warning }]}
    >
      <Touchable
        onPress={() => navigation.navigate("OrderDetail", { deliveryId: order.id }, { pop: true })}
        style={styles.summary}
      >
        <Row gap="small">
          <Text
            variant="secondary"
            weight="bold"
            color="text"
            isCentered
            style={[styles.number, { backgroundColor: colors.panel }]}
          >
            {order.number}
          </Text>
          <Column isFlexible>
            <PersonName name={order.customerName || t("erasedCustomer.name")} />
          </Column>
          <Badge title={badge} tone={tone} />
        </Row>
        <Row>
          <Column isFlexible>
            <Text variant="secondary" numberOfLines={1}>
              {order.note ? t("list.ageAndNote", { age, note: order.note }) : age}
            </Text>
          </Column>
          {order.feeLbp !== null && (
            <Text variant="secondary" weight="medium" color="text">
              {formatCurrency(order.feeLbp)}
            </Text>
          )}
        </Row>
        {hasActiveCourier(order) && <CourierRow order={order} />}
      </Touchable>
      <OrderCardActions order={order} />
    </Card>
  );
}

export default memo(OrderCard);

const styles = StyleSheet.create({
  card: { gap: 0 },
  summary: { alignItems: "stretch", gap: SPACING.tiny },
  number: {
    minWidth: 28,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: 2,
    borderRadius: RADII.small,
  },
});
