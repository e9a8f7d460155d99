/** Opens the planner with the `pickup` or `destination` field of `trip` active. */
export function editEndpoint(navigation, { pickup, destination }, field) {
  navigation.popTo("PlanRide", { pickup, destination, field });
}

/** Asks for the missing endpoint of `trip`, or opens its estimate above the planner. */
export function continuePlanning(navigation, { pickup, destination }) {
  editEndpoint(navigation, { pickup, destination }, pickup ? "destination" : "pickup");
  if (pickup && destination) navigation.navigate("Estimate", { pickup, destination });
}
