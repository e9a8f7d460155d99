import { fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildBalances } from "../../../dev/testing/cashFactories";
import { tapText } from "../../../dev/testing/controls";
import {
  buildActiveOrderPage,
  buildStoreOrder,
  buildUndeliveredOrder,
} from "../../../dev/testing/deliveryFactories";
import { buildPage } from "../../../dev/testing/factories";
import { SECOND_BRANCH, startStoreApp } from "../../../dev/testing/storeScripts";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const harness = setUpAppHarness();

function startWithOrders(...orders) {
  return startStoreApp(harness, ...orders);
}

test("Send link opens the customer's WhatsApp chat with the link", async () => {
  const order = buildStoreOrder();
  await startWithOrders(order);

  fireEvent.press(screen.getByText("Send link"));

  expect(harness.services.links.composeWhatsAppMessage).toHaveBeenCalledWith(
    "+96170123456",
    expect.stringContaining(order.linkUrl),
  );
});

test("a branch's chip hides the orders of other branches", async () => {
  const otherOrder = buildStoreOrder({
    id: "delivery-2",
    customerName: "Rami Aoun",
    storeId: SECOND_BRANCH.id,
  });
  await startWithOrders(buildStoreOrder(), otherOrder);

  fireEvent.press(await screen.findByText(SECOND_BRANCH.name));

  expect(screen.getByTestId("order-row")).toHaveTextContent(/Rami Aoun/);
});

test("the finished list sends the search to the server", async () => {
  harness.server.setResponse("GET /deliveries/finished", ({ query }) =>
    buildPage(query.query === "nour" ? [buildStoreOrder({ state: "delivered" })] : []),
  );
  await startWithOrders();
  fireEvent.press(screen.getByText("Finished"));

  fireEvent.changeText(screen.getByLabelText("Name, phone or number"), "nour");

  expect(await screen.findByText("Nour Hamdan")).toBeOnTheScreen();
});

test("a numbered marker opens its order", async () => {
  await startWithOrders(buildStoreOrder({ state: "searching" }));
  fireEvent.press(screen.getByText("Map"));
  const map = await screen.findByTestId("map");

  fireEvent.press(within(map).getByText("12", { includeHiddenElements: true }));

  expect(await screen.findByText("Order 12")).toBeOnTheScreen();
});

describe("an order that was not delivered", () => {
  beforeEach(() => {
    harness.server.setResponse("GET /deliveries/delivery-1", buildUndeliveredOrder());
    return startWithOrders(buildUndeliveredOrder());
  });

  test("shows the package as owed, in place of a total", async () => {
    fireEvent.press(screen.getByText("Nour Hamdan"));

    await screen.findByText("The package");
    expect(screen.queryByText("Total in cash")).toBeNull();
  });

  test("can be dismissed once its package is back", async () => {
    const returnedOrder = buildUndeliveredOrder({ version: 7, debt: null });
    harness.server.setResponse("POST /package-receipts", buildBalances());
    harness.server.setResponse("GET /deliveries/active", () =>
      buildActiveOrderPage([
        harness.server.getRequests("POST /package-receipts").length > 0
          ? returnedOrder
          : buildUndeliveredOrder(),
      ]),
    );

    await tapText("Package is back");
    await tapText("Yes, received");

    expect(await screen.findByText("Dismiss")).toBeOnTheScreen();
  });
});

test("Copy puts the link on the clipboard", async () => {
  const order = buildStoreOrder();
  await startWithOrders(order);
  fireEvent.press(screen.getByText("Nour Hamdan"));

  fireEvent.press(await screen.findByText("Copy"));

  expect(setStringAsync).toHaveBeenCalledWith(order.linkUrl);
});

test.each([
  ["Call the customer", "+96170123456"],
  ["Call the driver", "+96171222333"],
])("%s dials %s", async (label, expectedPhone) => {
  await startWithOrders(buildStoreOrder({ state: "picked_up" }));
  fireEvent.press(screen.getByText("Nour Hamdan"));

  fireEvent.press(await screen.findByLabelText(label));

  expect(harness.services.links.openDialer).toHaveBeenCalledWith(expectedPhone);
});

describe("a delivered order", () => {
  beforeEach(async () => {
    const order = buildStoreOrder({ state: "delivered", collectAmountLbp: 600_000 });
    harness.server.setResponse("GET /deliveries/finished", buildPage([order]));
    harness.server.setResponse("GET /deliveries/delivery-1", order);
    await startWithOrders();
    fireEvent.press(screen.getByText("Finished"));
    fireEvent.press(await screen.findByText("Nour Hamdan"));
    await screen.findByText("Order delivered");
  });

  test("states that the store's cash is settled", () => {
    expect(screen.getByText("The cash for your goods is settled.")).toBeOnTheScreen();
  });

  test("leads to support, because its driver can no longer be called", async () => {
    fireEvent.press(screen.getByText("Get help"));

    expect(await screen.findByText("Write to us")).toBeOnTheScreen();
  });
});

test("open orders are shown after a restart without a connection", async () => {
  await startWithOrders(buildStoreOrder({ state: "searching" }));
  await harness.setOnline(false);

  await harness.restartApp();

  expect(await screen.findByText("Finding driver")).toBeOnTheScreen();
});

test("an order that ended during a disconnection shows its outcome", async () => {
  await startWithOrders(buildStoreOrder());
  await harness.setOnline(false);
  harness.server.setResponse("GET /deliveries/active", buildActiveOrderPage());
  harness.server.setResponse("GET /deliveries/delivery-1", buildStoreOrder({ state: "declined" }));

  await harness.setOnline(true);

  expect(await screen.findByText("Declined")).toBeOnTheScreen();
});

test("an order that the server no longer has is removed", async () => {
  await startWithOrders(buildStoreOrder());
  await harness.setOnline(false);
  harness.server.setResponse("GET /deliveries/active", buildActiveOrderPage());

  await harness.setOnline(true);

  expect(await screen.findByText("No active orders")).toBeOnTheScreen();
});

test("Dismiss removes a declined order from the active list", async () => {
  const order = buildStoreOrder({ state: "declined" });
  await startWithOrders(order);
  const dismissedOrder = { ...order, version: 7, isFailurePending: false };
  harness.server.setResponse("POST /deliveries/delivery-1/dismiss", dismissedOrder);

  fireEvent.press(await screen.findByText("Dismiss"));

  expect(await screen.findByText("No active orders")).toBeOnTheScreen();
});

test("the courier map closes when its last order is delivered", async () => {
  await startWithOrders(buildStoreOrder({ state: "picked_up" }));
  fireEvent.press(screen.getByText("Map"));
  await screen.findByText("1 driver on the road");

  harness.server.emitEvent("delivery:update", buildStoreOrder({ state: "delivered" }));

  expect(await screen.findByText("No active orders")).toBeOnTheScreen();
});

test("the finished list gains an order that ends while it is open", async () => {
  await startWithOrders(buildStoreOrder({ state: "picked_up" }));
  harness.server.setResponse("GET /deliveries/finished", buildPage());
  fireEvent.press(screen.getByText("Finished"));
  await screen.findByText("No finished orders yet");
  const deliveredOrder = buildStoreOrder({ state: "delivered" });
  harness.server.setResponse("GET /deliveries/finished", buildPage([deliveredOrder]));

  harness.server.emitEvent("delivery:update", deliveredOrder);

  expect(await screen.findByText("Delivered")).toBeOnTheScreen();
});

test("an order with an erased customer has no call button", async () => {
  await startWithOrders();
  const order = buildStoreOrder({
    state: "delivered",
    customerName: "",
    customerPhone: "",
    dropLat: null,
    dropLng: null,
    destinationName: null,
    route: [],
  });
  harness.server.setResponse("GET /deliveries/finished", buildPage([order]));
  harness.server.setResponse("GET /deliveries/delivery-1", order);
  fireEvent.press(screen.getByText("Finished"));

  fireEvent.press(await screen.findByText("Past customer"));

  await screen.findByText("Details removed for privacy");
  expect(screen.queryByLabelText("Call the customer")).toBeNull();
});

test("a stored finished order shows that its customer has since been erased", async () => {
  await startWithOrders(buildStoreOrder());
  const order = buildStoreOrder({ state: "declined" });
  harness.server.emitEvent("delivery:update", order);
  harness.server.setResponse("GET /deliveries/delivery-1", {
    ...order,
    customerName: "",
    customerPhone: "",
  });

  fireEvent.press(await screen.findByText("Declined"));

  expect(await screen.findByText("Details removed for privacy")).toBeOnTheScreen();
});
