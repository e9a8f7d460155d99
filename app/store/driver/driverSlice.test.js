import { buildBranch, buildCourierDelivery } from "../../../dev/testing/deliveryFactories";
import { completionStored, driverSlice, jobCancelled, storeDebtPaid } from "./driverSlice";
import { offerClosed } from "./offersSlice";

const OTHER_BRANCH = buildBranch({ id: "store-2" });

function buildCompletion(overrides) {
  const fields = { state: "picked_up", collectAmountLbp: 600_000, ...overrides };
  return completionStored({ job: { ...buildCourierDelivery(fields), type: "delivery" } });
}

function reduceActions(actions) {
  return actions.reduce(driverSlice.reducer, driverSlice.getInitialState());
}

function listDebtAmounts(actions) {
  return reduceActions(actions).storeDebts.map(({ amountLbp }) => amountLbp);
}

describe("a cancellation notice", () => {
  const job = buildCourierDelivery({ state: "cancelled" });

  test("is removed by declining a later offer", () => {
    const actions = [jobCancelled(job), offerClosed({ id: "offer-2", state: "declined" })];

    expect(reduceActions(actions).cancelledJob).toBeNull();
  });

  test("outlasts a later offer that expired unseen", () => {
    const actions = [jobCancelled(job), offerClosed({ id: "offer-2", state: "expired" })];

    expect(reduceActions(actions).cancelledJob).toEqual(job);
  });
});

describe("the debt to a store", () => {
  test("sums the goods of its orders", () => {
    const actions = [buildCompletion(), buildCompletion({ id: "delivery-2" })];

    expect(listDebtAmounts(actions)).toEqual([1_200_000]);
  });

  test("counts a repeated completion once", () => {
    expect(listDebtAmounts([buildCompletion(), buildCompletion()])).toEqual([600_000]);
  });

  test("is not created by a prepaid order", () => {
    expect(listDebtAmounts([buildCompletion({ collectAmountLbp: null })])).toEqual([]);
  });

  test("remains when another store is paid", () => {
    const actions = [
      buildCompletion(),
      buildCompletion({ id: "delivery-2", store: OTHER_BRANCH, collectAmountLbp: 90_000 }),
      storeDebtPaid(OTHER_BRANCH.id),
    ];

    expect(listDebtAmounts(actions)).toEqual([600_000]);
  });
});
