import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { DeliveryState } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { SIZES, SPACING } from "../../../constants/theme";
import { failedOrderDismissed } from "../../../store/deliveries/deliveriesSlice";
import { selectIsFailedOrderListed } from "../../../store/deliveries/selectors";
import SendAgainButton from "../SendAgainButton";
import ShareLinkButton from "../ShareLinkButton";
import { isAwaitingCustomer } from "../orderStatus";

/** The warning and the next step of an order that is waiting for the store. */
export default function OrderCardActions({ order }) {
  const { t } = useTranslation("orders");
  const dispatch = useDispatch();
  const isEndingUnhandled = useSelector((state) => selectIsFailedOrderListed(state, order.id));
  const needsCustomerInput = isAwaitingCustomer(order);
  const linkButtonProps = { variant: "link", isCompact: true, style: styles.link };

  if (isEndingUnhandled) {
    return (
      <Row justify="space-between" canWrap style={styles.row}>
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
    <Row justify="space-between" canWrap style={styles.row}>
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

const styles = StyleSheet.create({
  row: {
    rowGap: 0,
    alignContent: "center",
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.tiny,
    marginBottom: -SPACING.small,
  },
  warning: { paddingVertical: SPACING.small },
  link: { paddingHorizontal: 0 },
});
