import { buildReservation } from "../../../dev/testing/rewardFactories";
import {
  reservationReceived,
  reservationsSlice,
  selectActiveReservations,
} from "./reservationsSlice";

function applyEvents(...reservations) {
  const actions = reservations.map(reservationReceived);
  return { reservations: actions.reduce(reservationsSlice.reducer, undefined) };
}

test("a late event does not reactivate a collected reservation", () => {
  const state = applyEvents(
    buildReservation({ version: 2, state: "collected" }),
    buildReservation(),
  );

  expect(selectActiveReservations(state)).toEqual([]);
});

test("active reservations are ordered by expiry", () => {
  const later = buildReservation({ id: "later", expiresAt: "2099-01-20T10:00:00+00:00" });
  const earlier = buildReservation({ id: "earlier", expiresAt: "2099-01-19T10:00:00+00:00" });

  expect(selectActiveReservations(applyEvents(later, earlier))).toEqual([earlier, later]);
});
