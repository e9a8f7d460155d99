import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useCancelDeliveryMutation, useGetDeliveryQuery } from "../../../api/generated/endpoints";
import { DebtKind, DeliveryState } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Screen from "../../../components/screen/Screen";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import StepProgress from "../../../components/status/StepProgress";
import IconDisc from "../../../components/text/IconDisc";
import Text from "../../../components/text/Text";
import Eta from "../../../components/trip/Eta";
import PositionAgeNotice from "../../../components/trip/PositionAgeNotice";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { useLiveRegion } from "../../../hooks/useLiveRegion";
import { selectStoreOrder } from "../../../store/deliveries/selectors";
import { hasActiveCourier, hasSilentCourier, isDeliveryOpen } from "../../../utils/deliveries";
import { CashReceiptButton, PackageReceiptButton } from "../ReceiptButtons";
import SendAgainButton from "../SendAgainButton";
import SendLinkButton from "../SendLinkButton";
import SilentCourierNotice from "../SilentCourierNotice";
import MapPreview from "../map/MapPreview";
import {
  canCancelOrder,
  describeOrderStatus,
  isAwaitingCustomer,
  OPEN_STATES,
} from "../orderStatus";
import { useOrderPolling } from "../useOrderPolling";
import CourierSection from "./CourierSection";
import LinkSection from "./LinkSection";
import OrderAgainButton from "./OrderAgainButton";
import OrderFacts from "./OrderFacts";
import OrderNotice from "./OrderNotice";
import OrderTimeline from "./OrderTimeline";
import PaymentCard from "./PaymentCard";

function OrderHeading({ order }) {
  const { title, message, tone } = describeOrderStatus(order);

  const liveRegionProps = useLiveRegion(title);
  return (
    <Column gap="gap">
      <Row>
        {!isDeliveryOpen(order) && (
          <IconDisc
            name={order.state === DeliveryState.DELIVERED ? "checkmark" : "close"}
            tone={tone}
            size={52}
          />
        )}
        <Column isFlexible {...liveRegionProps}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {/* `message` can advise contacting the customer, so hide it once `customerPhone` is
              erased. */}
          {Boolean(order.customerPhone) && <Text variant="secondary">{message}</Text>}
        </Column>
        {hasActiveCourier(order) && <Eta job={order} />}
      </Row>
      {isDeliveryOpen(order) && (
        <StepProgress
          stepCount={OPEN_STATES.length}
          currentStep={OPEN_STATES.indexOf(order.state) + 0.5}
        />
      )}
    </Column>
  );
}

function CancelOrderButton({ order }) {
  const { t } = useTranslation("orders");
  const cancelOrder = useDestructiveCommand(useCancelDeliveryMutation(), {
    dialog: {
      icon: "close-circle",
      title: t("cancel.title", { number: order.number }),
      message: t(order.driver ? "cancel.messageWithDriver" : "cancel.message"),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
    },
  });

  return (
    <Button
      title={t("cancel.confirm")}
      variant="dangerTint"
      isCompact
      isLoading={cancelOrder.isPending}
      onPress={() => cancelOrder.send({ deliveryId: order.id })}
    />
  );
}

/** Returns the button for the step that `order` needs from its store, or null. */
function renderNextStep(order) {
  if (isAwaitingCustomer(order)) return <SendLinkButton order={order} />;
  if (order.debt === DebtKind.PACKAGE) return <PackageReceiptButton order={order} />;
  if (order.debt === DebtKind.CASH) {
    return <CashReceiptButton driver={order.driver} orders={[order]} />;
  }
  return order.canSendAgain ? <SendAgainButton order={order} /> : null;
}

function renderFooter(order) {
  const nextStep = renderNextStep(order);
  if (isDeliveryOpen(order) || !order.customerPhone) return nextStep;
  if (!nextStep) return <OrderAgainButton order={order} />;
  return (
    <>
      {nextStep}
      <OrderAgainButton order={order} variant="secondary" isCompact />
    </>
  );
}

export default function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation("orders");
  const { deliveryId } = route.params;
  const order = useSelector((state) => selectStoreOrder(state, deliveryId));
  const pollingInterval = useOrderPolling();
  // Socket events keep an open `order` current, so it needs no request. A finished one is
  // refetched, because the server erases its customer after the retention period.
  const isCurrent = Boolean(order) && isDeliveryOpen(order) && !pollingInterval;
  const query = useGetDeliveryQuery({ deliveryId }, { skip: isCurrent, pollingInterval });

  if (!order) {
    return (
      <Screen header={{ title: t("detail.loadingTitle") }}>
        <QueryContent query={query}>{() => <Skeleton />}</QueryContent>
      </Screen>
    );
  }

  return (
    <Screen
      key={order.id}
      header={{ title: t("detail.title", { number: order.number }) }}
      footer={renderFooter(order)}
    >
      <OrderHeading order={order} />
      <OrderNotice order={order} />
      {hasSilentCourier(order) && <SilentCourierNotice order={order} />}
      {!isDeliveryOpen(order) && <PaymentCard order={order} />}
      {order.acceptedAt && order.route.length > 0 && (
        <MapPreview
          orders={[order]}
          onExpand={() => navigation.navigate("CourierMap", { deliveryId })}
        />
      )}
      {hasActiveCourier(order) && <PositionAgeNotice job={order} />}
      {order.driver && <CourierSection order={order} />}
      <OrderFacts order={order} />
      {isDeliveryOpen(order) && <PaymentCard order={order} />}
      {isDeliveryOpen(order) && <LinkSection order={order} />}
      <Divider />
      <OrderTimeline order={order} />
      {canCancelOrder(order) && <CancelOrderButton order={order} />}
    </Screen>
  );
}
