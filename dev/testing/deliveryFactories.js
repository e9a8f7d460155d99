const STORE_COORDINATE = { lat: 33.8959, lng: 35.4822 };
const DROP_COORDINATE = { lat: 33.8869, lng: 35.52 };
const DAY_MS = 86_400_000;

export function buildBranch(overrides) {
  return {
    id: "store-1",
    name: "Saab Bakery, Hamra",
    phone: "+9611345678",
    isGiftPickup: true,
    ...STORE_COORDINATE,
    ...overrides,
  };
}

/** Returns the fields that an order has gained by `state`. Later states have higher versions. */
function buildStateFields(state, now) {
  const located = {
    version: 2,
    dropLat: DROP_COORDINATE.lat,
    dropLng: DROP_COORDINATE.lng,
    destinationName: { en: "Achrafieh", ar: "الأشرفية" },
    buildingNote: "Haddad building, 3rd floor",
    distanceKm: 4.2,
    durationSeconds: 720,
    feeLbp: 150_000,
    route: [STORE_COORDINATE, DROP_COORDINATE],
  };
  const searching = { ...located, version: 3, acceptedAt: now };
  const driverCoordinate = { lat: 33.8959, lng: 35.479 };
  const driven = {
    ...searching,
    assignedAt: now,
    driverId: "driver-1",
    driver: {
      id: "driver-1",
      name: "Karim Haddad",
      plate: "M 482913",
      vehicleColour: "red",
      rating: 4.8,
      rideCount: 310,
      photoUrl: null,
    },
  };
  const driverPosition = { ...driverCoordinate, heading: 90, recordedAt: now, etaSeconds: 240 };
  const approach = {
    route: [driverCoordinate, STORE_COORDINATE],
    distanceKm: 0.3,
    durationSeconds: 60,
  };
  return {
    awaiting_location: {},
    awaiting_acceptance: located,
    searching,
    assigned: { ...driven, version: 4, driverPosition, approach },
    picked_up: { ...driven, version: 5, driverPosition, pickedUpAt: now },
    delivered: { ...driven, version: 6, pickedUpAt: now, endedAt: now },
    declined: { ...located, version: 6, endedAt: now },
    cancelled: { ...searching, version: 6, endedAt: now, cancelReason: "store_cancelled" },
  }[state];
}

function buildDelivery(state) {
  const now = new Date().toISOString();
  return {
    id: "delivery-1",
    version: 1,
    number: 12,
    state,
    storeId: "store-1",
    store: buildBranch(),
    customerName: "Nour Hamdan",
    customerPhone: "+96170123456",
    note: "2 manakish",
    collectAmountLbp: null,
    collectAmountUsdCents: null,
    dropLat: null,
    dropLng: null,
    destinationName: null,
    destinationArea: null,
    buildingNote: "",
    distanceKm: null,
    durationSeconds: null,
    lbpPerUsd: null,
    feeLbp: null,
    route: [],
    approach: null,
    reroute: null,
    driverId: null,
    driver: null,
    driverPosition: null,
    cancelReason: null,
    unassignments: [],
    replacementReason: null,
    failureReason: null,
    failureNote: null,
    debt: null,
    handedOverAt: null,
    settledAt: null,
    createdAt: now,
    acceptedAt: null,
    assignedAt: null,
    pickedUpAt: null,
    endedAt: null,
    ...buildStateFields(state, now),
  };
}

export function buildCourierDelivery({ state = "assigned", ...overrides } = {}) {
  return { ...buildDelivery(state), viewerRole: "driver", ...overrides };
}

export function buildStoreOrder({ state = "awaiting_location", ...overrides } = {}) {
  const delivery = buildDelivery(state);
  return {
    ...delivery,
    viewerRole: "store",
    needsAttention: false,
    driverSilentSince: null,
    isFlagged: false,
    canSendAgain: state === "declined" || state === "cancelled",
    isFailurePending: state === "declined",
    isFeeAgreedByPhone: false,
    linkToken: "link-token",
    linkUrl: "https://zammour.example/d/link-token",
    linkExpiresAt: new Date(Date.now() + DAY_MS).toISOString(),
    searchExpiresAt: null,
    driverPhone: delivery.driverPosition ? "+96171222333" : null,
    ...overrides,
  };
}

/** An order whose courier could not deliver it, and still has its package. */
export function buildUndeliveredOrder(overrides) {
  return {
    ...buildStoreOrder({ state: "picked_up" }),
    version: 6,
    state: "cancelled",
    cancelReason: "not_delivered",
    failureReason: "customer_unreachable",
    endedAt: new Date().toISOString(),
    debt: "package",
    canSendAgain: true,
    isFailurePending: true,
    ...overrides,
  };
}

export function buildActiveOrderPage(orders = []) {
  return {
    items: orders.filter(({ endedAt }) => !endedAt),
    failedItems: orders.filter(({ endedAt }) => endedAt),
    nextCursor: null,
  };
}

export function buildCustomer(overrides) {
  const { destinationName, buildingNote } = buildDelivery("delivered");
  return {
    name: "Nour Hamdan",
    phone: "+96170123456",
    location: { ...DROP_COORDINATE, destinationName, buildingNote },
    ...overrides,
  };
}
