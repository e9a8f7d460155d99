import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner";
import Column from "../../../components/Column";
import EtaTile from "../../../components/EtaTile";
import IconTile from "../../../components/IconTile";
import Row from "../../../components/Row";
import StepProgress from "../../../components/StepProgress";
import Text from "../../../components/Text";
import { formatTime } from "../../../utils/dates";
import { hasActiveCourier, isDeliveryOpen } from "../../../utils/deliveries";
import { isolateText } from "../../../utils/text";
import { describeOrderStatus, isAwaitingCustomer, OPEN_STATES } from "../orderStatus";

export default function OrderHeading({ order }) {
  const { t } = useTranslation("store");
  const { title, message, tone } = describeOrderStatus(order);

  return (
    <Column gap="gap">
      <Row>
        {!isDeliveryOpen(order) && (
          <IconTile
            name={order.state === "delivered" ? "checkmark" : "close"}
            tone={tone}
            size={52}
            isRound
          />
        )}
        <Column isFlexible aria-live="polite">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </Column>
        {hasActiveCourier(order) && <EtaTile job={order} />}
      </Row>
      {isDeliveryOpen(order) && (
        <StepProgress
          stepCount={OPEN_STATES.length}
          currentStep={OPEN_STATES.indexOf(order.state) + 0.5}
        />
      )}
      {order.needsAttention && isAwaitingCustomer(order) && (
        <Banner
          icon="alert-circle"
          title={t("warning.noAnswer")}
          message={t("warning.noAnswerAdvice")}
        />
      )}
      {order.needsAttention && order.state === "searching" && (
        <Banner
          icon="alert-circle"
          title={t("warning.noDriver")}
          message={t("warning.noDriverAdvice", { time: formatTime(order.searchExpiresAt) })}
        />
      )}
      {order.failureReason && (
        <Banner
          icon="chatbubble-ellipses"
          tone="danger"
          title={t(`courier:failure.reasons.${order.failureReason}`)}
          message={order.failureNote && isolateText(order.failureNote)}
        />
      )}
    </Column>
  );
}
