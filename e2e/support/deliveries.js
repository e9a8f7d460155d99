import { expect } from "@playwright/test";

/** POST /dev/users places each new owner's store here, in Tripoli. */
export const STORE_POSITION = { lat: 34.4367, lng: 35.8497 };
export const COURIER_POSITION = { lat: 34.4395, lng: 35.8452 };
export const CUSTOMER_POSITION = { lat: 34.4478, lng: 35.8275 };

export function createStoreOwner(api, options) {
  return api.createUser({ name: "Rima Saab", roles: ["store"], ...options });
}

export async function reportCourierPosition(courier, position) {
  const fix = { ...position, accuracyMeters: 10, recordedAt: await courier.getServerTime() };
  return courier.post("/driver/locations", { locations: [fix] });
}

/** Creates a driver who is online near the store. */
export async function createCourier(api, options) {
  const courier = await api.createUser({ name: "Karim Haddad", roles: ["driver"], ...options });
  await courier.put("/driver/status", { status: "online" });
  await reportCourierPosition(courier, COURIER_POSITION);
  return courier;
}

export async function waitForDeliveryOffer(courier, order) {
  async function getOfferedDeliveryId() {
    return (await reportCourierPosition(courier, COURIER_POSITION)).offer?.deliveryId;
  }
  await expect.poll(getOfferedDeliveryId, { timeout: 20_000 }).toBe(order.id);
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
 * Plays the customer and `courier` until the order is in `state`, and resolves to the store's view.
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
