import { buildRiderRide } from "../../../../dev/testing/rideFactories";
import { getFareRule, listFareLines } from "./fareLines";

const METERED_FARE = buildRiderRide("completed").fareBreakdown;
const MINIMUM_FARE = {
  ...METERED_FARE,
  distanceLbp: 28_000,
  totalLbp: 100_000,
  isMinimumApplied: true,
};
const CAPPED_FARE = {
  ...METERED_FARE,
  distanceLbp: 328_000,
  totalLbp: 286_000,
  isCapApplied: true,
};

test.each([
  ["rounding", METERED_FARE, 2000],
  ["minimum", MINIMUM_FARE, 22_000],
  ["cap", CAPPED_FARE, -92_000],
])("the %s line brings the sum to the total", (key, breakdown, amountLbp) => {
  expect(listFareLines(breakdown).slice(2)).toEqual([{ key, amountLbp }]);
});

test("a fare that needs no rounding has no rounding line", () => {
  const lines = listFareLines({ ...METERED_FARE, distanceLbp: 170_000, roundingLbp: 0 });

  expect(lines.map(({ key }) => key)).toEqual(["base", "distance"]);
});

test.each([
  ["gps", "gps", METERED_FARE],
  ["minimum", "gps", MINIMUM_FARE],
  ["cap", "gps", CAPPED_FARE],
  ["estimate", "estimate", METERED_FARE],
])("the %s rule is reported when it set the fare", (rule, distanceSource, fareBreakdown) => {
  expect(getFareRule({ distanceSource, fareBreakdown })).toBe(rule);
});
