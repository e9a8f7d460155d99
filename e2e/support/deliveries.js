import { expect } from "@playwright/test";
import { createOnlineDriver, sendFix } from "./rides.js";

/** Coordinates on the demo map. */
export const STORE_POSITION = { lat: 33.8959, lng: 35.4822 };
export const COURIER_POSITION = { lat: 33.8915, lng: 35.488 };
export const CUSTOMER_POSITION = { lat: 33.8862, lng: 35.5035 };
const SECOND_BRANCH_POSITION = { lat: 33.8968, lng: 35.5245 };

export const CUSTOMER_NAMES = {
  en: [
    "Sami Daher",
    "Marie-Thérèse Abou Jaoudé El Khoury",
    "Lina Abboud",
    "Walid Itani",
    "Hiba Mansour",
  ],
  ar: ["سامي ضاهر", "ماري تيريز أبو جودة الخوري", "لينا عبود", "Walid Itani", "هبة منصور"],
};
export const PACKAGE_NOTES = { en: "2 manakish and a bag of kaak", ar: "منقوشتان وكيس كعك" };

/** Creates an owner of two branches. `storeId` is the one at STORE_POSITION. */
export async function createStoreOwner(api, options) {
  const owner = await api.createUser({ name: "Rima Saab", ...options });
  const branch = await owner.post("/dev/stores", {
    name: "Port Bakery",
    coordinate: STORE_POSITION,
  });
  await owner.post("/dev/stores", {
    name: "Port Bakery, Mar Mikhael",
    coordinate: SECOND_BRANCH_POSITION,
  });
  owner.storeId = branch.id;
  return owner;
}

/** Creates a driver who is online near the store. */
export async function createCourier(api, options) {
  const courier = await createOnlineDriver(api, COURIER_POSITION, options);
  // As at the app's launch, this tells the server that the courier can take dollar orders.
  await courier.get("/driver/state");
  return courier;
}

async function waitForDeliveryOffer(courier, order) {
  await sendFix(courier, COURIER_POSITION);
  await expect
    .poll(() => courier.get("/driver/state"))
    .toMatchObject({ offer: { deliveryId: order.id } });
}

const NEXT_STEPS = {
  awaiting_location: (order, owner) =>
    owner.post(`/delivery-links/${order.linkToken}/location`, {
      ...CUSTOMER_POSITION,
      buildingNote: "Haddad building, 3rd floor",
    }),
  awaiting_acceptance: (order, owner) =>
    owner.post(`/delivery-links/${order.linkToken}/accept`, { feeLbp: order.feeLbp }),
  searching: async (order, _owner, courier) => {
    await waitForDeliveryOffer(courier, order);
    await courier.post(`/deliveries/${order.id}/accept`);
  },
  assigned: (order, _owner, courier) => courier.post(`/deliveries/${order.id}/pickup`),
  picked_up: (order, _owner, courier) => courier.post(`/deliveries/${order.id}/complete`),
};

/**
 * Acts as the customer and `courier` until the order is in `state`. Resolves to the store's view.
 * Orders are offered oldest first, so assign couriers before leaving any order in `searching`.
 */
export async function advanceOrder(owner, { id, linkToken }, state, courier) {
  if (state === "declined") await owner.post(`/delivery-links/${linkToken}/decline`);
  if (state === "cancelled") await owner.post(`/deliveries/${id}/cancel`);
  let order = await owner.get(`/deliveries/${id}`);
  while (order.state !== state) {
    await NEXT_STEPS[order.state](order, owner, courier);
    order = await owner.get(`/deliveries/${id}`);
  }
  return order;
}

/** Creates an order in `state`. `assigned` and later states need a `courier`. */
export async function createOrder(owner, { state = "awaiting_location", courier, ...fields } = {}) {
  const order = await owner.post("/deliveries", {
    storeId: owner.storeId,
    customerName: "Nour Hamdan",
    customerPhone: "70 123 456",
    note: "2 manakish and a bag of kaak",
    ...fields,
  });
  return advanceOrder(owner, order, state, courier);
}

export function findOrderRow(page, customerName) {
  return page.getByTestId("order-row").filter({ hasText: customerName, visible: true });
}

export async function fillOrderForm(page, t, valuesByField) {
  for (const [field, value] of Object.entries(valuesByField)) {
    await page.getByRole("textbox", { name: t(`orders:form.${field}Label`) }).fill(value);
  }
}
