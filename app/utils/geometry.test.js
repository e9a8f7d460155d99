import { calculateRegion } from "./geometry";

const FRAME = { width: 360, height: 400 };

test("a region is centred between its extreme coordinates", () => {
  const region = calculateRegion(
    [
      { lat: 33, lng: 35 },
      { lat: 33.1, lng: 35.1 },
      { lat: 34, lng: 36 },
    ],
    FRAME,
  );

  expect(region).toMatchObject({ latitude: 33.5, longitude: 35.5 });
});

test.each([
  [400, 40],
  [130, 40],
  [100, 28],
  [64, 24],
])("a frame of %i points has a vertical margin of %i", (height, expectedMargin) => {
  const coordinates = [33, 34].map((lat) => ({ lat, lng: 35 }));

  const { latitudeDelta } = calculateRegion(coordinates, { ...FRAME, height });

  expect((height - height / latitudeDelta) / 2).toBeCloseTo(expectedMargin);
});
