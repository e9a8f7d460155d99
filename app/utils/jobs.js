/** A job is a driver's ride or delivery snapshot, with a `type` of `ride` or `delivery`. */
import { i18n } from "../locales/i18n";
import { calculateDeliveryTotalLbp, getDropCoordinate } from "./deliveries";
import { getRideEndpoints } from "./rides";

export function getJobEndpoints(job) {
  if (job.type === "ride") return getRideEndpoints(job);
  return { pickup: job.store, destination: getDropCoordinate(job) };
}

export function calculateCashDueLbp(job) {
  if (job.type === "ride") return job.finalFareLbp ?? job.estFareLbp;
  return calculateDeliveryTotalLbp(job);
}

export function describeCancellation(job) {
  if (job.type === "ride") {
    return i18n.t(`driver:cancellation.${job.cancelledBy === "rider" ? "byRider" : "bySupport"}`);
  }
  const key = job.cancelReason === "store_cancelled" ? "byStore" : "bySupport";
  return i18n.t(`courier:cancellation.${key}`, { number: job.number });
}
