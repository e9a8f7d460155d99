import { formatDistanceFrom } from "./places";

test("formatDistanceFrom measures Beirut to Tripoli in a straight line", () => {
  const beirut = { lat: 33.8938, lng: 35.5018 };
  const tripoli = { lat: 34.4367, lng: 35.8497 };

  expect(formatDistanceFrom(beirut, tripoli)).toBe("68\u00a0km");
});
