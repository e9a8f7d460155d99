import { getDropCoordinate } from "../../../utils/deliveries";

/** Returns the coordinates that a map of `orders` frames. */
export function getMapFocus(orders) {
  return orders.flatMap((order) => [
    order.store,
    getDropCoordinate(order),
    order.driverPosition,
    ...order.route,
  ]);
}
