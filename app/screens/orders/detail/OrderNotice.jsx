import { useTranslation } from "react-i18next";
import { DeliveryState } from "../../../api/generated/enums";
import Banner from "../../../components/status/Banner";
import { formatTime } from "../../../utils/dates";
import { getGoodsAmount, isZeroAmount } from "../../../utils/money";
import { isolateText } from "../../../utils/text";
import { describeGoods, isAwaitingCustomer } from "../orderStatus";
import { useLongTripWarning } from "../useLongTripWarning";

/** @import { StoreDelivery } from "../../../api/generated/types" */

function describeCash(t, order) {
  if (!order.debt) return t("detail.cash.received");
  return t(order.handedOverAt ? "detail.cash.handedOver" : "detail.cash.held");
}

function buildBannerProps(t, order) {
  if (order.failureReason) {
    return {
      icon: "chatbubble-ellipses",
      tone: "danger",
      title: t(`courier:failure.reasons.${order.failureReason}`),
      message: order.failureNote && isolateText(order.failureNote),
    };
  }
  if (order.state === DeliveryState.DELIVERED && !isZeroAmount(getGoodsAmount(order))) {
    return {
      icon: "cash",
      tone: order.debt ? "warning" : "success",
      title: describeGoods(order),
      message: describeCash(t, order),
    };
  }
  if (!order.needsAttention) return null;
  if (isAwaitingCustomer(order)) {
    return { title: t("warning.noAnswer"), message: t("warning.noAnswerAdvice") };
  }
  return {
    title: t("warning.noDriver"),
    message: t("warning.noDriverAdvice", { time: formatTime(order.searchExpiresAt) }),
  };
}

/**
 * Why the order is delayed or was not delivered, where its cash is, and whether it is a long one.
 * @param {{ order: StoreDelivery }} props
 */
export default function OrderNotice({ order }) {
  const { t } = useTranslation("orders");
  const getLongTripWarning = useLongTripWarning();
  const longTripWarning = isAwaitingCustomer(order) && getLongTripWarning(order);
  const bannerProps = buildBannerProps(t, order);
  return (
    <>
      {bannerProps && <Banner icon="alert-circle" {...bannerProps} />}
      {longTripWarning && <Banner icon="time" {...longTripWarning} />}
    </>
  );
}
