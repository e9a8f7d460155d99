import {
  DeliveryCancelReason,
  DeliveryState,
  JobType,
  RideCancelReason,
  RideState,
  Role,
} from "../api/generated/enums";
import { i18n } from "../locales/i18n";
import { calculateDeliveryTotalLbp, getDropCoordinate } from "./deliveries";
import { getGoodsAmount } from "./money";
import { getRideEndpoints } from "./rides";

/**
 * @typedef {import("../api/generated/types").DriverRide & { type: "ride" }} RideJob
 * @typedef {import("../api/generated/types").CourierDelivery & { type: "delivery" }} DeliveryJob
 * @typedef {RideJob | DeliveryJob} Job A driver's snapshot of a ride or a delivery.
 */

const DELIVERY_CANCELLATION_KEYS = {
  [DeliveryCancelReason.STORE_CANCELLED]: "byStore",
  [DeliveryCancelReason.DECLINED]: "byCustomer",
};

const JOB_DEFINITIONS = {
  [JobType.RIDE]: {
    idField: "rideId",
    commands: {
      accept: "acceptRideOffer",
      decline: "declineRideOffer",
      cancel: "cancelBookedRide",
      complete: "completeRide",
    },
    cancellableStates: [RideState.ACCEPTED, RideState.ARRIVING],
    cancelledState: RideState.CANCELLED,
    getEndpoints: getRideEndpoints,
    getPresentation: () => ({
      tone: "brand",
      pickup: { label: i18n.t("pickup"), pinKind: "pickup" },
      destination: { label: i18n.t("destination"), pinKind: "destination" },
    }),
    calculateCashDueLbp: (ride) => ride.finalFareLbp ?? ride.estFareLbp,
    describeCancellation({ cancelReason, cancelledBy }) {
      if (cancelReason === RideCancelReason.DRIVER_SILENT) {
        return i18n.t("driver:cancellation.whileOffline");
      }
      return i18n.t(`driver:cancellation.${cancelledBy === Role.RIDER ? "byRider" : "bySupport"}`);
    },
  },
  [JobType.DELIVERY]: {
    idField: "deliveryId",
    commands: {
      accept: "acceptDelivery",
      decline: "declineDelivery",
      cancel: "declineDelivery",
      complete: "completeDelivery",
    },
    cancellableStates: [DeliveryState.ASSIGNED],
    cancelledState: DeliveryState.CANCELLED,
    getEndpoints: (delivery) => ({
      pickup: delivery.store,
      destination: getDropCoordinate(delivery),
    }),
    getPresentation: () => ({
      tone: "accent",
      pickup: { label: i18n.t("courier:store"), pinKind: "store" },
      destination: { label: i18n.t("courier:customer"), pinKind: "customer" },
    }),
    calculateCashDueLbp: calculateDeliveryTotalLbp,
    describeCancellation({ cancelReason, number }) {
      if (!cancelReason) return i18n.t("courier:cancellation.reassigned", { number });
      const key = DELIVERY_CANCELLATION_KEYS[cancelReason] ?? "bySupport";
      return i18n.t(`courier:cancellation.${key}`, { number });
    },
  },
};

function getJobDefinition({ type }) {
  if (!(type in JOB_DEFINITIONS)) throw new TypeError(`Unknown job type: ${type}`);
  return JOB_DEFINITIONS[type];
}

/**
 * Returns the `{ type, id }` of the job that `offer` is for.
 *
 * @param {import("../api/generated/types").JobRequest} offer
 */
export function getOfferedJob(offer) {
  return { type: offer.type, id: offer[getJobDefinition(offer).idField] };
}

/**
 * Returns the `endpointName` and `args` of the mutation that applies `commandName` to `job`.
 *
 * @param {Pick<Job, "type" | "id">} job
 * @param {"accept" | "decline" | "cancel" | "complete"} commandName
 */
export function getJobCommand(job, commandName) {
  const { commands, idField } = getJobDefinition(job);
  return { endpointName: commands[commandName], args: { [idField]: job.id } };
}

/**
 * Returns the badge `tone`, the labels and the map pin kinds of a job's or an offer's `type`.
 *
 * @param {Pick<Job, "type">} job
 */
export function getJobPresentation(job) {
  return getJobDefinition(job).getPresentation();
}

/** @param {Job} job */
export function isJobCancellable(job) {
  return getJobDefinition(job).cancellableStates.includes(job.state);
}

/** @param {Job} job */
export function isJobCancelled(job) {
  return job.state === getJobDefinition(job).cancelledState;
}

/** @param {Job} job */
export function getJobEndpoints(job) {
  return getJobDefinition(job).getEndpoints(job);
}

/** @param {Job} job */
export function calculateCashDueLbp(job) {
  return getJobDefinition(job).calculateCashDueLbp(job);
}

/** @param {Job} job */
export function describeCancellation(job) {
  return getJobDefinition(job).describeCancellation(job);
}

/**
 * Returns calculateCashDueLbp with any goods in dollars.
 *
 * @param {Job} job
 */
export function calculateCashDue(job) {
  return { ...getGoodsAmount(job), amountLbp: calculateCashDueLbp(job) };
}
