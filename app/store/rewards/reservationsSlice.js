import { createSelector, createSlice } from "@reduxjs/toolkit";
import { ReservationState } from "../../api/generated/enums";
import { pickNewerSnapshot } from "../snapshots";

function saveSnapshots({ snapshots }, reservations) {
  for (const reservation of reservations) {
    snapshots[reservation.id] = pickNewerSnapshot(snapshots[reservation.id], reservation);
  }
}

/** The member's reservations by ID. They are persisted, so that a QR code opens offline. */
export const reservationsSlice = createSlice({
  name: "reservations",
  initialState: { snapshots: {} },
  reducers: {
    reservationReceived: (state, { payload: reservation }) => saveSnapshots(state, [reservation]),
    reservationsListed: (state, { payload: reservations }) => saveSnapshots(state, reservations),
  },
  selectors: {
    selectReservation: ({ snapshots }, reservationId) => snapshots[reservationId],
    /** Returns the reservations in the `reserved` state, earliest expiry first. */
    selectActiveReservations: createSelector(
      ({ snapshots }) => snapshots,
      (snapshots) =>
        Object.values(snapshots)
          .filter(({ state }) => state === ReservationState.RESERVED)
          .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt)),
    ),
  },
});

export const { reservationReceived, reservationsListed } = reservationsSlice.actions;
export const { selectReservation, selectActiveReservations } = reservationsSlice.selectors;
