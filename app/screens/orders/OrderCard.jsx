import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { DeliveryState } from "../../api/generated/enums";
import Button from "../../components/buttons/Button";
import Touchable from "../../components/buttons/Touchable";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Avatar from "../../components/people/Avatar";
import PersonName from "../../components/people/PersonName";
import Plate from "../../components/people/Plate";
import Badge from "../../components/status/Badge";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SIZES, SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { useDriverPosition } from "../../hooks/useDriverPosition";
import { useServerNow } from "../../hooks/useServerNow";
import { useTheme } from "../../hooks/useTheme";
import { failedOrderDismissed } from "../../store/deliveries/deliveriesSlice";
import { selectIsFailedOrderListed } from "../../store/deliveries/selectors";
import { formatDayAndTime } from "../../utils/dates";
import { hasActiveCourier, hasSilentCourier, isOrderDelayed } from "../../utils/deliveries";
import { formatCurrency, formatDuration } from "../../utils/format";
import { getFirstName } from "../../utils/text";
import SendAgainButton from "./SendAgainButton";
import ShareLinkButton from "./ShareLinkButton";
import SilentCourierNotice from "./SilentCourierNotice";
import { describeOrderStatus, isAwaitingCustomer } from "./orderStatus";

function CourierRow({ order }) {
  const { t } = useTranslation("orders");
  const staleAgeMs = useConfig().stalePositionSeconds * 1000;
  const nowMs = useServerNow(staleAgeMs);
  const position = useDriverPosition(order);
  const isCurrent = position && nowMs - Date.parse(position.recordedAt) <= staleAgeMs;

  return (
    <Row gap="small">
      <Avatar name={order.driver.name} size={28} />
      <Column isFlexible>
        <Text variant="secondary" numberOfLines={1}>
          {t("list.courier", {
            name: getFirstName(order.driver.name),
            eta: isCurrent ? formatDuration(position.etaSeconds) : t("list.noSignal"),
          })}
        </Text>
      </Column>
      <Plate plate={order.driver.plate} />
    </Row>
  );
}

/** The warning and the next step of an order that is waiting for the store. */
function OrderCardActions({ order }) {
  const { t } = useTranslation("orders");
  const dispatch = useDispatch();
  const isListedAsFailed = useSelector((state) => selectIsFailedOrderListed(state, order.id));
  const needsCustomerInput = isAwaitingCustomer(order);
  const linkButtonProps = { variant: "link", isCompact: true, style: styles.link };

  if (isListedAsFailed) {
    return (
      <Row justify="space-between" canWrap style={styles.actions}>
        <SendAgainButton order={order} {...linkButtonProps} />
        <Button
          title={t("list.dismiss")}
          onPress={() => dispatch(failedOrderDismissed(order.id))}
          {...linkButtonProps}
        />
      </Row>
    );
  }
  if (order.state !== DeliveryState.AWAITING_LOCATION && !order.needsAttention) return null;
  return (
    <Row justify="space-between" canWrap style={styles.actions}>
      {needsCustomerInput && (
        <ShareLinkButton
          order={order}
          title={t(order.needsAttention ? "link.sendAgain" : "link.send")}
          {...linkButtonProps}
        />
      )}
      {order.needsAttention && (
        <Row gap="tiny" style={styles.warning}>
          <Icon name="alert-circle" size={16} color="warningText" />
          <Text variant="caption" weight="semiBold" color="warningText">
            {t(needsCustomerInput ? "warning.noAnswer" : "warning.noDriver")}
          </Text>
        </Row>
      )}
    </Row>
  );
}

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
      style={[styles.card, isOrderDelayed(order) && { borderColor: colors.warning }]}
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
      {hasSilentCourier(order) && <SilentCourierNotice order={order} style={styles.notice} />}
      <OrderCardActions order={order} />
    </Card>
  );
}

export default memo(OrderCard);

const styles = StyleSheet.create({
  actions: {
    rowGap: 0,
    alignContent: "center",
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.tiny,
    marginBottom: -SPACING.small,
  },
  warning: { paddingVertical: SPACING.small },
  notice: { marginTop: SPACING.gap },
  link: { paddingHorizontal: 0 },
  card: { gap: 0 },
  summary: { alignItems: "stretch", gap: SPACING.tiny },
  number: {
    minWidth: 28,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: 2,
    borderRadius: RADII.small,
  },
});
