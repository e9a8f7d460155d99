import { buildReservation } from "../../../dev/testing/rewardFactories";
import { selectHandoversOfDay } from "./counterSlice";

test.each([
  ["2027-01-09T21:59:00Z", 1],
  ["2027-01-09T22:00:00Z", 0],
])("a handover is listed until midnight in Beirut (%s)", (now, expectedCount) => {
  const reservation = buildReservation({ state: "collected", collectedAt: "2027-01-09T08:00:00Z" });
  const state = { counter: { handovers: [{ reservation }] } };

  expect(selectHandoversOfDay(state, now)).toHaveLength(expectedCount);
});
