import { createSelector } from "@reduxjs/toolkit";
import { JobType, Role } from "../../api/generated/enums";
import { selectAssignedJob } from "../driver/selectors";
import { selectActiveRide } from "../rides/ridesSlice";

/** Reduces the snapshot of a ride or an order to the fields of a TicketJob that identify it. */
export function buildTicketJob(type, { id, destinationName, number, createdAt }) {
  return type === JobType.RIDE
    ? { type, id, destinationName, createdAt }
    : { type, id, orderNumber: number, createdAt };
}

/** Returns the request field that refers to `job`, which may be null. */
export function buildJobReference(job) {
  return job ? { [job.type === JobType.RIDE ? "rideId" : "deliveryId"]: job.id } : {};
}

/** The accepted job that the user drives or rides, as a TicketJob, or null. */
export const selectActiveTicketJob = createSelector(
  [selectAssignedJob, (state) => selectActiveRide(state, Role.RIDER)],
  (drivenJob, ride) => {
    if (drivenJob) return buildTicketJob(drivenJob.type, drivenJob);
    return ride?.acceptedAt ? buildTicketJob(JobType.RIDE, ride) : null;
  },
);
