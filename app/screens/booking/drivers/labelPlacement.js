// Sizes in points. A label's width is an upper estimate, because a native marker is not measured.
const VEHICLE_SIZE = { width: 48, height: 34 };
const PICKUP_BOX = { x: 0, y: 0, width: 20, height: 20 };
const CREDIT_HEIGHT = 14;
const LABEL_HEIGHT = 26;
const LABEL_PADDING = 20;
const CHARACTER_WIDTH = 9;
const LABEL_GAP = 5;
const EDGE_MARGIN = 4;
// Unit vectors as [east, north], in order of preference.
const SIDE_DIRECTIONS = { above: [0, 1], below: [0, -1], right: [1, 0], left: [-1, 0] };

function areBoxesOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function buildLabelBox({ x, y }, label, side) {
  const width = LABEL_PADDING + CHARACTER_WIDTH * label.length;
  const [east, north] = SIDE_DIRECTIONS[side];
  return {
    x: x + east * ((VEHICLE_SIZE.width + width) / 2 + LABEL_GAP),
    y: y + north * ((VEHICLE_SIZE.height + LABEL_HEIGHT) / 2 + LABEL_GAP),
    width,
    height: LABEL_HEIGHT,
  };
}

/**
 * Returns a `labelSide` for each `{ lat, lng, label }` of `vehicles`, so that no label covers
 * another, a vehicle, `pickup`, or the credit or a side edge of a map that is centred on `pickup`.
 * Earlier vehicles have priority, and one with no side free gets undefined.
 */
export function chooseLabelSides(vehicles, pickup, { degreesPerPoint, frame }) {
  const latitudePerPoint = degreesPerPoint * Math.cos((pickup.lat * Math.PI) / 180);
  const vehicleBoxes = vehicles.map(({ lat, lng }) => ({
    x: (lng - pickup.lng) / degreesPerPoint,
    y: (lat - pickup.lat) / latitudePerPoint,
    ...VEHICLE_SIZE,
  }));
  const creditBox = {
    x: 0,
    y: (CREDIT_HEIGHT - frame.height) / 2,
    width: Infinity,
    height: CREDIT_HEIGHT,
  };
  const occupiedBoxes = [PICKUP_BOX, creditBox, ...vehicleBoxes];

  return vehicles.map(({ label }, index) => {
    for (const side of Object.keys(SIDE_DIRECTIONS)) {
      const labelBox = buildLabelBox(vehicleBoxes[index], label, side);
      const isInFrame = Math.abs(labelBox.x) + labelBox.width / 2 + EDGE_MARGIN <= frame.width / 2;
      if (isInFrame && !occupiedBoxes.some((box) => areBoxesOverlapping(box, labelBox))) {
        occupiedBoxes.push(labelBox);
        return side;
      }
    }
    return undefined;
  });
}
