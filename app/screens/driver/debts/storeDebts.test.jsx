import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import {
  buildBalances,
  buildCashBalance,
  buildPackageBalance,
  buildUnsettledOrder,
} from "../../../../dev/testing/cashFactories";
import { tapText } from "../../../../dev/testing/controls";
import { buildCourierDelivery } from "../../../../dev/testing/deliveryFactories";
import { buildDriverState, DRIVER_USER } from "../../../../dev/testing/driverFactories";
import { waitForRunningQueries } from "../../../../dev/testing/runningQueries";

const harness = setUpAppHarness();

function buildHeldCash(orderOverrides) {
  const orders = [buildUnsettledOrder(orderOverrides)];
  return buildBalances({ items: [buildCashBalance({ viewerRole: "driver", orders })] });
}

function startDriverApp(balances, driverState) {
  harness.server.setResponse("GET /driver/state", buildDriverState(driverState));
  harness.server.setResponse("GET /cash-balances", balances);
  return harness.startSignedIn(DRIVER_USER);
}

test("cash that is handed over waits for the store", async () => {
  const handedOverAt = new Date().toISOString();
  await startDriverApp(buildHeldCash());
  await tapText("You hold 600,000 LBP");
  await tapText("I handed it over");
  await screen.findByText("Did you hand over 600,000 LBP?");
  await waitForRunningQueries();
  for (const route of ["POST /cash-handovers", "GET /cash-balances"]) {
    harness.server.setResponse(route, buildHeldCash({ handedOverAt }));
  }

  await tapText("Yes, tell the store");

  expect(await screen.findByText("Waiting for the store to confirm")).toBeOnTheScreen();
});

test("every package to return is counted", async () => {
  const orders = [buildUnsettledOrder(), buildUnsettledOrder({ id: "delivery-2" })];

  await startDriverApp(
    buildBalances({ packages: [buildPackageBalance({ viewerRole: "driver", orders })] }),
  );

  expect(await screen.findByText("2 packages to return")).toBeOnTheScreen();
});

test("goods in dollars are collected beside the fee in pounds", async () => {
  const delivery = buildCourierDelivery({ state: "picked_up", collectAmountUsdCents: 850 });
  await startDriverApp(buildBalances(), { delivery });

  await tapText("Arrived");
  await tapText("Yes, I've arrived");

  expect(await screen.findByText(/^150,000 LBP \+\s.\$8\.50/)).toBeOnTheScreen();
});

test("a courier can call the store", async () => {
  await startDriverApp(buildBalances(), { delivery: buildCourierDelivery() });

  await tapText("Call the store");

  expect(harness.services.links.openDialer).toHaveBeenCalledWith("+9611345678");
});
