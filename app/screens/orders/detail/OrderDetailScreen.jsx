import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useGetDeliveryQuery } from "../../../api/generated/endpoints";
import Screen from "../../../components/screen/Screen";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import PositionAgeNotice from "../../../components/trip/PositionAgeNotice";
import { selectStoreOrder } from "../../../store/deliveries/selectors";
import { hasActiveCourier, isDeliveryOpen } from "../../../utils/deliveries";
import SendAgainButton from "../SendAgainButton";
import MapPreview from "../map/MapPreview";
import { canCancelOrder, isAwaitingCustomer } from "../orderStatus";
import { useOrderPolling } from "../useOrderPolling";
import CancelOrderButton from "./CancelOrderButton";
import CourierCard from "./CourierCard";
import CustomerCard from "./CustomerCard";
import LinkCard from "./LinkCard";
import OrderHeading from "./OrderHeading";
import OrderNotice from "./OrderNotice";
import OrderTimeline from "./OrderTimeline";
import PaymentCard from "./PaymentCard";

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
      footer={order.canSendAgain && <SendAgainButton order={order} />}
    >
      <OrderHeading order={order} />
      <OrderNotice order={order} />
      {isAwaitingCustomer(order) && <LinkCard order={order} />}
      {order.acceptedAt && order.route.length > 0 && (
        <MapPreview
          orders={[order]}
          onExpand={() => navigation.navigate("CourierMap", { deliveryId })}
        />
      )}
      {hasActiveCourier(order) && <PositionAgeNotice job={order} />}
      {order.driver && <CourierCard order={order} />}
      <CustomerCard order={order} />
      <PaymentCard order={order} />
      <OrderTimeline order={order} />
      {isDeliveryOpen(order) && !isAwaitingCustomer(order) && <LinkCard order={order} />}
      {canCancelOrder(order) && <CancelOrderButton order={order} />}
    </Screen>
  );
}
