import { calculateRegion } from "./geometry";

test("a region is centred between its extreme coordinates", () => {
  const region = calculateRegion([
    { lat: 33, lng: 35 },
    { lat: 33.1, lng: 35.1 },
    { lat: 34, lng: 36 },
  ]);

  expect(region).toMatchObject({ latitude: 33.5, longitude: 35.5 });
});
