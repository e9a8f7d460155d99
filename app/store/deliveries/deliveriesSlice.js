import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { hasActiveCourier, hasFailed, isDeliveryOpen } from "../../utils/deliveries";
import { pickNewerSnapshot } from "../snapshots";

export const MAX_FINISHED_SNAPSHOTS = 20;
export const MAX_FINISHED_AGE_MS = 24 * 60 * 60 * 1000;

const deliveryReceived = isAnyOf(
  createSocketEventAction("delivery:update"),
  api.endpoints.createDelivery.matchFulfilled,
  api.endpoints.getDelivery.matchFulfilled,
  api.endpoints.cancelDelivery.matchFulfilled,
  api.endpoints.resendDelivery.matchFulfilled,
  api.endpoints.acceptDelivery.matchFulfilled,
  api.endpoints.pickUpDelivery.matchFulfilled,
  api.endpoints.completeDelivery.matchFulfilled,
  api.endpoints.failDelivery.matchFulfilled,
);

function saveSnapshot(snapshots, delivery) {
  snapshots[delivery.id] = pickNewerSnapshot(snapshots[delivery.id], delivery);
  if (isDeliveryOpen(delivery)) return;
  Object.values(snapshots)
    .filter((snapshot) => !isDeliveryOpen(snapshot) && snapshot.id !== delivery.id)
    .sort((first, second) => Date.parse(second.endedAt) - Date.parse(first.endedAt))
    .slice(MAX_FINISHED_SNAPSHOTS - 1)
    .forEach(({ id }) => delete snapshots[id]);
}

function dismissEnding(state, deliveryId) {
  state.unhandledEndingIds = state.unhandledEndingIds.filter((id) => id !== deliveryId);
}

/** Keeps customers' details off the phone once the store or the courier no longer needs them. */
function pruneSnapshots(state, nowMs) {
  for (const order of Object.values(state.store)) {
    if (isDeliveryOpen(order) || nowMs - Date.parse(order.endedAt) < MAX_FINISHED_AGE_MS) continue;
    delete state.store[order.id];
    dismissEnding(state, order.id);
  }
  for (const delivery of Object.values(state.driver)) {
    if (!hasActiveCourier(delivery)) delete state.driver[delivery.id];
  }
}

function saveStoreOrder(state, order) {
  const wasOpen = order.id in state.store && isDeliveryOpen(state.store[order.id]);
  saveSnapshot(state.store, order);
  const candidateIds = wasOpen ? [order.id, ...state.unhandledEndingIds] : state.unhandledEndingIds;
  state.unhandledEndingIds = candidateIds.filter(
    (id) => id in state.store && hasFailed(state.store[id]),
  );
}

function saveDelivery(state, delivery) {
  if (delivery.viewerRole === "store") saveStoreOrder(state, delivery);
  // An owner who carries their own order gets the store's view from getDelivery. That view
  // contains every field of the courier's.
  if (delivery.viewerRole === "driver" || delivery.id in state.driver) {
    saveSnapshot(state.driver, delivery);
  }
}

/**
 * Delivery snapshots by viewer role and ID. One user can hold both views of an order.
 * `unhandledEndingIds` lists the failed orders that the store has not sent again or dismissed.
 */
export const deliveriesSlice = createSlice({
  name: "deliveries",
  initialState: { store: {}, driver: {}, unhandledEndingIds: [], lastBranchId: null },
  reducers: {
    failedOrderDismissed: (state, { payload: deliveryId }) => dismissEnding(state, deliveryId),
    snapshotsPruned: (state, { payload: nowMs }) => pruneSnapshots(state, nowMs),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(deliveryReceived, (state, { payload }) => saveDelivery(state, payload))
      .addMatcher(api.endpoints.listActiveDeliveries.matchFulfilled, (state, { payload }) => {
        payload.items.forEach((delivery) => saveDelivery(state, delivery));
      })
      .addMatcher(api.endpoints.getDriverState.matchFulfilled, (state, { payload }) => {
        if (payload.delivery) saveDelivery(state, payload.delivery);
      })
      .addMatcher(api.endpoints.createDelivery.matchFulfilled, (state, { payload }) => {
        state.lastBranchId = payload.storeId;
      })
      .addMatcher(api.endpoints.resendDelivery.matchFulfilled, (state, { meta }) =>
        dismissEnding(state, meta.arg.originalArgs.deliveryId),
      )
      // The response has no body, so the snapshot is advanced as the server advances the order.
      .addMatcher(api.endpoints.declineDelivery.matchFulfilled, (state, { meta }) => {
        const delivery = state.driver[meta.arg.originalArgs.deliveryId];
        if (delivery?.state !== "assigned") return;
        delivery.state = "searching";
        delivery.version += 1;
      })
      .addMatcher(api.endpoints.getDelivery.matchRejected, (state, { payload: error, meta }) => {
        if (error?.status !== 404) return;
        const { deliveryId } = meta.arg.originalArgs;
        delete state.store[deliveryId];
        delete state.driver[deliveryId];
        dismissEnding(state, deliveryId);
      }),
});

export const { failedOrderDismissed, snapshotsPruned } = deliveriesSlice.actions;
