import { screen } from "@testing-library/react-native";
import { buildActiveOrderPage, buildBranch } from "./deliveryFactories";
import { buildPage, buildUser } from "./factories";

export const SECOND_BRANCH = buildBranch({ id: "store-2", name: "Saab Bakery, Mar Mikhael" });

/** Signs in the owner of two branches, and waits for the list of their active `orders`. */
export async function startStoreApp(harness, ...orders) {
  harness.server.setResponse("GET /stores", buildPage([buildBranch(), SECOND_BRANCH]));
  harness.server.setResponse("GET /deliveries/active", buildActiveOrderPage(orders));
  await harness.startSignedIn(buildUser({ roles: ["rider", "store"] }));
  await screen.findByText(orders[0]?.customerName ?? "No active orders");
}
