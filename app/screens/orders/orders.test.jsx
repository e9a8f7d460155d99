import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildBranch, buildStoreOrder } from "../../../dev/testing/deliveryFactories";
import { buildPage, buildUser } from "../../../dev/testing/factories";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const harness = setUpAppHarness();
const BRANCHES = [buildBranch(), buildBranch({ id: "store-2", name: "Saab Bakery, Mar Mikhael" })];

async function startWithOrders(...orders) {
  harness.server.setResponse("GET /stores", buildPage(BRANCHES));
  harness.server.setResponse("GET /deliveries/active", buildPage(orders));
  await harness.startSignedIn(buildUser({ roles: ["rider", "store"] }));
  await screen.findByText(orders[0]?.customerName ?? "No active orders");
}

async function fillOrderForm() {
  fireEvent.press(screen.getByText("New order"));
  fireEvent.changeText(await screen.findByLabelText("Customer's name"), "Nour Hamdan");
  fireEvent.changeText(screen.getByLabelText("Customer's phone"), "01 234 567");
}

test("the form sends the selected branch and the parsed amount", async () => {
  await startWithOrders();
  harness.server.setResponse("POST /deliveries", buildStoreOrder());
  await fillOrderForm();
  fireEvent.press(screen.getByText("Saab Bakery, Mar Mikhael"));
  fireEvent.changeText(screen.getByLabelText("Amount to collect (optional)"), "٢٥٠ ٠٠٠");

  fireEvent.press(screen.getByText("Create order"));

  await screen.findByText("Order 12");
  expect(harness.server.getRequests("POST /deliveries")[0].body).toMatchObject({
    storeId: "store-2",
    collectAmountLbp: 250_000,
  });
});

test("a rejected phone number is reported without clearing the form", async () => {
  await startWithOrders();
  harness.server.setErrorResponse("POST /deliveries", 422, "invalid_phone");
  await fillOrderForm();

  fireEvent.press(screen.getByText("Create order"));

  await screen.findByText(/Check the number/);
  expect(screen.getByLabelText("Customer's name")).toHaveDisplayValue("Nour Hamdan");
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

  test("states that the driver collected the store's cash", () => {
    expect(screen.getByText("The driver collected this for your goods.")).toBeOnTheScreen();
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
  harness.server.setResponse("GET /deliveries/active", buildPage());
  harness.server.setResponse("GET /deliveries/delivery-1", buildStoreOrder({ state: "declined" }));

  await harness.setOnline(true);

  expect(await screen.findByText("Declined")).toBeOnTheScreen();
});

test("an order that the server no longer has is removed", async () => {
  await startWithOrders(buildStoreOrder());
  await harness.setOnline(false);
  harness.server.setResponse("GET /deliveries/active", buildPage());

  await harness.setOnline(true);

  expect(await screen.findByText("No active orders")).toBeOnTheScreen();
});

test("Dismiss removes a declined order from the active list", async () => {
  await startWithOrders(buildStoreOrder());
  harness.server.emitEvent("delivery:update", buildStoreOrder({ state: "declined" }));

  fireEvent.press(await screen.findByText("Dismiss"));

  await waitFor(() => expect(screen.queryByText("Nour Hamdan")).toBeNull());
});

test("the courier map closes when its last order is delivered", async () => {
  await startWithOrders(buildStoreOrder({ state: "picked_up" }));
  fireEvent.press(screen.getByLabelText("Open the full map"));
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
