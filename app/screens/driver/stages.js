import { createSelector } from "@reduxjs/toolkit";
import {
  selectArrivedJobId,
  selectCancelledJob,
  selectUndeliveredOrder,
} from "../../store/driver/driverSlice";
import { selectOffer } from "../../store/driver/offersSlice";
import { selectCurrentJob } from "../../store/driver/selectors";
import { getJobEndpoints } from "../../utils/jobs";

const PIN_KINDS = {
  ride: { pickup: "pickup", destination: "destination" },
  delivery: { pickup: "store", destination: "customer" },
};

function getJobStageName(job, hasArrived) {
  return {
    accepted: "toPickup",
    arriving: "pinEntry",
    in_progress: hasArrived || job.finalFareLbp ? "ridePayment" : "toDestination",
    assigned: "toStore",
    picked_up: hasArrived ? "deliveryPayment" : "toCustomer",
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

/** Returns the map's `pins`, the current leg's `route` and the next leg's `upcomingRoute`. */
export function buildMapFeatures({ name, offer, job }) {
  if (name === "idle" || name === "cancelled") return { pins: [] };
  const { type, route, approach } = offer ?? job;
  const { pickup, destination } = offer ?? getJobEndpoints(job);
  const pickupPin = { kind: PIN_KINDS[type].pickup, coordinate: pickup };
  const destinationPin = { kind: PIN_KINDS[type].destination, coordinate: destination };

  switch (name) {
    case "offer":
    case "toPickup":
    case "toStore":
      return { pins: [pickupPin], route: approach?.route, upcomingRoute: route };
    case "toDestination":
    case "toCustomer":
      return { pins: [destinationPin], route };
    case "pinEntry":
    case "orderReturn":
      return { pins: [pickupPin], upcomingRoute: route };
    default:
      return { pins: [destinationPin] };
  }
}
