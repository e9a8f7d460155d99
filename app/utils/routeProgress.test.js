import { calculateRemainingFraction, trimRoute } from "./routeProgress";

const ROUTE = [33.8, 33.81, 33.84].map((lat) => ({ lat, lng: 35.5 }));

test.each([
  ["at the start", { lat: 33.8, lng: 35.5 }, 1],
  ["between two distant points", { lat: 33.82, lng: 35.5 }, 0.5],
  ["beside the route", { lat: 33.83, lng: 35.5003 }, 0.25],
  ["at the end", { lat: 33.84, lng: 35.5 }, 0],
  ["far from the route", { lat: 34.4, lng: 35.8 }, 1],
])("the remaining fraction %s", (_name, position, expectedFraction) => {
  expect(calculateRemainingFraction(ROUTE, position)).toBeCloseTo(expectedFraction);
});

test("nothing remains of a route without length", () => {
  expect(calculateRemainingFraction([ROUTE[0], ROUTE[0]], ROUTE[0])).toBe(0);
});

test.each([
  ["before the start", { lat: 33.799, lng: 35.5 }, [33.8, 33.81, 33.84]],
  ["on the first segment", { lat: 33.805, lng: 35.5 }, [33.805, 33.81, 33.84]],
  ["beside the last segment", { lat: 33.83, lng: 35.5003 }, [33.83, 33.84]],
  ["past the end", { lat: 33.841, lng: 35.5 }, [33.84, 33.84]],
])(
  "a route trimmed at a position %s starts at its nearest point",
  (_name, position, expectedLats) => {
    expect(trimRoute(ROUTE, position)).toEqual(
      expectedLats.map((lat) => ({ lat: expect.closeTo(lat, 5), lng: 35.5 })),
    );
  },
);

test("a route is not trimmed at a position far from it", () => {
  expect(trimRoute(ROUTE, { lat: 33.83, lng: 35.51 })).toBe(ROUTE);
});

test("a route is not trimmed without a position", () => {
  expect(trimRoute(ROUTE, null)).toBe(ROUTE);
});
