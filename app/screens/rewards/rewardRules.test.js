import { buildGift, buildReservation } from "../../../dev/testing/rewardFactories";
import { findNextGift, getReservationState } from "./rewardRules";

const GIFTS = [
  buildGift({ id: "cup", costPoints: 100 }),
  buildGift({ id: "bag", costPoints: 150, stock: 0 }),
  buildGift({ id: "umbrella", costPoints: 300 }),
];

test("the next gift is the cheapest that the balance does not cover", () => {
  expect(findNextGift(GIFTS, 99).id).toBe("cup");
});

test("the next gift is never out of stock", () => {
  expect(findNextGift(GIFTS, 100).id).toBe("umbrella");
});

test("there is no next gift when the balance covers all of them", () => {
  expect(findNextGift(GIFTS, 300)).toBeUndefined();
});

test.each([
  ["reserved", -1, "reserved"],
  ["reserved", 0, "expired"],
  ["collected", 0, "collected"],
])("a %s reservation %i ms from its deadline shows as %s", (state, offsetMs, expectedState) => {
  const reservation = buildReservation({ state });
  const nowMs = Date.parse(reservation.expiresAt) + offsetMs;

  expect(getReservationState(reservation, nowMs)).toBe(expectedState);
});
