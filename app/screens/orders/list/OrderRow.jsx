import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeliveryState } from "../../../api/generated/enums";
import Touchable from "../../../components/buttons/Touchable";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import PersonName from "../../../components/people/PersonName";
import Badge from "../../../components/status/Badge";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SIZES, SPACING } from "../../../constants/theme";
import { useConfig } from "../../../hooks/useConfig";
import { useDriverPosition } from "../../../hooks/useDriverPosition";
import { useServerNow } from "../../../hooks/useServerNow";
import { useTheme } from "../../../hooks/useTheme";
import { formatDayAndTime } from "../../../utils/dates";
import { hasActiveCourier, hasSilentCourier, isCourierReturning } from "../../../utils/deliveries";
import { formatDuration, getLocalizedText } from "../../../utils/format";
import { getFirstName, joinDetails } from "../../../utils/text";
import SilentCourierNotice from "../SilentCourierNotice";
import { describeGoods, describeOrderStatus, isAwaitingCustomer } from "../orderStatus";
import OrderRowActions from "./OrderRowActions";

/** @import { Order } from "../../../utils/deliveries" */

function Detail({ children }) {
  return (
    <Text variant="secondary" numberOfLines={2}>
      {children}
    </Text>
  );
}

function CourierProgress({ order }) {
  const { t } = useTranslation("orders");
  const staleAgeMs = useConfig().stalePositionSeconds * 1000;
  const nowMs = useServerNow(staleAgeMs);
  const position = useDriverPosition(order);
  const isCurrent = position && nowMs - Date.parse(position.recordedAt) <= staleAgeMs;
  const name = getFirstName(order.driver.name);
  if (!isCurrent) return <Detail>{t("list.courier.noSignal", { name })}</Detail>;

  const leg = order.state === DeliveryState.PICKED_UP ? "toCustomer" : "toStore";
  return (
    <Detail>{t(`list.courier.${leg}`, { name, eta: formatDuration(position.etaSeconds) })}</Detail>
  );
}

function describeAge(t, { createdAt, endedAt }, nowMs) {
  const minutes = Math.floor((nowMs - Date.parse(createdAt)) / 60_000);
  if (endedAt || minutes >= 60) return formatDayAndTime(createdAt, nowMs);
  return minutes < 1 ? t("list.justNow") : formatDuration(minutes * 60);
}

function describeProgress(t, order, nowMs) {
  const age = describeAge(t, order, nowMs);
  if (order.debt) return t(order.handedOverAt ? "cash.handedOver" : `list.debt.${order.debt}`);
  if (order.endedAt) return age;
  if (order.needsAttention) {
    return joinDetails(t(isAwaitingCustomer(order) ? "warning.noAnswer" : "list.noDriver"), age);
  }
  return joinDetails(getLocalizedText(order.destinationName), age);
}

/** @param {{ order: Order }} props */
function OrderRow({ order, nowMs, showsBranch, hasActions }) {
  const { t } = useTranslation("orders");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { badge, tone } = describeOrderStatus(order);

  return (
    <Column testID="order-row" gap="gap">
      <Touchable
        onPress={() => navigation.navigate("OrderDetail", { deliveryId: order.id }, { pop: true })}
        style={styles.summary}
      >
        <View style={[styles.number, { backgroundColor: colors.panel }]}>
          <Text variant="subheading">{order.number}</Text>
        </View>
        <Column isFlexible>
          <Row gap="small" justify="space-between">
            <PersonName name={order.customerName || t("erasedCustomer.name")} />
            <Badge title={badge} tone={tone} />
          </Row>
          <Row gap="small" align="flex-start" justify="space-between">
            {hasActiveCourier(order) || isCourierReturning(order) ? (
              <CourierProgress order={order} />
            ) : (
              <Detail>{describeProgress(t, order, nowMs)}</Detail>
            )}
            <Text variant="secondary" style={styles.amount}>
              {describeGoods(order)}
            </Text>
          </Row>
          {showsBranch && (
            <Row gap="tiny">
              <Icon name="storefront-outline" size={13} color="textSecondary" />
              <Text variant="caption" numberOfLines={1}>
                {order.store.name}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      {hasSilentCourier(order) && <SilentCourierNotice order={order} />}
      {hasActions && <OrderRowActions order={order} />}
    </Column>
  );
}

export default memo(OrderRow);

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.gap },
  number: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.input,
  },
  amount: { flexShrink: 0 },
});
