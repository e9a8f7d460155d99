import { createSlice } from "@reduxjs/toolkit";
import { Role } from "../../api/generated/enums";
import { hasActiveCourier, isDeliveryOpen, isOrderActive } from "../../utils/deliveries";
import { pickNewerSnapshot } from "../snapshots";

export const MAX_FINISHED_SNAPSHOTS = 20;
export const MAX_FINISHED_AGE_MS = 24 * 60 * 60 * 1000;

/** The courier's view of an ended job is always evictable, because balances hold its debts. */
function isEvictable(delivery) {
  return delivery.viewerRole === Role.STORE ? !isOrderActive(delivery) : !isDeliveryOpen(delivery);
}

function saveSnapshot(snapshots, delivery) {
  snapshots[delivery.id] = pickNewerSnapshot(snapshots[delivery.id], delivery);
  if (!isEvictable(delivery)) return;
  Object.values(snapshots)
    .filter((snapshot) => isEvictable(snapshot) && snapshot.id !== delivery.id)
    .sort((first, second) => Date.parse(second.endedAt) - Date.parse(first.endedAt))
    .slice(MAX_FINISHED_SNAPSHOTS - 1)
    .forEach(({ id }) => delete snapshots[id]);
}

/** Removes customers' details: the courier's once a job has ended, the store's a day later. */
function pruneSnapshots(state, nowMs) {
  for (const order of Object.values(state.store)) {
    if (isOrderActive(order) || nowMs - Date.parse(order.endedAt) < MAX_FINISHED_AGE_MS) continue;
    delete state.store[order.id];
  }
  for (const delivery of Object.values(state.driver)) {
    if (!hasActiveCourier(delivery)) delete state.driver[delivery.id];
  }
}

function saveDelivery(state, delivery) {
  if (delivery.viewerRole === Role.STORE) saveSnapshot(state.store, delivery);
  // An owner who carries their own order gets the store's view from getDelivery. That view
  // contains every field of the courier's.
  if (delivery.viewerRole === Role.DRIVER || delivery.id in state.driver) {
    saveSnapshot(state.driver, delivery);
  }
}

/** Delivery snapshots by viewer role and ID. One user can hold both views of an order. */
export const deliveriesSlice = createSlice({
  name: "deliveries",
  initialState: { store: {}, driver: {}, lastBranchId: null, lastCurrency: "lbp" },
  reducers: {
    snapshotsPruned: (state, { payload: nowMs }) => pruneSnapshots(state, nowMs),
    deliveryReceived: (state, { payload: delivery }) => saveDelivery(state, delivery),
    deliveriesListed(state, { payload: deliveries }) {
      for (const delivery of deliveries) saveDelivery(state, delivery);
    },
    orderCreated(state, { payload: order }) {
      saveDelivery(state, order);
      state.lastBranchId = order.storeId;
      if (order.collectAmountLbp) state.lastCurrency = "lbp";
      if (order.collectAmountUsdCents) state.lastCurrency = "usd";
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
    },
  },
});

export const {
  snapshotsPruned,
  deliveryReceived,
  deliveriesListed,
  orderCreated,
  deliveryDeclined,
  deliveryNotFound,
} = deliveriesSlice.actions;
