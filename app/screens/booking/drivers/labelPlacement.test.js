import { chooseLabelSides } from "./labelPlacement";

const PICKUP = { lat: 0, lng: 0 };
const DEGREES_PER_POINT = 0.0001;

/** `x` and `y` are the points east and north of PICKUP. */
function buildVehicle(x, y) {
  return { lng: x * DEGREES_PER_POINT, lat: y * DEGREES_PER_POINT, label: "Karim" };
}

function chooseSides(...vehicles) {
  return chooseLabelSides(vehicles, PICKUP, {
    degreesPerPoint: DEGREES_PER_POINT,
    frame: { width: 500, height: 240 },
  });
}

test("distant vehicles have their labels above", () => {
  expect(chooseSides(buildVehicle(100, 0), buildVehicle(200, 0))).toEqual(["above", "above"]);
});

test("a label that would cover an earlier label goes below", () => {
  expect(chooseSides(buildVehicle(100, 0), buildVehicle(160, 0))).toEqual(["above", "below"]);
});

test("a label that would cover a later vehicle goes below", () => {
  expect(chooseSides(buildVehicle(100, 0), buildVehicle(100, 40))).toEqual(["below", "above"]);
});

test("a label that would cover the pickup goes below", () => {
  expect(chooseSides(buildVehicle(0, -35))).toEqual(["below"]);
});

test("the fifth vehicle at one position has no side", () => {
  const vehicles = Array(5).fill(buildVehicle(150, 0));

  expect(chooseSides(...vehicles)).toEqual(["above", "below", "right", "left", undefined]);
});

test("a label does not go below onto the map's credit", () => {
  const vehicle = buildVehicle(100, -80);

  expect(chooseSides(vehicle, vehicle)).toEqual(["above", "right"]);
});

test("a label that would cross the map's edge goes to the inner side", () => {
  expect(chooseSides(buildVehicle(220, 0))).toEqual(["left"]);
});
