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
  orderCreated,
} from "./deliveriesSlice";
import { selectActiveCourierDeliveries, selectActiveOrders } from "./selectors";

function refetchDelivery(deliveryId) {
  return refetchQuery(api.endpoints.getDelivery, { deliveryId });
}

/** @param {import("../../utils/deliveries").Delivery} delivery */
export function receiveDeliveryEvent(delivery) {
  return (dispatch) => {
    dispatch(deliveryReceived(delivery));
    if (delivery.pickedUpAt && delivery.endedAt) dispatch(api.util.invalidateTags(["cash"]));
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

function receiveActiveOrders({ items, failedItems }) {
  return (dispatch, getState) => {
    const orders = [...items, ...failedItems];
    dispatch(deliveriesListed(orders));
    dispatch(refetchOmittedSnapshots(selectActiveOrders(getState()), orders, refetchDelivery));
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

const FINAL_COURIER_COMMAND = {
  ...COURIER_COMMAND,
  invalidatesTags: (...args) => [...COURIER_COMMAND.invalidatesTags(...args), "cash"],
};

const STORE_COMMAND = { onQueryStarted: dispatchResponse(deliveryReceived) };

export const DELIVERY_ENDPOINTS = {
  getDelivery: {
    onQueryStarted: dispatchResponse(deliveryReceived, { onNotFound: deliveryNotFound }),
  },
  listActiveDeliveries: { onQueryStarted: dispatchResponse(receiveActiveOrders) },
  createDelivery: {
    onQueryStarted: dispatchResponse(orderCreated),
    extraOptions: {
      // listCustomers can respond between two attempts and add the past customer's `location`. Both
      // attempts are one order, so the subject omits it.
      getSubject: (body) => JSON.stringify({ ...body, location: undefined }),
      onConfirmed: reportConfirmedOrder,
    },
  },
  cancelDelivery: STORE_COMMAND,
  releaseDeliveryDriver: STORE_COMMAND,
  closeFlaggedDelivery: STORE_COMMAND,
  resendDelivery: STORE_COMMAND,
  dismissFailedOrder: STORE_COMMAND,
  setOrderLocation: STORE_COMMAND,
  recordFeeAgreement: STORE_COMMAND,
  acceptDelivery: COURIER_COMMAND,
  declineDelivery: { onQueryStarted: dispatchResponse(deliveryDeclined) },
  pickUpDelivery: COURIER_COMMAND,
  completeDelivery: FINAL_COURIER_COMMAND,
  failDelivery: FINAL_COURIER_COMMAND,
};
