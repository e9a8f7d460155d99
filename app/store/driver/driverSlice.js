import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { calculateCashDueLbp } from "../../utils/jobs";
import { refetchQuery } from "../requests";
import { pickNewerSnapshot } from "../snapshots";

const profileReceived = isAnyOf(
  createSocketEventAction("driver:update"),
  api.endpoints.changeDriverStatus.matchFulfilled,
);

/** The driver's profile, and the steps of a job (a ride or a delivery) that the server lacks. */
export const driverSlice = createSlice({
  name: "driver",
  initialState: {
    profile: null,
    arrivedJobId: null,
    pendingCompletion: null,
    cancelledJob: null,
    undeliveredOrder: null,
  },
  reducers: {
    jobStarted(state) {
      state.cancelledJob = null;
    },
    destinationReached(state, { payload: jobId }) {
      state.arrivedJobId = jobId;
    },
    completionStored(state, { payload: job }) {
      state.pendingCompletion = {
        type: job.type,
        id: job.id,
        cashDueLbp: calculateCashDueLbp(job),
      };
    },
    completionAnswered(state, { payload: jobId }) {
      if (state.pendingCompletion?.id === jobId) state.pendingCompletion = null;
    },
    /** The rider, the store or a reviewer cancelled the job. */
    jobCancelled(state, { payload: job }) {
      state.cancelledJob = job;
    },
    cancellationSeen(state) {
      state.cancelledJob = null;
    },
    deliveryFailed(state, { payload: delivery }) {
      state.undeliveredOrder = delivery;
    },
    orderReturned(state) {
      state.undeliveredOrder = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(profileReceived, (state, { payload: profile }) => {
        state.profile = pickNewerSnapshot(state.profile, profile);
      })
      .addMatcher(api.endpoints.getDriverState.matchFulfilled, (state, { payload }) => {
        state.profile = pickNewerSnapshot(state.profile, payload.profile);
      }),
  selectors: {
    selectDriverProfile: (driver) => driver.profile,
    selectArrivedJobId: (driver) => driver.arrivedJobId,
    selectPendingCompletion: (driver) => driver.pendingCompletion,
    selectCancelledJob: (driver) => driver.cancelledJob,
    selectUndeliveredOrder: (driver) => driver.undeliveredOrder,
  },
});

export const {
  jobStarted,
  destinationReached,
  completionStored,
  completionAnswered,
  jobCancelled,
  cancellationSeen,
  deliveryFailed,
  orderReturned,
} = driverSlice.actions;
export const {
  selectDriverProfile,
  selectArrivedJobId,
  selectPendingCompletion,
  selectCancelledJob,
  selectUndeliveredOrder,
} = driverSlice.selectors;

export function refetchDriverState() {
  return refetchQuery(api.endpoints.getDriverState);
}
