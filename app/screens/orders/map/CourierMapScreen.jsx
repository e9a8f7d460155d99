import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useListActiveDeliveriesQuery } from "../../../api/generated/endpoints";
import RowList from "../../../components/lists/RowList";
import MapScreen from "../../../components/screen/MapScreen";
import Text from "../../../components/text/Text";
import { useAutoClose } from "../../../hooks/useAutoClose";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectLocatedOrders, selectStoreOrder } from "../../../store/deliveries/selectors";
import OrderRow from "../list/OrderRow";
import { useOrderPolling } from "../useOrderPolling";
import OrderMarkers, { getMapFocus } from "./OrderMarkers";

/** Shows the order of the route's `deliveryId`, or else every active order with a drop-off. */
export default function CourierMapScreen({ navigation, route }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();
  const selectedOrder = useSelector((state) => selectStoreOrder(state, route.params?.deliveryId));
  const locatedOrders = useSelector(selectLocatedOrders);
  const orders = selectedOrder ? [selectedOrder] : locatedOrders;
  const driverCount = new Set(orders.map(({ driverId }) => driverId).filter(Boolean)).size;
  const pollingInterval = useOrderPolling();
  useListActiveDeliveriesQuery(undefined, { skip: !pollingInterval, pollingInterval });
  useAutoClose(orders.length === 0);

  function openOrder({ id }) {
    navigation.navigate("OrderDetail", { deliveryId: id }, { pop: true });
  }

  return (
    <MapScreen
      map={{ focus: getMapFocus(orders), followedJobs: orders }}
      mapContent={<OrderMarkers orders={orders} onSelect={openOrder} />}
    >
      {!selectedOrder && (
        <Text role="heading" variant="heading">
          {driverCount > 0 ? t("map.driverCount", { count: driverCount }) : t("map.noDrivers")}
        </Text>
      )}
      <ScrollView nestedScrollEnabled style={styles.list}>
        <RowList>
          {orders.map((order) => (
            <OrderRow key={order.id} order={order} nowMs={nowMs} />
          ))}
        </RowList>
      </ScrollView>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  // Without a maximum, the sheet would grow with `orders` until it covered the map.
  list: { maxHeight: 170 },
});
