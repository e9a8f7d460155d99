import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api/generated/endpoints";
import { selectIsSocketConnected } from "../core/connectionSlice";
import { homeRouteSelected, selectIsSignedIn, sessionStarted } from "../core/sessionSlice";
import { selectCourierDelivery } from "../deliveries/selectors";
import { selectRide } from "../rides/ridesSlice";
import { deliveryFailed, jobCancelled, jobStarted, refetchDriverState } from "./driverSlice";
import { selectAssignedJob, selectIsDropoffUnconfirmed, selectIsOnDuty } from "./selectors";

const JOB_POLLING_INTERVAL_MS = 15_000;
const CANCELLABLE_STATES = ["accepted", "arriving", "assigned"];
const STALE_STATE_STATUSES = [404, 409];

const jobCommandRejected = isAnyOf(
  ...[
    "acceptRideOffer",
    "arriveAtPickup",
    "submitRidePin",
    "dropOffRider",
    "completeRide",
    "acceptDelivery",
    "pickUpDelivery",
    "completeDelivery",
    "failDelivery",
  ].map((name) => api.endpoints[name].matchRejected),
);

function selectIsAwaitingEvent(state) {
  const canBeCancelled = CANCELLABLE_STATES.includes(selectAssignedJob(state)?.state);
  return canBeCancelled || selectIsDropoffUnconfirmed(state);
}

function handleJobEnd({ type, id }, { dispatch, getState }) {
  const job = (type === "ride" ? selectRide : selectCourierDelivery)(getState(), id);
  if (job?.state !== "cancelled") dispatch(api.util.invalidateTags(["earnings"]));
  else if (job.pickedUpAt) dispatch(deliveryFailed({ ...job, type }));
  else if (job.cancelledBy !== "driver") dispatch(jobCancelled({ ...job, type }));
}

export function registerJobListeners(startListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectAssignedJob(state)?.id !== selectAssignedJob(previousState)?.id,
    effect: (_action, listenerApi) => {
      const { dispatch, getState, getOriginalState } = listenerApi;
      const previousJob = selectAssignedJob(getOriginalState());
      if (!selectIsSignedIn(getState())) return;
      if (previousJob) handleJobEnd(previousJob, listenerApi);
      if (selectAssignedJob(getState())) dispatch(jobStarted());
    },
  });

  // A restarted app opens on the driver's work, whichever home was chosen last.
  startListening({
    predicate: (action, state) => sessionStarted.match(action) && selectIsOnDuty(state),
    effect: (_action, { dispatch }) => dispatch(homeRouteSelected("DriverHome")),
  });

  startListening({
    predicate: (action) =>
      jobCommandRejected(action) && STALE_STATE_STATUSES.includes(action.payload?.status),
    effect: (_action, { dispatch }) => dispatch(refetchDriverState()),
  });

  // Without a socket, nothing else would report a cancellation or a missed final fare.
  let lastPollAtMs = 0;
  startListening({
    predicate: (action, state) =>
      api.endpoints.uploadDriverLocations.matchFulfilled(action) &&
      !selectIsSocketConnected(state) &&
      selectIsAwaitingEvent(state),
    effect: (_action, { dispatch }) => {
      if (Math.abs(Date.now() - lastPollAtMs) < JOB_POLLING_INTERVAL_MS) return;
      lastPollAtMs = Date.now();
      dispatch(refetchDriverState());
    },
  });
}
