import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { calculateCashDueLbp } from "../../utils/jobs";
import { refetchQuery } from "../requests";
import { pickNewerSnapshot } from "../snapshots";
import { offerClosed } from "./offersSlice";

const profileReceived = isAnyOf(
  createSocketEventAction("driver:update"),
  api.endpoints.changeDriverStatus.matchFulfilled,
);

function addStoreDebt(storeDebts, { store, collectAmountLbp }) {
  const existingDebt = storeDebts.find((debt) => debt.store.id === store.id);
  if (existingDebt) existingDebt.amountLbp += collectAmountLbp;
  else storeDebts.push({ store, amountLbp: collectAmountLbp });
}

/** The driver's profile, and the steps of a job (a ride or a delivery) that the server lacks. */
export const driverSlice = createSlice({
  name: "driver",
  initialState: {
    profile: null,
    arrivedJobId: null,
    sentDropoffRideId: null,
    pendingCompletion: null,
    cancelledJob: null,
    undeliveredOrder: null,
    storeDebts: [],
  },
  reducers: {
    jobStarted(state) {
      state.cancelledJob = null;
    },
    destinationReached(state, { payload: jobId }) {
      state.arrivedJobId = jobId;
    },
    dropoffSent(state, { payload: rideId }) {
      state.sentDropoffRideId = rideId;
    },
    completionStored(state, { payload: job }) {
      if (state.pendingCompletion?.id === job.id) return;
      state.pendingCompletion = {
        type: job.type,
        id: job.id,
        cashDueLbp: calculateCashDueLbp(job),
      };
      if (job.collectAmountLbp) addStoreDebt(state.storeDebts, job);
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
    storeDebtPaid(state, { payload: storeId }) {
      state.storeDebts = state.storeDebts.filter((debt) => debt.store.id !== storeId);
    },
  },
  extraReducers: (builder) =>
    builder
      // A notice that reappeared after a declined offer would seem to be about that offer.
      .addCase(offerClosed, (state, { payload: offer }) => {
        if (offer.state === "declined") state.cancelledJob = null;
      })
      .addMatcher(profileReceived, (state, { payload: profile }) => {
        state.profile = pickNewerSnapshot(state.profile, profile);
      })
      .addMatcher(api.endpoints.getDriverState.matchFulfilled, (state, { payload }) => {
        state.profile = pickNewerSnapshot(state.profile, payload.profile);
      }),
  selectors: {
    selectDriverProfile: (driver) => driver.profile,
    selectArrivedJobId: (driver) => driver.arrivedJobId,
    selectSentDropoffRideId: (driver) => driver.sentDropoffRideId,
    selectPendingCompletion: (driver) => driver.pendingCompletion,
    selectCancelledJob: (driver) => driver.cancelledJob,
    selectUndeliveredOrder: (driver) => driver.undeliveredOrder,
    selectStoreDebts: (driver) => driver.storeDebts,
  },
});

export const {
  jobStarted,
  destinationReached,
  dropoffSent,
  completionStored,
  completionAnswered,
  jobCancelled,
  cancellationSeen,
  deliveryFailed,
  orderReturned,
  storeDebtPaid,
} = driverSlice.actions;
export const {
  selectDriverProfile,
  selectArrivedJobId,
  selectSentDropoffRideId,
  selectPendingCompletion,
  selectCancelledJob,
  selectUndeliveredOrder,
  selectStoreDebts,
} = driverSlice.selectors;

export function refetchDriverState() {
  return refetchQuery(api.endpoints.getDriverState);
}
