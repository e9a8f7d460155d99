import { buildRouteStack } from "./routeStack";

function buildRoutes(names) {
  return names.map((name) => ({ name }));
}

test.each([
  [
    "a new ride closes the booking screens",
    ["Estimate", "DriverPicker"],
    ["LiveRide"],
    ["LiveRide"],
  ],
  ["an ending closes the live ride and its chat", ["LiveRide", "Chat"], [], []],
  [
    "a receipt opens under a help form",
    ["LiveRide", "NewTicket"],
    ["Receipt"],
    ["Receipt", "NewTicket"],
  ],
  [
    "an expiry replaces booking screens that are still open",
    ["PlanRide", "Estimate", "DriverPicker"],
    ["Estimate", "DriverPicker"],
    ["Estimate", "DriverPicker"],
  ],
])("%s", (_name, upperNames, newNames, expectedNames) => {
  const stack = buildRouteStack(buildRoutes(["Menu", ...upperNames]), buildRoutes(newNames));

  expect(stack).toEqual(buildRoutes(["Menu", ...expectedNames]));
});
