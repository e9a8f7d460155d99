import { buildEmergencyMessage, describeLocation } from "./emergencyLocation";

const POSITION = { lat: 34.255312, lng: 35.658149, accuracyMeters: 12 };

test("a location without an address still has its coordinates", () => {
  expect(describeLocation({ position: POSITION, address: "" })).toMatch(/34\.2553,\s35\.6581/);
});

test("an inaccurate position is marked as approximate", () => {
  const position = { ...POSITION, accuracyMeters: 2000 };

  expect(describeLocation({ position, address: "Batroun" })).toContain("(approximate)");
});

test("the shared message names the plate during a ride", () => {
  expect(buildEmergencyMessage({ position: POSITION, plate: "M 482193" })).toContain("M 482193");
});

test("the shared message mentions no plate outside a ride", () => {
  expect(buildEmergencyMessage({ position: POSITION })).not.toContain("plate");
});
