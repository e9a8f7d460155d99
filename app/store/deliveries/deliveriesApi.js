import { api } from "../../api/generated/endpoints";
import { DeliveryState, Role } from "../../api/generated/enums";
import { i18n } from "../../locales/i18n";
import { isStaleStateError } from "../../utils/errors";
import { showToast } from "../../utils/toast";
import { dispatchResponse, refetchQuery } from "../requests";
import { refetchOmittedSnapshots } from "../snapshots";
import {
  deliveriesListed,
  deliveryDeclined,
  deliveryNotFound,
  deliveryReceived,
  failedOrderDismissed,
  orderCreated,
} from "./deliveriesSlice";
import { selectActiveCourierDeliveries, selectOpenOrders } from "./selectors";

function refetchDelivery(deliveryId) {
  return refetchQuery(api.endpoints.getDelivery, { deliveryId });
}

/** @param {import("./deliveriesSlice").Delivery} delivery */
export function receiveDeliveryEvent(delivery) {
  return (dispatch) => {
    dispatch(deliveryReceived(delivery));
    // Without the toast, a delivered order would leave the store's active list unexplained.
    if (delivery.viewerRole === Role.STORE && delivery.state === DeliveryState.DELIVERED) {
      showToast("success", i18n.t("orders:deliveredNotice", { number: delivery.number }));
    }
  };
}

/** @param {import("../../api/generated/types").CourierDelivery | null} delivery */
export function receiveActiveCourierDelivery(delivery) {
  return (dispatch, getState) => {
    if (delivery) dispatch(deliveryReceived(delivery));
    const activeDeliveries = selectActiveCourierDeliveries(getState());
    dispatch(
      refetchOmittedSnapshots(activeDeliveries, delivery ? [delivery] : [], refetchDelivery),
    );
  };
}

function receiveActiveOrders({ items: orders }) {
  return (dispatch, getState) => {
    dispatch(deliveriesListed(orders));
    dispatch(refetchOmittedSnapshots(selectOpenOrders(getState()), orders, refetchDelivery));
  };
}

function receiveResentOrder(order, { deliveryId: originalOrderId }) {
  return (dispatch) => {
    dispatch(deliveryReceived(order));
    dispatch(failedOrderDismissed(originalOrderId));
  };
}

function reportConfirmedOrder(order) {
  return (dispatch) => {
    dispatch(orderCreated(order));
    showToast("success", i18n.t("commandConfirmed.order", { name: order.customerName }));
  };
}

const COURIER_COMMAND = {
  onQueryStarted: dispatchResponse(deliveryReceived),
  invalidatesTags: (_delivery, error) =>
    error && isStaleStateError(error) ? ["deliveries", "tracking"] : ["deliveries"],
};

export const DELIVERY_ENDPOINTS = {
  getDelivery: {
    onQueryStarted: dispatchResponse(deliveryReceived, { onNotFound: deliveryNotFound }),
  },
  listActiveDeliveries: { onQueryStarted: dispatchResponse(receiveActiveOrders) },
  createDelivery: {
    onQueryStarted: dispatchResponse(orderCreated),
    extraOptions: { onConfirmed: reportConfirmedOrder },
  },
  cancelDelivery: { onQueryStarted: dispatchResponse(deliveryReceived) },
  releaseDeliveryDriver: { onQueryStarted: dispatchResponse(deliveryReceived) },
  closeFlaggedDelivery: { onQueryStarted: dispatchResponse(deliveryReceived) },
  resendDelivery: { onQueryStarted: dispatchResponse(receiveResentOrder) },
  acceptDelivery: COURIER_COMMAND,
  declineDelivery: { onQueryStarted: dispatchResponse(deliveryDeclined) },
  pickUpDelivery: COURIER_COMMAND,
  completeDelivery: COURIER_COMMAND,
  failDelivery: COURIER_COMMAND,
};
