import { buildCourierDelivery } from "../../../dev/testing/deliveryFactories";
import { driverSlice, jobCancelled } from "./driverSlice";
import { offerClosed } from "./offersSlice";

function reduceActions(actions) {
  return actions.reduce(driverSlice.reducer, driverSlice.getInitialState());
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
