import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { PAGED_LISTS } from "../../api/generated/pagedLists";
import { getLoadedItems } from "../pages";
import { pickNewerSnapshot } from "../snapshots";

const reservationReceived = isAnyOf(
  createSocketEventAction("reservation:update"),
  api.endpoints.reserveGift.matchFulfilled,
  api.endpoints.getReservation.matchFulfilled,
  api.endpoints.cancelReservation.matchFulfilled,
);

function saveSnapshots({ snapshots }, reservations) {
  for (const reservation of reservations) {
    snapshots[reservation.id] = pickNewerSnapshot(snapshots[reservation.id], reservation);
  }
}

/** The member's reservations by ID. They are persisted, so that a QR code opens offline. */
export const reservationsSlice = createSlice({
  name: "reservations",
  initialState: { snapshots: {} },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(reservationReceived, (state, { payload }) => saveSnapshots(state, [payload]))
      .addMatcher(api.endpoints.listActiveReservations.matchFulfilled, (state, { payload }) =>
        saveSnapshots(state, payload.items),
      )
      .addMatcher(api.endpoints.getPages.matchFulfilled, (state, action) =>
        saveSnapshots(state, getLoadedItems(action, PAGED_LISTS.listReservations)),
      ),
  selectors: {
    selectReservation: ({ snapshots }, reservationId) => snapshots[reservationId],
    /** Returns the reservations in the `reserved` state, earliest expiry first. */
    selectActiveReservations: createSelector(
      ({ snapshots }) => snapshots,
      (snapshots) =>
        Object.values(snapshots)
          .filter(({ state }) => state === "reserved")
          .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt)),
    ),
  },
});

export const { selectReservation, selectActiveReservations } = reservationsSlice.selectors;
