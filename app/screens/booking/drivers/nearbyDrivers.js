const FRAMED_DRIVER_COUNT = 3;
// About 150 m.
const FRAME_STEP_DEGREES = 0.0015;

function calculateExtent(offsets) {
  const maxOffset = Math.max(0, ...offsets.map(Math.abs));
  return Math.ceil(maxOffset / FRAME_STEP_DEGREES) * FRAME_STEP_DEGREES;
}

/**
 * Returns bounds that are centred on `center` and contain the first few `drivers`. They grow in
 * steps, so that the camera does not follow every move of a driver.
 */
export function calculateDriverBounds(center, drivers = []) {
  const framedDrivers = drivers.slice(0, FRAMED_DRIVER_COUNT);
  const latExtent = calculateExtent(framedDrivers.map(({ lat }) => lat - center.lat));
  const lngExtent = calculateExtent(framedDrivers.map(({ lng }) => lng - center.lng));
  return [-1, 1].map((sign) => ({
    lat: center.lat + sign * latExtent,
    lng: center.lng + sign * lngExtent,
  }));
}

export function moveDriverLast(drivers, driverId) {
  return [
    ...drivers.filter(({ id }) => id !== driverId),
    ...drivers.filter(({ id }) => id === driverId),
  ];
}

/**
 * Applies a refreshed list of `drivers` to the displayed `{ driver, isAvailable }` rows, so that no
 * row moves. A driver who has left keeps a disabled row. A new driver takes a row that was already
 * disabled, or else a new one at the end.
 */
export function mergeDriverRows(rows, drivers) {
  const newDrivers = drivers.filter(({ id }) => !rows.some((row) => row.driver.id === id));
  const updatedRows = rows.map((row) => {
    const listedDriver = drivers.find(({ id }) => id === row.driver.id);
    if (listedDriver) return { driver: listedDriver, isAvailable: true };
    const isReusable = !row.isAvailable && newDrivers.length > 0;
    if (isReusable) return { driver: newDrivers.shift(), isAvailable: true };
    return { ...row, isAvailable: false };
  });
  return [...updatedRows, ...newDrivers.map((driver) => ({ driver, isAvailable: true }))];
}
