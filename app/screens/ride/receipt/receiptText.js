import { i18n } from "../../../locales/i18n";
import { formatDateWithYear, formatTime } from "../../../utils/dates";
import {
  formatAddress,
  formatDollarEquivalent,
  formatDuration,
  formatFare,
  formatKilometers,
  formatNumber,
} from "../../../utils/format";
import { getDriverName } from "../../../utils/rideText";
import { isolateLeftToRight, joinDetails } from "../../../utils/text";
import { listFareLines } from "./fareLines";

/** Returns the `{ label, value }` texts of the ride's fare breakdown. */
export function describeFareLines({ distanceKm, fareBreakdown }) {
  const distance = formatKilometers(distanceKm);
  const rate = formatNumber(fareBreakdown.perKmLbp);
  return listFareLines(fareBreakdown).map(({ key, amountLbp }) => ({
    label: i18n.t(`ride:fare.lines.${key}`, { distance, rate }),
    value: isolateLeftToRight(formatNumber(amountLbp)),
  }));
}

/** Returns a completed ride's dollars, distance and duration, such as "≈ $2.80 · 4.9 km · 12 min". */
export function describeTrip({ finalFareLbp, lbpPerUsd, distanceKm, startedAt, droppedOffAt }) {
  const durationSeconds = (Date.parse(droppedOffAt) - Date.parse(startedAt)) / 1000;
  return joinDetails(
    formatDollarEquivalent(finalFareLbp, lbpPerUsd),
    formatKilometers(distanceKm),
    formatDuration(durationSeconds),
  );
}

/** Returns a completed ride's receipt as plain text, for the share sheet. */
export function buildReceiptText(ride) {
  return i18n.t("ride:receipt.shareMessage", {
    date: formatDateWithYear(ride.startedAt),
    startTime: formatTime(ride.startedAt),
    endTime: formatTime(ride.droppedOffAt),
    pickup: formatAddress(ride.pickupName, ride.pickupArea),
    destination: formatAddress(ride.destinationName, ride.destinationArea),
    fareLines: describeFareLines(ride)
      .map(({ label, value }) => `${label}: ${value}`)
      .join("\n"),
    amount: formatFare(ride.finalFareLbp, ride.lbpPerUsd),
    name: getDriverName(ride),
  });
}
