import { buildRiderRide, buildTime } from "../../../../dev/testing/rideFactories";
import { buildRouteStack, getOutcomePresentation } from "./rideNavigation";

function buildPresentation(stage, overrides) {
  return getOutcomePresentation(buildRiderRide(stage, overrides), Date.now());
}

function buildStackNames(routeNames, newRouteName) {
  const routes = routeNames.map((name) => ({ name }));
  return buildRouteStack(routes, newRouteName && { name: newRouteName }).map(({ name }) => name);
}

test("an expired request returns to the picker with the same trip", () => {
  expect(buildPresentation("expired").route).toMatchObject({
    name: "DriverPicker",
    params: {
      pickup: { lat: 33.8959, lng: 35.4822, names: { en: "Hamra Street" } },
      destination: { lat: 33.8869, lng: 35.5197, names: { en: "Sassine Square" } },
    },
  });
});

test.each([
  ["declined", "Karim can't take this ride."],
  ["cancelled", "Karim cancelled the ride."],
])("the picker says that the driver %s", (cancelReason, expectedText) => {
  const { route } = buildPresentation("cancelled", { cancelledBy: "driver", cancelReason });

  expect(route.params.notice).toContain(expectedText);
});

test.each(["rider", "reviewer"])("a cancellation by the %s opens no picker", (cancelledBy) => {
  expect(buildPresentation("cancelled", { cancelledBy })).toEqual({
    message: expect.stringContaining("cancelled"),
  });
});

test("a request that expired an hour ago opens no picker", () => {
  expect(buildPresentation("expired", { endedAt: buildTime(-3600) })).toEqual({
    message: "Karim didn't answer in time.",
  });
});

test("a ride that the rider left opens no receipt", () => {
  expect(buildPresentation("completed", { riderLeftAt: buildTime() })).toEqual({});
});

test("a new ride closes the booking screens", () => {
  expect(buildStackNames(["Menu", "Estimate", "DriverPicker"], "LiveRide")).toEqual([
    "Menu",
    "LiveRide",
  ]);
});

test("an ending closes the live ride and its chat", () => {
  expect(buildStackNames(["Menu", "LiveRide", "Chat"])).toEqual(["Menu"]);
});

test("a receipt opens underneath a help form", () => {
  expect(buildStackNames(["Menu", "LiveRide", "NewTicket"], "Receipt")).toEqual([
    "Menu",
    "Receipt",
    "NewTicket",
  ]);
});
