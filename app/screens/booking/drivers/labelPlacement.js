// Sizes in points. A label's width is an upper estimate, because a native marker is not measured.
const VEHICLE_SIZE = { width: 48, height: 34 };
const PICKUP_BOX = { x: 0, y: 0, width: 20, height: 20 };
const CREDIT_HEIGHT = 14;
const LABEL_HEIGHT = 26;
const LABEL_PADDING = 20;
const CHARACTER_WIDTH = 9;
const LABEL_OFFSETS = { above: 35, below: -35 };

function areBoxesOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function buildLabelBox({ x, y }, label, side) {
  const width = LABEL_PADDING + CHARACTER_WIDTH * label.length;
  return { x, y: y + LABEL_OFFSETS[side], width, height: LABEL_HEIGHT };
}

/**
 * Returns `above` or `below` for each `{ lat, lng, label }` of `vehicles`, so that no label covers
 * another, a vehicle, `pickup` or the credit of a map that is centred on `pickup`. Earlier vehicles
 * have priority, and one with neither side free gets undefined.
 */
export function chooseLabelSides(vehicles, pickup, { degreesPerPoint, frameHeight }) {
  const latitudePerPoint = degreesPerPoint * Math.cos((pickup.lat * Math.PI) / 180);
  const vehicleBoxes = vehicles.map(({ lat, lng }) => ({
    x: (lng - pickup.lng) / degreesPerPoint,
    y: (lat - pickup.lat) / latitudePerPoint,
    ...VEHICLE_SIZE,
  }));
  const creditBox = {
    x: 0,
    y: (CREDIT_HEIGHT - frameHeight) / 2,
    width: Infinity,
    height: CREDIT_HEIGHT,
  };
  const occupiedBoxes = [PICKUP_BOX, creditBox, ...vehicleBoxes];

  return vehicles.map(({ label }, index) => {
    for (const side of Object.keys(LABEL_OFFSETS)) {
      const labelBox = buildLabelBox(vehicleBoxes[index], label, side);
      if (!occupiedBoxes.some((box) => areBoxesOverlapping(box, labelBox))) {
        occupiedBoxes.push(labelBox);
        return side;
      }
    }
    return undefined;
  });
}
