import { buildRiderRide } from "../../../dev/testing/rideFactories";
import { listRecentPlaces } from "./recentPlaces";

const RIDE = buildRiderRide("completed", { createdAt: "2026-03-03T10:00:00Z" });

function listNames(places) {
  return places.map(({ names }) => names.en);
}

test("a ride's destination precedes its pickup", () => {
  expect(listNames(listRecentPlaces([RIDE]))).toEqual(["Sassine Square", "Hamra Street"]);
});

test("a place that several rides share is listed once, with the latest time", () => {
  const olderRide = { ...RIDE, dropLat: RIDE.dropLat + 0.0002, createdAt: "2026-03-01T10:00:00Z" };

  expect(listRecentPlaces([RIDE, olderRide])).toEqual(listRecentPlaces([RIDE]));
});

test("a rider 100 m from the last destination is offered only the way back", () => {
  const position = { lat: RIDE.dropLat + 0.0009, lng: RIDE.dropLng };

  expect(listNames(listRecentPlaces([RIDE], position))).toEqual(["Hamra Street"]);
});
