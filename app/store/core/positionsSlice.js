import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { connectivityChanged, foregroundChanged, socketStatusChanged } from "../../api/actions";
import { snapshotsPruned } from "../deliveries/deliveriesSlice";

const CHECKPOINT_INTERVAL_MS = 30_000;
const MAX_CHECKPOINT_AGE_MS = 24 * 3_600_000;

function getTimeMs(position) {
  return position ? Date.parse(position.recordedAt) : 0;
}

function pickLaterPosition(first, second) {
  return (getTimeMs(second) > getTimeMs(first) ? second : first) ?? null;
}

/**
 * Drivers' positions by ride or delivery ID. They are kept apart from the snapshots, so that a fix
 * re-renders only the components that select it. Only `checkpoints` is persisted, so that most
 * fixes cause no write.
 */
export const positionsSlice = createSlice({
  name: "positions",
  initialState: { live: {}, checkpoints: {} },
  reducers: {
    driverPositionReceived({ live, checkpoints }, { payload: position }) {
      const jobId = position.rideId ?? position.deliveryId;
      live[jobId] = pickLaterPosition(live[jobId], position);
      const checkpointAgeMs = getTimeMs(position) - getTimeMs(checkpoints[jobId]);
      if (checkpointAgeMs >= CHECKPOINT_INTERVAL_MS) checkpoints[jobId] = position;
    },
  },
  extraReducers(builder) {
    builder.addCase(snapshotsPruned, ({ checkpoints }, { payload: nowMs }) => {
      for (const [jobId, position] of Object.entries(checkpoints)) {
        if (nowMs - getTimeMs(position) > MAX_CHECKPOINT_AGE_MS) delete checkpoints[jobId];
      }
    });
    // Going offline or into the background can stop the fixes until the process ends, so the latest
    // `live` positions are copied to the persisted `checkpoints`.
    builder.addMatcher(
      isAnyOf(connectivityChanged, socketStatusChanged, foregroundChanged),
      ({ live, checkpoints }) => {
        Object.assign(checkpoints, live);
      },
    );
  },
  selectors: {
    /** Returns the later position, or at equal times the snapshot's, whose ETA is current. */
    selectDriverPosition: ({ live, checkpoints }, jobId, snapshotPosition) =>
      pickLaterPosition(snapshotPosition, live[jobId] ?? checkpoints[jobId]),
  },
});

export const { driverPositionReceived } = positionsSlice.actions;
export const { selectDriverPosition } = positionsSlice.selectors;
