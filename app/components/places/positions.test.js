import { findPickupProblem, isGpsJitter } from "./positions";

const METERS_PER_DEGREE = 111_195;
const PERMISSION = { status: "granted", isPrecise: true, isServiceEnabled: true };

function buildPosition(northMeters, accuracyMeters) {
  return { lat: 33.9 + northMeters / METERS_PER_DEGREE, lng: 35.5, accuracyMeters };
}

describe("isGpsJitter", () => {
  test.each([
    ["ignores a drift of 30 m", buildPosition(0, 10), buildPosition(30, 10), true],
    ["accepts a move of 60 m", buildPosition(0, 10), buildPosition(60, 10), false],
    ["ignores a jump within the fix's error", buildPosition(0, 10), buildPosition(300, 500), true],
    ["accepts the first accurate fix", buildPosition(0, 500), buildPosition(5, 10), false],
    ["accepts the first fix", null, buildPosition(0, 10), false],
    ["accepts the loss of the position", buildPosition(0, 10), null, false],
  ])("%s", (_name, previous, next, expected) => {
    expect(isGpsJitter(previous, next)).toBe(expected);
  });
});

describe("findPickupProblem", () => {
  test.each([
    ["an accurate position", {}, null],
    ["no fix yet", { position: null }, null],
    ["no fix after the timeout", { position: null, isFixOverdue: true }, "inaccurate"],
    ["a denial", { permission: { ...PERMISSION, status: "denied" } }, "denied"],
    // iOS reports the permission as denied while location is off for the whole phone.
    ["location off", { permission: { status: "denied", isServiceEnabled: false } }, "disabled"],
    ["a coarse permission", { permission: { ...PERMISSION, isPrecise: false } }, "approximate"],
    ["an error of 101 m", { position: buildPosition(0, 101) }, "inaccurate"],
    ["a position abroad", { address: { isCovered: false } }, "uncovered"],
  ])("classifies %s", (_name, overrides, expected) => {
    const location = { permission: PERMISSION, position: buildPosition(0, 10), ...overrides };

    expect(findPickupProblem(location)).toBe(expected);
  });
});
