import { setUpHarness } from "../../dev/testing/harness";
import { onboardingFinished, selectHasSeenOnboarding } from "./core/preferencesSlice";
import { createRuntime } from "./runtime";

const harness = setUpHarness({}, () => runtime.stop());
let runtime;

beforeEach(() => {
  runtime = createRuntime(harness.services);
});

test("a runtime that is stopped while starting does not connect", async () => {
  const subscribeToStatus = jest.spyOn(harness.services.connectivity, "subscribeToStatus");
  const starting = runtime.start();

  runtime.stop();
  await starting;

  expect(subscribeToStatus).not.toHaveBeenCalled();
});

test("a change just before a stop reaches the next runtime", async () => {
  await runtime.start();
  runtime.store.dispatch(onboardingFinished());

  runtime.stop();
  runtime = createRuntime(harness.services);
  await runtime.start();

  expect(selectHasSeenOnboarding(runtime.store.getState())).toBe(true);
});
