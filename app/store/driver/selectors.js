import { createSelector } from "@reduxjs/toolkit";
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

/** The ride or delivery that the server last reported as the driver's, with its `type`. */
export const selectAssignedJob = createSelector(
  [(state) => selectActiveRide(state, "driver"), selectCurrentDelivery],
  (ride, delivery) => {
    if (ride) return { ...ride, type: "ride" };
    return delivery && { ...delivery, type: "delivery" };
  },
);

/** The assigned job, unless the driver has completed it on the phone. */
export function selectCurrentJob(state) {
  const job = selectAssignedJob(state);
  return job?.id === selectPendingCompletion(state)?.id ? null : job;
}

/** The ID of the ride whose fare still depends on the driver's fixes, or null. */
export function selectMeteredRideId(state) {
  const job = selectCurrentJob(state);
  return job?.state === "in_progress" && job.finalFareLbp === null ? job.id : null;
}

/** Tells whether the server may have fixed a final fare that this phone has not received. */
export function selectIsDropoffUnconfirmed(state) {
  const rideId = selectMeteredRideId(state);
  return rideId !== null && rideId === selectSentDropoffRideId(state);
}

/** Tells whether the driver is online or on a job. */
export function selectIsOnDuty(state) {
  const status = selectDriverProfile(state)?.status ?? "offline";
  return (
    selectHasRole(state, "driver") && (status !== "offline" || selectAssignedJob(state) !== null)
  );
}

export function selectLocationProblem(state) {
  const permission = selectLocationPermission(state);
  return permission ? getLocationProblem(permission) : "undetermined";
}
