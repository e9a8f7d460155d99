import { Fragment } from "react";
import { DeliveryState } from "../../../api/generated/enums";
import DriverMarker from "../../../components/map/DriverMarker";
import PinMarker from "../../../components/map/PinMarker";
import RemainingRouteLine from "../../../components/map/RemainingRouteLine";
import RouteLine from "../../../components/map/RouteLine";
import { getDropCoordinate, hasActiveCourier, isCourierReturning } from "../../../utils/deliveries";
import { getTripLeg } from "../../../utils/routeProgress";

/** @import { StoreDelivery } from "../../../api/generated/types" */

/**
 * Returns the coordinates that a map of `orders` frames.
 * @param {StoreDelivery[]} orders
 */
export function getMapFocus(orders) {
  return orders.flatMap((order) => [
    order.store,
    getDropCoordinate(order),
    order.driverPosition,
    ...getTripLeg(order).route,
  ]);
}

/**
 * The branches, customers, routes and couriers of `orders`, as a map's children.
 * A tap on an order's marker calls the optional `onSelect(order)`.
 * @param {{ orders: StoreDelivery[] }} props
 */
export default function OrderMarkers({ orders, onSelect }) {
  const getMarkerProps = (order) => ({
    label: String(order.number),
    onPress: onSelect && (() => onSelect(order)),
  });
  const branchesById = new Map(orders.map(({ store }) => [store.id, store]));
  return (
    <>
      {[...branchesById.values()].map((branch) => (
        <PinMarker key={branch.id} kind="store" coordinate={branch} />
      ))}
      {orders.filter(getDropCoordinate).map((order) => (
        <Fragment key={order.id}>
          <RouteLine
            coordinates={getTripLeg(order).route}
            isUpcoming={!order.pickedUpAt}
            isFaded={order.state === DeliveryState.PICKED_UP}
          />
          {order.state === DeliveryState.PICKED_UP && (
            <RemainingRouteLine job={order} route={getTripLeg(order).route} />
          )}
          {order.approach && <RemainingRouteLine job={order} route={order.approach.route} />}
          <PinMarker
            kind="customer"
            coordinate={getDropCoordinate(order)}
            {...getMarkerProps(order)}
          />
          {(hasActiveCourier(order) || isCourierReturning(order)) && (
            <DriverMarker job={order} {...getMarkerProps(order)} />
          )}
        </Fragment>
      ))}
    </>
  );
}
