import { createSlice } from "@reduxjs/toolkit";

function pickLaterPosition(first, second) {
  if (!first || !second) return first ?? second ?? null;
  return Date.parse(second.recordedAt) > Date.parse(first.recordedAt) ? second : first;
}

/**
 * Drivers' live positions by ride or delivery ID. They are kept apart from the snapshots, so that
 * a fix re-renders only the components that select it.
 */
export const positionsSlice = createSlice({
  name: "positions",
  initialState: {},
  reducers: {
    driverPositionReceived(state, { payload: position }) {
      const jobId = position.rideId ?? position.deliveryId;
      state[jobId] = pickLaterPosition(state[jobId], position);
    },
  },
  selectors: {
    /** Returns the later position, or at equal times the snapshot's, whose ETA is current. */
    selectDriverPosition: (positions, jobId, snapshotPosition) =>
      pickLaterPosition(snapshotPosition, positions[jobId]),
  },
});

export const { driverPositionReceived } = positionsSlice.actions;
export const { selectDriverPosition } = positionsSlice.selectors;
