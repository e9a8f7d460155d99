import { getGoodsAmount, sumMoney } from "../../app/utils/money";
import { buildStoreOrder } from "./deliveryFactories";

export function buildUnsettledOrder(overrides) {
  return {
    id: "delivery-1",
    number: 12,
    storeId: "store-1",
    customerName: "Nour Hamdan",
    collectAmountLbp: 600_000,
    collectAmountUsdCents: null,
    endedAt: new Date().toISOString(),
    handedOverAt: null,
    ...overrides,
  };
}

export function buildPackageBalance(overrides) {
  const { driverId, driver, driverPhone, storeId, store } = buildStoreOrder({ state: "picked_up" });
  return {
    viewerRole: "store",
    driverId,
    driver,
    driverPhone,
    storeId,
    store,
    ownerDeletedAt: null,
    orders: [buildUnsettledOrder()],
    ...overrides,
  };
}

export function buildCashBalance(overrides) {
  const balance = buildPackageBalance(overrides);
  return { ...balance, ...sumMoney(balance.orders.map(getGoodsAmount)) };
}

export function buildBalances(overrides) {
  return { items: [], packages: [], ...overrides };
}

export function buildCashDay(overrides) {
  return {
    date: "2020-01-09",
    deliveryCount: 12,
    collected: { amountLbp: 8_420_000, amountUsdCents: 0 },
    received: { amountLbp: 6_105_000, amountUsdCents: 0 },
    ...overrides,
  };
}
