import { useTranslation } from "react-i18next";
import { DeliveryState } from "../../../api/generated/enums";
import Banner from "../../../components/status/Banner";
import { formatTime } from "../../../utils/dates";
import { formatCurrency } from "../../../utils/format";
import { isolateText } from "../../../utils/text";
import { isAwaitingCustomer } from "../orderStatus";

function buildBannerProps(t, order) {
  if (order.failureReason) {
    return {
      icon: "chatbubble-ellipses",
      tone: "danger",
      title: t(`courier:failure.reasons.${order.failureReason}`),
      message: order.failureNote && isolateText(order.failureNote),
    };
  }
  if (order.state === DeliveryState.DELIVERED && order.collectAmountLbp) {
    return {
      icon: "cash",
      tone: "success",
      title: formatCurrency(order.collectAmountLbp),
      message: t("detail.collectedForStore"),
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

/** Why the order is delayed or was not delivered, or the cash that it brought the store. */
export default function OrderNotice({ order }) {
  const { t } = useTranslation("orders");
  const bannerProps = buildBannerProps(t, order);
  return bannerProps && <Banner icon="alert-circle" {...bannerProps} />;
}
