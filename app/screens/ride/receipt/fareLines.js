import { DistanceSource } from "../../../api/generated/enums";

/** Returns the `{ key, amountLbp }` lines that add up to the breakdown's total. */
export function listFareLines(breakdown) {
  const { baseLbp, distanceLbp, roundingLbp, totalLbp } = breakdown;
  const lines = [
    { key: "base", amountLbp: baseLbp },
    { key: "distance", amountLbp: distanceLbp },
  ];
  const remainderLbp = totalLbp - baseLbp - distanceLbp;
  // The cap and the minimum replace the rounded total, so their line includes `roundingLbp`.
  if (breakdown.isCapApplied) return [...lines, { key: "cap", amountLbp: remainderLbp }];
  if (breakdown.isMinimumApplied) return [...lines, { key: "minimum", amountLbp: remainderLbp }];
  return roundingLbp > 0 ? [...lines, { key: "rounding", amountLbp: roundingLbp }] : lines;
}

/** Returns the rule that set the final fare, as a key of `ride:fare.rules`, or else `gps`. */
export function getFareRule(ride) {
  const { distanceSource, fareBreakdown, riderLeftAt, droppedOffAt } = ride;
  if (riderLeftAt && riderLeftAt === droppedOffAt) return "left";
  if (ride.destinationChangeCount > ride.acknowledgedChangeCount) return "earlierEstimate";
  if (distanceSource === DistanceSource.ESTIMATE) return "estimate";
  if (fareBreakdown.isCapApplied) return "cap";
  return fareBreakdown.isMinimumApplied ? "minimum" : "gps";
}
