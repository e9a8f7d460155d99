import { NavigationContext } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { createFakeServices } from "../../../dev/testing/fakeServices";
import { refreshLocationPermission } from "../../store/core/locationSlice";
import { createRuntime } from "../../store/runtime";
import { useCurrentLocation } from "./useCurrentLocation";

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Renders the hook with the location permission granted, and no position. */
async function renderWithoutFix() {
  const { store } = createRuntime(createFakeServices("http://127.0.0.1"));
  await store.dispatch(refreshLocationPermission());
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationContext value={FOCUSED_NAVIGATION}>{children}</NavigationContext>
    </Provider>
  );
  return renderHook(useCurrentLocation, { wrapper });
}

test.each([
  [14_000, null],
  [15_000, "inaccurate"],
])("after %d ms without a fix, the problem is %s", async (elapsedMs, expectedProblem) => {
  const { result } = await renderWithoutFix();

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current.problem).toBe(expectedProblem);
});

test("unmounting clears the timeout of the first fix", async () => {
  const { unmount } = await renderWithoutFix();
  act(() => jest.advanceTimersByTime(1000));

  unmount();

  expect(jest.getTimerCount()).toBe(0);
});
