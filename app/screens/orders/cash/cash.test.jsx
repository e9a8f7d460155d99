import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import {
  buildBalances,
  buildCashBalance,
  buildCashDay,
  buildUnsettledOrder,
} from "../../../../dev/testing/cashFactories";
import { openMenuEntry, tapText } from "../../../../dev/testing/controls";
import { buildPage } from "../../../../dev/testing/factories";
import { startStoreApp } from "../../../../dev/testing/storeScripts";

const harness = setUpAppHarness();
const REPORTED_ORDER = buildUnsettledOrder({ handedOverAt: new Date().toISOString() });
const DOLLAR_ORDER = buildUnsettledOrder({
  id: "delivery-2",
  collectAmountLbp: null,
  collectAmountUsdCents: 1200,
});

function setUnsettledOrders(...orders) {
  const items = [buildCashBalance({ orders })];
  harness.server.setResponse("GET /cash-balances", buildBalances({ items }));
}

async function openCashTab() {
  harness.server.setResponse("GET /cash-days", buildPage([buildCashDay()]));
  await startStoreApp(harness);
  fireEvent.press(screen.getByText("Cash"));
}

test("one receipt settles a driver's pounds and dollars", async () => {
  setUnsettledOrders(buildUnsettledOrder(), DOLLAR_ORDER);
  harness.server.setResponse("POST /cash-receipts", buildBalances());
  await openCashTab();
  await tapText(/^Received 600,000 \+ .\$12/);
  harness.server.setErrorResponse("GET /cash-balances", 503, "service_unavailable");

  await tapText("Yes, received");

  await screen.findByText("All cash is settled");
  expect(harness.server.getRequests("POST /cash-receipts")[0].body).toEqual({
    deliveryIds: ["delivery-1", "delivery-2"],
  });
});

test("the confirmation names the amount and the driver", async () => {
  setUnsettledOrders(buildUnsettledOrder());
  await openCashTab();

  await tapText("Received 600,000");

  expect(await screen.findByText(/Did you get 600,000 LBP from .Karim Haddad/)).toBeOnTheScreen();
});

test("a double tap leaves the confirmation open", async () => {
  setUnsettledOrders(buildUnsettledOrder());
  await openCashTab();
  await tapText("Received 600,000");

  fireEvent.press(screen.getByText("Yes, received"));

  expect(screen.getByText("Not yet")).toBeOnTheScreen();
});

test("the receipt of a handover excludes cash that the driver still holds", async () => {
  setUnsettledOrders(REPORTED_ORDER, DOLLAR_ORDER);
  harness.server.setResponse("POST /cash-receipts", buildBalances());
  await openCashTab();
  await tapText("Received 600,000");

  await tapText("Yes, received");

  await waitFor(() =>
    expect(harness.server.getRequests("POST /cash-receipts")).toMatchObject([
      { body: { deliveryIds: ["delivery-1"] } },
    ]),
  );
});

test("a driver's card stays open after a partial receipt", async () => {
  const otherBalance = buildCashBalance({ driverId: "another-driver" });
  const buildBothBalances = (...orders) =>
    buildBalances({ items: [otherBalance, buildCashBalance({ orders })] });
  harness.server.setResponse("GET /cash-balances", buildBothBalances(REPORTED_ORDER, DOLLAR_ORDER));
  await openCashTab();
  await screen.findByText("Still with the driver");
  await harness.waitForSocket();
  harness.server.setResponse("GET /cash-balances", buildBothBalances(DOLLAR_ORDER));

  harness.server.emitEvent("debt:update", { deliveryIds: [REPORTED_ORDER.id] });

  await waitFor(() => expect(screen.queryByText("Still with the driver")).toBeNull());
  expect(screen.getByText(/^Received .\$12/)).toBeOnTheScreen();
});

test("a driver's handover appears without a refresh", async () => {
  setUnsettledOrders(buildUnsettledOrder());
  await openCashTab();
  await screen.findByText("Received 600,000");
  await harness.waitForSocket();
  setUnsettledOrders(REPORTED_ORDER);

  harness.server.emitEvent("debt:update", { deliveryIds: ["delivery-1"] });

  expect(await screen.findByText(/^Says it's handed over/)).toBeOnTheScreen();
});

test("balances that failed to load are not shown as settled", async () => {
  await openCashTab();

  await screen.findByText("We couldn't load this");
  expect(screen.queryByText("All cash is settled")).toBeNull();
});

test("the deletion screen says who owes the store", async () => {
  setUnsettledOrders(buildUnsettledOrder());
  await startStoreApp(harness);
  openMenuEntry("Settings");

  await tapText("Delete account");

  expect(await screen.findByText(/Karim Haddad. owes you 600,000 LBP/)).toBeOnTheScreen();
});
