const RIDE_ROUTE_NAMES = ["LiveRide", "Chat"];

/**
 * Returns the stack with `newRoutes` directly above the menu. A new ride closes the booking
 * screens. An ending closes only the ride's own, so that a help form keeps its text.
 */
export function buildRouteStack([menuRoute, ...upperRoutes], newRoutes = []) {
  if (newRoutes[0]?.name === "LiveRide") return [menuRoute, ...newRoutes];
  const unrelatedRoutes = upperRoutes.filter(({ name }) => !RIDE_ROUTE_NAMES.includes(name));
  return [menuRoute, ...newRoutes, ...unrelatedRoutes];
}
