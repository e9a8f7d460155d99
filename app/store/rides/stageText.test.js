import { buildRiderRide } from "../../../dev/testing/rideFactories";
import { getStageText } from "./stageText";

test.each([
  ["uses the driver's first name", "Karim Haddad", "Karim is on the way"],
  ["replaces a very long name with the role", "Abdulrahman-Mohammad", "Driver is on the way"],
])("getStageText %s", (_name, name, expectedTitle) => {
  expect(getStageText(buildRiderRide("accepted", { driver: { name } })).title).toBe(expectedTitle);
});
