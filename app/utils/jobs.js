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
import { formatKilometers, getLocalizedText } from "./format";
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
      complete: "completeRide",
    },
    cancellableStates: [RideState.ACCEPTED, RideState.ARRIVING],
    cancelledState: RideState.CANCELLED,
    getEndpoints: getRideEndpoints,
    getPresentation: () => ({
      tone: "brand",
      icon: "navigate",
      pickup: { label: i18n.t("pickup"), pinKind: "pickup" },
      destination: { label: i18n.t("destination"), pinKind: "destination" },
    }),
    calculateCashDueLbp: (ride) => ride.finalFareLbp ?? ride.estFareLbp,
    describePaidJob: ({ destinationArea, distanceKm }) => ({
      title: getLocalizedText(destinationArea),
      detail: formatKilometers(distanceKm),
    }),
    describeTicketJob: ({ destinationName }) =>
      i18n.t("help:rideTo", { destination: getLocalizedText(destinationName) }),
    pickTicketFields: ({ destinationName }) => ({ destinationName }),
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
      icon: "cube",
      pickup: { label: i18n.t("courier:store"), pinKind: "store" },
      destination: { label: i18n.t("courier:customer"), pinKind: "customer" },
    }),
    calculateCashDueLbp: calculateDeliveryTotalLbp,
    describePaidJob: ({ storeName, orderNumber }) => ({
      title: storeName,
      detail: i18n.t("courier:order", { number: orderNumber }),
    }),
    describeTicketJob: ({ orderNumber }) => i18n.t("help:order", { number: orderNumber }),
    pickTicketFields: ({ number }) => ({ orderNumber: number }),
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
 * @param {"accept" | "decline" | "complete"} commandName
 */
export function getJobCommand(job, commandName) {
  const endpointName = getJobDefinition(job).commands[commandName];
  return { endpointName, args: buildJobReference(job) };
}

/**
 * Returns the `tone`, the `icon`, the labels and the map pin kinds of a job's or an offer's `type`.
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
 * Returns the `title` and `detail` of a row in the driver's earnings.
 *
 * @param {import("../api/generated/types").PaidJob} job
 */
export function describePaidJob(job) {
  return getJobDefinition(job).describePaidJob(job);
}

/** @param {import("../api/generated/types").TicketJob} job */
export function describeTicketJob(job) {
  return getJobDefinition(job).describeTicketJob(job);
}

/** Reduces the `snapshot` of a ride or an order to the fields of a TicketJob that identify it. */
export function buildTicketJob(type, snapshot) {
  const { id, createdAt } = snapshot;
  return { type, id, createdAt, ...getJobDefinition({ type }).pickTicketFields(snapshot) };
}

/** Returns the request field that refers to `job`, which may be null. */
export function buildJobReference(job) {
  return job ? { [getJobDefinition(job).idField]: job.id } : {};
}

/**
 * Returns calculateCashDueLbp with any goods in dollars.
 *
 * @param {Job} job
 */
export function calculateCashDue(job) {
  return { ...getGoodsAmount(job), amountLbp: calculateCashDueLbp(job) };
}

/**
 * Tells whether `job` is a ride whose final fare this phone has not received.
 *
 * @param {Job} job
 */
export function isCashDueEstimated(job) {
  return job.finalFareLbp === null;
}
