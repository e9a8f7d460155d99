import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { showToast } from "../../utils/toast";
import { sessionStarted } from "../core/sessionSlice";
import { refetchQuery } from "../requests";
import { getServerTimeMs } from "../serverTime";
import { snapshotsPruned } from "./deliveriesSlice";
import { selectActiveCourierDeliveries, selectOpenOrders } from "./selectors";

/**
 * Refetches each of `heldDeliveries` that is missing from `listedDeliveries`. It has either ended
 * while the phone was disconnected or started after the server built the list.
 */
function refetchUnlistedDeliveries(dispatch, heldDeliveries, listedDeliveries) {
  const listedIds = listedDeliveries.map(({ id }) => id);
  for (const { id: deliveryId } of heldDeliveries) {
    if (listedIds.includes(deliveryId)) continue;
    dispatch(refetchQuery(api.endpoints.getDelivery, { deliveryId }));
  }
}

export function registerDeliveryListeners(startListening) {
  // At launch no response is in flight that an ended snapshot would have to supersede.
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch, getState }) =>
      dispatch(snapshotsPruned(getServerTimeMs(getState()))),
  });

  // A delivered order leaves the store's active list, so a notice says why.
  startListening({
    actionCreator: createSocketEventAction("delivery:update"),
    effect: ({ payload: { viewerRole, state, number } }) => {
      if (viewerRole === "store" && state === "delivered") {
        showToast("success", i18n.t("orders:deliveredNotice", { number }));
      }
    },
  });

  startListening({
    matcher: api.endpoints.listActiveDeliveries.matchFulfilled,
    effect: ({ payload }, { dispatch, getState }) =>
      refetchUnlistedDeliveries(dispatch, selectOpenOrders(getState()), payload.items),
  });

  startListening({
    matcher: api.endpoints.getDriverState.matchFulfilled,
    effect: ({ payload: { delivery } }, { dispatch, getState }) =>
      refetchUnlistedDeliveries(
        dispatch,
        selectActiveCourierDeliveries(getState()),
        delivery ? [delivery] : [],
      ),
  });
}
