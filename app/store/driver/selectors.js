import { createSelector } from "@reduxjs/toolkit";
import { DeliveryState, DriverStatus, JobType, RideState, Role } from "../../api/generated/enums";
import { getLocationProblem } from "../../utils/locationPermission";
import { selectLocationPermission } from "../core/locationSlice";
import { selectHasRole } from "../core/sessionSlice";
import { selectCurrentDelivery } from "../deliveries/selectors";
import { selectActiveRide } from "../rides/ridesSlice";
import {
  selectDriverProfile,
  selectPendingCompletion,
  selectSentDropoffRideId,
} from "./driverSlice";

/**
 * The job that the server last reported as the driver's.
 *
 * @type {(state: object) => import("../../utils/jobs").Job | null}
 */
export const selectAssignedJob = createSelector(
  [(state) => selectActiveRide(state, Role.DRIVER), selectCurrentDelivery],
  (ride, delivery) => {
    if (ride) return { ...ride, type: JobType.RIDE };
    return delivery && { ...delivery, type: JobType.DELIVERY };
  },
);

/** The assigned job, unless the driver has completed it on the phone. */
export function selectCurrentJob(state) {
  const job = selectAssignedJob(state);
  return job?.id === selectPendingCompletion(state)?.id ? null : job;
}

/** The ID of the ride whose fare still depends on the driver's fixes, or null. */
function selectMeteredRideId(state) {
  const job = selectCurrentJob(state);
  return job?.state === RideState.IN_PROGRESS && job.finalFareLbp === null ? job.id : null;
}

/** The ID of the job whose trace the server stores, or null. */
export function selectTracedJobId(state) {
  const job = selectCurrentJob(state);
  return job?.state === DeliveryState.PICKED_UP ? job.id : selectMeteredRideId(state);
}

/** Tells whether the server may have fixed a final fare that this phone has not received. */
export function selectIsDropoffUnconfirmed(state) {
  const rideId = selectMeteredRideId(state);
  return rideId !== null && rideId === selectSentDropoffRideId(state);
}

export function selectHasRiderLeft(state) {
  return Boolean(selectCurrentJob(state)?.riderLeftAt);
}

/** Tells whether the driver is online or on a job. */
export function selectIsOnDuty(state) {
  const status = selectDriverProfile(state)?.status ?? DriverStatus.OFFLINE;
  return (
    selectHasRole(state, Role.DRIVER) &&
    (status !== DriverStatus.OFFLINE || selectAssignedJob(state) !== null)
  );
}

export function selectLocationProblem(state) {
  const permission = selectLocationPermission(state);
  return permission ? getLocationProblem(permission) : "undetermined";
}
