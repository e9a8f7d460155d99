import { createSelector } from "@reduxjs/toolkit";
import { DeliveryState, RideState } from "../../api/generated/enums";
import {
  selectArrivedJobId,
  selectCancelledJob,
  selectUndeliveredOrder,
} from "../../store/driver/driverSlice";
import { selectOffer } from "../../store/driver/offersSlice";
import { selectCurrentJob } from "../../store/driver/selectors";

function getJobStageName(job, hasArrived) {
  return {
    [RideState.ACCEPTED]: "toPickup",
    [RideState.ARRIVING]: "pinEntry",
    [RideState.IN_PROGRESS]: hasArrived || job.finalFareLbp ? "ridePayment" : "toDestination",
    [DeliveryState.ASSIGNED]: "toStore",
    [DeliveryState.PICKED_UP]: hasArrived ? "deliveryPayment" : "toCustomer",
  }[job.state];
}

/** Returns what the driver's screen shows: the stage's `name`, and its `offer` or `job`. */
export const selectStage = createSelector(
  [selectOffer, selectCurrentJob, selectArrivedJobId, selectCancelledJob, selectUndeliveredOrder],
  (offer, job, arrivedJobId, cancelledJob, undeliveredOrder) => {
    if (offer) return { name: "offer", offer };
    if (job) return { name: getJobStageName(job, job.id === arrivedJobId), job };
    if (cancelledJob) return { name: "cancelled", job: cancelledJob };
    if (undeliveredOrder) return { name: "orderReturn", job: undeliveredOrder };
    return { name: "idle" };
  },
);
