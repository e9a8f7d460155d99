import { buildRiderRide } from "../../../../dev/testing/rideFactories";
import { formatDistanceFrom, listRecentDestinations } from "./places";

test("listRecentDestinations keeps the latest of several rides to one place", () => {
  const rides = [
    buildRiderRide("completed", { dropLat: 33.8, createdAt: "2026-03-03T10:00:00Z" }),
    buildRiderRide("completed", { dropLat: 33.9, createdAt: "2026-03-02T10:00:00Z" }),
    buildRiderRide("completed", { dropLat: 33.8002, createdAt: "2026-03-01T10:00:00Z" }),
  ];

  expect(listRecentDestinations(rides)).toMatchObject([
    { lat: 33.8, visitedAt: "2026-03-03T10:00:00Z" },
    { lat: 33.9 },
  ]);
});

test("formatDistanceFrom measures Beirut to Tripoli in a straight line", () => {
  const beirut = { lat: 33.8938, lng: 35.5018 };
  const tripoli = { lat: 34.4367, lng: 35.8497 };

  expect(formatDistanceFrom(beirut, tripoli)).toBe("68 km");
});
