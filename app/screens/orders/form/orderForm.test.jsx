import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { tapText } from "../../../../dev/testing/controls";
import {
  buildActiveOrderPage,
  buildBranch,
  buildCustomer,
  buildStoreOrder,
} from "../../../../dev/testing/deliveryFactories";
import { buildPage } from "../../../../dev/testing/factories";
import { SECOND_BRANCH, startStoreApp } from "../../../../dev/testing/storeScripts";

const harness = setUpAppHarness();
const CUSTOMER = buildCustomer();

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openForm(phone) {
  harness.server.setResponse("GET /customers", buildPage([CUSTOMER]));
  await startStoreApp(harness);
  fireEvent.press(screen.getByText("New order"));
  fireEvent.changeText(await screen.findByLabelText("Customer's phone"), phone);
}

async function fillNewCustomer() {
  await openForm("01 234 567");
  fillField("Customer's name", "Rami Aoun");
}

/** Resolves to the body of the request. */
async function submitForm() {
  harness.server.setResponse("POST /deliveries", buildStoreOrder({ id: "delivery-2", number: 13 }));
  fireEvent.press(await screen.findByText("Create order"));
  await screen.findByText("Order 13");
  return harness.server.getRequests("POST /deliveries")[0].body;
}

test("the form sends the selected branch and the parsed amount", async () => {
  await fillNewCustomer();
  fireEvent.press(screen.getByRole("radio", { name: SECOND_BRANCH.name }));
  fillField(/^Amount to collect/, "٢٥٠ ٠٠٠");

  expect(await submitForm()).toMatchObject({ storeId: "store-2", collectAmountLbp: 250_000 });
});

test("an amount in dollars is sent only in cents", async () => {
  await fillNewCustomer();
  fireEvent.press(screen.getByText("USD"));
  fillField(/^Amount to collect/, "12.5");

  const { collectAmountUsdCents, collectAmountLbp } = await submitForm();

  expect([collectAmountUsdCents, collectAmountLbp]).toEqual([1250, undefined]);
});

test("a rejected phone number is reported without clearing the form", async () => {
  await fillNewCustomer();
  harness.server.setErrorResponse("POST /deliveries", 422, "invalid_phone");

  fireEvent.press(screen.getByText("Create order"));

  await screen.findByText(/Check the number/);
  expect(screen.getByLabelText("Customer's name")).toHaveDisplayValue("Rami Aoun");
});

test("a suggested customer fills in the name and the address", async () => {
  await openForm("701");

  fireEvent.press(await screen.findByText("Nour Hamdan"));

  expect(await submitForm()).toMatchObject({
    customerName: CUSTOMER.name,
    location: CUSTOMER.location,
  });
});

describe("after a past customer's whole number", () => {
  beforeEach(async () => {
    await openForm("70 123 456");
    await screen.findByText("Achrafieh");
  });

  test("the address can be removed", async () => {
    fireEvent.press(screen.getByLabelText("Don't use this address"));

    expect(await submitForm()).toMatchObject({ customerName: CUSTOMER.name, location: null });
  });

  test("another number keeps neither the name nor the address", () => {
    fillField("Customer's phone", "70 123 457");

    expect(screen.getByLabelText("Customer's name")).toHaveDisplayValue("");
    expect(screen.queryByText("Achrafieh")).toBeNull();
  });
});

test("Order again sends the finished order's customer and address", async () => {
  const order = buildStoreOrder({ state: "delivered" });
  harness.server.setResponse("GET /deliveries/finished", buildPage([order]));
  harness.server.setResponse("GET /deliveries/delivery-1", order);
  await startStoreApp(harness);
  fireEvent.press(screen.getByText("Finished"));
  fireEvent.press(await screen.findByText("Nour Hamdan"));

  fireEvent.press(await screen.findByText("Order again"));

  expect(await submitForm()).toMatchObject({
    customerName: CUSTOMER.name,
    location: CUSTOMER.location,
  });
});

test("saving the store's phone returns to the unchanged form", async () => {
  harness.server.setResponse("PUT /stores/store-1/phone", buildBranch());
  await fillNewCustomer();
  fireEvent.press(screen.getByText("Store's phone"));
  fireEvent.changeText(await screen.findByLabelText("Mobile or landline"), "01 999 888");

  fireEvent.press(screen.getByText("Save number"));

  expect(await screen.findByLabelText("Customer's name")).toHaveDisplayValue("Rami Aoun");
});

test("a response that arrives after leaving the form keeps the order list open", async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  harness.server.setResponse("POST /deliveries", () => response);
  const order = buildStoreOrder({ customerName: "Rami Aoun" });
  await fillNewCustomer();
  harness.server.setResponse("GET /deliveries/active", buildActiveOrderPage([order]));
  await tapText("Create order");
  await waitFor(() => expect(harness.server.getRequests("POST /deliveries")).toHaveLength(1));
  fireEvent.press(screen.getByLabelText("Back"));
  await tapText("Discard");
  await screen.findByText("No active orders");

  sendResponse(order);

  await screen.findByText("Rami Aoun");
  expect(screen.getByLabelText("Open menu")).toBeOnTheScreen();
});
