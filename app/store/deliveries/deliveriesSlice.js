import { createSlice } from "@reduxjs/toolkit";
import { Role } from "../../api/generated/enums";
import { hasActiveCourier, hasFailed, isDeliveryOpen } from "../../utils/deliveries";
import { pickNewerSnapshot } from "../snapshots";

export const MAX_FINISHED_SNAPSHOTS = 20;
export const MAX_FINISHED_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * @typedef {import("../../api/generated/types").StoreDelivery
 *   | import("../../api/generated/types").CourierDelivery} Delivery
 */

function saveSnapshot(snapshots, delivery) {
  snapshots[delivery.id] = pickNewerSnapshot(snapshots[delivery.id], delivery);
  if (isDeliveryOpen(delivery)) return;
  Object.values(snapshots)
    .filter((snapshot) => !isDeliveryOpen(snapshot) && snapshot.id !== delivery.id)
    .sort((first, second) => Date.parse(second.endedAt) - Date.parse(first.endedAt))
    .slice(MAX_FINISHED_SNAPSHOTS - 1)
    .forEach(({ id }) => delete snapshots[id]);
}

function dismissFailedOrder(state, deliveryId) {
  state.failedOrderIds = state.failedOrderIds.filter((id) => id !== deliveryId);
}

/** Removes customers' details: the courier's once a job has ended, the store's a day later. */
function pruneSnapshots(state, nowMs) {
  for (const order of Object.values(state.store)) {
    if (isDeliveryOpen(order) || nowMs - Date.parse(order.endedAt) < MAX_FINISHED_AGE_MS) continue;
    delete state.store[order.id];
    dismissFailedOrder(state, order.id);
  }
  for (const delivery of Object.values(state.driver)) {
    if (!hasActiveCourier(delivery)) delete state.driver[delivery.id];
  }
}

function saveStoreOrder(state, order) {
  const wasOpen = order.id in state.store && isDeliveryOpen(state.store[order.id]);
  saveSnapshot(state.store, order);
  const candidateIds = wasOpen ? [order.id, ...state.failedOrderIds] : state.failedOrderIds;
  state.failedOrderIds = candidateIds.filter(
    (id) => id in state.store && hasFailed(state.store[id]),
  );
}

function saveDelivery(state, delivery) {
  if (delivery.viewerRole === Role.STORE) saveStoreOrder(state, delivery);
  // An owner who carries their own order gets the store's view from getDelivery. That view
  // contains every field of the courier's.
  if (delivery.viewerRole === Role.DRIVER || delivery.id in state.driver) {
    saveSnapshot(state.driver, delivery);
  }
}

/**
 * Delivery snapshots by viewer role and ID. One user can hold both views of an order.
 * `failedOrderIds` lists the failed orders that the store has not sent again or dismissed.
 */
export const deliveriesSlice = createSlice({
  name: "deliveries",
  initialState: { store: {}, driver: {}, failedOrderIds: [], lastBranchId: null },
  reducers: {
    failedOrderDismissed: (state, { payload: deliveryId }) => dismissFailedOrder(state, deliveryId),
    snapshotsPruned: (state, { payload: nowMs }) => pruneSnapshots(state, nowMs),
    deliveryReceived: (state, { payload: delivery }) => saveDelivery(state, delivery),
    deliveriesListed(state, { payload: deliveries }) {
      for (const delivery of deliveries) saveDelivery(state, delivery);
    },
    orderCreated(state, { payload: order }) {
      saveDelivery(state, order);
      state.lastBranchId = order.storeId;
    },
    /** The payload has only the order's ID, version, state and driver. */
    deliveryDeclined(state, { payload: order }) {
      const storedOrder = state.driver[order.id];
      if (!storedOrder || storedOrder.version >= order.version) return;
      // The response to a retried decline can show the order as assigned to the next courier.
      if (hasActiveCourier(order)) delete state.driver[order.id];
      else Object.assign(storedOrder, order);
    },
    deliveryNotFound(state, { payload: { deliveryId } }) {
      delete state.store[deliveryId];
      delete state.driver[deliveryId];
      dismissFailedOrder(state, deliveryId);
    },
  },
});

export const {
  failedOrderDismissed,
  snapshotsPruned,
  deliveryReceived,
  deliveriesListed,
  orderCreated,
  deliveryDeclined,
  deliveryNotFound,
} = deliveriesSlice.actions;
