import { waitFor } from "@testing-library/react-native";
import { foregroundChanged, socketEventReceived } from "../../app/api/actions";
import { api } from "../../app/api/generated/endpoints";
import { selectIsSocketConnected } from "../../app/store/core/connectionSlice";
import { refetchDriverState } from "../../app/store/driver/driverSlice";
import { refetchQuery } from "../../app/store/requests";
import { createRuntime } from "../../app/store/runtime";
import { buildDriverState, DRIVER_USER } from "./driverFactories";
import { setUpHarness } from "./harness";

/** Returns a harness that runs only a driver's store, which is much faster than rendering. */
export function setUpDriverStoreHarness() {
  let runtime;
  const harness = {
    dispatch: (action) => runtime.store.dispatch(action),
    select: (selector) => selector(runtime.store.getState()),
    receiveEvent: (name, data) => harness.dispatch(socketEventReceived({ name, data })),
    setForeground: (isForeground) => harness.dispatch(foregroundChanged(isForeground)),
    setOnline: (isOnline) => harness.services.connectivity.setOnline(isOnline),

    /** The scripted server reads `new Date()`, which this does not affect. */
    shiftPhoneClock(offsetMs) {
      jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + offsetMs);
    },

    fetchQuery(endpointName) {
      return harness.dispatch(refetchQuery(api.endpoints[endpointName]));
    },

    /** Starts signed in and connected, with `driverState` merged into buildDriverState's. */
    async start(driverState) {
      harness.server.setResponse("GET /driver/state", buildDriverState(driverState));
      await harness.services.tokenStorage.saveToken("session-token");
      runtime = createRuntime(harness.services);
      await runtime.start();
      await Promise.all(["getProfile", "getConfig"].map(harness.fetchQuery));
      await waitFor(() => expect(harness.select(selectIsSocketConnected)).toBe(true));
      await harness.dispatch(refetchDriverState());
    },

    /** Resolves when the requests that are now in flight have ended. */
    waitForRequests() {
      const { getRunningQueriesThunk, getRunningMutationsThunk } = api.util;
      const thunks = [getRunningQueriesThunk(), getRunningMutationsThunk()];
      return waitFor(() => expect(thunks.flatMap(harness.dispatch)).toHaveLength(0));
    },

    async stop() {
      await harness.dispatch((_dispatch, _getState, { flushStorage }) => flushStorage());
      runtime.stop();
    },

    async restart() {
      await harness.stop();
      runtime = createRuntime(harness.services);
      await runtime.start();
    },
  };

  setUpHarness(harness, () => runtime.stop());

  beforeEach(() => {
    harness.server.setResponse("GET /me", DRIVER_USER);
    harness.server.setResponse("POST /driver/locations", {
      offer: null,
      hasRiderLeft: false,
      hasNewDestination: false,
    });
  });

  return harness;
}
