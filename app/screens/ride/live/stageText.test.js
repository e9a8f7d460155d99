import { buildRiderRide } from "../../../../dev/testing/rideFactories";
import { getStageTitle } from "./stageText";

test.each([
  ["uses the driver's first name", "Karim Haddad", "Karim is on the way"],
  ["replaces a very long name with the role", "Abdulrahman-Mohammad", "Driver is on the way"],
])("getStageTitle %s", (_name, name, expectedTitle) => {
  expect(getStageTitle(buildRiderRide("accepted", { driver: { name } }))).toBe(expectedTitle);
});
