import { createSlice } from "@reduxjs/toolkit";
import { api } from "../../api/generated/endpoints";
import { OfferState } from "../../api/generated/enums";
import { calculateCashDueLbp } from "../../utils/jobs";
import { refetchQuery } from "../requests";
import { pickNewerSnapshot } from "../snapshots";
import { offerClosed } from "./offersSlice";

/**
 * The driver's profile, and the job state that exists only on this phone:
 * - `sessionId`: this phone's session, to compare with the profile's `drivingSessionId`.
 * - `arrivedJobId`: the job whose destination the driver has reported reaching.
 * - `sentDropoffRideId`: the last ride for which dropOffRider was sent.
 * - `pendingCompletion`: the `{ type, id, cashDueLbp }` of a completion that awaits its response.
 * - `fareCorrection`: the last ride's final fare, if this phone had shown another amount.
 * - `cancelledJob`, `undeliveredOrder`: ended jobs whose notice the driver has not closed.
 * - `unsentReminders`: the `{ cash, packageIds }` that release 1.1.0 stored, until they are sent.
 */
export const driverSlice = createSlice({
  name: "driver",
  initialState: {
    profile: null,
    sessionId: null,
    arrivedJobId: null,
    sentDropoffRideId: null,
    pendingCompletion: null,
    fareCorrection: null,
    cancelledJob: null,
    undeliveredOrder: null,
    unsentReminders: null,
  },
  reducers: {
    profileReceived(state, { payload: profile }) {
      state.profile = pickNewerSnapshot(state.profile, profile);
    },
    sessionIdReceived(state, { payload: sessionId }) {
      state.sessionId = sessionId;
    },
    jobStarted(state) {
      state.cancelledJob = null;
    },
    destinationReached(state, { payload: jobId }) {
      state.arrivedJobId = jobId;
    },
    dropoffSent(state, { payload: rideId }) {
      state.sentDropoffRideId = rideId;
    },
    tripResumed(state) {
      state.arrivedJobId = null;
      state.sentDropoffRideId = null;
    },
    completionStored(state, { payload: { job, completedAt } }) {
      if (state.pendingCompletion?.id === job.id) return;
      state.pendingCompletion = {
        type: job.type,
        id: job.id,
        cashDueLbp: calculateCashDueLbp(job),
        completedAt,
        destinationChangeCount: job.destinationChangeCount,
        droppedOffAt: job.droppedOffAt,
      };
      state.fareCorrection = null;
    },
    completionSettled(state, { payload: jobId }) {
      if (state.pendingCompletion?.id === jobId) state.pendingCompletion = null;
    },
    fareCorrected(state, { payload: { finalFareLbp, shownFareLbp, lbpPerUsd } }) {
      state.fareCorrection = { finalFareLbp, shownFareLbp, lbpPerUsd };
    },
    fareCorrectionSeen(state) {
      state.fareCorrection = null;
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
    returnNoticeClosed(state) {
      state.undeliveredOrder = null;
    },
    remindersSent(state) {
      state.unsentReminders = null;
    },
  },
  extraReducers: (builder) =>
    // The offer hides the cancelledJob notice. If the notice reappeared after a decline, it would
    // seem to be about that offer.
    builder.addCase(offerClosed, (state, { payload: offer }) => {
      if (offer.state === OfferState.DECLINED) state.cancelledJob = null;
    }),
  selectors: {
    selectDriverProfile: (driver) => driver.profile,
    selectIsOtherSessionDriving: ({ profile, sessionId }) =>
      Boolean(sessionId && profile?.drivingSessionId) && profile.drivingSessionId !== sessionId,
    selectArrivedJobId: (driver) => driver.arrivedJobId,
    selectSentDropoffRideId: (driver) => driver.sentDropoffRideId,
    selectPendingCompletion: (driver) => driver.pendingCompletion,
    selectFareCorrection: (driver) => driver.fareCorrection,
    selectCancelledJob: (driver) => driver.cancelledJob,
    selectUndeliveredOrder: (driver) => driver.undeliveredOrder,
    selectUnsentReminders: (driver) => driver.unsentReminders,
  },
});

export const {
  profileReceived,
  sessionIdReceived,
  jobStarted,
  destinationReached,
  dropoffSent,
  tripResumed,
  completionStored,
  completionSettled,
  fareCorrected,
  fareCorrectionSeen,
  jobCancelled,
  cancellationSeen,
  deliveryFailed,
  returnNoticeClosed,
  remindersSent,
} = driverSlice.actions;
export const {
  selectDriverProfile,
  selectIsOtherSessionDriving,
  selectArrivedJobId,
  selectSentDropoffRideId,
  selectPendingCompletion,
  selectFareCorrection,
  selectCancelledJob,
  selectUndeliveredOrder,
  selectUnsentReminders,
} = driverSlice.selectors;

export function refetchDriverState() {
  return refetchQuery(api.endpoints.getDriverState);
}
