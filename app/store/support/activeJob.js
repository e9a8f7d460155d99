import { createSelector } from "@reduxjs/toolkit";
import { JobType, Role } from "../../api/generated/enums";
import { buildTicketJob } from "../../utils/jobs";
import { selectAssignedJob } from "../driver/selectors";
import { selectActiveRide } from "../rides/ridesSlice";

/** The accepted job that the user drives or rides, as a TicketJob, or null. */
export const selectActiveTicketJob = createSelector(
  [selectAssignedJob, (state) => selectActiveRide(state, Role.RIDER)],
  (drivenJob, ride) => {
    if (drivenJob) return buildTicketJob(drivenJob.type, drivenJob);
    return ride?.acceptedAt ? buildTicketJob(JobType.RIDE, ride) : null;
  },
);
