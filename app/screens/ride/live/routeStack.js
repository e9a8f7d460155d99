const RIDE_ROUTE_NAMES = [
  "LiveRide",
  "Chat",
  "DestinationSearch",
  "DestinationPin",
  "DestinationEstimate",
];
const BOOKING_AND_RIDE_ROUTE_NAMES = [
  "PlanRide",
  "EndpointPin",
  "Estimate",
  "Passenger",
  "PickupNote",
  "DriverPicker",
  ...RIDE_ROUTE_NAMES,
];

/**
 * Returns the stack with `newRoutes` directly above the menu. A new ride closes all other
 * screens. An ending closes only those that it replaces, so that a help form keeps its text.
 */
export function buildRouteStack([menuRoute, ...upperRoutes], newRoutes = []) {
  if (newRoutes[0]?.name === "LiveRide") return [menuRoute, ...newRoutes];
  const closedNames = newRoutes.length > 0 ? BOOKING_AND_RIDE_ROUTE_NAMES : RIDE_ROUTE_NAMES;
  const unrelatedRoutes = upperRoutes.filter(({ name }) => !closedNames.includes(name));
  return [menuRoute, ...newRoutes, ...unrelatedRoutes];
}
