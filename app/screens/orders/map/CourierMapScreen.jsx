import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useListActiveDeliveriesQuery } from "../../../api/generated/endpoints";
import MapScreen from "../../../components/screen/MapScreen";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useAutoClose } from "../../../hooks/useAutoClose";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectOrdersWithCourier, selectStoreOrder } from "../../../store/deliveries/selectors";
import OrderCard from "../OrderCard";
import { useOrderPolling } from "../useOrderPolling";
import OrderMarkers, { getMapFocus } from "./OrderMarkers";

/** Shows the order of the route's `deliveryId`, or else every order that has a courier. */
export default function CourierMapScreen({ route }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();
  const selectedOrder = useSelector((state) => selectStoreOrder(state, route.params?.deliveryId));
  const ordersWithCourier = useSelector(selectOrdersWithCourier);
  const orders = selectedOrder ? [selectedOrder] : ordersWithCourier;
  const pollingInterval = useOrderPolling();
  useListActiveDeliveriesQuery(undefined, { skip: !pollingInterval, pollingInterval });
  useAutoClose(orders.length === 0);

  return (
    <MapScreen
      map={{ focus: getMapFocus(orders), followedJobs: orders }}
      mapContent={<OrderMarkers orders={orders} />}
    >
      {!selectedOrder && (
        <Text role="heading" variant="heading">
          {t("map.driverCount", { count: orders.length })}
        </Text>
      )}
      <ScrollView nestedScrollEnabled style={styles.list} contentContainerStyle={styles.cards}>
        {orders.map((order) => (
          <OrderCard key={order.id} order={order} nowMs={nowMs} />
        ))}
      </ScrollView>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  // Without a maximum, the sheet would grow with `orders` until it covered the map.
  list: { maxHeight: 200 },
  cards: { gap: SPACING.gap },
});
