import { calculateCamera } from "./camera";

const EQUATOR = { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 };
const TILE_SIZE = { width: 256, height: 256 };
const ZOOM_10_TILE_DEGREES = 360 / 2 ** 10;

test.each([
  ["its width", { longitudeDelta: ZOOM_10_TILE_DEGREES }, {}, 10],
  [
    "the height between the insets",
    { latitudeDelta: ZOOM_10_TILE_DEGREES },
    { frameHeight: 128 },
    9,
  ],
  ["Mercator's stretching", { latitude: 60, latitudeDelta: ZOOM_10_TILE_DEGREES }, {}, 9],
])("a region's zoom allows for %s", (_case, region, size, expectedZoom) => {
  const camera = calculateCamera({ ...EQUATOR, ...region }, { ...TILE_SIZE, ...size });

  expect(camera.zoom).toBeCloseTo(expectedZoom);
});

test("a region of 1,113 m is seen from an altitude of 2,077 m", () => {
  const camera = calculateCamera({ ...EQUATOR, latitudeDelta: 0.01 }, TILE_SIZE);

  expect(camera.altitude).toBeCloseTo(2077, 0);
});
